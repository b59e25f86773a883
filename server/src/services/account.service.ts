import type { Preferences, User } from "@orloj/common";
import type { Database } from "../db/database";
import type { UserRepository } from "../repositories/user.repository";

interface Dependencies {
  db: Database;
  userRepository: UserRepository;
}

export class AccountService {
  readonly #db;
  readonly #users;

  constructor({ db, userRepository }: Dependencies) {
    this.#db = db;
    this.#users = userRepository;
  }

  get({ userId }: { userId: string }): Promise<User> {
    return this.#users.get(this.#db, userId);
  }

  update({ userId, changes }: { userId: string; changes: Partial<Preferences> }): Promise<User> {
    return this.#users.setPreferences(this.#db, userId, changes);
  }
}
