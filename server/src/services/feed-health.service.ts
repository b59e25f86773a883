import type { Clock } from "@orloj/common";
import type { Database } from "../db/database";
import { messageOf } from "../error/operator.error";
import type { FeedPoll, FeedPollRepository } from "../repositories/feed-poll.repository";

interface Dependencies {
  db: Database;
  clock: Clock;
  feedPollRepository: FeedPollRepository;
}

/** Live feeds are held in memory, so how they fare is written down where a command can see it. */
export class FeedHealthService {
  readonly #db;
  readonly #clock;
  readonly #polls;

  constructor({ db, clock, feedPollRepository }: Dependencies) {
    this.#db = db;
    this.#clock = clock;
    this.#polls = feedPollRepository;
  }

  list(): Promise<FeedPoll[]> {
    return this.#polls.all(this.#db);
  }

  async track(name: string, poll: () => Promise<unknown>): Promise<void> {
    const record = (failure: string | null) =>
      this.#polls.record(this.#db, { name, polledAt: this.#clock.now(), failure });
    try {
      await poll();
    } catch (error) {
      await record(messageOf(error));
      throw error;
    }
    await record(null);
  }
}
