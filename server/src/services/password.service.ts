import { normalisePassword, passwordFault, type Credentials } from "@orloj/common";
import bcrypt from "bcrypt";
import type { Settings } from "../config/settings";
import type { Database, Sql } from "../db/database";
import { Unauthenticated } from "../error/app.error";
import type { Login, UserRepository } from "../repositories/user.repository";
import type { AttemptLimit, AttemptService } from "./attempt.service";

const BCRYPT_COST = 10;
// Well-formed, and the hash of nothing: checking it takes as long as checking a real one.
const DECOY_HASH = bcrypt.genSaltSync(BCRYPT_COST).padEnd(60, ".");

// One stranger runs into the first limit, which leaves the owner's own tries alone. Only many
// clients together reach the second, and the owner can then still come in by e-mail link.
const GUESSES_OF_CLIENT: AttemptLimit = {
  name: "password-client",
  attempts: 10,
  windowSec: 900,
  refusal: "TOO_MANY_GUESSES",
};
const GUESSES_OF_ALL: AttemptLimit = {
  name: "password-account",
  attempts: 60,
  windowSec: 3600,
  refusal: "TOO_MANY_GUESSES",
};

export interface FromClient {
  clientAddress: string;
}

interface Guess extends Credentials, FromClient {
  /** Counted apart, so that strangers can't use up the tries of one who holds a link or a sign-in. */
  via: "login" | "link" | "change";
}

interface Dependencies {
  settings: Settings;
  db: Database;
  userRepository: UserRepository;
  attemptService: AttemptService;
}

/** Hashes passwords, checks them, and limits guessing. */
export class PasswordService {
  readonly #db;
  readonly #users;
  readonly #attempts;
  readonly #clientLimit: AttemptLimit;

  constructor({ settings, db, userRepository, attemptService }: Dependencies) {
    this.#db = db;
    this.#users = userRepository;
    this.#attempts = attemptService;
    this.#clientLimit = { name: "sign-in", attempts: settings.SIGN_INS_PER_HOUR, windowSec: 3600 };
  }

  hash(password: string): Promise<string> {
    return bcrypt.hash(normalisePassword(password), BCRYPT_COST);
  }

  /** Counts one try at getting into any account, by whatever means. */
  countTry({ clientAddress }: FromClient): Promise<void> {
    return this.#attempts.spend(this.#clientLimit, clientAddress);
  }

  /** The login that the password opens. An unknown address takes the same steps and time. */
  async check({ email, password, via, clientAddress }: Guess): Promise<Login | undefined> {
    const target = `${via} ${email}`;
    await this.countTry({ clientAddress });
    return this.#attempts.guess(GUESSES_OF_CLIENT, `${clientAddress} ${target}`, () =>
      this.#attempts.guess(GUESSES_OF_ALL, target, () => this.#open({ email, password })),
    );
  }

  /** Takes the user's lock, and refuses if the password was replaced since `check` accepted it. */
  async lockUnchanged(tx: Sql, { userId, passwordHash }: Login): Promise<void> {
    const { email } = await this.#users.lock(tx, userId);
    const current = await this.#users.findLogin(tx, email);
    if (current?.passwordHash !== passwordHash) throw new Unauthenticated("WRONG_CREDENTIALS");
  }

  async #open({ email, password }: Credentials): Promise<Login | undefined> {
    const login = await this.#users.findLogin(this.#db, email);
    const isRight =
      passwordFault(password) !== "PASSWORD_TOO_LONG" &&
      (await bcrypt.compare(normalisePassword(password), login?.passwordHash ?? DECOY_HASH));
    return isRight ? login : undefined;
  }
}
