import { readFileSync } from "node:fs";
import { formatMoney, isValidCardNumber, normaliseCardNumber } from "@orloj/common";
import express, { Router } from "express";
import Handlebars from "handlebars";
import type { Bank, Visit } from "./bank";
import { WORDING } from "./wording";

const source = (name: string) => readFileSync(new URL(`pages/${name}`, import.meta.url), "utf8");
const frame = Handlebars.compile(source("frame.html"));
const cardForm = Handlebars.compile(source("card.html"));
const approvalForm = Handlebars.compile(source("approval.html"));
const styles = source("styles.css");

type Form = Partial<Record<string, string>>;

function cardPage({ locale, returnUrl }: Visit, typed: Form = {}, faults: object = {}): string {
  const words = WORDING[locale];
  const content = cardForm({ words, returnUrl, typed, faults });
  return frame({ locale, words, brand: words.gateway, title: words.addCard, content });
}

/** What the driver sees in the browser: the form for a bank card, and the bank's approval. */
export function gatewayPages(bank: Bank): Router {
  const pages = Router().use(express.urlencoded());
  pages.get("/styles.css", (_request, response) => response.type("css").send(styles));

  pages.all("/card/:id", async ({ method, params, body }, response) => {
    const entry = bank.entry(params.id);
    if (!entry) return response.sendStatus(404);
    if (entry.saved) return response.redirect(303, entry.returnUrl);
    if (method !== "POST") return response.send(cardPage(entry));

    const { number = "", expiry = "", code = "" } = (body ?? {}) as Form;
    const faults = {
      number: !isValidCardNumber(number),
      expiry: !/^\s*(0?[1-9]|1[0-2])[\s/.-]*(20)?\d\d\s*$/.test(expiry),
      code: !/^\s*\d{3,4}\s*$/.test(code),
    };
    if (Object.values(faults).includes(true)) {
      return response.send(cardPage(entry, { number, expiry, code }, faults));
    }
    const saved = await bank.saveCard(normaliseCardNumber(number));
    await bank.keepEntry(params.id, { ...entry, saved });
    return response.redirect(303, entry.returnUrl);
  });

  pages.all("/approval/:key", async ({ method, params, body }, response) => {
    const charge = bank.transfer(params.key);
    if (!charge?.approval) return response.sendStatus(404);
    const { locale, returnUrl, last4 } = charge.approval;
    if (method === "POST") {
      const { decision } = (body ?? {}) as Form;
      await bank.decide(params.key, { approved: decision === "approve" });
    }
    if (method === "POST" || charge.result) return response.redirect(303, returnUrl);

    const words = WORDING[locale];
    const content = approvalForm({ words, last4, amount: formatMoney(charge.amountMinor, locale) });
    return response.send(
      frame({ locale, words, brand: words.bank, title: words.approveTitle, content }),
    );
  });
  return pages;
}
