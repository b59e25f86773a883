import { PACK_FORMATS, type InvoiceQuery, type PackChoice, type PackQuery } from "@orloj/common";
import Joi from "joi";
import { pageKeys, parsed, uuid } from "./general.validator";

const month = parsed("a month as YYYY-MM", (text) =>
  /^2\d{3}-(0[1-9]|1[0-2])$/.test(text) ? text : undefined,
);

const choiceKeys = { month: month.required(), cardId: uuid };

export const invoiceQuery = Joi.object<InvoiceQuery, true>({ ...pageKeys, sessionId: uuid });

export const packChoice = Joi.object<PackChoice, true>(choiceKeys);

export const packQuery = Joi.object<PackQuery, true>({
  ...choiceKeys,
  format: Joi.string().valid(...PACK_FORMATS),
});
