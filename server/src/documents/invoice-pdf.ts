import { Paper, partyLines, type Cell, type Line } from "./paper";
import {
  ISSUED_ON,
  NOT_SUBJECT_TO_VAT,
  ORIGINAL,
  PERIOD,
  PLATE,
  printedCard,
  printedDate,
  printedMoney,
  printedPeriod,
  printedTime,
  printedZone,
  SUBJECTS,
  TITLES,
  TOTALS,
  ZONE,
  type Phrase,
} from "./printed";
import { bookedAmounts, type TaxDocument } from "./tax-document";

const BY_KIND = {
  invoice: {
    taxTitle: ["Zjednodušený daňový doklad", "Simplified tax document"],
    taxDate: ["Datum zdanitelného plnění", "Date of taxable supply"],
    paymentDate: ["Datum úhrady", "Date of payment"],
    item: ["Předmět plnění", "Supply"],
    closing: ["Uhrazeno kartou. Nic dalšího neplaťte.", "Paid by card. Nothing more is due."],
  },
  creditNote: {
    taxTitle: ["Opravný daňový doklad", "Corrective tax document"],
    taxDate: ["Datum provedení opravy", "Date of correction"],
    paymentDate: ["Datum vrácení", "Date of refund"],
    item: ["Důvod opravy", "Reason for correction"],
    closing: [
      "Částku jsme vrátili na kartu, kterou jste platili.",
      "We refunded the amount to the card that you paid with.",
    ],
  },
} satisfies Record<TaxDocument["kind"], Record<string, Phrase>>;

const CARDS = {
  card: ["Platební karta", "Payment card"],
  fleet: ["Karta CCS", "CCS fleet card"],
} satisfies Record<string, Phrase>;

export function invoicePdf(document: TaxDocument): Promise<Buffer> {
  const { number, issuedAt, particulars } = document;
  const { locale, seller, buyer, originalNumber } = particulars;
  const words = BY_KIND[document.kind];
  const title = TITLES[document.kind];
  const isTaxed = document.vatRate !== null;
  const name = `${title[0]} ${number}`;
  const paper = new Paper({ name, locale, author: seller.name, date: issuedAt });
  const fact = (label: Phrase, value: string): Cell => ({
    lines: [...paper.stacked("label", label), ["strong", value]],
  });

  paper.letterhead(title, paper.labelled(["Číslo dokladu", "Number"], ["strong", number]));
  if (isTaxed) paper.gap(4).row([{ lines: [["body", paper.inline(words.taxTitle)]] }]);
  if (originalNumber) {
    const label = paper.inline(ORIGINAL);
    paper.row([{ lines: [["body", `${label}: ${originalNumber}`]] }]);
  }

  paper
    .gap(28)
    .row([
      paper.labelled(["Dodavatel", "Seller"], ...partyLines(seller)),
      buyer ? paper.labelled(["Odběratel", "Buyer"], ...partyLines(buyer)) : { lines: [] },
    ]);
  paper
    .gap(24)
    .panel([
      fact(ISSUED_ON, printedDate(issuedAt)),
      fact(isTaxed ? words.taxDate : words.paymentDate, printedDate(issuedAt)),
      fact(CARDS[particulars.cardKind], printedCard(particulars.cardLast4)),
    ]);
  printItem(paper.gap(28), document);

  const notes = isTaxed ? [words.closing] : [NOT_SUBJECT_TO_VAT, words.closing];
  const total = paper.labelled(TOTALS[document.kind], [
    "figure",
    printedMoney(document.amountMinor),
  ]);
  return paper
    .gap(8)
    .row([
      { lines: notes.flatMap((note) => paper.stacked("body", note)) },
      { ...total, width: 180, align: "right" },
    ])
    .finish();
}

function printItem(paper: Paper, document: TaxDocument): void {
  const { particulars } = document;
  const detail = (label: Phrase, value: string): Line => [
    "body",
    `${paper.inline(label)}: ${value}`,
  ];
  const columns = amountColumns(document);
  const amounts = (lines: (column: AmountColumn) => Line[]): Cell[] =>
    columns.map((column) => ({ lines: lines(column), width: column.width, align: "right" }));
  const details = [
    detail(PLATE, particulars.plate),
    detail(ZONE, printedZone(particulars)),
    detail(PERIOD, printedPeriod(particulars.from, particulars.until)),
  ];
  if (particulars.endedAt) {
    details.push(detail(["Ukončeno", "Ended"], printedTime(particulars.endedAt)));
  }

  paper
    .row([
      { lines: paper.stacked("label", BY_KIND[document.kind].item) },
      ...amounts(({ label }) => paper.stacked("label", label)),
    ])
    .rule()
    .row([
      { lines: paper.stacked("strong", SUBJECTS[particulars.subject]) },
      ...amounts(({ value }) => [["body", value]]),
    ])
    .gap(6)
    .row([{ lines: details }])
    .rule();
}

interface AmountColumn {
  label: Phrase;
  value: string;
  width: number;
}

function amountColumns(document: TaxDocument): AmountColumn[] {
  const { net, vat, gross } = bookedAmounts(document);
  const total: AmountColumn = { label: ["Celkem", "Total"], value: printedMoney(gross), width: 68 };
  if (document.vatRate === null) return [total];
  return [
    { label: ["Základ daně", "Net"], value: printedMoney(net), width: 68 },
    { label: ["Sazba DPH", "VAT rate"], value: `${document.vatRate} %`, width: 50 },
    { label: ["DPH", "VAT"], value: printedMoney(vat), width: 60 },
    total,
  ];
}
