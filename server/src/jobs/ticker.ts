import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import type { Logger } from "../config/logger";

type Task = (stopping: AbortSignal) => Promise<unknown>;

/** Repeats background work. A task never overlaps itself, and a failure only skips a round. */
export class Ticker {
  readonly #logger: Logger;
  readonly #stopping = new AbortController();
  readonly #loops: Promise<void>[] = [];

  constructor({ logger }: { logger: Logger }) {
    this.#logger = logger;
    setMaxListeners(0, this.#stopping.signal);
  }

  /** Runs the task at once, then again `pauseMs` after each run ends. */
  every(pauseMs: number, name: string, task: Task): void {
    this.#loops.push(this.#repeat(pauseMs, name, task));
  }

  async stop(): Promise<void> {
    this.#stopping.abort();
    await Promise.all(this.#loops);
  }

  async #repeat(pauseMs: number, name: string, task: Task): Promise<void> {
    const { signal } = this.#stopping;
    while (!signal.aborted) {
      await task(signal).catch((err: unknown) => {
        if (!signal.aborted) this.#logger.warn({ err, task: name }, "Background work failed");
      });
      await sleep(pauseMs, undefined, { signal }).catch(() => undefined);
    }
  }
}
