import { pragueDate, pragueInstant, type CalendarDate, type LineMark } from "@orloj/common";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EmptyState } from "@/components/empty-state";
import { PickerChip } from "@/components/picker-chip";
import { QueryView } from "@/components/query-view";
import { SavedAge } from "@/components/saved-age";
import { Section } from "@/components/section";
import { Inline, Stack } from "@/components/stack";
import { space } from "@/constants/metrics";
import { useFormat } from "@/hooks/use-format";
import { useStopBoard } from "../hooks/use-stop-board";
import type { PackedTimetable } from "../lib/packed-timetable";
import { DepartureList } from "./departure-list";
import { ServiceAlerts } from "./service-alerts";

interface Props {
  stopId: string;
  /** Undefined stands for "from now". */
  date: CalendarDate | undefined;
  line: LineMark | undefined;
  /** Known before the line itself is. Another one starts the list anew, from its top. */
  lineId: string | undefined;
}

/** All of a stop's page that follows the clock and the live data. */
export function StopBoard({ stopId, date, line, lineId }: Props) {
  const { t } = useTranslation("transport");
  const format = useFormat();
  const { now, day, rows, alerts, refetch } = useStopBoard(stopId, date);

  // A busy stop has thousands of departures a day, too many to scroll through.
  const [fromTime, setFromTime] = useState("00:00");
  const shown = useMemo(() => {
    const from = date ? pragueInstant(date, fromTime).getTime() : 0;
    return rows.filter((row) => row.at >= from && (!line || row.lineId === line.lineId));
  }, [rows, date, fromTime, line]);

  const isToday = !date || date === pragueDate(now);
  const alertsOfLine = alerts.filter(
    ({ lineCodes }) => !line || lineCodes.length === 0 || lineCodes.includes(line.lineCode),
  );

  return (
    <DepartureList
      key={[date, lineId].join()}
      rows={shown}
      now={date ? undefined : now}
      header={
        <Stack gap="sm" style={styles.header}>
          <SavedAge query={day} />
          {isToday && <ServiceAlerts alerts={alertsOfLine} />}
          {date !== undefined && (
            <Inline spread wrap>
              <Section title={format.date(pragueInstant(date))} />
              <PickerChip
                label={t("stop.from", { time: fromTime })}
                title={t("stop.chooseTime")}
                mode="time"
                value={pragueInstant(date, fromTime)}
                onPick={(picked) => setFromTime(format.clockTime(picked))}
              />
            </Inline>
          )}
        </Stack>
      }
      whenEmpty={
        <QueryView query={{ data: day.data, error: day.error, refetch }} skeletonRows={4}>
          {(timetable) => <NoDepartures timetable={timetable} fromNow={!date} />}
        </QueryView>
      }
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
        title={t(fromNow ? "stop.noMore" : "stop.noneThen")}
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

const styles = StyleSheet.create({ header: { paddingBottom: space.xs } });
