import { pragueDate, pragueInstant, type StopSummary } from "@orloj/common";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/button";
import { Chip, ChipRow } from "@/components/chip";
import { EmptyState } from "@/components/empty-state";
import { Page } from "@/components/page";
import { QueryView } from "@/components/query-view";
import { SavedAge } from "@/components/saved-age";
import { Stack } from "@/components/stack";
import { space } from "@/constants/metrics";
import { useFormat } from "@/hooks/use-format";
import type { PageProps } from "@/lib/navigation";
import { DayChips } from "../components/day-chips";
import { DepartureList } from "../components/departure-list";
import { useLineName } from "../components/line-badge";
import { ServiceAlerts } from "../components/service-alerts";
import { useStopBoard } from "../hooks/use-stop-board";
import { toggleFavourite, useFavourites } from "../lib/favourites";
import type { PackedTimetable } from "../lib/packed-timetable";

export function StopPage({ route: { params } }: PageProps<"Stop">) {
  const { t } = useTranslation("transport");
  const lineName = useLineName();
  const [date, setDate] = useState<string>();
  const [wantedLineId, setLineId] = useState(params.lineId);
  const { now, day, rows, stop, alerts } = useStopBoard(params.stopId, date);

  // A line that only ends here has no departures to filter by.
  const lineId = stop?.lines.find((line) => line.lineId === wantedLineId)?.lineId;
  const shown = useMemo(
    () => rows.filter((row) => !lineId || row.lineId === lineId),
    [rows, lineId],
  );

  return (
    <Page
      title={stop?.name ?? params.name ?? t("stop.title")}
      overline={t("stop.departures")}
      action={stop && <FavouriteButton stop={stop} />}
      unscrolled
    >
      <Stack gap="none" style={styles.filters}>
        <DayChips today={pragueDate(now)} date={date} onChange={setDate} />
        {stop && stop.lines.length > 1 && (
          <ChipRow>
            <Chip
              role="radio"
              label={t("stop.allLines")}
              chosen={!lineId}
              onPress={() => setLineId(undefined)}
            />
            {[...stop.lines]
              .sort(
                (a, b) => Number(b.lineId === params.lineId) - Number(a.lineId === params.lineId),
              )
              .map((line) => (
                <Chip
                  key={line.lineId}
                  role="radio"
                  label={line.lineCode}
                  aria-label={lineName(line)}
                  chosen={line.lineId === lineId}
                  onPress={() => setLineId(line.lineId)}
                />
              ))}
          </ChipRow>
        )}
      </Stack>
      <DepartureList
        key={[date, lineId].join()}
        rows={shown}
        now={date ? undefined : now}
        header={
          <Stack gap="sm" style={styles.notices}>
            <SavedAge query={day} />
            <ServiceAlerts alerts={alerts} />
          </Stack>
        }
        whenEmpty={
          <QueryView query={day} skeletonRows={6}>
            {(timetable) => <NoDepartures timetable={timetable} fromNow={!date} />}
          </QueryView>
        }
      />
    </Page>
  );
}

function FavouriteButton({ stop }: { stop: StopSummary }) {
  const { t } = useTranslation("transport");
  const isFavourite = useFavourites(({ stops }) => stops.some(({ id }) => id === stop.id));
  return (
    <IconButton
      label={t(isFavourite ? "favourites.remove" : "favourites.add")}
      icon={isFavourite ? "star" : "star-outline"}
      colour={isFavourite ? "accent" : "text"}
      onPress={() => toggleFavourite(stop)}
    />
  );
}

function NoDepartures({ timetable, fromNow }: { timetable: PackedTimetable; fromNow: boolean }) {
  const { t } = useTranslation("transport");
  const format = useFormat();
  if (timetable.covered) {
    return (
      <EmptyState
        icon="moon-outline"
        title={t(fromNow ? "stop.noMore" : "stop.noneThatDay")}
        hint={t("stop.noneHint")}
      />
    );
  }
  const [from, until] = [timetable.validFrom, timetable.validUntil].map((day) =>
    format.date(pragueInstant(day)),
  );
  return (
    <EmptyState
      icon="calendar-outline"
      title={t("stop.notCovered")}
      hint={t("stop.notCoveredHint", { from, until })}
    />
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg },
  notices: { paddingBottom: space.xs },
});
