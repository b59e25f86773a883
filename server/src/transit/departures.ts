import {
  DAY_MS,
  HOUR_MS,
  SECOND_MS,
  type Departure,
  type LineMark,
  type StopBoard,
} from "@orloj/common";
import type { LiveState, LiveTrip } from "./live/live-state";
import { MAX_DELAY_SEC, MIN_DELAY_SEC } from "./live/live-trips";
import type { Timetable } from "./timetable";
import {
  PICKS_UP,
  TAKES_WHEELCHAIRS,
  type CallIndex,
  type Pattern,
  type StopGroup,
} from "./timetable-data";

export interface BoardSources {
  timetable: Timetable;
  liveState: LiveState;
  group: StopGroup;
}

/** What all the trips of a pattern have in common at one call. */
export type Heading = LineMark & Pick<Departure, "stopId" | "platform" | "headsign">;

/** A `Departure` before it is written out. */
export interface BoardRow extends Pick<
  Departure,
  "tripId" | "lowFloor" | "delaySec" | "disruption"
> {
  heading: Heading;
  scheduledMs: number;
}

export type Board<Answer extends StopBoard> = Omit<Answer, "departures"> & {
  departures: BoardRow[];
};

function headingAt(timetable: Timetable, pattern: Pattern, call: CallIndex): Heading {
  const { id: stopId, platform } = timetable.stops[pattern.stops[call]!]!;
  const { lineId, lineCode, mode, colour } = timetable.lineMarks[pattern.line]!;
  return { stopId, platform, lineId, lineCode, mode, colour, headsign: pattern.headsigns[call]! };
}

function disruptionAt(live: LiveTrip, call: CallIndex): Departure["disruption"] {
  if (live.cancelled) return "cancelled";
  return live.skippedCalls.includes(call) ? "skipped" : undefined;
}

/** In no order. The span includes its start but not its end. */
function scheduledBetween(sources: BoardSources, fromMs: number, untilMs: number): BoardRow[] {
  const { timetable, liveState, group } = sources;
  const days = timetable.serviceDaysBetween(fromMs, untilMs - 1);
  const rows: BoardRow[] = [];

  for (const { pattern: index, call } of group.stops.flatMap((stop) => timetable.callsAt[stop]!)) {
    const pattern = timetable.patterns[index]!;
    const { rules, departures, firstTrip, tripCount } = pattern;
    if (!(rules[call]! & PICKS_UP)) continue;
    const heading = headingAt(timetable, pattern, call);

    for (const day of days) {
      for (let place = 0; place < tripCount; place++) {
        const trip = firstTrip + place;
        if (!timetable.runs(trip, day)) continue;
        const scheduledMs = day.startMs + departures[place * rules.length + call]! * SECOND_MS;
        if (scheduledMs < fromMs || scheduledMs >= untilMs) continue;
        const live = liveState.of(day.date, trip);
        rows.push({
          heading,
          scheduledMs,
          tripId: timetable.trips.ids[trip]!,
          lowFloor: (timetable.trips.flags[trip]! & TAKES_WHEELCHAIRS) > 0,
          delaySec: live?.departureDelays[call],
          disruption: live && disruptionAt(live, call),
        });
      }
    }
  }
  return rows;
}

/** By scheduled time. */
export const departuresBetween = (
  sources: BoardSources,
  fromMs: number,
  untilMs: number,
): BoardRow[] =>
  scheduledBetween(sources, fromMs, untilMs).sort((a, b) => a.scheduledMs - b.scheduledMs);

const expectedMs = ({ scheduledMs, delaySec = 0 }: BoardRow): number =>
  scheduledMs + delaySec * SECOND_MS;

/** What has yet to leave within a day, by expected time, so a late tram stays listed. */
export function nextDepartures(sources: BoardSources, nowMs: number, limit: number): BoardRow[] {
  const expectedWithin = (spanMs: number) =>
    scheduledBetween(
      sources,
      nowMs - MAX_DELAY_SEC * SECOND_MS,
      nowMs + spanMs - MIN_DELAY_SEC * SECOND_MS,
    ).filter((row) => expectedMs(row) >= nowMs && expectedMs(row) < nowMs + spanMs);

  const soon = expectedWithin(HOUR_MS);
  return (soon.length >= limit ? soon : expectedWithin(DAY_MS))
    .sort((a, b) => expectedMs(a) - expectedMs(b))
    .slice(0, limit);
}
