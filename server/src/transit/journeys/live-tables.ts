import type { CalendarDate } from "@orloj/common";
import type { LiveState, LiveTrip } from "../live/live-state";
import type { Timetable } from "../timetable";
import { NEVER } from "./search-time";

/** In place of a row, for a trip that doesn't run. */
export const CANCELLED = -1;
/** The row of a trip with no news, which holds only zeros. */
export const AS_SCHEDULED = 0;

/** A live state laid out for the search. A trip's entry for a call is at its row plus the call. */
export class LiveTables {
  readonly arrivalDelays;
  readonly departureDelays;
  readonly skipped;
  /** By stop: how far from its schedule anything that calls there is. */
  readonly mostLate;
  readonly mostEarly;
  /** By stop: the service times between which anything that is off schedule is expected there. */
  readonly unsettledFrom;
  readonly unsettledUntil;
  /** The trips with news that still run. */
  readonly running: LiveTrip[] = [];

  readonly #timetable;
  readonly #rowsByDate = new Map<CalendarDate, Int32Array>();

  constructor(
    timetable: Timetable,
    readonly state: LiveState,
  ) {
    this.#timetable = timetable;
    const { trips } = state;
    const callsOf = ({ trip }: LiveTrip) => timetable.patternOf(trip).stops.length;
    let row = timetable.patterns.reduce((most, { stops }) => Math.max(most, stops.length), 0);
    const size = trips.reduce((sum, live) => sum + callsOf(live), row);
    this.arrivalDelays = new Int32Array(size);
    this.departureDelays = new Int32Array(size);
    this.skipped = new Uint8Array(size);
    this.mostLate = new Int32Array(timetable.stops.length);
    this.mostEarly = new Int32Array(timetable.stops.length);
    this.unsettledFrom = new Int32Array(timetable.stops.length).fill(NEVER);
    this.unsettledUntil = new Int32Array(timetable.stops.length).fill(-NEVER);

    for (const live of trips) {
      const rows = this.rowsOn(live.date) ?? new Int32Array(timetable.trips.ids.length);
      this.#rowsByDate.set(live.date, rows);
      rows[live.trip] = live.cancelled ? CANCELLED : row;
      if (!live.cancelled) this.#write(live, row);
      row += callsOf(live);
    }
  }

  /** Each trip's row on a service day, unless there is no news of that day at all. */
  rowsOn(date: CalendarDate): Int32Array | undefined {
    return this.#rowsByDate.get(date);
  }

  #write(live: LiveTrip, row: number): void {
    this.running.push(live);
    for (const call of live.skippedCalls) this.skipped[row + call] = 1;

    const { stops, arrivals, departures, firstTrip } = this.#timetable.patternOf(live.trip);
    const first = (live.trip - firstTrip) * stops.length;
    // A call without news is taken to be on time, but never before the call that precedes it.
    let expected = -Infinity;
    for (let call = 0; call < stops.length; call++) {
      expected = Math.max(expected, arrivals[first + call]! + (live.arrivalDelays[call] ?? 0));
      const onArrival = expected - arrivals[first + call]!;
      expected = Math.max(expected, departures[first + call]! + (live.departureDelays[call] ?? 0));
      const onDeparture = expected - departures[first + call]!;

      const stop = stops[call]!;
      this.arrivalDelays[row + call] = onArrival;
      this.departureDelays[row + call] = onDeparture;
      this.mostLate[stop] = Math.max(this.mostLate[stop]!, onArrival, onDeparture);
      this.mostEarly[stop] = Math.max(this.mostEarly[stop]!, -onArrival, -onDeparture);
      const arrival = arrivals[first + call]! + onArrival;
      this.unsettledFrom[stop] = Math.min(this.unsettledFrom[stop]!, arrival);
      this.unsettledUntil[stop] = Math.max(this.unsettledUntil[stop]!, expected);
    }
  }
}
