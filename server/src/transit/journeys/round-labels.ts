import { NEVER } from "./search-time";

/** Round 0 is a journey's first ride, and each change begins another. */
export const ROUNDS = 8;

/** The least value seen for each stop or run, in each round or any round before it. */
export class RoundLabels {
  // A search touches few of the keys, so their values are packed together as they come.
  readonly #slots;
  #values = new Int32Array(1024 * ROUNDS).fill(NEVER);
  readonly #keys: number[] = [];

  constructor(readonly keyCount: number) {
    this.#slots = new Int32Array(keyCount);
  }

  get(key: number, round: number): number {
    return this.#values[this.#slots[key]! + round]!;
  }

  lower(key: number, round: number, value: number): void {
    const slot = this.#slots[key]! || this.#addSlot(key);
    const values = this.#values;
    for (let at = slot + round; at < slot + ROUNDS && value < values[at]!; at++) values[at] = value;
  }

  clear(): void {
    this.#values.fill(NEVER, 0, (this.#keys.length + 1) * ROUNDS);
    for (const key of this.#keys) this.#slots[key] = 0;
    this.#keys.length = 0;
  }

  /** Slot 0 stays empty, for the keys that have none. */
  #addSlot(key: number): number {
    const slot = this.#keys.push(key) * ROUNDS;
    if (slot === this.#values.length) {
      const grown = new Int32Array(2 * slot).fill(NEVER, slot);
      grown.set(this.#values);
      this.#values = grown;
    }
    return (this.#slots[key] = slot);
  }
}
