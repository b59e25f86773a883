import { DAY_MS, type Clock, type SignIn } from "@orloj/common";
import type { Database, Sql } from "../db/database";
import { Unauthenticated } from "../error/app.error";
import type { SignInRepository } from "../repositories/sign-in.repository";
import type { UserRepository } from "../repositories/user.repository";
import type { AccessTokenService, Caller } from "./access-token.service";
import { hashOfToken, mintToken } from "./secret-token";

const REFRESH_TOKEN_LIFETIME_MS = 180 * DAY_MS;

interface Dependencies {
  db: Database;
  clock: Clock;
  signInRepository: SignInRepository;
  userRepository: UserRepository;
  accessTokenService: AccessTokenService;
}

/** A device's stay in an account: a chain of refresh tokens, each exchanged for the next. */
export class SignInService {
  readonly #db;
  readonly #clock;
  readonly #signIns;
  readonly #users;
  readonly #accessTokens;

  constructor({ db, clock, signInRepository, userRepository, accessTokenService }: Dependencies) {
    this.#db = db;
    this.#clock = clock;
    this.#signIns = signInRepository;
    this.#users = userRepository;
    this.#accessTokens = accessTokenService;
  }

  async begin(tx: Sql, userId: string): Promise<SignIn> {
    return this.#issue(tx, { userId, signInId: await this.#signIns.insert(tx, userId) }, null);
  }

  /**
   * A token can be exchanged again until one of its successors is used, because the reply may have
   * been lost. After that it can only be a copy in other hands, and it ends the sign-in.
   */
  async refresh({ refreshToken }: { refreshToken: string }): Promise<SignIn> {
    const hash = hashOfToken(refreshToken);
    const renewed = await this.#db.transaction(async (tx) => {
      const presented = await this.#signIns.lockByToken(tx, hash, this.#clock.now());
      if (!presented) return undefined;
      if (!presented.isCurrent) {
        await this.#signIns.removeByToken(tx, hash);
        return undefined;
      }
      await this.#signIns.noteUse(tx, presented.signInId, hash);
      return this.#issue(tx, presented, hash);
    });
    // Thrown inside, this would roll the removal back.
    if (!renewed) throw new Unauthenticated();
    return renewed;
  }

  end({ refreshToken }: { refreshToken: string }): Promise<void> {
    return this.#signIns.removeByToken(this.#db, hashOfToken(refreshToken));
  }

  endAll(
    tx: Sql,
    { userId, sparedSignInId }: { userId: string; sparedSignInId?: string },
  ): Promise<void> {
    return this.#signIns.removeAll(tx, userId, sparedSignInId);
  }

  /** The user whom the token could sign in right now, if any. It spends nothing. */
  async holderOf({ refreshToken }: { refreshToken?: string }): Promise<string | undefined> {
    if (!refreshToken) return undefined;
    const hash = hashOfToken(refreshToken);
    const presented = await this.#signIns.findByToken(this.#db, hash, this.#clock.now());
    return presented?.isCurrent ? presented.userId : undefined;
  }

  removeExpired(): Promise<void> {
    return this.#signIns.removeExpired(this.#db, this.#clock.now());
  }

  async #issue(tx: Sql, caller: Caller, parentHash: Buffer | null): Promise<SignIn> {
    const refreshToken = mintToken();
    await this.#signIns.addToken(tx, {
      hash: hashOfToken(refreshToken),
      signInId: caller.signInId,
      parentHash,
      expiresAt: new Date(this.#clock.now().getTime() + REFRESH_TOKEN_LIFETIME_MS),
    });
    const user = await this.#users.get(tx, caller.userId);
    return { accessToken: this.#accessTokens.issue(caller), refreshToken, user };
  }
}
