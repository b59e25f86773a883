import type { ParkingSession } from "@orloj/common";
import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { useQueryClient } from "@tanstack/react-query";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ErrorState } from "@/components/error-state";
import { usePageContentStyle } from "@/components/page";
import { Section } from "@/components/section";
import { Skeleton } from "@/components/skeleton";
import { space } from "@/constants/metrics";
import { useFormat } from "@/hooks/use-format";
import { refreshOwnData, type useHistory } from "../api/sessions";
import { HistoryRow } from "./history-row";

/** A month's name, or one of its sessions. */
type Entry = string | ParkingSession;

// By default the list holds its rows still, and a new session would appear out of sight above them.
const STAY_AT_TOP = { disabled: true };

interface Props {
  history: ReturnType<typeof useHistory>;
  /** Listed first: those that the server doesn't count as past, but that cover no car. */
  unfinished?: ParkingSession[];
  header?: ReactElement;
  whenEmpty: ReactElement | null;
}

export function HistoryList({ history, unfinished, header, whenEmpty }: Props) {
  const format = useFormat();
  const client = useQueryClient();
  const contentStyle = usePageContentStyle();
  const [isPulled, setPulled] = useState(false);

  const entries = useMemo(() => {
    const sessions = [...(unfinished ?? []), ...(history.data?.pages.flat() ?? [])];
    const byKey = new Map<string, Entry>();
    for (const session of sessions) {
      const month = format.month(session.startAt);
      byKey.set(month, month).set(session.id, session);
    }
    return [...byKey.values()];
  }, [unfinished, history.data, format]);

  function footer() {
    if (history.isFetchNextPageError) {
      return <ErrorState error={history.error} onRetry={history.fetchNextPage} />;
    }
    if (history.data) return history.hasNextPage ? <Skeleton rows={1} /> : null;
    return (
      <View style={styles.standIn}>
        {history.error ? (
          <ErrorState error={history.error} onRetry={history.refetch} />
        ) : (
          <Skeleton />
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => (typeof entry === "string" ? entry : entry.id)}
      getItemType={(entry) => typeof entry}
      ListHeaderComponent={header}
      ListEmptyComponent={history.data && whenEmpty}
      ListFooterComponent={footer()}
      maintainVisibleContentPosition={STAY_AT_TOP}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (history.hasNextPage && !history.isFetchingNextPage) void history.fetchNextPage();
      }}
      refreshing={isPulled}
      onRefresh={() => {
        setPulled(true);
        void refreshOwnData(client).then(() => setPulled(false));
      }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}

const renderEntry: ListRenderItem<Entry> = ({ item }) =>
  typeof item === "string" ? (
    <View style={styles.month}>
      <Section title={item} />
    </View>
  ) : (
    <HistoryRow session={item} />
  );

const styles = StyleSheet.create({
  month: { paddingTop: space.lg, paddingBottom: space.sm },
  standIn: { paddingTop: space.lg },
});
