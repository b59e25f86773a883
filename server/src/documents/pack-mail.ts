import {
  formatMoney,
  packTotals,
  type CalendarMonth,
  type CardMonth,
  type Locale,
} from "@orloj/common";
import { WHY_THIS_ADDRESS } from "./invoice-mail";
import { composeMail } from "./mail-layout";
import { CARD, inLanguage, printedCard, TOTALS } from "./printed";

interface MailedPack {
  locale: Locale;
  month: CalendarMonth;
  cards: CardMonth[];
}

export function packMail({ locale, month, cards }: MailedPack) {
  const say = inLanguage(locale);
  const money = (minor: number) => formatMoney(minor, locale, { exact: true });
  const { documents, totalMinor } = packTotals(cards);
  const monthName = new Date(month).toLocaleDateString(locale, {
    month: "long",
    year: "numeric",
    timeZone: "UTC",
  });
  const perCard = cards.map((card): [string, string] => [
    `${say(CARD)} ${printedCard(card.last4)}`,
    money(card.totalMinor),
  ]);

  return composeMail({
    locale,
    subject: say([`Doklady za parkování: ${monthName}`, `Parking invoices: ${monthName}`]),
    paragraphs: [
      say([
        "V přiloženém archivu najdete všechny faktury a dobropisy v PDF a jejich přehled pro Excel.",
        "The attached archive holds every invoice and credit note as a PDF, with a table of them for Excel.",
      ]),
    ],
    facts: [
      [say(["Počet dokladů", "Documents"]), String(documents)],
      ...perCard,
      [say(TOTALS.invoice), money(totalMinor)],
    ],
    footnote: say(WHY_THIS_ADDRESS),
  });
}
