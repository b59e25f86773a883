import { distanceM } from "@orloj/common";
import { entryOf } from "../../transit/map-entry";
import {
  OFF_ROUTE,
  ON_REQUEST,
  PICKS_UP,
  SETS_DOWN,
  type ServiceTime,
} from "../../transit/timetable-data";
import type { Location } from "./locations";
import { RowStore } from "./row-store";
import { faultAt, type Row, type Table } from "./table";
import type { FeedTrip } from "./trips";

export const MAX_CALLS = 20_000_000;

const FILE = "stop_times.txt";
const UNTIMED = -1;
const NOT_AVAILABLE = 1;
/** Prague's trip_operation_type for trams that carry passengers to or from a depot or another line. */
const DEPOT_RUNS = new Set(["7", "8", "9", "10"]);

export interface FeedCall {
  sequence: number;
  location: Location;
  arrival: ServiceTime;
  departure: ServiceTime;
  rules: number;
  headsign: string;
  fileLine: number;
}

function rulesOf(row: Row): number {
  const pickup = row.option("pickup_type", 3);
  const dropOff = row.option("drop_off_type", 3);
  return (
    (pickup === NOT_AVAILABLE ? 0 : PICKS_UP) |
    (dropOff === NOT_AVAILABLE ? 0 : SETS_DOWN) |
    (Math.max(pickup, dropOff) > NOT_AVAILABLE ? ON_REQUEST : 0)
  );
}

function checkOrder(calls: FeedCall[]): void {
  let latest = 0;
  calls.forEach(({ sequence, arrival, departure, fileLine }, place) => {
    if (place > 0 && sequence === calls[place - 1]!.sequence) {
      throw faultAt(FILE, fileLine, `the trip has stop_sequence ${sequence} twice`);
    }
    if (arrival === UNTIMED) {
      if (place > 0 && place < calls.length - 1) return;
      throw faultAt(FILE, fileLine, "a trip's first and last stop need a time");
    }
    if (arrival < latest || departure < arrival) {
      throw faultAt(
        FILE,
        fileLine,
        "the trip goes back in time (after midnight, count on from 24)",
      );
    }
    latest = departure;
  });
}

/** Shares the time between two timed calls among those in between, by distance. */
function fillBlankTimes(calls: FeedCall[]): void {
  for (let from = 0, to = 1; to < calls.length; from = to++) {
    while (calls[to]!.arrival === UNTIMED) to++;
    if (to === from + 1) continue;

    let total = 0;
    const reached = calls.slice(from + 1, to + 1).map(({ location }, hop) => {
      return (total += Math.max(1, distanceM(calls[from + hop]!.location, location)));
    });
    const start = calls[from]!.departure;
    const duration = calls[to]!.arrival - start;
    calls.slice(from + 1, to).forEach((call, hop) => {
      call.arrival = call.departure = start + Math.round((duration * reached[hop]!) / total);
    });
  }
}

export function stopTimesReader(trips: Map<string, FeedTrip>, stops: Map<string, Location>) {
  const store = new RowStore(7);
  const headsigns: string[] = [];
  const headsignIndexes = new Map<string, number>();
  let trip: FeedTrip | undefined;

  const table: Table = {
    file: FILE,
    required: true,
    columns: ["trip_id", "arrival_time", "departure_time", "stop_id", "stop_sequence"],
    maxLines: MAX_CALLS,
    read(row) {
      if (trip?.id !== row.text("trip_id")) trip = row.reference("trip_id", trips, "trips.txt");
      const arrival = row.has("arrival_time") ? row.time("arrival_time") : UNTIMED;
      const departure = row.has("departure_time") ? row.time("departure_time") : arrival;
      const headsign = row.label("stop_headsign");
      if (DEPOT_RUNS.has(row.text("trip_operation_type"))) trip.flags |= OFF_ROUTE;
      store.add(trip.index, [
        row.integer("stop_sequence"),
        row.reference("stop_id", stops, "stops.txt").index,
        arrival === UNTIMED ? departure : arrival,
        departure,
        rulesOf(row),
        entryOf(headsignIndexes, headsign, () => headsigns.push(headsign) - 1),
        row.line,
      ]);
    },
  };

  /** All of a trip's calls in order, each with a time. */
  function callsOf({ index }: FeedTrip, locations: Location[]): FeedCall[] {
    const calls = store.rowsOf(index).map((row) => ({
      sequence: store.get(row, 0),
      location: locations[store.get(row, 1)]!,
      arrival: store.get(row, 2),
      departure: store.get(row, 3),
      rules: store.get(row, 4),
      headsign: headsigns[store.get(row, 5)]!,
      fileLine: store.get(row, 6),
    }));
    checkOrder(calls);
    fillBlankTimes(calls);
    return calls;
  }

  return { table, callsOf };
}
