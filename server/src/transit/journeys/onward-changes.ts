import { FORWARD, type Direction } from "../direction";
import { entryOf } from "../map-entry";
import type { Seconds, StopIndex, TripIndex } from "../timetable-data";
import type { Changes } from "./changes";
import { buildGraph, forEachEdge, type AddEdge, type Graph } from "./graph";
import { NEVER } from "./search-time";

/** Departures from `to` within `withinSec` of leaving a vehicle `at` need checking one by one. */
export interface RuledChange {
  at: StopIndex;
  to: StopIndex;
  withinSec: Seconds;
}

/** The changes as a search in one direction meets them. */
export interface OnwardChanges {
  common: Graph;
  /** Those that matter only after one trip, which is nearly all: guaranteed connections. */
  ruledByTrip: Map<TripIndex, RuledChange[]>;
  /** The others. A stop has a list, if only an empty one, whenever it has either kind. */
  ruledByStop: (RuledChange[] | undefined)[];
}

export function onwardChanges(
  { common, ruledPairs }: Changes,
  direction: Direction,
): OnwardChanges {
  const isForward = direction === FORWARD;
  const stopCount = common.firstEdges.length - 1;
  const ruledByTrip = new Map<TripIndex, RuledChange[]>();
  const ruledByStop = Array.from<RuledChange[] | undefined>({ length: stopCount });

  for (const { from, to, rules, usualSec, isStricter } of ruledPairs) {
    const change = {
      at: isForward ? from : to,
      to: isForward ? to : from,
      withinSec: isStricter ? NEVER : Math.min(usualSec, NEVER),
    };
    const atStop = (ruledByStop[change.at] ??= []);
    const trips = rules.map((rule) => (isForward ? rule.fromTrip : rule.toTrip));
    if (!isStricter && trips.every((trip) => trip !== undefined)) {
      for (const trip of new Set(trips)) entryOf(ruledByTrip, trip, () => []).push(change);
    } else {
      atStop.push(change);
    }
  }

  const mirrored = () =>
    buildGraph(stopCount, (add) => forEachEdge(common, (from, to, sec) => add(to, from, sec)));
  return { common: isForward ? common : mirrored(), ruledByTrip, ruledByStop };
}

/** Each change between two stops at its quickest for any trips. Edges point against the search. */
export function quickestChanges(changes: Changes, direction: Direction): Graph {
  return buildGraph(changes.common.firstEdges.length - 1, (add) => {
    const addBack: AddEdge = (from, to, sec) => {
      if (from === to || sec === Infinity) return;
      if (direction === FORWARD) add(to, from, sec);
      else add(from, to, sec);
    };
    forEachEdge(changes.common, addBack);
    for (const { from, to, leastSec } of changes.ruledPairs) addBack(from, to, leastSec);
  });
}
