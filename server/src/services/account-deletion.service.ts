import type { Clock, User } from "@orloj/common";
import type { Database } from "../db/database";
import { accountNotice } from "../documents/account-notices";
import { composeMail } from "../documents/mail-layout";
import { RuleViolation } from "../error/app.error";
import type { InvoiceRepository } from "../repositories/invoice.repository";
import type { UserRepository } from "../repositories/user.repository";
import type { VehicleRepository } from "../repositories/vehicle.repository";
import type { AuthService } from "./auth.service";
import type { CardService } from "./card.service";
import type { MailService } from "./mail.service";
import type { SessionService } from "./session.service";

interface Dependencies {
  db: Database;
  clock: Clock;
  userRepository: UserRepository;
  vehicleRepository: VehicleRepository;
  invoiceRepository: InvoiceRepository;
  authService: AuthService;
  cardService: CardService;
  sessionService: SessionService;
  mailService: MailService;
}

export class AccountDeletionService {
  readonly #db;
  readonly #clock;
  readonly #users;
  readonly #vehicles;
  readonly #invoices;
  readonly #auth;
  readonly #cards;
  readonly #sessions;
  readonly #mail;

  constructor({
    db,
    clock,
    userRepository,
    vehicleRepository,
    invoiceRepository,
    authService,
    cardService,
    sessionService,
    mailService,
  }: Dependencies) {
    this.#db = db;
    this.#clock = clock;
    this.#users = userRepository;
    this.#vehicles = vehicleRepository;
    this.#invoices = invoiceRepository;
    this.#auth = authService;
    this.#cards = cardService;
    this.#sessions = sessionService;
    this.#mail = mailService;
  }

  /** Removes all but the tax documents and the payments behind them. Returns the user as they were. */
  remove({ userId }: { userId: string }): Promise<User> {
    return this.#db.transaction(async (tx) => {
      const user = await this.#users.lock(tx, userId);
      if (await this.#sessions.anyUnsettled(tx, { userId })) {
        throw new RuleViolation("ACCOUNT_IN_USE");
      }
      await this.#auth.revokeAccess(tx, { user });
      await this.#sessions.anonymiseAll(tx, { userId });
      await this.#vehicles.removeAll(tx, userId);
      await this.#cards.eraseAll(tx, { userId });
      await this.#invoices.forgetAddresses(tx, userId);
      await this.#users.erase(tx, userId, this.#clock.now());

      const farewell = composeMail(accountNotice(user.locale, "accountDeleted"));
      await this.#mail.enqueue(tx, { to: user.email, ...farewell });
      return user;
    });
  }
}
