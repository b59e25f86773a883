import type { Timetable } from "../timetable";
import { PICKS_UP, SETS_DOWN, type StopIndex } from "../timetable-data";
import { FORWARD, type Direction } from "./search-time";

/** More than any stop has departures, so that a time and a position make one sortable number. */
const POSITIONS = 2 ** 24;

/**
 * Each stop's departures in order of time, whatever days they run on. So one table serves every
 * date, and trips may overtake each other freely. Backward, it holds arrivals with negated times.
 */
export class Boards {
  /** This and the next two have an entry for each departure. */
  readonly times;
  readonly trips;
  readonly calls;

  readonly #timetable;
  readonly #direction;
  readonly #starts;
  readonly #ends;
  #used = 0;

  constructor(timetable: Timetable, direction: Direction) {
    this.#timetable = timetable;
    this.#direction = direction;
    const size = timetable.patterns.reduce((sum, { departures }) => sum + departures.length, 0);
    this.times = new Int32Array(size);
    this.trips = new Int32Array(size);
    this.calls = new Uint16Array(size);
    this.#starts = new Int32Array(timetable.stops.length).fill(-1);
    this.#ends = new Int32Array(timetable.stops.length);
  }

  /** The first entry of the stop's board at or after `time`. */
  firstFrom(stop: StopIndex, time: number): number {
    this.prepare(stop);
    const { times } = this;
    let low = this.#starts[stop]!;
    let high = this.#ends[stop]!;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (times[middle]! < time) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Where a board that `firstFrom` has looked at ends. */
  end(stop: StopIndex): number {
    return this.#ends[stop]!;
  }

  /** A board is sorted when it is first needed, so that no request waits for all of them. */
  prepare(stop: StopIndex): void {
    if (this.#starts[stop]! < 0) this.#write(stop);
  }

  #write(stop: StopIndex): void {
    const isForward = this.#direction === FORWARD;
    const keys: number[] = [];
    const trips: number[] = [];
    const calls: number[] = [];

    for (const { pattern: index, call } of this.#timetable.callsAt[stop]!) {
      const pattern = this.#timetable.patterns[index]!;
      const callCount = pattern.stops.length;
      const goesOn = call !== (isForward ? callCount - 1 : 0);
      if (!goesOn || !(pattern.rules[call]! & (isForward ? PICKS_UP : SETS_DOWN))) continue;
      const times = isForward ? pattern.departures : pattern.arrivals;
      for (let row = 0; row < pattern.tripCount; row++) {
        keys.push(this.#direction * times[row * callCount + call]! * POSITIONS + trips.length);
        trips.push(pattern.firstTrip + row);
        calls.push(call);
      }
    }

    this.#starts[stop] = this.#used;
    for (const key of new Float64Array(keys).sort()) {
      const time = Math.floor(key / POSITIONS);
      const position = key - time * POSITIONS;
      this.times[this.#used] = time;
      this.trips[this.#used] = trips[position]!;
      this.calls[this.#used++] = calls[position]!;
    }
    this.#ends[stop] = this.#used;
  }
}
