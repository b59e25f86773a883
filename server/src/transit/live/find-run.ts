import { addDays, HOUR_MS, SECOND_MS } from "@orloj/common";
import type { ServiceDay } from "../service-day";
import type { Timetable } from "../timetable";
import type { TripIndex } from "../timetable-data";
import type { TripReference } from "./reports";

const NEAR_MS = 12 * HOUR_MS;

/** A trip on one of its days. */
export interface Run {
  trip: TripIndex;
  day: ServiceDay;
}

/** How long before its start or after its end the instant lies, or 0 while it is due to be running. */
export function timeOutsideMs(timetable: Timetable, { trip, day }: Run, atMs: number): number {
  const time = (atMs - day.startMs) / SECOND_MS;
  return Math.max(timetable.departure(trip, 0) - time, time - timetable.endOf(trip), 0) * SECOND_MS;
}

/** The run that a live report means. Feeds do name trips that the timetable doesn't have. */
export function findRun(
  timetable: Timetable,
  { tripId, startDate, startTime }: TripReference,
  nowMs: number,
): Run | undefined {
  let trips = timetable.findTrips(tripId);
  if (startTime !== undefined) {
    const miss = (trip: TripIndex) => Math.abs(timetable.departure(trip, 0) - startTime);
    trips = trips.sort((a, b) => miss(a) - miss(b)).slice(0, 1);
  }

  const nearest = (days: ServiceDay[], atMs: number, withinMs: number): Run | undefined =>
    days
      .flatMap((day) => trips.map((trip) => ({ trip, day })))
      .filter((run) => timetable.runs(run.trip, run.day))
      .filter((run) => timeOutsideMs(timetable, run, atMs) < withinMs)
      .sort((a, b) => timeOutsideMs(timetable, a, atMs) - timeOutsideMs(timetable, b, atMs))[0];

  if (!startDate) {
    return nearest(timetable.serviceDaysBetween(nowMs - NEAR_MS, nowMs + NEAR_MS), nowMs, NEAR_MS);
  }
  const day = timetable.serviceDay(startDate);
  if (startTime === undefined) return nearest([day], nowMs, Infinity);

  // Friday's 24:40 is sometimes reported as Saturday's 00:40.
  const startMs = day.startMs + startTime * SECOND_MS;
  return (
    nearest([day], startMs, NEAR_MS) ??
    nearest([timetable.serviceDay(addDays(startDate, -1))], startMs, NEAR_MS)
  );
}
