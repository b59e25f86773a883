import { setTimeout as sleep } from "node:timers/promises";
import pLimit from "p-limit";

// As many as there can be threads that render documents.
const AT_ONCE = 2;
const BUSY_SHARE = 0.7;
const LOOK_MS = 50;
const MOST_LOOKS = 10;

/**
 * Runs work that nobody is waiting for, a little at a time, while the event loop has time to spare.
 * On a server that never has any, a piece still starts after half a second.
 */
export class SpareTimeService {
  readonly #admit = pLimit(AT_ONCE);
  #lastLook = performance.eventLoopUtilization();
  #wasBusy = false;

  run<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.#admit(async () => {
      for (let looks = 0; looks < MOST_LOOKS && this.#isBusy(); looks++) await sleep(LOOK_MS);
      return work();
    });
  }

  #isBusy(): boolean {
    const { idle, active, utilization } = performance.eventLoopUtilization(this.#lastLook);
    if (idle + active >= LOOK_MS) {
      this.#lastLook = performance.eventLoopUtilization();
      this.#wasBusy = utilization > BUSY_SHARE;
    }
    return this.#wasBusy;
  }
}
