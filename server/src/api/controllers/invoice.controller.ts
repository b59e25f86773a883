import type { InvoiceService } from "../../services/invoice.service";
import type { PackMailService } from "../../services/pack-mail.service";
import type { PackService } from "../../services/pack.service";
import type { ProofService } from "../../services/proof.service";
import { DEFAULT_PAGE_SIZE } from "../../validators/general.validator";
import { FileReply, type Handler } from "../route";

interface Dependencies {
  invoiceService: InvoiceService;
  packService: PackService;
  packMailService: PackMailService;
  proofService: ProofService;
}

export class InvoiceController {
  readonly #invoices;
  readonly #packs;
  readonly #packMail;
  readonly #proofs;

  constructor({ invoiceService, packService, packMailService, proofService }: Dependencies) {
    this.#invoices = invoiceService;
    this.#packs = packService;
    this.#packMail = packMailService;
    this.#proofs = proofService;
  }

  list: Handler<"GET /invoices"> = ({ userId, query }) =>
    this.#invoices.list({ limit: DEFAULT_PAGE_SIZE, ...query, userId });

  pdf: Handler<"GET /invoices/:id/pdf"> = async ({ userId, params }) =>
    new FileReply(await this.#invoices.pdf({ userId, invoiceId: params.id }));

  resend: Handler<"POST /invoices/:id/resend"> = ({ userId, params }) =>
    this.#invoices.resend({ userId, invoiceId: params.id });

  months: Handler<"GET /invoices/months"> = ({ userId }) => this.#packs.months({ userId });

  downloadPack: Handler<"GET /invoices/export"> = async ({ userId, query }) =>
    new FileReply(await this.#packs.download({ ...query, userId }));

  mailPack: Handler<"POST /invoices/export/mail"> = ({ userId, body }) =>
    this.#packMail.request({ ...body, userId });

  proof: Handler<"GET /sessions/:id/proof"> = async ({ userId, params }) =>
    new FileReply(await this.#proofs.pdf({ userId, sessionId: params.id }));
}
