import { createHmac } from "node:crypto";
import type { ErrorCode } from "@orloj/common";
import type pg from "pg";
import {
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from "rate-limiter-flexible";
import type { Settings } from "../config/settings";
import { TooManyRequests } from "../error/app.error";
import { KeyedQueue } from "./keyed-queue";

export interface AttemptLimit {
  name: string;
  attempts: number;
  windowSec: number;
  refusal?: ErrorCode;
}

/** Spends one point, or refuses with a 429 that says how long to wait. */
export async function spendOrRefuse(
  limiter: RateLimiterAbstract,
  key: string,
  code?: ErrorCode,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (refusal) {
    if (!(refusal instanceof RateLimiterRes)) throw refusal;
    const retryAfterSec = Math.ceil(refusal.msBeforeNext / 1000);
    throw new TooManyRequests(code, { details: { retryAfterSec } });
  }
}

/** Limits on guessing and on sending mail, counted across all server processes. */
export class AttemptService {
  readonly #pool;
  readonly #secret;
  readonly #limiters = new Map<string, RateLimiterPostgres>();
  readonly #queue = new KeyedQueue();

  constructor({ pool, settings }: { pool: pg.Pool; settings: Settings }) {
    this.#pool = pool;
    this.#secret = settings.JWT_SECRET;
  }

  /** Call it outside a transaction: it takes a connection of its own. */
  spend(limit: AttemptLimit, subject: string): Promise<void> {
    return spendOrRefuse(this.#limiter(limit), this.#keyOf(subject), limit.refusal);
  }

  /**
   * Tries a secret, which was wrong if `check` gives nothing. Only wrong tries count. The point is
   * spent beforehand, so that guesses sent together can't slip past the limit, and tries take turns,
   * so that right ones sent together don't run into it.
   */
  guess<Opened>(
    limit: AttemptLimit,
    subject: string,
    check: () => Promise<Opened | undefined>,
  ): Promise<Opened | undefined> {
    const key = this.#keyOf(subject);
    return this.#queue.run(`${limit.name} ${key}`, async () => {
      await this.spend(limit, subject);
      let wasWrong = false;
      try {
        const opened = await check();
        wasWrong = opened === undefined;
        return opened;
      } finally {
        if (!wasWrong) await this.#limiter(limit).reward(key);
      }
    });
  }

  #limiter({ name, attempts, windowSec }: AttemptLimit): RateLimiterPostgres {
    const limiter =
      this.#limiters.get(name) ??
      new RateLimiterPostgres({
        storeClient: this.#pool,
        storeType: "pool",
        tableName: "attempt_limits",
        tableCreated: true,
        keyPrefix: name,
        points: attempts,
        duration: windowSec,
      });
    this.#limiters.set(name, limiter);
    return limiter;
  }

  // A subject may be an address or a card number. An unkeyed hash of either could be reversed.
  #keyOf(subject: string): string {
    return createHmac("sha256", this.#secret).update(`attempt ${subject}`).digest("base64url");
  }
}
