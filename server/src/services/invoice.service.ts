import { API_BASE_PATH, type Invoice, type InvoiceQuery, type Recipients } from "@orloj/common";
import type { Settings } from "../config/settings";
import type { Database } from "../db/database";
import type { NamedFile } from "../documents/tax-document";
import { Missing } from "../error/app.error";
import type {
  InvoiceRepository,
  InvoiceRow,
  OwnedInvoice,
} from "../repositories/invoice.repository";
import type { AttemptLimit, AttemptService } from "./attempt.service";
import type { InvoiceMailService } from "./invoice-mail.service";
import type { InvoicePdfService } from "./invoice-pdf.service";

interface Dependencies {
  db: Database;
  settings: Settings;
  invoiceRepository: InvoiceRepository;
  invoicePdfService: InvoicePdfService;
  invoiceMailService: InvoiceMailService;
  attemptService: AttemptService;
}

// A card's invoice address may be anyone's, so resending must not be a way to flood it.
const RESENDS_OF_ONE: AttemptLimit = { name: "resend-invoice", attempts: 3, windowSec: 3600 };
const RESENDS_BY_USER: AttemptLimit = { name: "resend-user", attempts: 60, windowSec: 24 * 3600 };

export class InvoiceService {
  readonly #db;
  readonly #apiUrl;
  readonly #invoices;
  readonly #pdfs;
  readonly #mail;
  readonly #attempts;

  constructor(dependencies: Dependencies) {
    this.#db = dependencies.db;
    this.#apiUrl = dependencies.settings.PUBLIC_URL + API_BASE_PATH;
    this.#invoices = dependencies.invoiceRepository;
    this.#pdfs = dependencies.invoicePdfService;
    this.#mail = dependencies.invoiceMailService;
    this.#attempts = dependencies.attemptService;
  }

  async list(query: InvoiceQuery & { userId: string }): Promise<Invoice[]> {
    const rows = await this.#invoices.list(this.#db, query);
    return rows.map((row) => ({
      ...row,
      issuedAt: row.issuedAt.toISOString(),
      sentAt: row.sentAt?.toISOString() ?? null,
      pdfUrl: `${this.#apiUrl}/invoices/${row.id}/pdf`,
    }));
  }

  async pdf(owned: OwnedInvoice): Promise<NamedFile> {
    const { id } = await this.#get(owned);
    return (await this.#pdfs.open(id)).file;
  }

  /** Goes to the card's present address, so that mending a mistyped one is enough. */
  async resend(owned: OwnedInvoice): Promise<Recipients> {
    const { id, resendTo } = await this.#get(owned);
    await this.#attempts.spend(RESENDS_OF_ONE, id);
    await this.#attempts.spend(RESENDS_BY_USER, owned.userId);
    await this.#mail.enqueue(this.#db, { invoiceId: id, to: resendTo });
    return { emails: [resendTo] };
  }

  async #get(owned: OwnedInvoice): Promise<InvoiceRow> {
    const invoice = await this.#invoices.findOwned(this.#db, owned);
    if (!invoice) throw new Missing();
    return invoice;
  }
}
