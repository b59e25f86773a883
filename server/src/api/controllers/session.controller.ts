import type { DeclinedPayment, ParkingSession } from "@orloj/common";
import type { Response } from "express";
import type { PurchaseService } from "../../services/purchase.service";
import type { SessionService } from "../../services/session.service";
import { DEFAULT_PAGE_SIZE } from "../../validators/general.validator";
import { JsonText, type Handler } from "../route";

interface Dependencies {
  sessionService: SessionService;
  purchaseService: PurchaseService;
}

/** A decline is a 402, and the purchase with this key is a 202 while it is undecided. */
function answer(
  response: Response,
  result: ParkingSession | DeclinedPayment,
  key?: string,
): ParkingSession | JsonText {
  if ("reason" in result) {
    response.status(402);
    return new JsonText(JSON.stringify(result));
  }
  if (result.payments.some(({ id, outcome }) => id === key && outcome === "open")) {
    response.status(202);
  }
  return result;
}

export class SessionController {
  readonly #sessions;
  readonly #purchases;

  constructor({ sessionService, purchaseService }: Dependencies) {
    this.#sessions = sessionService;
    this.#purchases = purchaseService;
  }

  start: Handler<"POST /sessions"> = async ({ userId, headers, body }, { response }) => {
    const key = headers["idempotency-key"];
    return answer(response, await this.#purchases.start({ userId, key, request: body }), key);
  };

  extend: Handler<"POST /sessions/:id/extend"> = async (
    { userId, params, headers, body },
    { response },
  ) => {
    const key = headers["idempotency-key"];
    const extension = { userId, sessionId: params.id, key, request: body };
    return answer(response, await this.#purchases.extend(extension), key);
  };

  list: Handler<"GET /sessions"> = ({ userId, query }) =>
    this.#sessions.list({ userId, limit: DEFAULT_PAGE_SIZE, ...query });

  get: Handler<"GET /sessions/:id"> = async ({ userId, params }, { response }) =>
    answer(response, await this.#sessions.poll({ userId, sessionId: params.id }));

  end: Handler<"POST /sessions/:id/end"> = async ({ userId, params }, { response }) =>
    answer(response, await this.#sessions.end({ userId, sessionId: params.id }));

  setNote: Handler<"PATCH /sessions/:id"> = ({ userId, params, body }) =>
    this.#sessions.setNote({ userId, sessionId: params.id, note: body.note });
}
