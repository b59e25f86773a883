import { createHmac } from "node:crypto";
import type pg from "pg";
import {
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from "rate-limiter-flexible";
import type { Settings } from "../config/settings";
import { TooManyRequests } from "../error/app.error";

export interface AttemptLimit {
  name: string;
  attempts: number;
  windowSec: number;
}

/** Spends one point, or refuses with a 429 that says how long to wait. */
export async function spendOrRefuse(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (refusal) {
    if (!(refusal instanceof RateLimiterRes)) throw refusal;
    const retryAfterSec = Math.ceil(refusal.msBeforeNext / 1000);
    throw new TooManyRequests("TOO_MANY_REQUESTS", { details: { retryAfterSec } });
  }
}

/** Limits on guessing and on sending mail, counted across all server processes. */
export class AttemptService {
  readonly #pool;
  readonly #secret;
  readonly #limiters = new Map<string, RateLimiterPostgres>();

  constructor({ pool, settings }: { pool: pg.Pool; settings: Settings }) {
    this.#pool = pool;
    this.#secret = settings.JWT_SECRET;
  }

  /** Call it outside a transaction: it takes a connection of its own. */
  spend(limit: AttemptLimit, subject: string): Promise<void> {
    return spendOrRefuse(this.#limiter(limit), this.#keyOf(subject));
  }

  /** Returns a try that turned out not to be a guess. */
  async giveBack(limit: AttemptLimit, subject: string): Promise<void> {
    await this.#limiter(limit).reward(this.#keyOf(subject));
  }

  async forget(limit: AttemptLimit, subject: string): Promise<void> {
    await this.#limiter(limit).delete(this.#keyOf(subject));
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
