import {
  DAY_MS,
  MINUTE_MS,
  SECOND_MS,
  type Departure,
  type LineMark,
  type StopBoard,
} from "@orloj/common";
import { onceEach } from "../search/once-each";
import { departureBoardsOf } from "./boards";
import type { LiveState, LiveTrip } from "./live/live-state";
import type { ServiceDay } from "./service-day";
import type { Timetable } from "./timetable";
import {
  TAKES_WHEELCHAIRS,
  type CallIndex,
  type StopGroup,
  type StopIndex,
  type TripIndex,
} from "./timetable-data";

/** At a busy stop, this holds enough. Each further look goes four times as far. */
const FIRST_LOOK_MS = 20 * MINUTE_MS;

export interface BoardSources {
  timetable: Timetable;
  liveState: LiveState;
  group: StopGroup;
}

/** What all the trips of a line have in common that leave one platform for one place. */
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

interface Leaving {
  day: ServiceDay;
  trip: TripIndex;
  call: CallIndex;
  stop: StopIndex;
  scheduledMs: number;
}

const headingsByStop = onceEach(({ stops }: Timetable) => stops.map((): Heading[] => []));

/** Always the same object, so that its JSON is written only once. */
function headingOf(timetable: Timetable, { trip, call, stop }: Leaving): Heading {
  const { line, headsigns } = timetable.patternOf(trip);
  const { lineId, lineCode, mode, colour } = timetable.lineMarks[line]!;
  const headsign = headsigns[call]!;
  const known = headingsByStop(timetable)[stop]!;
  let heading = known.find((one) => one.lineId === lineId && one.headsign === headsign);
  if (!heading) {
    const { id: stopId, platform } = timetable.stops[stop]!;
    known.push((heading = { stopId, platform, lineId, lineCode, mode, colour, headsign }));
  }
  return heading;
}

function disruptionAt(live: LiveTrip, call: CallIndex): Departure["disruption"] {
  if (live.cancelled) return "cancelled";
  return live.skippedCalls.includes(call) ? "skipped" : undefined;
}

/** In no order. The span includes its start but not its end. */
function scheduledBetween({ timetable, group }: BoardSources, fromMs: number, untilMs: number) {
  const boards = departureBoardsOf(timetable);
  const found: Leaving[] = [];
  for (const day of timetable.serviceDaysBetween(fromMs, untilMs - 1)) {
    const from = Math.ceil((fromMs - day.startMs) / SECOND_MS);
    const until = Math.ceil((untilMs - day.startMs) / SECOND_MS);
    for (const stop of group.stops) {
      for (let entry = boards.firstFrom(stop, from); boards.time(entry) < until; entry++) {
        const trip = boards.trip(entry);
        if (!timetable.runs(trip, day)) continue;
        const scheduledMs = day.startMs + boards.time(entry) * SECOND_MS;
        found.push({ day, trip, call: boards.call(entry), stop, scheduledMs });
      }
    }
  }
  return found;
}

function rowOf({ timetable, liveState }: BoardSources, leaving: Leaving): BoardRow {
  const { day, trip, call, scheduledMs } = leaving;
  const live = liveState.of(day.date, trip);
  return {
    heading: headingOf(timetable, leaving),
    scheduledMs,
    tripId: timetable.trips.ids[trip]!,
    lowFloor: (timetable.trips.flags[trip]! & TAKES_WHEELCHAIRS) > 0,
    delaySec: live?.departureDelays[call],
    disruption: live && disruptionAt(live, call),
  };
}

/** By scheduled time. */
export const departuresBetween = (
  sources: BoardSources,
  fromMs: number,
  untilMs: number,
): BoardRow[] =>
  scheduledBetween(sources, fromMs, untilMs)
    .sort((a, b) => a.scheduledMs - b.scheduledMs)
    .map((leaving) => rowOf(sources, leaving));

/** What has yet to leave within a day, by expected time, so a late tram stays listed. */
export function nextDepartures(sources: BoardSources, nowMs: number, limit: number): BoardRow[] {
  const { liveState } = sources;
  const withWait = (leaving: Leaving) => {
    const { day, trip, call, scheduledMs } = leaving;
    const delaySec = liveState.of(day.date, trip)?.departureDelays[call] ?? 0;
    return { leaving, waitMs: scheduledMs + delaySec * SECOND_MS - nowMs };
  };

  const fromMs = nowMs - liveState.mostLateSec * SECOND_MS;
  for (let spanMs = FIRST_LOOK_MS; ; spanMs = Math.min(4 * spanMs, DAY_MS)) {
    const due = scheduledBetween(
      sources,
      fromMs,
      nowMs + spanMs + liveState.mostEarlySec * SECOND_MS,
    )
      .map(withWait)
      .filter(({ waitMs }) => waitMs >= 0 && waitMs < spanMs);
    if (due.length >= limit || spanMs === DAY_MS) {
      due.sort((a, b) => a.waitMs - b.waitMs);
      return due.slice(0, limit).map(({ leaving }) => rowOf(sources, leaving));
    }
  }
}
