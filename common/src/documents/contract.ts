import type { ById, FileContent, Instant, PageQuery } from "../contract";

/** A month of Prague's calendar, as YYYY-MM. */
export type CalendarMonth = string;

export type InvoiceKind = "invoice" | "creditNote";

/** The tax document of one payment: an invoice for a charge, or a credit note for a refund. */
export interface Invoice {
  id: string;
  number: string;
  kind: InvoiceKind;
  /** The number of the invoice that a credit note corrects. */
  originalNumber: string | null;
  paymentId: string;
  sessionId: string;
  cardId: string;
  cardLast4: string;
  plate: string;
  zoneCode: string;
  /** With VAT. Positive on a credit note too. */
  amountMinor: number;
  vatMinor: number;
  issuedAt: Instant;
  /** The card's invoice address when the document was issued. */
  email: string;
  /** When the mail server last accepted it for `email`. */
  sentAt: Instant | null;
  /** The card's invoice address today, where a resend goes. */
  resendTo: string;
  /** Needs the owner's access token. */
  pdfUrl: string;
}

export interface InvoiceQuery extends PageQuery {
  sessionId?: string;
}

/** What one card, perhaps since deleted, was charged in one month. */
export interface CardMonth {
  month: CalendarMonth;
  cardId: string;
  label: string;
  last4: string;
  invoiceEmail: string;
  documents: number;
  /** Invoices less credit notes. */
  totalMinor: number;
}

export interface PackChoice {
  month: CalendarMonth;
  /** Without it, every card. */
  cardId?: string;
}

export const PACK_FORMATS = ["zip", "csv"] as const;
export type PackFormat = (typeof PACK_FORMATS)[number];

export interface PackQuery extends PackChoice {
  format?: PackFormat;
}

export interface Recipients {
  emails: string[];
}

export interface DocumentRoutes {
  "GET /invoices": { signedIn: true; query: InvoiceQuery; response: Invoice[] };
  "GET /invoices/months": { signedIn: true; response: CardMonth[] };
  "GET /invoices/export": { signedIn: true; query: PackQuery; response: FileContent };
  "POST /invoices/export/mail": { signedIn: true; body: PackChoice; response: Recipients };
  "GET /invoices/:id/pdf": { signedIn: true; params: ById; response: FileContent };
  "POST /invoices/:id/resend": { signedIn: true; params: ById; response: Recipients };
  "GET /sessions/:id/proof": { signedIn: true; params: ById; response: FileContent };
}

export const documentErrors = {
  NOTHING_TO_PROVE: "This parking was never registered, so there is no proof of it.",
  PACK_EMPTY: "There are no documents for that month.",
  PACK_TOO_LARGE: "A pack holds at most 5,000 documents. Export one card at a time.",
  PACK_TOO_LARGE_TO_MAIL: "An e-mail holds at most 1,000 documents. Download the pack instead.",
};
