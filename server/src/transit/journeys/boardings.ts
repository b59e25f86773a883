import type { CallIndex, TripIndex } from "../timetable-data";

/** A vehicle that the search has got onto. They are numbered in the order of boarding. */
export type Boarding = number;
/** In place of the boarding before a journey's first. */
export const ON_FOOT: Boarding = -1;

const FIELDS = 7;

/**
 * The boardings of journeys that start at one time, each linked back to the one before. A search
 * makes thousands. As objects they would fill the old heap, whose collection stalls every request.
 */
export class Boardings {
  count = 0;
  #fields = new Int32Array(256 * FIELDS);

  add(
    dayIndex: number,
    trip: TripIndex,
    call: CallIndex,
    knownFrom: number,
    before: Boarding,
    leftAt: CallIndex,
    staysAboard: boolean,
  ): Boarding {
    const at = this.count * FIELDS;
    if (at === this.#fields.length) this.#grow();
    const fields = this.#fields;
    fields[at] = dayIndex;
    fields[at + 1] = trip;
    fields[at + 2] = call;
    fields[at + 3] = knownFrom;
    fields[at + 4] = before;
    fields[at + 5] = leftAt;
    fields[at + 6] = staysAboard ? 1 : 0;
    return this.count++;
  }

  dayIndex(boarding: Boarding): number {
    return this.#fields[boarding * FIELDS]!;
  }

  trip(boarding: Boarding): TripIndex {
    return this.#fields[boarding * FIELDS + 1]!;
  }

  call(boarding: Boarding): CallIndex {
    return this.#fields[boarding * FIELDS + 2]!;
  }

  /** Counted in the search's direction: from here on, the trip has been followed already. */
  knownFrom(boarding: Boarding): number {
    return this.#fields[boarding * FIELDS + 3]!;
  }

  before(boarding: Boarding): Boarding {
    return this.#fields[boarding * FIELDS + 4]!;
  }

  /** Where the vehicle before was left. */
  leftAt(boarding: Boarding): CallIndex {
    return this.#fields[boarding * FIELDS + 5]!;
  }

  staysAboard(boarding: Boarding): boolean {
    return this.#fields[boarding * FIELDS + 6] === 1;
  }

  #grow(): void {
    const grown = new Int32Array(2 * this.#fields.length);
    grown.set(this.#fields);
    this.#fields = grown;
  }
}
