import { strToU8, zipSync, type Zippable } from "fflate";
import type { AccountService } from "./account.service";
import type { AttemptLimit, AttemptService } from "./attempt.service";
import type { CardService } from "./card.service";
import type { InvoiceService } from "./invoice.service";
import type { SessionService } from "./session.service";
import type { VehicleService } from "./vehicle.service";

interface Dependencies {
  accountService: AccountService;
  vehicleService: VehicleService;
  cardService: CardService;
  sessionService: SessionService;
  invoiceService: InvoiceService;
  attemptService: AttemptService;
}

const EXPORTS: AttemptLimit = { name: "export", attempts: 20, windowSec: 3600 };

export class AccountExportService {
  readonly #accounts;
  readonly #vehicles;
  readonly #cards;
  readonly #sessions;
  readonly #invoices;
  readonly #attempts;

  constructor({
    accountService,
    vehicleService,
    cardService,
    sessionService,
    invoiceService,
    attemptService,
  }: Dependencies) {
    this.#accounts = accountService;
    this.#vehicles = vehicleService;
    this.#cards = cardService;
    this.#sessions = sessionService;
    this.#invoices = invoiceService;
    this.#attempts = attemptService;
  }

  /** A ZIP archive of the user's records as JSON, and their photos. */
  async archive({ userId }: { userId: string }): Promise<Buffer> {
    await this.#attempts.spend(EXPORTS, userId);
    const records = {
      account: await this.#accounts.get({ userId }),
      vehicles: await this.#vehicles.list({ userId }),
      cards: await this.#cards.list({ userId }),
      sessions: await this.#sessions.list({ userId }),
      invoices: await this.#invoices.list({ userId }),
    };
    const files: Zippable = { "orloj.json": strToU8(JSON.stringify(records, null, 2)) };
    for (const { id, plate } of records.vehicles.filter(({ photoUrl }) => photoUrl)) {
      const photo = await this.#vehicles.photo({ userId, vehicleId: id });
      files[`photos/${plate}.jpg`] = [photo, { level: 0 }];
    }
    return Buffer.from(zipSync(files));
  }
}
