import type { Instant, InvoiceKind, Locale } from "@orloj/common";
import type { VatRate } from "./vat";

export interface Party {
  name: string;
  address?: string | null;
  ico?: string | null;
  dic?: string | null;
}

/** What was bought or, on a credit note, why money went back. */
export type Subject = "parking" | "extension" | "endedEarly" | "notGranted";

/** The text of a document, copied when it is issued so that no later edit can reach it. */
interface Particulars {
  locale: Locale;
  seller: Party;
  buyer: Party | null;
  subject: Subject;
  plate: string;
  zoneCode: string;
  zoneName: string;
  /** The time that the purchase was for. A credit note repeats its original's. */
  from: Instant;
  until: Instant;
  cardKind: "card" | "fleet";
  cardLast4: string;
  originalNumber?: string;
  endedAt?: Instant;
}

/** Everything that an invoice or a credit note prints. */
export interface TaxDocument {
  number: string;
  kind: InvoiceKind;
  issuedAt: Date;
  amountMinor: number;
  vatRate: VatRate;
  vatMinor: number;
  particulars: Particulars;
}

/** The amounts as they are booked: negative on a credit note. */
export function bookedAmounts({ kind, amountMinor, vatMinor }: TaxDocument) {
  // Subtracting, unlike negating, never gives a zero that prints as "-0,00".
  const booked = (minor: number) => (kind === "creditNote" ? 0 - minor : minor);
  return { net: booked(amountMinor - vatMinor), vat: booked(vatMinor), gross: booked(amountMinor) };
}

export const pdfNameOf = ({ number }: { number: string }): string => `${number}.pdf`;

export interface StoredDocument extends TaxDocument {
  id: string;
}

export interface NamedFile {
  filename: string;
  contentType: string;
  content: Buffer;
}

export const pdfFile = (filename: string, content: Buffer): NamedFile => ({
  filename,
  contentType: "application/pdf",
  content,
});
