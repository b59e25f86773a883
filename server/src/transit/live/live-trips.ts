import { MINUTE_MS, SECOND_MS } from "@orloj/common";
import type { Steps } from "../steps";
import type { Timetable } from "../timetable";
import type { Pattern, Seconds, ServiceTime } from "../timetable-data";
import { findRun, type Run } from "./find-run";
import type { LiveTrip } from "./live-state";
import type { CallReport, Forecast, TripReport } from "./reports";

// A delay outside these bounds is a fault of the feed, and counts as unknown.
const MIN_DELAY_SEC = -10 * 60;
const MAX_DELAY_SEC = 6 * 3600;
const MAX_MEASUREMENT_AGE_MS = 30 * MINUTE_MS;

type NumberedCall = CallReport & { sequence: number };

/** Gives a sequence number to reports that only name their stop, which a trip may visit twice. */
function numbered(timetable: Timetable, pattern: Pattern, calls: CallReport[]): NumberedCall[] {
  let previous = -1;
  const result: NumberedCall[] = [];
  for (const call of calls) {
    const sequence =
      call.sequence ??
      pattern.sequences.find(
        (later, at) => later > previous && timetable.stops[pattern.stops[at]!]!.id === call.stopId,
      );
    if (sequence === undefined) continue;
    result.push({ ...call, sequence });
    previous = sequence;
  }
  return result.sort((a, b) => a.sequence - b.sequence);
}

function liveTripOf(timetable: Timetable, run: Run, report: TripReport, nowMs: number): LiveTrip {
  const { trip, day } = run;
  const { cancelled, measuredAtMs = nowMs } = report;
  const live: LiveTrip = {
    date: day.date,
    trip,
    cancelled,
    arrivalDelays: [],
    departureDelays: [],
    skippedCalls: [],
  };
  if (cancelled) return live;

  const timeOf = (atMs: number): ServiceTime => Math.round((atMs - day.startMs) / SECOND_MS);
  const delayOf = (forecast: Forecast | undefined, scheduled: ServiceTime) =>
    forecast?.atMs === undefined ? forecast?.delaySec : timeOf(forecast.atMs) - scheduled;

  const isRecent = nowMs - measuredAtMs < MAX_MEASUREMENT_AGE_MS;
  // A vehicle that waits at its first stop is often reported as very early, yet leaves on time.
  const isWaiting = timeOf(nowMs) < timetable.departure(trip, 0);
  let latest = timetable.arrival(trip, 0);
  function believed(reported: Seconds | undefined, scheduled: ServiceTime): Seconds | undefined {
    if (reported === undefined || !isRecent) return undefined;
    const delay = isWaiting ? Math.max(reported, 0) : reported;
    if (delay < MIN_DELAY_SEC || delay > MAX_DELAY_SEC) return undefined;
    latest = Math.max(latest, scheduled + delay);
    return latest - scheduled;
  }

  const pattern = timetable.patternOf(trip);
  const updates = numbered(timetable, pattern, report.calls);
  let next = 0;
  // A delay holds for later calls until the feed says otherwise.
  let carried = report.delaySec;

  pattern.sequences.forEach((sequence, call) => {
    const arrival = timetable.arrival(trip, call);
    const departure = timetable.departure(trip, call);
    let arrivalDelay: Seconds | undefined;
    for (; next < updates.length && updates[next]!.sequence <= sequence; next++) {
      const update = updates[next]!;
      if (update.status === "noData") {
        carried = undefined;
      } else if (update.sequence < sequence) {
        // A timing point, which the timetable leaves out.
        carried = update.departure?.delaySec ?? update.arrival?.delaySec ?? carried;
      } else if (update.status === "skipped") {
        live.skippedCalls.push(call);
      } else {
        arrivalDelay = delayOf(update.arrival, arrival);
        carried = delayOf(update.departure, departure) ?? arrivalDelay ?? carried;
      }
    }
    live.arrivalDelays.push(believed(arrivalDelay ?? carried, arrival));
    live.departureDelays.push(believed(carried, departure));
  });
  return live;
}

/** Joins trip updates to the timetable. Of two reports on one run, the later in the feed counts. */
export function* liveTripsOf(
  timetable: Timetable,
  reports: Iterable<TripReport>,
  nowMs: number,
): Steps<LiveTrip[]> {
  const byRun = new Map<string, LiveTrip>();
  for (const report of reports) {
    yield;
    const run = findRun(timetable, report.trip, nowMs);
    if (run) byRun.set(`${run.day.date} ${run.trip}`, liveTripOf(timetable, run, report, nowMs));
  }
  return [...byRun.values()];
}
