import { inPrague, MINOR_PER_CROWN, type When } from "@orloj/common";
import Papa from "papaparse";
import { NOT_SUBJECT_TO_VAT, printedCard, SUBJECTS, TITLES } from "./printed";
import { bookedAmounts, pdfNameOf, type StoredDocument } from "./tax-document";

/** A document, with what its owner calls the card and has noted on the session today. */
export interface PackEntry extends StoredDocument {
  cardLabel: string;
  note: string | null;
}

// Without it Excel reads the file in the system's old code page.
const BYTE_ORDER_MARK = "\ufeff";

const FORMULA = /^\s*[=+\-@＝＋－＠]/;
// "007", "1/2", "12:30", and a plate such as 1E23456, which is also scientific notation.
const NUMBER_OR_DATE = /^[\d\s.,:/%()-]+(e[+-]?\d+)?$/i;

/** A leading apostrophe keeps a spreadsheet from computing or converting what a person typed. */
const text = (typed?: string | null): string =>
  typed && (FORMULA.test(typed) || NUMBER_OR_DATE.test(typed)) ? `'${typed}` : (typed ?? "");

const crowns = (minor: number): string => (minor / MINOR_PER_CROWN).toFixed(2).replace(".", ",");
const time = (when: When): string => inPrague(when).format("DD.MM.YYYY HH:mm");

const COLUMNS: Record<string, (entry: PackEntry) => string> = {
  "Číslo dokladu": ({ number }) => number,
  "Druh dokladu": ({ kind }) => TITLES[kind][0],
  "Původní doklad": ({ particulars }) => text(particulars.originalNumber),
  "Datum vystavení a plnění": ({ issuedAt }) => inPrague(issuedAt).format("DD.MM.YYYY"),
  "Základ (Kč)": (entry) => crowns(bookedAmounts(entry).net),
  "Sazba DPH (%)": ({ vatRate }) => String(vatRate ?? NOT_SUBJECT_TO_VAT[0]),
  "DPH (Kč)": (entry) => crowns(bookedAmounts(entry).vat),
  "Celkem (Kč)": (entry) => crowns(bookedAmounts(entry).gross),
  Poznámka: ({ note }) => text(note),
  Předmět: ({ particulars }) => SUBJECTS[particulars.subject][0],
  "Registrační značka": ({ particulars }) => text(particulars.plate),
  Zóna: ({ particulars }) => text(particulars.zoneCode),
  Místo: ({ particulars }) => text(particulars.zoneName),
  Od: ({ particulars }) => time(particulars.from),
  Do: ({ particulars }) => time(particulars.until),
  Karta: ({ particulars }) => printedCard(particulars.cardLast4),
  "Název karty": ({ cardLabel }) => text(cardLabel),
  Odběratel: ({ particulars }) => text(particulars.buyer?.name),
  Dodavatel: ({ particulars }) => text(particulars.seller.name),
  "DIČ dodavatele": ({ particulars }) => text(particulars.seller.dic),
  Soubor: pdfNameOf,
};

/** One row a document, as Czech Excel expects it. Credit notes are negative, so columns add up. */
export function packCsv(entries: PackEntry[]): Buffer {
  const cells = Object.values(COLUMNS);
  const data = entries.map((entry) => cells.map((cell) => cell(entry)));
  const table = Papa.unparse({ fields: Object.keys(COLUMNS), data }, { delimiter: ";" });
  return Buffer.from(`${BYTE_ORDER_MARK}${table}\r\n`);
}
