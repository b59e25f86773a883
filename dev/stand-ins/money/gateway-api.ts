import { setTimeout as sleep } from "node:timers/promises";
import express, { Router, type RequestHandler } from "express";
import type { Switches } from "../stand-in";
import { WRONG_PIN, type Bank, type ChargeOrder, type RefundOrder, type Visit } from "./bank";
import { requireKey } from "./require-key";

export function gatewayApi(bank: Bank, switches: Switches, pagesUrl: string): Router {
  /** A delay comes before the work and a lost reply after it, as on a real network. */
  const answer =
    (
      work: (id: string, body: unknown) => object | Promise<object>,
    ): RequestHandler<{ id: string }> =>
    async (request, response) => {
      if (switches.gatewayDown) return void response.sendStatus(503);
      if (switches.gatewayDelayMs > 0) await sleep(switches.gatewayDelayMs, null, { ref: false });
      const result = await work(request.params.id, request.body);
      if (switches.gatewayLosesReplies) response.destroy();
      else response.json(result);
    };

  const api = Router().use(requireKey, express.json());
  api.put(
    "/card-entries/:id",
    answer(async (id, visit) => {
      await bank.keepEntry(id, visit as Visit);
      return { url: `${pagesUrl}/card/${id}` };
    }),
  );
  api.get(
    "/card-entries/:id",
    answer((id) => bank.entry(id)?.saved ?? { status: "open" }),
  );
  api.post(
    "/fleet-cards",
    answer((_id, body) => {
      const { number, pin } = body as { number: string; pin: string };
      return pin === WRONG_PIN ? { status: "refused" } : bank.saveCard(number);
    }),
  );
  api.delete(
    "/cards/:id",
    answer(async (token) => {
      await bank.revokeCard(token);
      return { status: "revoked" };
    }),
  );
  api.put(
    "/charges/:id",
    answer(async (key, order) => {
      const result = await bank.charge(key, order as ChargeOrder);
      return result ?? { status: "pending", approvalUrl: `${pagesUrl}/approval/${key}` };
    }),
  );
  api.post(
    "/charges/:id/close",
    answer((key) => bank.close(key)),
  );
  api.put(
    "/refunds/:id",
    answer((key, order) => bank.refund(key, order as RefundOrder)),
  );
  return api;
}
