import type { CallIndex, Seconds } from "../timetable-data";
import type { Boarding } from "./boardings";
import type { Tighten } from "./possible-ends";
import { ROUNDS } from "./round-labels";
import type { SearchTime } from "./search-time";

/** Nobody arrives this much later just to change less often. */
export const PATIENCE_SEC: Seconds = 15 * 60;

export interface Finish {
  end: SearchTime;
  round: number;
  boarding: Boarding;
  exit: CallIndex;
}

/** Keeps the best ways to the goal, and with them the time that each round has to beat. */
export class FinishLine {
  /** By round. Nothing beats the entry after the last round, which ends the search. */
  readonly toBeat = new Int32Array(ROUNDS + 1);
  readonly #tighten;
  #finishes: Finish[] = [];

  constructor(limit: SearchTime, tighten: Tighten) {
    this.#tighten = tighten;
    this.toBeat.fill(tighten(limit), 0, ROUNDS);
  }

  cross(finish: Finish): void {
    const limitFor = (round: number) => finish.end + (round < finish.round ? PATIENCE_SEC : 0);
    for (let round = 0; round < ROUNDS; round++) {
      this.toBeat[round] = this.#tighten(Math.min(this.toBeat[round]!, limitFor(round)));
    }
    this.#finishes = [...this.#finishes.filter(({ end, round }) => end < limitFor(round)), finish];
  }

  /** Hands over those that have crossed since the last call and are still unbeaten. */
  collect(): Finish[] {
    return this.#finishes.splice(0);
  }
}
