import { HOUR_MS, pragueDate, SECOND_MS, type CalendarDate, type Departure } from "@orloj/common";

/** A departure as a board shows it, with its scheduled time in epoch milliseconds. */
export interface BoardRow extends Omit<Departure, "tripId" | "departAt"> {
  at: number;
}

// A vehicle is still at the platform for a moment after its time.
const LINGER_MS = 30 * SECOND_MS;

export const toRow = ({ tripId, departAt, ...departure }: Departure): BoardRow => ({
  ...departure,
  at: Date.parse(departAt),
});

export const expectedAt = ({ at, delaySec = 0 }: BoardRow): number => at + delaySec * SECOND_MS;

export const rowKey = ({ at, lineId, stopId, headsign }: BoardRow): string =>
  `${at} ${lineId} ${stopId} ${headsign}`;

/** What has yet to leave: the live board as far as it reaches, and the timetable from there on. */
export function upcomingRows(live: BoardRow[], scheduled: BoardRow[], now: number): BoardRow[] {
  const listed = new Set(live.map(rowKey));
  const liveUntil = Math.max(...live.map(expectedAt));
  const later = scheduled.filter((row) => row.at >= liveUntil && !listed.has(rowKey(row)));
  return [...live, ...later].filter((row) => expectedAt(row) + LINGER_MS > now);
}

export const leavesSoon = (row: BoardRow, now: number): boolean => expectedAt(row) - now < HOUR_MS;

/** The row's day, if it is later than that of the row before it or, for the first row, than today. */
export function dayOpenedBy(
  row: BoardRow,
  before: BoardRow | undefined,
  now: number,
): CalendarDate | undefined {
  const [from, to] = [before ? expectedAt(before) : now, expectedAt(row)];
  // Midnight falls on a full hour, which spares most rows the slow look at the calendar.
  if (Math.floor(from / HOUR_MS) === Math.floor(to / HOUR_MS)) return undefined;
  const day = pragueDate(to);
  return day > pragueDate(from) ? day : undefined;
}
