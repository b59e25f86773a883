import { SECOND_MS, type RideDelays, type RideQuery, type RideStatus } from "@orloj/common";
import type { LiveState, LiveTrip } from "../live/live-state";
import type { Timetable } from "../timetable";
import type { CallIndex } from "../timetable-data";

export const rideDelays = (
  live: LiveTrip | undefined,
  from: CallIndex,
  to: CallIndex,
): RideDelays => ({
  delaySec: live?.departureDelays[from],
  arrivalDelaySec: live?.arrivalDelays[to],
});

/** What is known by now of a ride that was planned earlier. Of an unknown ride, that is nothing. */
export function rideStatus(timetable: Timetable, live: LiveState, ride: RideQuery): RideStatus {
  const departMs = Date.parse(ride.departAt);
  const entry = timetable.findStop(ride.fromStopId);
  const exit = timetable.findStop(ride.toStopId);

  for (const { date, startMs } of timetable.serviceDaysBetween(departMs, departMs)) {
    for (const trip of timetable.findTrips(ride.tripId)) {
      const news = live.of(date, trip);
      if (!news) continue;
      const { stops } = timetable.patternOf(trip);
      const from = stops.findIndex(
        (stop, call) =>
          stop === entry && startMs + timetable.departure(trip, call) * SECOND_MS === departMs,
      );
      const to = stops.findIndex((stop, call) => stop === exit && call > from);
      if (from < 0 || to < 0) continue;
      if (news.cancelled) return { disruption: "cancelled" };
      const isSkipped = news.skippedCalls.includes(from) || news.skippedCalls.includes(to);
      return isSkipped ? { disruption: "skipped" } : rideDelays(news, from, to);
    }
  }
  return {};
}
