import { randomUUID } from "node:crypto";
import { addMinutes, price } from "@orloj/common";
import fc from "fast-check";
import { expect, test } from "vitest";
import { extend, newSession } from "./purchase-rules";
import { purchasesOf, refundsOf } from "./session-record";
import { chargeAnswered, endEarly, registryAnswered } from "./transitions";

const START = new Date("2027-01-11T10:00:00+01:00");
const sum = (payments) => payments.reduce((total, { amountMinor }) => total + amountMinor, 0);
const orderOf = (minutes) => ({ key: randomUUID(), minutes, card: { id: "card" } });

/** Every answer is delivered twice, as when two processes take the same step. */
function answer(session, { key }, status) {
  const paid = chargeAnswered(key, { status: "succeeded" });
  const registered = registryAnswered(session.registryWanted + 1, { status, reference: "R" });
  for (const transition of [paid, paid, registered, paid, registered]) transition(session, START);
}

test("at any rate, what stays paid is the price of the time kept, and no refund exceeds its purchase", () => {
  const minutes = fc.integer({ min: 1, max: 6 }).map((steps) => steps * 15);
  const stay = fc.record({
    priceMinor: fc.integer({ min: 0, max: 9999 }),
    firstMin: minutes,
    extensions: fc.array(fc.tuple(minutes, fc.constantFrom("accepted", "refused")), {
      maxLength: 5,
    }),
    usedMin: fc.integer({ min: 0, max: 200 }),
  });

  const holds = ({ priceMinor, firstMin, extensions, usedMin }) => {
    const tariff = { kind: "carPark", priceMinor, freeMin: 0 };
    const first = orderOf(firstMin);
    const session = newSession(
      { owner: {}, vehicle: {}, zone: { tariff, maxStayMin: 1440 }, order: first },
      START,
    );
    answer(session, first, "accepted");

    let grantedMin = firstMin;
    for (const [extraMin, status] of extensions) {
      const order = orderOf(extraMin);
      extend(order)(session, START);
      answer(session, order, status);
      if (status === "accepted") grantedMin += extraMin;
    }
    endEarly(session, addMinutes(START, usedMin));

    const keptMin = Math.min(grantedMin, Math.ceil(usedMin / 15) * 15);
    const [purchases, refunds] = [purchasesOf(session), refundsOf(session)];
    expect(sum(purchases) - sum(refunds)).toBe(price(tariff, START, addMinutes(START, keptMin)));
    for (const { id, amountMinor } of purchases) {
      expect(sum(refunds.filter(({ parentId }) => parentId === id))).toBeLessThanOrEqual(
        amountMinor,
      );
    }
  };
  fc.assert(fc.property(stay, holds), { seed: 1410, numRuns: 500 });
});
