import { MINUTE_MS, SECOND_MS, type Clock } from "@orloj/common";
import type { FeedSource } from "../config/feed.settings";
import { OperatorError } from "../error/operator.error";
import type { FeedGateway } from "../gateways/feed.gateway";
import type { LiveFeed } from "../transit/live/reports";
import type { Steps } from "../transit/steps";
import type { FeedHealthService } from "./feed-health.service";
import { KeyedQueue } from "./keyed-queue";
import type { TurnService } from "./turn.service";

interface Dependencies {
  clock: Clock;
  feedGateway: FeedGateway;
  feedHealthService: FeedHealthService;
  turnService: TurnService;
}

interface NamedFeed {
  name: string;
  source: FeedSource | undefined;
}

interface Edition {
  bytes: Buffer;
  madeAtMs: number;
  readAtMs: number;
}

const LIMITS = { maxBytes: 30e6, timeoutMs: 15 * SECOND_MS };
const MAX_AGE_MS = 3 * MINUTE_MS;

/** Fetches GTFS-Realtime feeds. A feed that has no address in the settings is never asked for. */
export class LiveFeedService {
  readonly #clock;
  readonly #feeds;
  readonly #health;
  readonly #turns;
  readonly #polls = new KeyedQueue();
  readonly #newest = new Map<string, Edition>();

  constructor({ clock, feedGateway, feedHealthService, turnService }: Dependencies) {
    this.#clock = clock;
    this.#feeds = feedGateway;
    this.#health = feedHealthService;
    this.#turns = turnService;
  }

  async poll({
    name,
    source,
    take,
  }: NamedFeed & { take: (bytes: Buffer, nowMs: number) => unknown }): Promise<void> {
    if (!source) return;
    const read = async () => {
      const { bytes } = await this.#feeds.read(source, LIMITS);
      await take(bytes, this.#clock.now().getTime());
    };
    // Side by side, a long edition could finish after a short one that is newer.
    await this.#polls.run(name, () => this.#health.track(name, read));
  }

  /** Passes on only what is news. A frozen feed or a lagging cache still answers, but with none. */
  pollForNews<Report>({
    decode,
    take,
    ...feed
  }: NamedFeed & {
    decode: (bytes: Buffer) => LiveFeed<Report>;
    take: (news: LiveFeed<Report>, nowMs: number) => Steps<void>;
  }): Promise<void> {
    return this.poll({
      ...feed,
      take: async (bytes, nowMs) => {
        const kept = this.#newest.get(feed.name);
        // After the clock is set back, what was read "later" is no yardstick.
        const newest = kept && kept.readAtMs <= nowMs ? kept : undefined;
        if (newest?.bytes.equals(bytes)) return refuseIfStale(newest.madeAtMs, nowMs);

        const news = decode(bytes);
        const madeAtMs = Math.min(news.madeAtMs ?? nowMs, nowMs);
        refuseIfStale(madeAtMs, nowMs);
        if (newest && madeAtMs < newest.madeAtMs) return;
        await this.#turns.runUnqueued(take(news, nowMs));
        this.#newest.set(feed.name, { bytes, madeAtMs, readAtMs: nowMs });
      },
    });
  }
}

function refuseIfStale(madeAtMs: number, nowMs: number): void {
  if (nowMs - madeAtMs < MAX_AGE_MS) return;
  throw new OperatorError(`The feed has had no news since ${new Date(madeAtMs).toISOString()}`);
}
