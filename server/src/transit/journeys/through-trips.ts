import { FORWARD, type Direction } from "../direction";
import { entryOf } from "../map-entry";
import type { ServiceDay } from "../service-day";
import type { Timetable } from "../timetable";
import type { TripIndex } from "../timetable-data";

/** For each trip, those that its passengers may stay aboard for. Backward, trains may join. */
export type ThroughTrips = Map<TripIndex, TripIndex[]>;

export function throughTripsOn(
  timetable: Timetable,
  day: ServiceDay,
  direction: Direction,
): ThroughTrips {
  const through: ThroughTrips = new Map();
  for (const trip of linkedTrips(timetable)) {
    const next = timetable.runs(trip, day) ? timetable.successor(trip, day) : undefined;
    if (next === undefined) continue;
    const [from, to] = direction === FORWARD ? [trip, next] : [next, trip];
    entryOf(through, from, () => []).push(to);
  }
  return through;
}

/** Every pair of trips that might run through on some day. */
export function* possibleThroughTrips(timetable: Timetable): Iterable<[TripIndex, TripIndex]> {
  const { nextInBlock, services } = timetable.trips;
  const groupAt = (trip: TripIndex, call: number) =>
    timetable.stops[timetable.patternOf(trip).stops.at(call)!]!.group;

  for (const trip of linkedTrips(timetable)) {
    for (const { to } of timetable.data.seatLinks.get(trip) ?? []) yield [trip, to];
    for (let next = nextInBlock[trip]!; next >= 0; next = nextInBlock[next]!) {
      if (groupAt(trip, -1) === groupAt(next, 0)) yield [trip, next];
      if (services[next] === services[trip]) break;
    }
  }
}

function linkedTrips({ trips, data }: Timetable): Set<TripIndex> {
  const linked = new Set(data.seatLinks.keys());
  for (let trip = 0; trip < trips.nextInBlock.length; trip++) {
    if (trips.nextInBlock[trip]! >= 0) linked.add(trip);
  }
  return linked;
}
