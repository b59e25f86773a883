import { setTimeout as sleep } from "node:timers/promises";
import express, { type Request } from "express";
import { listen } from "../listen";
import type { Dice } from "../dice";

const FAULT_PERCENT = {
  "calls answered with a 503": 4,
  "replies lost": 4,
  "replies delayed": 3,
  "calls delivered after the caller gave up": 3,
  "calls that outlasted the deadline": 2,
};
type Fault = keyof typeof FAULT_PERCENT;

// Long enough for the sweeper to give the purchase up first.
const OUTLASTING_MS = 3000;

interface Options {
  standInsUrl: string;
  dice: Dice;
  count: (fault: Fault) => void;
  /** Takes the id of a payment or a session, and makes its open purchase overdue. */
  passDeadline: (id: string) => Promise<unknown>;
}

/** Stands between the servers and the stand-ins, and mistreats calls about money and plates. */
export async function startBadNetwork({ standInsUrl, dice, count, passDeadline }: Options) {
  let isBad = true;
  const deliveries = new Set<Promise<unknown>>();

  function deliver({ method, url, headers, body }: Request, afterMs = 0) {
    const delivery = sleep(afterMs).then(async () => {
      const reply = await fetch(standInsUrl + url, {
        method,
        headers: { Authorization: headers.authorization ?? "", "Content-Type": "application/json" },
        body: body as string | undefined,
      });
      return { status: reply.status, text: await reply.text() };
    });
    deliveries.add(delivery);
    return delivery.finally(() => deliveries.delete(delivery));
  }

  const app = express().use(
    express.text({ type: "application/json" }),
    async (request, response) => {
      const id = /\/(?:charges|refunds|registrations)\/([\w-]+)/.exec(request.path)?.[1];
      const faults = id && isBad ? (Object.keys(FAULT_PERCENT) as Fault[]) : [];
      const fault = faults.find((name) => dice.percent(FAULT_PERCENT[name]));
      if (fault) count(fault);

      switch (fault) {
        case "calls answered with a 503":
          return response.sendStatus(503);
        case "replies lost":
          await deliver(request);
          return response.destroy();
        case "calls delivered after the caller gave up":
          response.destroy();
          return deliver(request, dice.between(1, OUTLASTING_MS));
        case "calls that outlasted the deadline":
          await passDeadline(String(id));
          response.destroy();
          return deliver(request, dice.pick([0, OUTLASTING_MS]));
        default: {
          const { status, text } = await deliver(request);
          if (fault === "replies delayed") await sleep(dice.between(1, OUTLASTING_MS));
          return response.status(status).type("json").send(text);
        }
      }
    },
  );
  // A server that is killed mid-request makes Express log an error, except in this mode.
  app.set("env", "test");

  return {
    ...(await listen(app)),
    /** Ends the faults, and waits for the calls that are still on their way. */
    async mend(): Promise<void> {
      isBad = false;
      while (deliveries.size > 0) await Promise.allSettled(deliveries);
    },
  };
}
