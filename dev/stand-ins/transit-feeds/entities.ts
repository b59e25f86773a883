import { SECOND_MS } from "@orloj/common";
import bindings, { type transit_realtime as Wire } from "gtfs-realtime-bindings";
import type { Timetable } from "../../../server/src/transit/timetable";
import { positionOf } from "./position";
import { delayAt, nextCall, runsAround, type SimulatedRun } from "./traffic";

const { CANCELED } = bindings.transit_realtime.TripDescriptor.ScheduleRelationship;
const { SKIPPED } = bindings.transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

function describeTrip(
  timetable: Timetable,
  { trip, day, fate }: SimulatedRun,
): Wire.ITripDescriptor {
  const start = timetable.departure(trip, 0);
  return {
    tripId: timetable.trips.ids[trip],
    routeId: timetable.lines[timetable.patternOf(trip).line]?.id,
    startDate: day.date.replaceAll("-", ""),
    startTime: [start / 3600, (start / 60) % 60, start % 60]
      .map((part) => String(Math.floor(part)).padStart(2, "0"))
      .join(":"),
    scheduleRelationship: fate === "cancelled" ? CANCELED : undefined,
  };
}

const idOf = ({ day, trip }: SimulatedRun): string => `${day.date}-${trip}`;

export const vehiclePositions = (timetable: Timetable, nowMs: number): Wire.IFeedEntity[] =>
  runsAround(timetable, nowMs)
    .filter(({ fate, trip, now }) => fate !== "cancelled" && now >= timetable.departure(trip, 0))
    .map((run) => ({
      id: idOf(run),
      vehicle: {
        trip: describeTrip(timetable, run),
        vehicle: { id: idOf(run) },
        position: positionOf(timetable, run),
        timestamp: nowMs / SECOND_MS,
      },
    }));

/** The delay at the next stop, which a reader carries on to the later ones. */
function callUpdates(timetable: Timetable, run: SimulatedRun): Wire.TripUpdate.IStopTimeUpdate[] {
  const { sequences } = timetable.patternOf(run.trip);
  const skipped = run.fate === "skipsAStop" && sequences.length > 2 ? sequences.length >> 1 : -1;
  const heading = nextCall(timetable, run);
  const served = heading === skipped ? heading + 1 : heading;
  const forecast = { delay: delayAt(timetable, run, served) };
  const delay = { stopSequence: sequences[served], arrival: forecast, departure: forecast };
  if (skipped < heading) return [delay];
  const skip = { stopSequence: sequences[skipped], scheduleRelationship: SKIPPED };
  return skipped < served ? [skip, delay] : [delay, skip];
}

export const tripUpdates = (timetable: Timetable, nowMs: number): Wire.IFeedEntity[] =>
  runsAround(timetable, nowMs)
    .filter(({ fate }) => fate !== "sendsNoDelay")
    .map((run) => ({
      id: idOf(run),
      tripUpdate: {
        trip: describeTrip(timetable, run),
        stopTimeUpdate: run.fate === "cancelled" ? [] : callUpdates(timetable, run),
      },
    }));
