import { randomUUID } from "node:crypto";
import type { Locale } from "@orloj/common";
import type { Sql } from "../../../server/src/db/database";
import type { SavedCard } from "../../../server/src/gateways/payment.gateway";
import type { Settlement } from "../../../server/src/parking/answers";
import { KeptMap } from "../kept-map";
import type { Switches } from "../stand-in";
import { WORDING } from "./wording";

export const TEST_CARDS = { declines: "4000000000000002", asksApproval: "4000000000003220" };
export const WRONG_PIN = "0000";

export interface Movement {
  key: string;
  type: "charge" | "refund";
  amountMinor: number;
}

export interface Visit {
  locale: Locale;
  returnUrl: string;
}

export interface ChargeOrder extends Visit {
  token: string;
  amountMinor: number;
}

export interface RefundOrder {
  chargeKey: string;
  amountMinor: number;
}

interface Card {
  last4: string;
  declines: boolean;
  asksApproval: boolean;
}

interface Entry extends Visit {
  saved?: SavedCard;
}

interface Transfer extends Movement {
  /** Absent while the bank waits for approval. */
  result?: Settlement;
  /** Its place in the ledger, once money has moved. */
  position?: number;
  approval?: Visit & { last4: string };
  refundedMinor?: number;
}

interface Books {
  /** A revoked card is null. */
  cards: KeptMap<Card | null>;
  entries: KeptMap<Entry>;
  transfers: KeptMap<Transfer>;
}

/** The gateway's books. Each decision is taken with no `await` inside it, so none can race. */
export class Bank {
  readonly #cards;
  readonly #entries;
  readonly #transfers;
  readonly #switches;
  #moved;

  private constructor({ cards, entries, transfers }: Books, switches: Switches) {
    this.#cards = cards;
    this.#entries = entries;
    this.#transfers = transfers;
    this.#switches = switches;
    this.#moved = this.movements().length;
  }

  static async open(sql: Sql, switches: Switches): Promise<Bank> {
    const books: Books = {
      cards: await KeptMap.open(sql, "cards"),
      entries: await KeptMap.open(sql, "card-entries"),
      transfers: await KeptMap.open(sql, "transfers"),
    };
    return new Bank(books, switches);
  }

  /** Money that really moved, oldest first. */
  movements(): Movement[] {
    return this.#transfers
      .values()
      .filter(({ position }) => position)
      .sort((a, b) => Number(a.position) - Number(b.position))
      .map(({ key, type, amountMinor }) => ({ key, type, amountMinor }));
  }

  async saveCard(number: string): Promise<SavedCard> {
    const token = `card_${randomUUID()}`;
    const last4 = number.slice(-4);
    await this.#cards.set(token, {
      last4,
      declines: number === TEST_CARDS.declines,
      asksApproval: number === TEST_CARDS.asksApproval,
    });
    return { status: "saved", token, last4 };
  }

  holdsCard(token: string): boolean {
    return Boolean(this.#cards.get(token));
  }

  revokeCard(token: string): Promise<void> {
    return this.#cards.set(token, null);
  }

  entry(id: string): Entry | undefined {
    return this.#entries.get(id);
  }

  keepEntry(id: string, entry: Entry): Promise<void> {
    return this.#entries.set(id, { ...entry, ...this.entry(id) });
  }

  transfer(key: string): Transfer | undefined {
    return this.#transfers.get(key);
  }

  /** Gives nothing while the bank waits for approval. */
  async charge(key: string, order: ChargeOrder): Promise<Settlement | undefined> {
    const known = this.transfer(key);
    if (known) return known.result;

    const { token, amountMinor, locale, returnUrl } = order;
    const charge: Transfer = { key, type: "charge", amountMinor };
    const card = this.#cards.get(token);
    if (!card) return this.#settle(charge, WORDING[locale].unknownCard);
    if (card.declines || this.#switches.declineCards) {
      return this.#settle(charge, WORDING[locale].insufficientFunds);
    }
    if (!card.asksApproval) return this.#settle(charge);
    await this.#transfers.set(key, {
      ...charge,
      approval: { locale, returnUrl, last4: card.last4 },
    });
    return undefined;
  }

  async decide(key: string, { approved }: { approved: boolean }): Promise<void> {
    const charge = this.transfer(key);
    if (!charge?.approval) return;
    await this.#settle(charge, approved ? undefined : WORDING[charge.approval.locale].notApproved);
  }

  /** A key that was never seen is remembered as failed, so a charge that arrives late bounces off. */
  close(key: string): Promise<Settlement> {
    const charge = this.transfer(key) ?? { key, type: "charge", amountMinor: 0 };
    return this.#settle(charge, WORDING.en.closed);
  }

  async refund(key: string, { chargeKey, amountMinor }: RefundOrder): Promise<Settlement> {
    const known = this.transfer(key)?.result;
    if (known) return known;

    const refund: Transfer = { key, type: "refund", amountMinor };
    const charge = this.transfer(chargeKey);
    const refundedMinor = (charge?.refundedMinor ?? 0) + amountMinor;
    if (charge?.result?.status !== "succeeded" || refundedMinor > charge.amountMinor) {
      return this.#settle(refund, WORDING.en.notRefundable);
    }
    const [result] = await Promise.all([
      this.#settle(refund),
      this.#transfers.set(chargeKey, { ...charge, refundedMinor }),
    ]);
    return result;
  }

  /** Moves the money unless there is a reason not to. A result, once given, stands. */
  async #settle(transfer: Transfer, reason?: string): Promise<Settlement> {
    if (transfer.result) return transfer.result;
    const position = reason ? undefined : ++this.#moved;
    const result: Settlement = reason
      ? { status: "failed", reason }
      : { status: "succeeded", reference: `PAY-${String(position).padStart(8, "0")}` };
    await this.#transfers.set(transfer.key, { ...transfer, result, position });
    return result;
  }
}
