import { isValidDic, isValidIco, normaliseDic, normaliseIco } from "@orloj/common";
import Joi from "joi";
import type { Party } from "../documents/tax-document";
import type { VatRate } from "../documents/vat";
import { parsed } from "../validators/general.validator";

export interface SellerSettings {
  SELLER_NAME: string;
  SELLER_ADDRESS: string;
  SELLER_ICO: string;
  SELLER_DIC: string;
  VAT_RATE: VatRate;
  /** Exceptions to `VAT_RATE`, by the zone operator's id in lower case. */
  VAT_BY_OPERATOR: Map<string, VatRate>;
}

function parseRate(text: string): VatRate | undefined {
  if (/^\s*none\s*$/i.test(text)) return null;
  return /^\s*\d{1,2}\s*%?\s*$/.test(text) ? parseInt(text, 10) : undefined;
}

function parseRatesByOperator(text: string): Map<string, VatRate> | undefined {
  const rates = new Map<string, VatRate>();
  for (const entry of text.split(/[,;]/).filter((part) => part.trim())) {
    const [, operator, typedRate = ""] = /^\s*([^=]*[^=\s])\s*=(.*)$/.exec(entry) ?? [];
    const rate = parseRate(typedRate);
    if (!operator || rate === undefined) return undefined;
    rates.set(operator.toLowerCase(), rate);
  }
  return rates;
}

// Null is a rate, so this can't be `parsed`, which takes it for a refusal.
const vatRate = Joi.string().custom((text: string, helpers) => {
  const rate = parseRate(text);
  if (rate !== undefined) return rate;
  return helpers.message({ custom: "{#label} must be a whole percentage, or none" });
});

// A mistyped number would stand on documents that can never be changed.
const ico = parsed("a valid IČO", (text) => (isValidIco(text) ? normaliseIco(text) : undefined));
const dic = parsed("a valid DIČ", (text) => (isValidDic(text) ? normaliseDic(text) : undefined));

export const sellerSettings: Record<keyof SellerSettings, Joi.Schema> = {
  SELLER_NAME: Joi.string().required(),
  SELLER_ADDRESS: Joi.string().required(),
  SELLER_ICO: ico.required(),
  SELLER_DIC: dic.required(),
  VAT_RATE: vatRate.default(21),
  VAT_BY_OPERATOR: parsed("a list such as city=none, mall=21", parseRatesByOperator).default(
    () => new Map(),
  ),
};

export const sellerOf = (settings: SellerSettings): Party => ({
  name: settings.SELLER_NAME,
  address: settings.SELLER_ADDRESS,
  ico: settings.SELLER_ICO,
  dic: settings.SELLER_DIC,
});

export function vatRateOf(settings: SellerSettings, operatorId: string): VatRate {
  const exception = settings.VAT_BY_OPERATOR.get(operatorId.toLowerCase());
  return exception === undefined ? settings.VAT_RATE : exception;
}
