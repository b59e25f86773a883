import { createSecretKey } from "node:crypto";
import { SECOND_MS, type Clock } from "@orloj/common";
import jwt from "jsonwebtoken";
import type { Settings } from "../config/settings";
import type { Database } from "../db/database";
import { Unauthenticated } from "../error/app.error";
import type { SignInRepository } from "../repositories/sign-in.repository";

const ALGORITHM = "HS256";
const LIFETIME_SEC = 15 * 60;

export interface Caller {
  userId: string;
  signInId: string;
}

interface Claims {
  sub: string;
  sid: string;
}

interface Dependencies {
  settings: Settings;
  clock: Clock;
  db: Database;
  signInRepository: SignInRepository;
}

export class AccessTokenService {
  readonly #key;
  readonly #clock;
  readonly #db;
  readonly #signIns;

  constructor({ settings, clock, db, signInRepository }: Dependencies) {
    // Given a string, jsonwebtoken derives a key on every call, which is forty times slower.
    this.#key = createSecretKey(settings.JWT_SECRET, "utf8");
    this.#clock = clock;
    this.#db = db;
    this.#signIns = signInRepository;
  }

  issue({ userId, signInId }: Caller): string {
    return jwt.sign({ sub: userId, sid: signInId, iat: this.#nowSec() }, this.#key, {
      algorithm: ALGORITHM,
      expiresIn: LIFETIME_SEC,
    });
  }

  /** A token counts only while its sign-in lasts, so signing out takes effect at once. */
  async identify(token: string): Promise<Caller> {
    const { sub: userId, sid: signInId } = this.#verify(token);
    if (!(await this.#signIns.exists(this.#db, signInId))) throw new Unauthenticated();
    return { userId, signInId };
  }

  #verify(token: string): Claims {
    try {
      return jwt.verify(token, this.#key, {
        algorithms: [ALGORITHM],
        clockTimestamp: this.#nowSec(),
      }) as Claims;
    } catch {
      throw new Unauthenticated();
    }
  }

  #nowSec(): number {
    return Math.floor(this.#clock.now().getTime() / SECOND_MS);
  }
}
