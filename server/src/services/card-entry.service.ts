import { randomUUID } from "node:crypto";
import {
  addMinutes,
  MINUTES_PER_DAY,
  type CardEntry,
  type Clock,
  type NewCardEntry,
  type NewFleetCard,
  type PaymentCard,
} from "@orloj/common";
import type { Logger } from "../config/logger";
import type { Settings } from "../config/settings";
import type { Database } from "../db/database";
import { InvalidInput, RuleViolation, Unavailable } from "../error/app.error";
import type { FleetCard, PaymentGateway, SavedCard } from "../gateways/payment.gateway";
import type { CardRepository, OwnedEntry } from "../repositories/card.repository";
import type { UserRepository } from "../repositories/user.repository";
import type { AttemptLimit, AttemptService } from "./attempt.service";
import type { CardService } from "./card.service";
import { returnAddress } from "./return-address";

const HOUR_SEC = 3600;
const WRONG_PINS_OF_USER: AttemptLimit = { name: "pin-user", attempts: 10, windowSec: HOUR_SEC };
const WRONG_PINS_OF_CARD: AttemptLimit = {
  name: "pin-card",
  attempts: 5,
  windowSec: 24 * HOUR_SEC,
};
const ENTRIES_OF_USER: AttemptLimit = { name: "card-entry", attempts: 60, windowSec: HOUR_SEC };

interface Dependencies {
  db: Database;
  clock: Clock;
  logger: Logger;
  settings: Settings;
  paymentGateway: PaymentGateway;
  attemptService: AttemptService;
  cardService: CardService;
  userRepository: UserRepository;
  cardRepository: CardRepository;
}

/** Gets a new card's token from the gateway. No number or PIN is kept on the way. */
export class CardEntryService {
  readonly #db;
  readonly #clock;
  readonly #logger;
  readonly #appUrl;
  readonly #gateway;
  readonly #attempts;
  readonly #wallet;
  readonly #users;
  readonly #cards;

  constructor({
    db,
    clock,
    logger,
    settings,
    paymentGateway,
    attemptService,
    cardService,
    userRepository,
    cardRepository,
  }: Dependencies) {
    this.#db = db;
    this.#clock = clock;
    this.#logger = logger;
    this.#appUrl = settings.APP_URL;
    this.#gateway = paymentGateway;
    this.#attempts = attemptService;
    this.#wallet = cardService;
    this.#users = userRepository;
    this.#cards = cardRepository;
  }

  async addFleetCard({
    userId,
    card,
  }: {
    userId: string;
    card: NewFleetCard;
  }): Promise<PaymentCard> {
    const { kind, number, pin, ...details } = card;
    const saved = await this.#tryPin(userId, { number, pin });
    if (!saved) throw new InvalidInput("CARD_REFUSED", { field: "pin" });
    return this.#db.transaction(async (tx) => {
      const owner = await this.#users.lock(tx, userId);
      return this.#wallet.add(tx, { owner, cardId: randomUUID(), kind, saved, details });
    });
  }

  async begin({ userId, entry }: { userId: string; entry: NewCardEntry }): Promise<CardEntry> {
    const { returnUrl: wanted, ...details } = entry;
    const returnUrl = returnAddress(this.#appUrl, wanted);
    const { locale } = await this.#users.get(this.#db, userId);
    await this.#attempts.spend(ENTRIES_OF_USER, userId);

    const entryId = randomUUID();
    const { url } = await this.#answered(
      this.#gateway.beginCardEntry({ entryId, locale, returnUrl }),
    );
    await this.#cards.insertEntry(this.#db, { userId, entryId, details, at: this.#clock.now() });
    return { id: entryId, url };
  }

  /** Asks the gateway what was entered, whatever the browser reported. A repeat gets the same card. */
  async finish(owned: OwnedEntry): Promise<PaymentCard> {
    const { userId, entryId: cardId } = owned;
    if (!(await this.#cards.hasEntry(this.#db, owned))) {
      return this.#wallet.get(this.#db, { userId, cardId });
    }
    const saved = await this.#answered(this.#gateway.readCardEntry(owned.entryId));
    if (saved.status === "open") throw new RuleViolation("CARD_ENTRY_UNFINISHED");

    return this.#db.transaction(async (tx) => {
      const owner = await this.#users.lock(tx, userId);
      const details = await this.#cards.takeEntry(tx, owned);
      return details
        ? this.#wallet.add(tx, { owner, cardId, kind: "card", saved, details })
        : this.#wallet.get(tx, { userId, cardId });
    });
  }

  forgetAbandoned(): Promise<void> {
    return this.#cards.removeEntriesBefore(
      this.#db,
      addMinutes(this.#clock.now(), -MINUTES_PER_DAY),
    );
  }

  #tryPin(userId: string, card: FleetCard): Promise<SavedCard | undefined> {
    return this.#attempts.guess(WRONG_PINS_OF_USER, userId, () =>
      this.#attempts.guess(WRONG_PINS_OF_CARD, card.number, async () => {
        const answer = await this.#answered(this.#gateway.saveFleetCard(card));
        return answer.status === "saved" ? answer : undefined;
      }),
    );
  }

  #answered<Answer>(call: Promise<Answer>): Promise<Answer> {
    return call.catch((err: unknown) => {
      this.#logger.warn({ err }, "A card couldn't be entered");
      throw new Unavailable("GATEWAY_UNAVAILABLE");
    });
  }
}
