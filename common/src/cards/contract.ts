import type { ById, Instant } from "../contract";

export type CardKind = "card" | "fleet";

export const CARD_PURPOSES = ["private", "business"] as const;
export type CardPurpose = (typeof CARD_PURPOSES)[number];

/** The buyer that a business card's invoices name. */
export interface Company {
  name: string;
  address: string;
  ico: string;
  dic?: string;
}

export interface PaymentCard {
  id: string;
  userId: string;
  kind: CardKind;
  providerRef: string;
  last4: string;
  label: string;
  purpose: CardPurpose;
  invoiceEmail: string;
  company?: Company;
  createdAt: Instant;
}

/** What the owner says about a card, as opposed to what the gateway knows. */
export interface CardDetails {
  label: string;
  purpose: CardPurpose;
  /** Null stands for the account's address, which is also a new card's default. */
  invoiceEmail?: string | null;
  /** Kept on business cards only. */
  company?: Company | null;
}

export interface NewFleetCard extends CardDetails {
  kind: "fleet";
  number: string;
  pin: string;
}

export interface GatewayReturn {
  /** Where the gateway's page sends the browser afterwards: the app's address or one under it. */
  returnUrl?: string;
}

export interface NewCardEntry extends CardDetails, GatewayReturn {}

/** A visit to the gateway's page, the only place where a bank card's number is typed. */
export interface CardEntry {
  /** The card that comes of it gets the same id. */
  id: string;
  url: string;
}

export interface CardRoutes {
  "GET /cards": { signedIn: true; response: PaymentCard[] };
  "POST /cards": { signedIn: true; body: NewFleetCard; response: PaymentCard };
  "POST /cards/entries": { signedIn: true; body: NewCardEntry; response: CardEntry };
  "POST /cards/entries/:id/finish": { signedIn: true; params: ById; response: PaymentCard };
  "PATCH /cards/:id": {
    signedIn: true;
    params: ById;
    body: Partial<CardDetails>;
    response: PaymentCard;
  };
  "DELETE /cards/:id": { signedIn: true; params: ById; response: undefined };
}

export const MAX_CARDS = 50;

export const cardErrors = {
  CARD_REFUSED: "The card's number or PIN is wrong.",
  CARD_ENTRY_UNFINISHED: "No card was entered, so nothing was saved.",
  CARD_IN_USE: "This card is paying for parking right now. Delete it once the parking ends.",
  TOO_MANY_CARDS: `An account holds up to ${MAX_CARDS} cards. Delete one first.`,
  GATEWAY_UNAVAILABLE: "The payment service isn't answering. Try again shortly.",
};
