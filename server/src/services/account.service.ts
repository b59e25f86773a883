import type { Preferences, User } from "@orloj/common";
import type { Database } from "../db/database";
import type { UserRepository } from "../repositories/user.repository";
import type { SessionService } from "./session.service";

interface Dependencies {
  db: Database;
  userRepository: UserRepository;
  sessionService: SessionService;
}

export class AccountService {
  readonly #db;
  readonly #users;
  readonly #sessions;

  constructor({ db, userRepository, sessionService }: Dependencies) {
    this.#db = db;
    this.#users = userRepository;
    this.#sessions = sessionService;
  }

  get({ userId }: { userId: string }): Promise<User> {
    return this.#users.get(this.#db, userId);
  }

  update({ userId, changes }: { userId: string; changes: Partial<Preferences> }): Promise<User> {
    return this.#db.transaction(async (tx) => {
      const user = await this.#users.setPreferences(tx, userId, changes);
      await this.#sessions.replanAlerts(tx, { userId });
      return user;
    });
  }
}
