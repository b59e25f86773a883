import { onceEach } from "../search/once-each";
import { FORWARD, signed, type Direction } from "./direction";
import type { Timetable } from "./timetable";
import {
  PICKS_UP,
  SETS_DOWN,
  type CallIndex,
  type StopIndex,
  type TripIndex,
} from "./timetable-data";

/** More than any stop has departures, so that a time and a position make one sortable number. */
const POSITIONS = 2 ** 24;
/** The time of an entry that closes each board, at which any scan stops. */
const END_OF_BOARD = 2 ** 30;
// The search mostly waits for memory, so the fields of an entry lie side by side.
const ENTRY_SIZE = 3;
/** A period lasts two to this power in seconds, which is about half an hour. */
const PERIOD_BITS = 11;

/**
 * Each stop's departures in order of time, whatever days they run on. So one table serves every
 * date, and trips may overtake each other freely. Backward, it holds arrivals with negated times.
 */
export class Boards {
  /** No entry's time lies outside these two. */
  readonly earliest;
  readonly latest;

  readonly #entries;
  readonly #timetable;
  readonly #direction;
  readonly #stopCount;
  /** By period and then by stop: the first entry from that period on. Entries count from 1. */
  readonly #periodStarts;
  #used = 1;

  constructor(timetable: Timetable, direction: Direction) {
    this.#timetable = timetable;
    this.#direction = direction;
    const { patterns, stops, latestTime } = timetable;
    this.#stopCount = stops.length;
    this.earliest = Math.min(0, signed(direction, latestTime));
    this.latest = this.earliest + latestTime;
    const size = patterns.reduce((sum, { departures }) => sum + departures.length, 0);
    this.#entries = new Int32Array((1 + size + stops.length) * ENTRY_SIZE);
    this.#periodStarts = new Int32Array(((latestTime >> PERIOD_BITS) + 1) * stops.length);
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

  /** The stop's first entry at or after the time. */
  firstFrom(stop: StopIndex, time: number): number {
    const period = Math.max(0, Math.min(time, this.latest) - this.earliest) >> PERIOD_BITS;
    const place = period * this.#stopCount + stop;
    if (this.#periodStarts[place] === 0) this.#write(stop);
    let entry = this.#periodStarts[place]!;
    while (this.time(entry) < time) entry++;
    return entry;
  }

  /** A board is sorted when it is first needed, so that no request waits for all of them. */
  prepare(stop: StopIndex): void {
    this.firstFrom(stop, this.earliest);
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

    let entry = this.#used;
    for (const key of new Float64Array(keys).sort()) {
      const time = Math.floor(key / POSITIONS);
      const position = key - time * POSITIONS;
      this.#append(time, trips[position]!, calls[position]!);
    }
    this.#append(END_OF_BOARD, 0, 0);

    for (let period = 0; period * this.#stopCount < this.#periodStarts.length; period++) {
      while (this.time(entry) < this.earliest + (period << PERIOD_BITS)) entry++;
      this.#periodStarts[period * this.#stopCount + stop] = entry;
    }
  }

  #append(time: number, trip: TripIndex, call: CallIndex): void {
    const at = this.#used++ * ENTRY_SIZE;
    this.#entries[at] = time;
    this.#entries[at + 1] = trip;
    this.#entries[at + 2] = call;
  }
}

export const departureBoardsOf = onceEach((timetable: Timetable) => new Boards(timetable, FORWARD));
