import {
  formatMoney,
  inPrague,
  pragueDate,
  type InvoiceKind,
  type Locale,
  type When,
} from "@orloj/common";
import type { Subject } from "./tax-document";

/** Czech, which is always printed, and the English that is set beside it for an English reader. */
export type Phrase = readonly [czech: string, english: string];

export const inLanguage =
  (locale: Locale) =>
  ([czech, english]: Phrase): string =>
    locale === "cs" ? czech : english;

// Documents are Czech, so their figures and dates are too, whatever language stands beside them.
export const printedMoney = (minor: number): string => formatMoney(minor, "cs", { exact: true });
export const printedDate = (when: When): string => inPrague(when).format("D. M. YYYY");
export const printedTime = (when: When): string => inPrague(when).format("D. M. YYYY HH:mm");
export const printedCard = (last4: string): string => `•••• ${last4}`;

export function printedPeriod(from: When, until: When): string {
  return pragueDate(from) === pragueDate(until)
    ? `${printedTime(from)}–${inPrague(until).format("HH:mm")}`
    : `${printedTime(from)} – ${printedTime(until)}`;
}

/** A car park's name is also its code. */
export const printedZone = ({ zoneCode, zoneName }: { zoneCode: string; zoneName: string }) =>
  zoneName === zoneCode ? zoneCode : `${zoneCode}, ${zoneName}`;

export const PLATE: Phrase = ["Registrační značka", "Number plate"];
export const ZONE: Phrase = ["Zóna", "Zone"];
export const ISSUED_ON: Phrase = ["Datum vystavení", "Date of issue"];
export const PERIOD: Phrase = ["Doba", "Period"];
export const CARD: Phrase = ["Karta", "Card"];
export const ORIGINAL: Phrase = ["Původní doklad", "Original document"];
export const NOT_SUBJECT_TO_VAT: Phrase = ["Není předmětem DPH", "Not subject to VAT"];

export const TITLES: Record<InvoiceKind, Phrase> = {
  invoice: ["Faktura", "Invoice"],
  creditNote: ["Dobropis", "Credit note"],
};

export const TOTALS: Record<InvoiceKind, Phrase> = {
  invoice: ["Celkem uhrazeno", "Total paid"],
  creditNote: ["Celkem vráceno", "Total refunded"],
};

export const SUBJECTS: Record<Subject, Phrase> = {
  parking: ["Parkovné", "Parking"],
  extension: ["Prodloužení parkování", "Parking extension"],
  endedEarly: ["Vrácení nevyužitého parkovného", "Refund of unused parking time"],
  notGranted: ["Vrácení platby za neposkytnuté parkování", "Refund for parking not provided"],
};
