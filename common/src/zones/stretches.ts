import moment from "moment-timezone";
import { MINUTE_MS, PRAGUE_TIME_ZONE, type When } from "../prague-time";
import type { TariffClause, Weekday } from "./contract";
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from "./stay";

const prague = moment.tz.zone(PRAGUE_TIME_ZONE);

/** Minutes in a row that fall on one day of Prague's calendar and under one clause, or none. */
interface Stretch {
  /** Minutes since the epoch. */
  start: number;
  minutes: number;
  /** Days since 1 January 1970. */
  day: number;
  clause: TariffClause | undefined;
}

export const clauseAt = (
  clauses: TariffClause[],
  weekday: Weekday,
  minute: number,
): TariffClause | undefined =>
  clauses.find(
    ({ weekdays, fromMin, untilMin }) =>
      weekdays.includes(weekday) &&
      (fromMin < untilMin
        ? minute >= fromMin && minute < untilMin
        : minute >= fromMin || minute < untilMin),
  );

/** The next minute of the day at which a clause begins or ends, or else midnight. */
export function nextEdge(clauses: TariffClause[], minute: number): number {
  let edge = MINUTES_PER_DAY;
  for (const { fromMin, untilMin } of clauses) {
    if (fromMin > minute) edge = Math.min(edge, fromMin);
    if (untilMin > minute) edge = Math.min(edge, untilMin);
  }
  return edge;
}

/** Cuts a stay into stretches. None crosses a full hour, since that is when clocks change. */
export function* stretchesOf(
  clauses: TariffClause[],
  from: When,
  totalMinutes: number,
): Generator<Stretch> {
  if (!prague) throw new Error(`No time zone data for ${PRAGUE_TIME_ZONE}`);
  let start = Math.floor(new Date(from).getTime() / MINUTE_MS);
  const end = start + totalMinutes;
  while (start < end) {
    const wallClock = start - prague.utcOffset(start * MINUTE_MS);
    const day = Math.floor(wallClock / MINUTES_PER_DAY);
    const minute = wallClock % MINUTES_PER_DAY;
    const minutes = Math.min(
      nextEdge(clauses, minute) - minute,
      MINUTES_PER_HOUR - (minute % MINUTES_PER_HOUR),
      end - start,
    );
    yield { start, minutes, day, clause: clauseAt(clauses, weekdayOf(day), minute) };
    start += minutes;
  }
}

// Day 0 was a Thursday.
const weekdayOf = (day: number): Weekday => (((day + 3) % 7) + 1) as Weekday;
