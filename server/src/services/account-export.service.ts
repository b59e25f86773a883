import { promisify } from "node:util";
import type { ById, PageQuery } from "@orloj/common";
import { zip, type AsyncZippable } from "fflate";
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
const PAGE_SIZE = 200;

const zipOffThread = promisify<AsyncZippable, Uint8Array>(zip);

/** Read at once, a long history would hold up everyone else's requests. */
async function everyPage<Row extends ById>(read: (page: PageQuery) => Promise<Row[]>) {
  const rows: Row[] = [];
  for (;;) {
    const page = await read({ limit: PAGE_SIZE, before: rows.at(-1)?.id });
    rows.push(...page);
    if (page.length < PAGE_SIZE) return rows;
  }
}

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
      sessions: await everyPage((page) => this.#sessions.list({ userId, ...page })),
      invoices: await everyPage((page) => this.#invoices.list({ userId, ...page })),
    };
    const files: AsyncZippable = { "orloj.json": Buffer.from(JSON.stringify(records, null, 2)) };
    for (const { id, plate } of records.vehicles.filter(({ photoUrl }) => photoUrl)) {
      const photo = await this.#vehicles.photo({ userId, vehicleId: id });
      files[`photos/${plate}.jpg`] = [photo, { level: 0 }];
    }
    return Buffer.from(await zipOffThread(files));
  }
}
