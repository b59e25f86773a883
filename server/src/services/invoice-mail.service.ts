import type { Clock } from "@orloj/common";
import type { Database, Sql } from "../db/database";
import type { JobKind, JobQueue } from "../db/job-queue";
import { invoiceMail } from "../documents/invoice-mail";
import type { MailGateway } from "../gateways/mail.gateway";
import type { InvoiceRepository } from "../repositories/invoice.repository";
import type { InvoicePdfService } from "./invoice-pdf.service";
import { MAIL_RETRIES } from "./mail.service";
import type { SpareTimeService } from "./spare-time.service";

interface Dependencies {
  db: Database;
  clock: Clock;
  jobQueue: JobQueue;
  mailGateway: MailGateway;
  invoiceRepository: InvoiceRepository;
  invoicePdfService: InvoicePdfService;
  spareTimeService: SpareTimeService;
}

interface Delivery {
  invoiceId: string;
  to: string;
}

export const MAIL_INVOICE: JobKind<Delivery> = { name: "mail-invoice", ...MAIL_RETRIES };

export class InvoiceMailService {
  readonly #db;
  readonly #clock;
  readonly #queue;
  readonly #mail;
  readonly #invoices;
  readonly #pdfs;
  readonly #spareTime;

  constructor(dependencies: Dependencies) {
    this.#db = dependencies.db;
    this.#clock = dependencies.clock;
    this.#queue = dependencies.jobQueue;
    this.#mail = dependencies.mailGateway;
    this.#invoices = dependencies.invoiceRepository;
    this.#pdfs = dependencies.invoicePdfService;
    this.#spareTime = dependencies.spareTimeService;
  }

  enqueue(sql: Sql, delivery: Delivery): Promise<void> {
    return this.#queue.enqueue(sql, MAIL_INVOICE, delivery);
  }

  sendDue(stopping: AbortSignal): Promise<void> {
    return this.#queue.drain(MAIL_INVOICE, stopping, async ({ invoiceId, to }) => {
      const { document, file } = await this.#spareTime.run(() => this.#pdfs.open(invoiceId));
      await this.#mail.send({ to, ...invoiceMail(document), attachments: [file] });
      await this.#invoices.markSent(this.#db, { invoiceId, to, at: this.#clock.now() });
    });
  }
}
