import type { When } from "@orloj/common";
import { useQueryClient, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/metrics";
import { useFormat } from "@/hooks/use-format";
import { refreshOwnData } from "@/lib/query-cache";
import { ErrorState } from "./error-state";
import { List } from "./list";
import { Section } from "./section";
import { Skeleton } from "./skeleton";

interface Props<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  /** Listed before those of the query. */
  first?: Item[];
  dateOf: (item: Item) => When;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  whenEmpty: ReactElement | null;
}

/** The user's records under the names of their months, loaded a page at a time. */
export function MonthList<Item extends { id: string }>({
  query,
  first,
  dateOf,
  renderRow,
  header,
  whenEmpty,
}: Props<Item>) {
  const format = useFormat();
  const client = useQueryClient();
  const [isPulled, setPulled] = useState(false);
  const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage } = query;

  const entries = useMemo(() => {
    const byKey = new Map<string, string | Item>();
    for (const item of [...(first ?? []), ...(data ?? [])]) {
      const month = format.month(dateOf(item));
      byKey.set(month, month).set(item.id, item);
    }
    return [...byKey.values()];
  }, [first, data, dateOf, format]);

  // Whatever kept the list from loading has probably hit the rest of its page too.
  const refresh = () => refreshOwnData(client);
  const stillToCome = (
    <View style={!data && styles.month}>
      {query.isLoadingError || query.isFetchNextPageError ? (
        <ErrorState error={error} onRetry={data ? fetchNextPage : refresh} />
      ) : (
        <Skeleton rows={data ? 1 : 4} />
      )}
    </View>
  );

  return (
    <List
      data={entries}
      renderItem={({ item }) =>
        typeof item === "string" ? (
          <View style={styles.month}>
            <Section title={item} />
          </View>
        ) : (
          renderRow(item)
        )
      }
      keyExtractor={(entry) => (typeof entry === "string" ? entry : entry.id)}
      getItemType={(entry) => typeof entry}
      ListHeaderComponent={header}
      ListEmptyComponent={data && whenEmpty}
      ListFooterComponent={
        !data || isFetchingNextPage || query.isFetchNextPageError ? stillToCome : null
      }
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
      }}
      refreshing={isPulled}
      onRefresh={() => {
        setPulled(true);
        void refresh().then(() => setPulled(false));
      }}
    />
  );
}

const styles = StyleSheet.create({ month: { paddingTop: space.lg, paddingBottom: space.sm } });
