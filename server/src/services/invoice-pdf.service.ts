import type { Database } from "../db/database";
import type { DocumentPress } from "../documents/document-press";
import { pdfFile, pdfNameOf, type NamedFile, type StoredDocument } from "../documents/tax-document";
import type { DocumentRepository } from "../repositories/document.repository";

interface Dependencies {
  db: Database;
  documentRepository: DocumentRepository;
  documentPress: DocumentPress;
}

// Enough to keep the press busy while a PDF is being stored, and few enough not to crowd others out.
const RENDERED_AT_ONCE = 8;

/** A document's PDF is rendered by whoever needs it first, and those bytes stand for good. */
export class InvoicePdfService {
  readonly #db;
  readonly #documents;
  readonly #press;

  constructor({ db, documentRepository, documentPress }: Dependencies) {
    this.#db = db;
    this.#documents = documentRepository;
    this.#press = documentPress;
  }

  async open(invoiceId: string): Promise<{ document: StoredDocument; file: NamedFile }> {
    const document = await this.#documents.get(this.#db, invoiceId);
    const stored = await this.#documents.pdfs(this.#db, [invoiceId]);
    const pdf = stored.get(invoiceId) ?? (await this.#render(document));
    return { document, file: pdfFile(pdfNameOf(document), pdf) };
  }

  async withPdfs<Document extends StoredDocument>(
    documents: Document[],
  ): Promise<(Document & { pdf: Buffer })[]> {
    const ids = documents.map(({ id }) => id);
    const stored = await this.#documents.pdfs(this.#db, ids);
    const withPdf = async (document: Document) => ({
      ...document,
      pdf: stored.get(document.id) ?? (await this.#render(document)),
    });

    const finished = [];
    for (let start = 0; start < documents.length; start += RENDERED_AT_ONCE) {
      const batch = documents.slice(start, start + RENDERED_AT_ONCE);
      finished.push(...(await Promise.all(batch.map(withPdf))));
    }
    return finished;
  }

  async #render(document: StoredDocument): Promise<Buffer> {
    const pdf = await this.#press.make("invoicePdf", document);
    return this.#documents.storePdf(this.#db, document.id, pdf);
  }
}
