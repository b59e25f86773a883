import { addDays, pragueDate, SECOND_MS, type CalendarDate } from "@orloj/common";
import { useDeferredValue, useMemo } from "react";
import { useNow } from "@/hooks/use-now";
import { useDayTimetable } from "../api/transit";
import { rowKey, upcomingRows } from "../lib/board";
import { scheduledRows } from "../lib/packed-timetable";
import { useLiveRows } from "./use-live-rows";

/** A whole day's departures, or without a `date` all that are still to come. */
export function useStopBoard(stopId: string, date: CalendarDate | undefined) {
  const now = useNow(15 * SECOND_MS);
  const today = pragueDate(now);
  const live = useLiveRows(stopId);
  // The live board fills the screen, and shouldn't queue behind a whole day's departures.
  const showsBoard = useDeferredValue(live.board !== undefined, false);
  const needsDay = date !== undefined || live.isLost || showsBoard;
  const day = useDayTimetable(stopId, date ?? today, { enabled: needsDay });
  // Carries the board past midnight, and is on the phone for tomorrow's ride with no signal.
  const tomorrow = useDayTimetable(stopId, addDays(today, 1), { enabled: day.isSuccess }).data;

  const scheduled = useMemo(
    () => [...scheduledRows(day.data), ...(date ? [] : scheduledRows(tomorrow))],
    [day.data, tomorrow, date],
  );
  const rows = useMemo(() => {
    if (!date) return upcomingRows(live.rows, scheduled, now);
    const known = new Map(live.rows.map((row) => [rowKey(row), row]));
    return scheduled.map((row) => known.get(rowKey(row)) ?? row);
  }, [live.rows, scheduled, date, now]);

  const refetch = () => Promise.all([day.refetch(), live.refetch()]);
  return { now, day, rows, alerts: live.board?.alerts ?? [], refetch };
}
