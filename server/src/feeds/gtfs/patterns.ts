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
  offsets: number[];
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

/** Trips of one pattern share this, and few others do. */
function roughKey({ line, direction, headsign, shapeId }: FeedTrip, calls: FeedCall[]): string {
  const hash = calls.reduce((sum, call) => (sum * 31 + call.location.index + call.sequence) | 0, 0);
  return `${line.id}\n${direction}\n${headsign}\n${shapeId}\n${calls.length}\n${hash}`;
}

const isAlike = (a: FeedCall, b: FeedCall): boolean =>
  a.location === b.location &&
  a.sequence === b.sequence &&
  a.rules === b.rules &&
  a.headsign === b.headsign;

/** Most trips take as long as the one before, and then share its array. */
function offsetsOf(calls: FeedCall[], start: ServiceTime, previous: number[] = []): number[] {
  const isSame = calls.every(
    ({ arrival, departure }, call) =>
      previous[2 * call] === arrival - start && previous[2 * call + 1] === departure - start,
  );
  if (isSame) return previous;
  const offsets = new Array<number>(2 * calls.length);
  calls.forEach(({ arrival, departure }, call) => {
    offsets[2 * call] = arrival - start;
    offsets[2 * call + 1] = departure - start;
  });
  return offsets;
}

function draftPatterns({ trips, callsOf }: Sources): Draft[] {
  const drafts = new Map<string, Draft[]>();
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

    const similar = entryOf(drafts, roughKey(trip, calls), () => []);
    let draft = similar.find((other) => calls.every((call, at) => isAlike(call, other.calls[at]!)));
    if (!draft) similar.push((draft = { trip, calls, runs: [] }));
    const offsets = offsetsOf(calls, firstDeparture, draft.runs.at(-1)?.offsets);
    for (const start of starts) draft.runs.push({ trip, start, offsets });
  }

  if (withoutCalls.length > trips.length * MAX_SHARE_WITHOUT_CALLS) {
    const [{ id, fileLine }] = withoutCalls as [FeedTrip];
    const problem = `stop_times.txt lacks the stops of trip "${id}" (${withoutCalls.length} in all)`;
    throw faultAt("trips.txt", fileLine, `${problem}, so it seems cut short`);
  }
  return [...drafts.values()].flat();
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

function sharing<Item, Column>(make: (items: Item[]) => Column): (items: Item[]) => Column {
  const made = new Map<string, Column>();
  return (items) => entryOf(made, items.join("\n"), () => make(items));
}

/** Sorts trips into patterns, and numbers the trips and the stops that they serve. */
export function buildPatterns(sources: Sources) {
  const stopIndexes = new Map<Location, StopIndex>();
  const runs: Run[] = [];
  const patternOfRun: number[] = [];

  // Many patterns differ only in their stops, and what they have in common is then stored once.
  const headsignsOf = sharing((headsigns: string[]) => headsigns);
  const sequencesOf = sharing((sequences: number[]) => new Int32Array(sequences));

  const patterns = draftPatterns(sources).map((draft, pattern): Pattern => {
    const { trip, calls } = draft;
    const locations = calls.map(({ location }) => location);
    const destination = trip.headsign || locations.at(-1)!.name;
    const firstTrip = runs.length;
    draft.runs.sort((a, b) => a.start + a.offsets[1]! - (b.start + b.offsets[1]!));
    for (const run of draft.runs) patternOfRun[runs.push(run) - 1] = pattern;
    return {
      line: sources.lineIndexes.get(trip.line.id)!,
      direction: trip.direction,
      stops: Int32Array.from(locations, (stop) =>
        entryOf(stopIndexes, stop, () => stopIndexes.size),
      ),
      rules: new Uint8Array(calls.map(({ rules }) => rules)),
      headsigns: headsignsOf(calls.map(({ headsign }) => headsign || destination)),
      sequences: sequencesOf(calls.map(({ sequence }) => sequence)),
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
