import type { CalendarDate } from "@orloj/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/button";
import { Page } from "@/components/page";
import { Stack } from "@/components/stack";
import { space } from "@/constants/metrics";
import type { PageProps } from "@/lib/navigation";
import { useStop } from "../api/transit";
import { DayChips } from "../components/day-chips";
import { LineChips } from "../components/line-chips";
import { StopBoard } from "../components/stop-board";
import { toggleFavourite, useFavourites } from "../lib/favourites";

export function StopPage({ route: { params } }: PageProps<"Stop">) {
  const { t } = useTranslation("transport");
  const stop = useStop(params.stopId);
  const [date, setDate] = useState<CalendarDate>();
  const [wantedLineId, setLineId] = useState(params.lineId);
  // A line that only ends here has no departures to filter by.
  const line = stop?.lines.find(({ lineId }) => lineId === wantedLineId);

  return (
    <Page
      title={stop?.name ?? params.name ?? t("stop.title")}
      overline={t("stop.departures")}
      action={<FavouriteButton stopId={stop?.id ?? params.stopId} name={stop?.name} />}
      unscrolled
    >
      <Stack gap="none" style={styles.filters}>
        <DayChips date={date} onChange={setDate} />
        <LineChips
          lines={stop?.lines ?? []}
          firstId={params.lineId}
          chosenId={line?.lineId}
          onChange={setLineId}
        />
      </Stack>
      <StopBoard stopId={params.stopId} date={date} line={line} lineId={wantedLineId} />
    </Page>
  );
}

function FavouriteButton({ stopId, name }: { stopId: string; name: string | undefined }) {
  const { t } = useTranslation("transport");
  const favourite = useFavourites(({ stops }) => stops.find(({ id }) => id === stopId));
  // A favourite that has left the timetable never loads, and must still be removable.
  const stop = name === undefined ? favourite : { id: stopId, name };
  if (!stop) return null;
  return (
    <IconButton
      label={t(favourite ? "favourites.remove" : "favourites.add")}
      icon={favourite ? "star" : "star-outline"}
      colour={favourite ? "accent" : "text"}
      onPress={() => toggleFavourite(stop)}
    />
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: space.lg } });
