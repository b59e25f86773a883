import { createSecretKey } from "node:crypto";
import type { Clock } from "@orloj/common";
import jwt from "jsonwebtoken";
import type { Settings } from "../config/settings";
import { Unauthenticated } from "../error/app.error";

const ALGORITHM = "HS256";
const LIFETIME_SEC = 15 * 60;

export class AccessTokenService {
  readonly #key;
  readonly #clock;

  constructor({ settings, clock }: { settings: Settings; clock: Clock }) {
    // Given a string, jsonwebtoken derives a key on every call, which is forty times slower.
    this.#key = createSecretKey(settings.JWT_SECRET, "utf8");
    this.#clock = clock;
  }

  issue({ userId }: Caller): string {
    return jwt.sign({ sub: userId, iat: this.#nowSec() }, this.#key, {
      algorithm: ALGORITHM,
      expiresIn: LIFETIME_SEC,
    });
  }

  identify(token: string): Promise<Caller> {
    try {
      const claims = jwt.verify(token, this.#key, {
        algorithms: [ALGORITHM],
        clockTimestamp: this.#nowSec(),
      }) as { sub: string };
      return Promise.resolve({ userId: claims.sub });
    } catch {
      throw new Unauthenticated();
    }
  }

  #nowSec(): number {
    return Math.floor(this.#clock.now().getTime() / 1000);
  }
}

export interface Caller {
  userId: string;
}
