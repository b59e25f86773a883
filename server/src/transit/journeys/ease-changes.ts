import { PICKS_UP, SETS_DOWN, type CallIndex, type StopIndex } from "../timetable-data";
import type { Ride } from "./itinerary";
import type { SearchSpace } from "./search-space";

/**
 * The search changes wherever it first can, be that a run across a square between two trams that
 * share their next platform. This moves each change to where the walk is shortest.
 */
export function easeChanges(rides: Ride[], space: SearchSpace): Ride[] {
  const eased = rides.map((ride) => ({ ...ride }));
  eased.forEach((ride, index) => {
    if (index > 0 && !ride.staysAboard) moveChange(eased[index - 1]!, ride, space);
  });
  return eased;
}

function moveChange(first: Ride, second: Ride, { traffic, changes, walking }: SearchSpace): void {
  const { firstEdges, targets, secs } = changes.common;
  const firstStops = traffic.timetable.patternOf(first.trip).stops;
  const secondStops = traffic.timetable.patternOf(second.trip).stops;
  const entries = new Map<StopIndex, CallIndex>();
  for (let call = 0; call < second.to; call++) entries.set(secondStops[call]!, call);
  const lastChance = traffic.departure(second, second.to - 1);
  let shortestSec = walking.betweenStopsSec(firstStops[first.to]!, secondStops[second.from]!);

  for (let exit = first.from + 1; exit < firstStops.length && shortestSec > 0; exit++) {
    const arrival = traffic.arrival(first, exit);
    if (arrival > lastChance) return;
    if (!traffic.serves(first, exit, SETS_DOWN)) continue;
    const from = firstStops[exit]!;
    for (let edge = firstEdges[from]!; edge < firstEdges[from + 1]!; edge++) {
      const entry = entries.get(targets[edge]!);
      if (entry === undefined || !traffic.serves(second, entry, PICKS_UP)) continue;
      const walkSec = walking.betweenStopsSec(from, targets[edge]!);
      if (walkSec < shortestSec && arrival + secs[edge]! <= traffic.departure(second, entry)) {
        shortestSec = walkSec;
        first.to = exit;
        second.from = entry;
      }
    }
  }
}
