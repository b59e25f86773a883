import type { Clock, Credentials, Registration, SignIn } from "@orloj/common";
import type { Database } from "../db/database";
import { RuleViolation, Unauthenticated } from "../error/app.error";
import type { UserRepository } from "../repositories/user.repository";
import type { FromClient, PasswordService } from "./password.service";
import type { SignInService } from "./sign-in.service";

interface Dependencies {
  db: Database;
  clock: Clock;
  userRepository: UserRepository;
  passwordService: PasswordService;
  signInService: SignInService;
}

/** Registering and signing in with a password. */
export class AuthService {
  readonly #db;
  readonly #clock;
  readonly #users;
  readonly #passwords;
  readonly #signIns;

  constructor({ db, clock, userRepository, passwordService, signInService }: Dependencies) {
    this.#db = db;
    this.#clock = clock;
    this.#users = userRepository;
    this.#passwords = passwordService;
    this.#signIns = signInService;
  }

  async register({
    email,
    password,
    locale = "cs",
    clientAddress,
  }: Registration & FromClient): Promise<SignIn> {
    await this.#passwords.countTry({ clientAddress });
    const passwordHash = await this.#passwords.hash(password);
    return this.#db.transaction(async (tx) => {
      const at = this.#clock.now();
      const userId = await this.#users.insert(tx, { email, locale, passwordHash, at });
      if (!userId) throw new RuleViolation("EMAIL_TAKEN", { field: "email" });
      return this.#signIns.begin(tx, userId);
    });
  }

  async logIn(attempt: Credentials & FromClient): Promise<SignIn> {
    const login = await this.#passwords.check(attempt);
    if (!login) throw new Unauthenticated("WRONG_CREDENTIALS");
    return this.#db.transaction(async (tx) => {
      await this.#passwords.lockUnchanged(tx, login);
      return this.#signIns.begin(tx, login.userId);
    });
  }
}
