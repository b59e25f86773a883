import type { Timetable } from "../timetable";
import {
  PICKS_UP,
  SETS_DOWN,
  type CallIndex,
  type StopIndex,
  type TripIndex,
} from "../timetable-data";
import { FORWARD, NEVER, type Direction } from "./search-time";

/** More than any stop has departures, so that a time and a position make one sortable number. */
const POSITIONS = 2 ** 24;
/** The time of an entry that closes each board, at which any scan stops. */
const END_OF_BOARD = 2 * NEVER;
const NEARBY = 8;

// The search mostly waits for memory, so the fields of an entry and of a head lie side by side.
const ENTRY_SIZE = 3;
const START = 0;
const LAST = 1;
const BOOKMARK = 2;
const EARLIEST = 3;
const LATEST = 4;
const HEAD_SIZE = 5;

/**
 * Each stop's departures in order of time, whatever days they run on. So one table serves every
 * date, and trips may overtake each other freely. Backward, it holds arrivals with negated times.
 */
export class Boards {
  readonly #entries;
  readonly #timetable;
  readonly #direction;
  readonly #heads;
  #used = 0;

  constructor(timetable: Timetable, direction: Direction) {
    this.#timetable = timetable;
    this.#direction = direction;
    const { patterns, stops } = timetable;
    const size = patterns.reduce((sum, { departures }) => sum + departures.length, stops.length);
    this.#entries = new Int32Array(size * ENTRY_SIZE);
    this.#heads = new Int32Array(stops.length * HEAD_SIZE).fill(-1);
  }

  time(entry: number): number {
    return this.#entries[entry * ENTRY_SIZE]!;
  }

  trip(entry: number): TripIndex {
    return this.#entries[entry * ENTRY_SIZE + 1]!;
  }

  call(entry: number): CallIndex {
    return this.#entries[entry * ENTRY_SIZE + 2]!;
  }

  /** False when all of the stop's departures lie before `from`, or all from `until` on. */
  spans(stop: StopIndex, from: number, until: number): boolean {
    this.prepare(stop);
    const head = stop * HEAD_SIZE;
    return from <= this.#heads[head + LATEST]! && until > this.#heads[head + EARLIEST]!;
  }

  /**
   * The first entry at or after `time` on a board that `spans` it. A search asks for nearly the
   * same time again and again, so this looks around the last answer before it halves the board.
   */
  firstFrom(stop: StopIndex, time: number): number {
    const heads = this.#heads;
    const head = stop * HEAD_SIZE;
    const start = heads[head + START]!;
    const last = heads[head + LAST]!;
    let low = Math.max(start, heads[head + BOOKMARK]! - NEARBY);
    let high = Math.min(last, low + 2 * NEARBY);
    if (this.time(low) >= time) low = start;
    else if (this.time(high) < time) high = last;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.time(middle) < time) low = middle + 1;
      else high = middle;
    }
    return (heads[head + BOOKMARK] = low);
  }

  /** A board is sorted when it is first needed, so that no request waits for all of them. */
  prepare(stop: StopIndex): void {
    if (this.#heads[stop * HEAD_SIZE + START]! < 0) this.#write(stop);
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

    const start = this.#used;
    for (const key of new Float64Array(keys).sort()) {
      const time = Math.floor(key / POSITIONS);
      const position = key - time * POSITIONS;
      this.#append(time, trips[position]!, calls[position]!);
    }
    const last = this.#used - 1;
    this.#append(END_OF_BOARD, 0, 0);
    this.#heads.set(
      [start, last, start, this.time(start), this.time(Math.max(start, last))],
      stop * HEAD_SIZE,
    );
  }

  #append(time: number, trip: TripIndex, call: CallIndex): void {
    const at = this.#used++ * ENTRY_SIZE;
    this.#entries[at] = time;
    this.#entries[at + 1] = trip;
    this.#entries[at + 2] = call;
  }
}
