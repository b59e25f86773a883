import { InvoiceController } from "../api/controllers/invoice.controller";
import { invoiceRouter } from "../api/routers/invoice.router";
import { DocumentPress } from "../documents/document-press";
import { documentMailJob } from "../jobs/document-mail.job";
import { vatOperatorsJob } from "../jobs/vat-operators.job";
import { DocumentRepository } from "../repositories/document.repository";
import { InvoiceRepository } from "../repositories/invoice.repository";
import { PackRepository } from "../repositories/pack.repository";
import { ProofRepository } from "../repositories/proof.repository";
import { DocumentService } from "../services/document.service";
import { InvoiceMailService, MAIL_INVOICE } from "../services/invoice-mail.service";
import { InvoicePdfService } from "../services/invoice-pdf.service";
import { InvoiceService } from "../services/invoice.service";
import { MAIL_PACK, PackMailService } from "../services/pack-mail.service";
import { PackService } from "../services/pack.service";
import { ProofService } from "../services/proof.service";

export const documents = {
  classes: {
    documentPress: DocumentPress,
    documentRepository: DocumentRepository,
    invoiceRepository: InvoiceRepository,
    packRepository: PackRepository,
    proofRepository: ProofRepository,
    documentService: DocumentService,
    invoiceService: InvoiceService,
    invoicePdfService: InvoicePdfService,
    invoiceMailService: InvoiceMailService,
    packService: PackService,
    packMailService: PackMailService,
    proofService: ProofService,
    invoiceController: InvoiceController,
  },
  routers: [invoiceRouter],
  queues: [MAIL_INVOICE, MAIL_PACK],
  jobs: [documentMailJob, vatOperatorsJob],
};
