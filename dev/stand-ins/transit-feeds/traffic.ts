import { crc32 } from "node:zlib";
import { SECOND_MS } from "@orloj/common";
import type { ServiceDay } from "../../../server/src/transit/service-day";
import type { Timetable } from "../../../server/src/transit/timetable";
import type {
  CallIndex,
  Seconds,
  ServiceTime,
  TripIndex,
} from "../../../server/src/transit/timetable-data";

const LONGEST_DELAY_SEC = 600;
const DELAYS_KNOWN_AHEAD_SEC = 10 * 60;
const DISRUPTIONS_KNOWN_AHEAD_SEC = 90 * 60;

/** A trip on one day, with a fate that its id and the date decide, so every request agrees. */
export interface SimulatedRun {
  trip: TripIndex;
  day: ServiceDay;
  /** The present, on the run's own service day. */
  now: ServiceTime;
  fate: "usual" | "cancelled" | "skipsAStop" | "sendsNoDelay";
  firstDelay: Seconds;
  lastDelay: Seconds;
}

function fateOf(roll: number): SimulatedRun["fate"] {
  if (roll < 2) return "cancelled";
  if (roll < 4) return "skipsAStop";
  return roll < 9 ? "sendsNoDelay" : "usual";
}

function simulate(tripId: string, date: string) {
  const luck = crc32(`${date} ${tripId}`);
  // Most runs are nearly on time, and a few are very late.
  const lastDelay = Math.round((((luck >>> 8) % 256) / 255) ** 5 * LONGEST_DELAY_SEC);
  const firstDelay = Math.round((((luck >>> 16) % 256) / 255) * lastDelay);
  return { fate: fateOf(luck % 100), firstDelay, lastDelay };
}

/** The delay grows evenly along the trip. */
export function delayAt(timetable: Timetable, run: SimulatedRun, call: CallIndex): Seconds {
  const share = call / (timetable.patternOf(run.trip).stops.length - 1);
  return Math.round(run.firstDelay + (run.lastDelay - run.firstDelay) * share);
}

/** The call that the vehicle stands at or is heading for. */
export function nextCall(timetable: Timetable, run: SimulatedRun): CallIndex {
  const lastCall = timetable.patternOf(run.trip).stops.length - 1;
  const hasLeft = (call: CallIndex) =>
    timetable.departure(run.trip, call) + delayAt(timetable, run, call) < run.now;
  let call = 0;
  while (call < lastCall && hasLeft(call)) call++;
  return call;
}

/** The runs that a dispatcher would have news of: those under way, and those about to be. */
export function runsAround(timetable: Timetable, nowMs: number): SimulatedRun[] {
  const days = timetable.serviceDaysBetween(
    nowMs - LONGEST_DELAY_SEC * SECOND_MS,
    nowMs + DISRUPTIONS_KNOWN_AHEAD_SEC * SECOND_MS,
  );
  const runs: SimulatedRun[] = [];
  for (const day of days) {
    const now = (nowMs - day.startMs) / SECOND_MS;
    timetable.trips.ids.forEach((tripId, trip) => {
      if (!timetable.runs(trip, day)) return;
      const startsIn = timetable.departure(trip, 0) - now;
      const overdue = now - timetable.endOf(trip);
      if (startsIn > DISRUPTIONS_KNOWN_AHEAD_SEC || overdue > LONGEST_DELAY_SEC) return;

      const { fate, firstDelay, lastDelay } = simulate(tripId, day.date);
      const isDisrupted = fate === "cancelled" || fate === "skipsAStop";
      if (overdue > lastDelay || (startsIn > DELAYS_KNOWN_AHEAD_SEC && !isDisrupted)) return;
      runs.push({ trip, day, now, fate, firstDelay, lastDelay });
    });
  }
  return runs;
}
