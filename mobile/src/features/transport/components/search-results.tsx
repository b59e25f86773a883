import type { Line, StopSummary } from "@orloj/common";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Banner } from "@/components/banner";
import { EmptyState } from "@/components/empty-state";
import { ErrorState } from "@/components/error-state";
import { usePageContentStyle } from "@/components/page";
import { Row, RowGroup } from "@/components/row";
import { Skeleton } from "@/components/skeleton";
import { space } from "@/constants/metrics";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFormat } from "@/hooks/use-format";
import { isRefusal } from "@/lib/api/errors";
import { useLoadLineAhead, useLoadStopAhead, useSavedStops, useStopSearch } from "../api/transit";
import { findLines, matchesName } from "../lib/find-lines";
import { markOf } from "../lib/line-mark";
import { LineBadge, useLineName } from "./line-badge";

const LINES_SHOWN = 8;
const CODES_SHOWN = 10;

export function SearchResults({ typed, lines }: { typed: string; lines: Line[] | undefined }) {
  const { t } = useTranslation("transport");
  const navigation = useAppNavigation();
  const { locale } = useFormat();
  const loadStop = useLoadStopAhead();
  const search = useStopSearch(typed);
  const savedStops = useSavedStops();
  const { byCode, byName } = useMemo(() => findLines(lines ?? [], typed), [lines, typed]);
  // "97" means the tram, though some place has that number in its name.
  const stops = search.isError
    ? savedStops().filter(({ name }) => matchesName(name, typed))
    : (search.data ?? []).filter((stop) => !stop.near || byCode.length === 0);
  const near = search.data?.[0]?.near;
  const place = locale === "en" ? (near?.nameEn ?? near?.name) : near?.name;
  const isEmpty = byCode.length + stops.length + byName.length === 0;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[usePageContentStyle(), styles.content]}
    >
      {search.isError && (
        <SearchFailure error={search.error} standsAlone={isEmpty} onRetry={search.refetch} />
      )}
      <LineRows title={t("search.lines")} lines={byCode} />
      {stops.length > 0 && (
        <RowGroup title={place ? t("search.stopsNear", { place }) : t("search.stops")}>
          {stops.map((stop) => (
            <Row
              key={stop.id}
              icon="location-outline"
              title={stop.name}
              subtitle={codesAt(stop)}
              onPressIn={() => loadStop(stop.id)}
              onPress={() => navigation.navigate("Stop", { stopId: stop.id, name: stop.name })}
            />
          ))}
        </RowGroup>
      )}
      <LineRows title={t("search.linesByName")} lines={byName} />
      {isEmpty &&
        !search.isError &&
        (search.isFetching ? (
          <Skeleton />
        ) : (
          <EmptyState icon="search" title={t("search.nothing")} hint={t("search.nothingHint")} />
        ))}
    </ScrollView>
  );
}

interface FailureProps {
  error: unknown;
  /** Nothing was found on the phone either, which doesn't show that there is no such stop. */
  standsAlone: boolean;
  onRetry: () => unknown;
}

function SearchFailure({ error, standsAlone, onRetry }: FailureProps) {
  const { t } = useTranslation(["transport", "general"]);
  if (standsAlone) return <ErrorState error={error} onRetry={onRetry} />;
  return isRefusal(error) ? (
    <Banner
      tone="warning"
      message={t("search.failed")}
      action={{ label: t("general:retry"), onPress: () => void onRetry() }}
    />
  ) : (
    <Banner tone="warning" icon="cloud-offline-outline" message={t("search.offline")} />
  );
}

function codesAt({ lines }: StopSummary): string {
  const codes = lines
    .slice(0, CODES_SHOWN)
    .map(({ lineCode }) => lineCode)
    .join(", ");
  return lines.length > CODES_SHOWN ? `${codes}…` : codes;
}

function LineRows({ title, lines }: { title: string; lines: Line[] }) {
  const navigation = useAppNavigation();
  const loadLine = useLoadLineAhead();
  const lineName = useLineName();
  if (lines.length === 0) return null;
  return (
    <RowGroup title={title}>
      {lines.slice(0, LINES_SHOWN).map((line) => (
        <Row
          key={line.id}
          leading={<LineBadge line={markOf(line)} />}
          title={line.name || lineName(markOf(line))}
          onPressIn={() => loadLine(line.id)}
          onPress={() => navigation.navigate("Line", { lineId: line.id })}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ content: { gap: space.lg, paddingTop: space.md } });
