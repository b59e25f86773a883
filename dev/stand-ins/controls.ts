import { readFileSync } from "node:fs";
import { formatMoney, inPrague, MINUTES_PER_DAY, type When } from "@orloj/common";
import express from "express";
import Handlebars from "handlebars";
import Joi from "joi";
import { TEST_LOGIN } from "../test-login";
import type { ReceivedMail } from "./mailbox";
import type { Ledger } from "./money";
import type { MovableClock } from "./movable-clock";
import { ALL_SWITCHES_OFF, type StandInContext, type Switches } from "./stand-in";

const ROWS_SHOWN = 50;
// The offset is kept, so a move beyond all valid dates would outlast a restart.
const LONGEST_MOVE_MIN = 10 * 366 * MINUTES_PER_DAY;

const page = Handlebars.compile(
  readFileSync(new URL("control-page.html", import.meta.url), "utf8"),
);
const helpers = {
  money: (minor: number) => formatMoney(minor, "en"),
  time: (when: When) => inPrague(when).format("ddd D MMM YYYY, HH:mm"),
};

const clockMove = Joi.object<{ advanceMin: number }>({
  advanceMin: Joi.number().min(0).max(LONGEST_MOVE_MIN).required(),
});
const switchChange = Joi.object<Switches>(
  Object.fromEntries(
    Object.entries(ALL_SWITCHES_OFF).map(([name, off]) => [
      name,
      (off === 0 ? Joi.number().min(0) : Joi.boolean()).default(off),
    ]),
  ),
);

interface Controlled extends StandInContext {
  clock: MovableClock;
  mail: ReceivedMail[];
  ledger: () => Ledger;
}

export function mountControls({ app, clock, switches, mail, ledger }: Controlled): void {
  app.get("/", (_request, response) => {
    const newest = <Row>(rows: Row[]) => rows.slice(-ROWS_SHOWN).reverse();
    const { movements, registrations } = ledger();
    const facts = {
      login: TEST_LOGIN,
      now: clock.now(),
      switches: Object.entries(switches).map(([name, value]) => ({
        name,
        value,
        isNumber: typeof value === "number",
      })),
      mail: newest(mail.map((letter, index) => ({ ...letter, index }))),
      movements: newest(movements),
      registrations: newest(registrations),
    };
    response.send(page(facts, { helpers }));
  });

  app.get("/ledger", (_request, response) => response.json(ledger()));

  app.post("/clock", express.json(), async (request, response) => {
    const move = clockMove.validate(request.body ?? {});
    if (move.error) return response.status(400).json({ message: move.error.message });
    await clock.advance(move.value.advanceMin);
    return response.json({ now: clock.now() });
  });

  app.put("/switches", express.json(), (request, response) => {
    const change = switchChange.validate(request.body ?? {});
    if (change.error) return response.status(400).json({ message: change.error.message });
    return response.json(Object.assign(switches, change.value));
  });
}
