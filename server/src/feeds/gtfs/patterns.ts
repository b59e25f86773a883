import { entryOf } from "../../transit/map-entry";
import {
  PICKS_UP,
  SETS_DOWN,
  type LineIndex,
  type Pattern,
  type ServiceTime,
  type Shape,
  type StopIndex,
  type TripIndex,
  type Trips,
} from "../../transit/timetable-data";
import type { Location } from "./locations";
import { MAX_CALLS, type FeedCall } from "./stop-times";
import { faultAt } from "./table";
import type { FeedTrip } from "./trips";

// Healthy feeds have the odd trip without calls. More than this means that a file was cut short.
const MAX_SHARE_WITHOUT_CALLS = 0.005;

interface Run {
  trip: FeedTrip;
  start: ServiceTime;
  /** Each call's arrival and departure by turns, counted from `start`. */
  offsets: Int32Array;
}

/** Runs that make the same calls, with those of the first as the example. */
interface Draft {
  trip: FeedTrip;
  calls: FeedCall[];
  runs: Run[];
}

interface Sources {
  trips: FeedTrip[];
  lineIndexes: Map<string, LineIndex>;
  callsOf: (trip: FeedTrip) => FeedCall[];
  shapeOf: (shapeId: string, stops: Location[]) => Shape;
}

/** Leaves out timing points, where nobody gets on or off. */
function passengerCalls(calls: FeedCall[]): FeedCall[] {
  const kept = calls.filter(({ rules }) => rules & (PICKS_UP | SETS_DOWN));
  calls[0]!.rules &= ~SETS_DOWN;
  calls.at(-1)!.rules &= ~PICKS_UP;
  return kept;
}

function keyOf({ line, direction, headsign, shapeId }: FeedTrip, calls: FeedCall[]): string {
  const parts = [line.id, direction, headsign, shapeId];
  for (const call of calls)
    parts.push(call.location.index, call.sequence, call.rules, call.headsign);
  return parts.join("\n");
}

function draftPatterns({ trips, callsOf }: Sources): Draft[] {
  const drafts = new Map<string, Draft>();
  const withoutCalls: FeedTrip[] = [];
  let callCount = 0;

  for (const trip of trips) {
    const allCalls = callsOf(trip);
    if (allCalls.length < 2) {
      withoutCalls.push(trip);
      continue;
    }
    const calls = passengerCalls(allCalls);
    const firstDeparture = allCalls[0]!.departure;
    const starts = trip.starts ?? [firstDeparture];
    if (calls.length < 2 || starts.length === 0) continue;
    callCount += starts.length * calls.length;
    if (callCount > MAX_CALLS) {
      throw faultAt("trips.txt", trip.fileLine, `its runs pass the limit of ${MAX_CALLS} calls`);
    }

    const offsets = new Int32Array(2 * calls.length);
    calls.forEach(({ arrival, departure }, call) => {
      offsets[2 * call] = arrival - firstDeparture;
      offsets[2 * call + 1] = departure - firstDeparture;
    });
    const { runs } = entryOf(drafts, keyOf(trip, calls), () => ({ trip, calls, runs: [] }));
    for (const start of starts) runs.push({ trip, start, offsets });
  }

  if (withoutCalls.length > trips.length * MAX_SHARE_WITHOUT_CALLS) {
    const [{ id, fileLine }] = withoutCalls as [FeedTrip];
    const problem = `stop_times.txt lacks the stops of trip "${id}" (${withoutCalls.length} in all)`;
    throw faultAt("trips.txt", fileLine, `${problem}, so it seems cut short`);
  }
  return [...drafts.values()];
}

function timesOf({ runs, calls }: Draft, side: 0 | 1): Int32Array {
  const times = new Int32Array(runs.length * calls.length);
  let at = 0;
  for (const { start, offsets } of runs) {
    for (let call = 0; call < calls.length; call++) times[at++] = start + offsets[2 * call + side]!;
  }
  return times;
}

function linkBlocks(runs: Run[]): Int32Array {
  const blocks = new Map<string, TripIndex[]>();
  runs.forEach(({ trip }, index) => {
    // The runs of a repeated trip overlap, so their block can't be one vehicle.
    if (trip.blockId && !trip.starts) entryOf(blocks, trip.blockId, () => []).push(index);
  });
  const nextInBlock = new Int32Array(runs.length).fill(-1);
  for (const block of blocks.values()) {
    block.sort((a, b) => runs[a]!.start - runs[b]!.start);
    block.forEach((trip, place) => (nextInBlock[trip] = block[place + 1] ?? -1));
  }
  return nextInBlock;
}

/** Sorts trips into patterns, and numbers the trips and the stops that they serve. */
export function buildPatterns(sources: Sources) {
  const stopIndexes = new Map<Location, StopIndex>();
  const runs: Run[] = [];
  const patternOfRun: number[] = [];

  const patterns = draftPatterns(sources).map((draft, pattern): Pattern => {
    const { trip, calls } = draft;
    const locations = calls.map(({ location }) => location);
    const firstTrip = runs.length;
    draft.runs.sort((a, b) => a.start + a.offsets[1]! - (b.start + b.offsets[1]!));
    for (const run of draft.runs) patternOfRun[runs.push(run) - 1] = pattern;
    return {
      line: sources.lineIndexes.get(trip.line.id)!,
      direction: trip.direction,
      stops: Int32Array.from(locations, (stop) =>
        entryOf(stopIndexes, stop, () => stopIndexes.size),
      ),
      rules: Uint8Array.from(calls, ({ rules }) => rules),
      headsigns: calls.map(({ headsign }) => headsign || trip.headsign || locations.at(-1)!.name),
      sequences: Int32Array.from(calls, ({ sequence }) => sequence),
      firstTrip,
      tripCount: draft.runs.length,
      arrivals: timesOf(draft, 0),
      departures: timesOf(draft, 1),
      shape: sources.shapeOf(trip.shapeId, locations),
    };
  });

  const trips: Trips = {
    ids: runs.map(({ trip }) => trip.id),
    patterns: Int32Array.from(patternOfRun),
    services: Int32Array.from(runs, ({ trip }) => trip.service),
    flags: Uint8Array.from(runs, ({ trip }) => trip.flags),
    nextInBlock: linkBlocks(runs),
  };
  return { patterns, trips, stopIndexes };
}
