import { SECOND_MS, type Locale } from "@orloj/common";
import Joi from "joi";
import type { Settings } from "../config/settings";
import type { ChargeAnswer, Settlement } from "../parking/answers";
import { ProviderClient, reasonText } from "./provider-client";

export interface SavedCard {
  status: "saved";
  token: string;
  last4: string;
}

type CardEntryState = SavedCard | { status: "open" };
type FleetCardAnswer = SavedCard | { status: "refused" };

interface BrowserVisit {
  locale: Locale;
  returnUrl: string;
}

interface CardEntryRequest extends BrowserVisit {
  entryId: string;
}

export interface FleetCard {
  number: string;
  pin: string;
}

interface ChargeRequest extends BrowserVisit {
  key: string;
  token: string;
  amountMinor: number;
}

interface RefundRequest {
  key: string;
  chargeKey: string;
  amountMinor: number;
}

/** docs/provider-contracts.md says what each call must promise. Any may throw `NoAnswer`. */
export interface PaymentGateway {
  beginCardEntry(entry: CardEntryRequest): Promise<{ url: string }>;
  readCardEntry(entryId: string): Promise<CardEntryState>;
  saveFleetCard(card: FleetCard): Promise<FleetCardAnswer>;
  revokeCard(token: string): Promise<void>;
  /** The same key moves money once, and tells how that charge stands now. */
  charge(request: ChargeRequest): Promise<ChargeAnswer>;
  /** A final word on the key: it was charged, or it never will be. */
  closeCharge(key: string): Promise<Settlement>;
  refund(request: RefundRequest): Promise<Settlement>;
}

// Card networks can be slow, and this still leaves time to ask twice before a purchase's deadline.
const TIMEOUT_MS = 45 * SECOND_MS;

const withStatus = (status: string, keys: Joi.PartialSchemaMap = {}) =>
  Joi.object({ status: Joi.valid(status).required(), ...keys });

const pageAddress = Joi.string()
  .uri({ scheme: ["http", "https"] })
  .required();
const savedCard = withStatus("saved", {
  token: Joi.string().required(),
  last4: Joi.string().length(4).required(),
});
const settlement = Joi.alternatives<Settlement>(
  withStatus("succeeded", { reference: Joi.string().required() }),
  withStatus("failed", { reason: reasonText }),
);
const answers = {
  page: Joi.object<{ url: string }>({ url: pageAddress }),
  cardEntry: Joi.alternatives<CardEntryState>(savedCard, withStatus("open")),
  fleetCard: Joi.alternatives<FleetCardAnswer>(savedCard, withStatus("refused")),
  revocation: withStatus("revoked"),
  charge: Joi.alternatives<ChargeAnswer>(
    settlement,
    withStatus("pending", { approvalUrl: pageAddress }),
  ),
};

export class HttpPaymentGateway implements PaymentGateway {
  readonly #client;

  constructor({ GATEWAY_URL: url, GATEWAY_KEY: key }: Settings) {
    this.#client = new ProviderClient({ name: "payment gateway", url, key, timeoutMs: TIMEOUT_MS });
  }

  beginCardEntry({ entryId, ...body }: CardEntryRequest): Promise<{ url: string }> {
    const path = `/card-entries/${entryId}`;
    return this.#client.call({ method: "PUT", path, body, answer: answers.page });
  }

  readCardEntry(entryId: string): Promise<CardEntryState> {
    const path = `/card-entries/${entryId}`;
    return this.#client.call({ method: "GET", path, answer: answers.cardEntry });
  }

  saveFleetCard(body: FleetCard): Promise<FleetCardAnswer> {
    const path = "/fleet-cards";
    return this.#client.call({ method: "POST", path, body, answer: answers.fleetCard });
  }

  async revokeCard(token: string): Promise<void> {
    const path = `/cards/${encodeURIComponent(token)}`;
    await this.#client.call({ method: "DELETE", path, answer: answers.revocation });
  }

  charge({ key, ...request }: ChargeRequest): Promise<ChargeAnswer> {
    const path = `/charges/${key}`;
    const body = { ...request, currency: "CZK" };
    return this.#client.call({ method: "PUT", path, body, answer: answers.charge });
  }

  closeCharge(key: string): Promise<Settlement> {
    return this.#client.call({ method: "POST", path: `/charges/${key}/close`, answer: settlement });
  }

  refund({ key, ...body }: RefundRequest): Promise<Settlement> {
    return this.#client.call({ method: "PUT", path: `/refunds/${key}`, body, answer: settlement });
  }
}
