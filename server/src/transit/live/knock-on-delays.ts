import type { Timetable } from "../timetable";
import type { Seconds } from "../timetable-data";
import { LiveState, type LiveTrip } from "./live-state";

/** A vehicle that ends one trip late starts its next late, before any feed says so. */
export function withKnockOnDelays(timetable: Timetable, trips: LiveTrip[]): LiveState {
  const reported = new LiveState(trips);

  function delayedBy({ date, trip, cancelled, arrivalDelays }: LiveTrip): LiveTrip[] {
    const lateSec = arrivalDelays.at(-1) ?? 0;
    if (cancelled || lateSec <= 0) return [];
    const next = timetable.successor(trip, timetable.serviceDay(date));
    if (next === undefined || reported.of(date, next)) return [];
    const delaySec = timetable.endOf(trip) + lateSec - timetable.departure(next, 0);
    // Trips that take no time could follow each other in a circle.
    if (delaySec <= 0 || timetable.endOf(next) === timetable.endOf(trip)) return [];

    const delays = Array<Seconds>(timetable.patternOf(next).stops.length).fill(delaySec);
    const delayed: LiveTrip = {
      date,
      trip: next,
      cancelled: false,
      arrivalDelays: delays,
      departureDelays: delays,
      skippedCalls: [],
    };
    return [delayed, ...delayedBy(delayed)];
  }

  return new LiveState(trips.flatMap((live) => [live, ...delayedBy(live)]));
}
