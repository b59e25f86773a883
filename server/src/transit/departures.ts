import { DAY_MS, HOUR_MS, SECOND_MS, type Departure } from "@orloj/common";
import { instantText } from "./instant-text";
import type { LiveState, LiveTrip } from "./live/live-state";
import { MAX_DELAY_SEC, MIN_DELAY_SEC } from "./live/live-trips";
import type { Timetable } from "./timetable";
import {
  PICKS_UP,
  TAKES_WHEELCHAIRS,
  type CallIndex,
  type StopGroup,
  type TripIndex,
} from "./timetable-data";

export interface BoardSources {
  timetable: Timetable;
  liveState: LiveState;
  group: StopGroup;
}

interface Leaving {
  trip: TripIndex;
  call: CallIndex;
  scheduledMs: number;
  live: LiveTrip | undefined;
}

/** In no order. The span includes its start but not its end. */
function scheduledBetween(sources: BoardSources, fromMs: number, untilMs: number): Leaving[] {
  const { timetable, liveState, group } = sources;
  const calls = group.stops.flatMap((stop) => timetable.callsAt[stop]!);
  const found: Leaving[] = [];

  for (const day of timetable.serviceDaysBetween(fromMs, untilMs - 1)) {
    for (const { pattern, call } of calls) {
      const { rules, departures, firstTrip, tripCount } = timetable.patterns[pattern]!;
      if (!(rules[call]! & PICKS_UP)) continue;
      for (let place = 0; place < tripCount; place++) {
        const trip = firstTrip + place;
        if (!timetable.runs(trip, day)) continue;
        const scheduledMs = day.startMs + departures[place * rules.length + call]! * SECOND_MS;
        if (scheduledMs < fromMs || scheduledMs >= untilMs) continue;
        found.push({ trip, call, scheduledMs, live: liveState.of(day.date, trip) });
      }
    }
  }
  return found;
}

function disruptionOf({ live, call }: Leaving): Departure["disruption"] {
  if (live?.cancelled) return "cancelled";
  return live?.skippedCalls.includes(call) ? "skipped" : undefined;
}

function describe(timetable: Timetable, leaving: Leaving): Departure {
  const { trip, call, scheduledMs, live } = leaving;
  const pattern = timetable.patternOf(trip);
  const stop = timetable.stops[pattern.stops[call]!]!;
  const line = timetable.lines[pattern.line]!;
  return {
    tripId: timetable.trips.ids[trip]!,
    stopId: stop.id,
    platform: stop.platform,
    lineId: line.id,
    lineCode: line.code,
    mode: line.mode,
    colour: line.colour,
    headsign: pattern.headsigns[call]!,
    departAt: instantText(scheduledMs),
    lowFloor: (timetable.trips.flags[trip]! & TAKES_WHEELCHAIRS) > 0,
    delaySec: live?.departureDelays[call],
    disruption: disruptionOf(leaving),
  };
}

/** By scheduled time. */
export function departuresBetween(
  sources: BoardSources,
  fromMs: number,
  untilMs: number,
): Departure[] {
  return scheduledBetween(sources, fromMs, untilMs)
    .sort((a, b) => a.scheduledMs - b.scheduledMs)
    .map((leaving) => describe(sources.timetable, leaving));
}

const expectedMs = ({ scheduledMs, live, call }: Leaving): number =>
  scheduledMs + (live?.departureDelays[call] ?? 0) * SECOND_MS;

/** What has yet to leave within a day, by expected time, so a late tram stays listed. */
export function nextDepartures(sources: BoardSources, nowMs: number, limit: number): Departure[] {
  const expectedWithin = (spanMs: number) =>
    scheduledBetween(
      sources,
      nowMs - MAX_DELAY_SEC * SECOND_MS,
      nowMs + spanMs - MIN_DELAY_SEC * SECOND_MS,
    ).filter((leaving) => expectedMs(leaving) >= nowMs && expectedMs(leaving) < nowMs + spanMs);

  const soon = expectedWithin(HOUR_MS);
  return (soon.length >= limit ? soon : expectedWithin(DAY_MS))
    .sort((a, b) => expectedMs(a) - expectedMs(b))
    .slice(0, limit)
    .map((leaving) => describe(sources.timetable, leaving));
}
