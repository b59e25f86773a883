import type { Instant, Locale } from "@orloj/common";
import { Paper, partyLines, type Cell, type Line } from "./paper";
import {
  CARD,
  ISSUED_ON,
  PLATE,
  printedCard,
  printedMoney,
  printedTime,
  SUBJECTS,
  TOTALS,
  ZONE,
  type Phrase,
} from "./printed";
import type { Party } from "./tax-document";

interface ProvenPayment {
  type: keyof typeof PAYMENT_NAMES;
  amountMinor: number;
  at: Instant;
  /** Both are null for time that cost nothing. */
  documentNumber: string | null;
  cardLast4: string | null;
}

/** A session that the registry accepted, with the money that has moved for it. */
export interface ProvenParking {
  locale: Locale;
  plate: string;
  zoneCode: string;
  zoneName: string;
  startAt: Date;
  endAt: Date;
  endedEarlyAt: Date | null;
  registryRef: string;
  payments: ProvenPayment[];
}

export interface Proof extends ProvenParking {
  seller: Party;
  issuedAt: Date;
}

const TITLE: Phrase = ["Potvrzení o zaplacení parkovného", "Proof of parking payment"];

const PAYMENT_NAMES = {
  charge: SUBJECTS.parking,
  extension: SUBJECTS.extension,
  refund: ["Vrácení platby", "Refund"],
} satisfies Record<string, Phrase>;

const STATEMENT: Phrase = [
  "Potvrzujeme, že vozidlo bylo po uvedenou dobu přihlášeno k parkování v této zóně.",
  "We confirm that the vehicle was registered to park in this zone for the period shown. Times are Prague's.",
];
const REFERENCE: Phrase = ["Číslo záznamu v registru parkování", "Parking registry reference"];
const ENDED_EARLY: Phrase = ["Předčasně ukončeno", "Ended early"];
const STILL_RUNNING: Phrase = ["Parkování dosud trvá", "Still running"];

const signed = ({ type, amountMinor }: ProvenPayment) =>
  type === "refund" ? -amountMinor : amountMinor;

export function proofPdf(proof: Proof): Promise<Buffer> {
  const { locale, seller, issuedAt, plate, endAt, endedEarlyAt } = proof;
  const name = `${TITLE[0]} ${plate}`;
  const paper = new Paper({ name, locale, author: seller.name, date: issuedAt });

  const zone: Line[] = [["figure", proof.zoneCode]];
  if (proof.zoneName !== proof.zoneCode) zone.push(["body", proof.zoneName]);
  const end: Line[] = [["figure", printedTime(endedEarlyAt ?? endAt)]];
  // A running session can still be cut short, so its proof says that the end is yet to come.
  const remark = endedEarlyAt ? ENDED_EARLY : endAt > issuedAt && STILL_RUNNING;
  if (remark) end.push(["label", paper.inline(remark)]);
  const total = proof.payments.reduce((sum, payment) => sum + signed(payment), 0);

  paper
    .letterhead(TITLE, paper.labelled(ISSUED_ON, ["strong", printedTime(issuedAt)]))
    .gap(10)
    .row([{ lines: paper.stacked("body", STATEMENT) }])
    .gap(14)
    .panel([paper.labelled(PLATE, ["figure", plate]), paper.labelled(ZONE, ...zone)])
    .gap(6)
    .panel([
      paper.labelled(["Platnost od", "Valid from"], ["figure", printedTime(proof.startAt)]),
      paper.labelled(["Platnost do", "Valid until"], ...end),
    ])
    .gap(6)
    .panel([paper.labelled(REFERENCE, ["strong", proof.registryRef])])
    .gap(20)
    .row([
      paper.labelled(["Vystavil", "Issued by"], ...partyLines(seller)),
      { ...paper.labelled(TOTALS.invoice, ["figure", printedMoney(total)]), align: "right" },
    ]);
  printPayments(paper.gap(20), proof.payments);
  return paper.finish();
}

function printPayments(paper: Paper, payments: ProvenPayment[]): void {
  const plain = (text: string | null): Line[] => [["body", text ?? "–"]];
  const columns: (Omit<Cell, "lines"> & { label: Phrase; of: (p: ProvenPayment) => Line[] })[] = [
    { label: ["Platba", "Payment"], of: ({ type }) => paper.stacked("body", PAYMENT_NAMES[type]) },
    { label: ["Čas", "Time"], width: 96, of: ({ at }) => plain(printedTime(at)) },
    { label: ["Doklad", "Document"], width: 94, of: (payment) => plain(payment.documentNumber) },
    {
      label: CARD,
      width: 56,
      of: ({ cardLast4 }) => plain(cardLast4 && printedCard(cardLast4)),
    },
    {
      label: ["Částka", "Amount"],
      width: 68,
      align: "right",
      of: (payment) => plain(printedMoney(signed(payment))),
    },
  ];

  paper.row(columns.map((column) => ({ ...column, lines: paper.stacked("label", column.label) })));
  for (const payment of payments) {
    paper.rule().row(columns.map((column) => ({ ...column, lines: column.of(payment) })));
  }
}
