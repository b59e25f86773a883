import { setImmediate as letOthersIn, setTimeout as sleep } from "node:timers/promises";
import pLimit from "p-limit";
import type pg from "pg";
import { TooManyRequests } from "../error/app.error";
import type { Steps } from "../transit/steps";

const SLICE_MS = 5;
const OTHERS_SHARE = 3;
// Each search that has begun holds megabytes of labels.
const MOST_BEGUN = 4;
const MOST_WAITING = 500;

/**
 * A journey search or a live feed wants the event loop for up to hundreds of milliseconds, while a
 * payment needs some thirty short turns of it. So such work takes turns a slice at a time, and
 * after each slice, those who are busy with the database get three times as long.
 */
export class TurnService {
  readonly #pool;
  readonly #admit = pLimit(MOST_BEGUN);
  readonly #inTurn = pLimit(1);
  #giveWayUntil = 0;

  constructor({ pool }: { pool: pg.Pool }) {
    this.#pool = pool;
  }

  /** For a request's work, which waits to begin, or is refused, when there is too much of it. */
  async run<Result>(steps: Steps<Result>): Promise<Result> {
    if (this.#admit.pendingCount >= MOST_WAITING) throw new TooManyRequests();
    return this.#admit(() => this.runUnqueued(steps));
  }

  /** For the server's own work, which no crowd of requests may keep out. */
  async runUnqueued<Result>(steps: Steps<Result>): Promise<Result> {
    for (;;) {
      const step = await this.#takeTurn(() => slice(steps));
      if (step.done) return step.value;
    }
  }

  #takeTurn<Result>(work: () => Result): Promise<Result> {
    return this.#inTurn(async () => {
      await letOthersIn();
      while (
        this.#pool.idleCount < this.#pool.totalCount &&
        performance.now() < this.#giveWayUntil
      ) {
        await sleep(1);
      }
      const startedAt = performance.now();
      const result = work();
      const endedAt = performance.now();
      this.#giveWayUntil = endedAt + OTHERS_SHARE * (endedAt - startedAt);
      return result;
    });
  }
}

function slice<Result>(steps: Steps<Result>): IteratorResult<undefined, Result> {
  const until = performance.now() + SLICE_MS;
  let step = steps.next();
  while (!step.done && performance.now() < until) step = steps.next();
  return step;
}
