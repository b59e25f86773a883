import { formatMoney } from "@orloj/common";
import { composeMail } from "./mail-layout";
import {
  CARD,
  inLanguage,
  ORIGINAL,
  PERIOD,
  PLATE,
  printedCard,
  printedPeriod,
  printedZone,
  TITLES,
  TOTALS,
  ZONE,
  type Phrase,
} from "./printed";
import type { Subject, TaxDocument } from "./tax-document";

const OPENINGS: Record<Subject, Phrase> = {
  parking: [
    "Děkujeme za platbu. Fakturu za parkovné najdete v příloze.",
    "Thank you for your payment. The invoice for your parking is attached.",
  ],
  extension: [
    "Děkujeme za platbu. Fakturu za prodloužení parkování najdete v příloze.",
    "Thank you for your payment. The invoice for extending your parking is attached.",
  ],
  endedEarly: [
    "Parkování skončilo dříve, a tak jsme peníze za nevyužitý čas vrátili na kartu. Dobropis najdete v příloze.",
    "The parking ended early, so we refunded the unused time to the card. The credit note is attached.",
  ],
  notGranted: [
    "Zaplacený čas se nepodařilo zaregistrovat, a tak jsme celou platbu vrátili na kartu. Dobropis najdete v příloze.",
    "The time paid for couldn't be registered, so we refunded the whole payment to the card. The credit note is attached.",
  ],
};

export const WHY_THIS_ADDRESS: Phrase = [
  "Tuto adresu zadal držitel karty v aplikaci Orloj pro zasílání dokladů.",
  "The card's holder chose this address for its invoices in the Orloj app.",
];

export function invoiceMail({ number, kind, amountMinor, particulars }: TaxDocument) {
  const { locale, originalNumber } = particulars;
  const say = inLanguage(locale);
  const facts: [string, string][] = [
    [say(TOTALS[kind]), formatMoney(amountMinor, locale, { exact: true })],
    [say(PLATE), particulars.plate],
    [say(ZONE), printedZone(particulars)],
    [say(PERIOD), printedPeriod(particulars.from, particulars.until)],
    [say(CARD), printedCard(particulars.cardLast4)],
  ];
  if (originalNumber) facts.push([say(ORIGINAL), originalNumber]);

  return composeMail({
    locale,
    subject: `${say(TITLES[kind])} ${number}`,
    paragraphs: [say(OPENINGS[particulars.subject])],
    facts,
    footnote: say(WHY_THIS_ADDRESS),
  });
}
