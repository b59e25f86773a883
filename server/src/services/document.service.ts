import { randomUUID } from "node:crypto";
import { addMinutes, inPrague } from "@orloj/common";
import { sellerOf, vatRateOf } from "../config/seller.settings";
import type { Settings } from "../config/settings";
import type { Sql } from "../db/database";
import type { TaxDocument } from "../documents/tax-document";
import { vatWithin } from "../documents/vat";
import type {
  DocumentRepository,
  Original,
  SettledPayment,
} from "../repositories/document.repository";
import type { InvoiceMailService } from "./invoice-mail.service";

interface Dependencies {
  settings: Settings;
  documentRepository: DocumentRepository;
  invoiceMailService: InvoiceMailService;
}

type Draft = Pick<TaxDocument, "kind" | "vatRate" | "particulars">;

export class DocumentService {
  readonly #settings;
  readonly #documents;
  readonly #mail;

  constructor({ settings, documentRepository, invoiceMailService }: Dependencies) {
    this.#settings = settings;
    this.#documents = documentRepository;
    this.#mail = invoiceMailService;
  }

  /**
   * Issues the invoice or credit note of a payment that `tx` has recorded as succeeded.
   * Call it last: from here to the commit, every other payment waits for its number.
   */
  async issueFor(tx: Sql, { paymentId }: { paymentId: string }): Promise<void> {
    const payment = await this.#documents.settledPayment(tx, paymentId);
    const { amountMinor, settledAt, email, original } = payment;
    const draft = original ? this.#creditNote(payment, original) : this.#invoice(payment);
    const id = randomUUID();

    await this.#mail.enqueue(tx, { invoiceId: id, to: email });
    await this.#documents.insertNumbered(tx, {
      ...draft,
      id,
      paymentId,
      email,
      amountMinor,
      vatMinor: vatWithin(amountMinor, draft.vatRate),
      issuedAt: settledAt,
      year: inPrague(settledAt).year(),
    });
  }

  #invoice(payment: SettledPayment): Draft {
    const { locale, plate, zoneCode, zoneName, cardKind, cardLast4, coversFrom } = payment;
    return {
      kind: "invoice",
      vatRate: vatRateOf(this.#settings, payment.operatorId),
      particulars: {
        locale,
        seller: sellerOf(this.#settings),
        buyer: payment.company,
        subject: payment.type === "extension" ? "extension" : "parking",
        plate,
        zoneCode,
        zoneName,
        from: coversFrom.toISOString(),
        until: addMinutes(coversFrom, payment.minutes).toISOString(),
        cardKind,
        cardLast4,
      },
    };
  }

  /** It keeps the original's parties and VAT rate, whatever has changed since. */
  #creditNote({ endedEarlyAt }: SettledPayment, original: Original): Draft {
    return {
      kind: "creditNote",
      vatRate: original.vatRate,
      particulars: {
        ...original.particulars,
        originalNumber: original.number,
        ...(original.wasGranted
          ? { subject: "endedEarly", endedAt: endedEarlyAt?.toISOString() }
          : { subject: "notGranted" }),
      },
    };
  }
}
