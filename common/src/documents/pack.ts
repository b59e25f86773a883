import type { CardMonth } from "./contract";

export const MAX_PACK_DOCUMENTS = 5000;
/** Keeps the e-mail under the 25 MB that most mailboxes accept. */
export const MAX_MAILED_DOCUMENTS = 1000;

export const packTotals = (cards: CardMonth[]): Pick<CardMonth, "documents" | "totalMinor"> => ({
  documents: cards.reduce((sum, card) => sum + card.documents, 0),
  totalMinor: cards.reduce((sum, card) => sum + card.totalMinor, 0),
});

/** An address gets only its own cards, so an employer never sees what a private card paid for. */
export function packsByAddress(cards: CardMonth[]): { to: string; cards: CardMonth[] }[] {
  const addresses = new Set(cards.map(({ invoiceEmail }) => invoiceEmail));
  return [...addresses].map((to) => ({
    to,
    cards: cards.filter(({ invoiceEmail }) => invoiceEmail === to),
  }));
}
