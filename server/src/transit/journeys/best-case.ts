import { FORWARD, type Direction } from "../direction";
import type { Timetable } from "../timetable";
import type { Seconds, StopIndex } from "../timetable-data";
import type { Changes } from "./changes";
import { buildGraph, findEdge, forEachEdge, type AddEdge, type Graph } from "./graph";
import type { LiveTables } from "./live-tables";
import { NEVER } from "./search-time";
import { possibleThroughTrips } from "./through-trips";

// The network as if nobody ever waited: each hop at its quickest, each change at its shortest.
// A stop has two nodes. Edges point against the search, as distances spread from its goal.

export const aboardNode = (stop: StopIndex): number => 2 * stop;
export const boardingNode = (stop: StopIndex): number => 2 * stop + 1;

/** Takes two stops in the order of travel and passes them on in the order of the search. */
const oriented = (direction: Direction, visit: AddEdge): AddEdge =>
  direction === FORWARD ? visit : (from, to, sec) => visit(to, from, sec);

/** The least scheduled time from each stop to those that follow it on some trip. */
export function quickestHops(timetable: Timetable): Graph {
  const stopCount = timetable.stops.length;
  const hops = new Map<number, Seconds>();
  const note: AddEdge = (from, to, sec) => {
    const key = from * stopCount + to;
    hops.set(key, Math.min(sec, hops.get(key) ?? NEVER));
  };

  for (const { stops, arrivals, departures } of timetable.patterns) {
    for (let call = 1; call < stops.length; call++) {
      let quickest = NEVER;
      for (let at = call; at < arrivals.length; at += stops.length) {
        quickest = Math.min(quickest, arrivals[at]! - departures[at - 1]!);
      }
      note(stops[call - 1]!, stops[call]!, quickest);
    }
  }
  for (const [trip, next] of possibleThroughTrips(timetable)) {
    note(timetable.patternOf(trip).stops.at(-1)!, timetable.patternOf(next).stops[0]!, 0);
  }
  return buildGraph(stopCount, (add) => {
    hops.forEach((sec, key) => add(Math.floor(key / stopCount), key % stopCount, sec));
  });
}

export function bestCaseGraph(hops: Graph, changes: Changes, direction: Direction): Graph {
  const stopCount = hops.firstEdges.length - 1;
  return buildGraph(2 * stopCount, (add) => {
    const addHop = oriented(direction, (a, b, sec) => add(aboardNode(b), boardingNode(a), sec));
    const addChange = oriented(direction, (a, b, sec) => {
      if (a !== b) add(boardingNode(b), aboardNode(a), sec);
    });
    for (let stop = 0; stop < stopCount; stop++) add(boardingNode(stop), aboardNode(stop), 0);
    forEachEdge(hops, addHop);
    forEachEdge(changes.common, addChange);
    for (const { from, to, leastSec } of changes.ruledPairs) {
      if (leastSec < Infinity) addChange(from, to, leastSec);
    }
  });
}

/** A vehicle that is making up time beats the timetable's quickest hop. */
export function withLiveHops(
  graph: Graph,
  timetable: Timetable,
  live: LiveTables,
  direction: Direction,
): Graph {
  const secs = graph.secs.slice();
  const shorten = oriented(direction, (a, b, sec) => {
    const edge = findEdge(graph, aboardNode(b), boardingNode(a));
    secs[edge] = Math.min(secs[edge]!, sec);
  });
  for (const { date, trip } of live.running) {
    const row = live.rowsOn(date)![trip]!;
    const { stops } = timetable.patternOf(trip);
    for (let call = 1; call < stops.length; call++) {
      const gainedSec = live.departureDelays[row + call - 1]! - live.arrivalDelays[row + call]!;
      if (gainedSec <= 0) continue;
      const scheduledSec = timetable.arrival(trip, call) - timetable.departure(trip, call - 1);
      shorten(stops[call - 1]!, stops[call]!, scheduledSec - gainedSec);
    }
  }
  return { firstEdges: graph.firstEdges, targets: graph.targets, secs };
}
