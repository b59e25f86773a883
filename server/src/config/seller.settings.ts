import Joi from "joi";
import type { Party } from "../documents/tax-document";
import type { VatRate } from "../documents/vat";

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

const rate = Joi.string().custom((text: string, helpers) => {
  const parsed = parseRate(text);
  if (parsed !== undefined) return parsed;
  return helpers.message({ custom: "{#label} must be a whole percentage, or none" });
});

const ratesByOperator = Joi.string().custom((text: string, helpers) => {
  const rates = new Map<string, VatRate>();
  for (const entry of text.split(/[,;]/).filter((part) => part.trim())) {
    const [, operator, typedRate = ""] = /^\s*([^=]*[^=\s])\s*=(.*)$/.exec(entry) ?? [];
    const parsed = parseRate(typedRate);
    if (!operator || parsed === undefined) {
      return helpers.message({ custom: "{#label} must be a list such as city=none, mall=21" });
    }
    rates.set(operator.toLowerCase(), parsed);
  }
  return rates;
});

export const sellerSettings: Record<keyof SellerSettings, Joi.Schema> = {
  SELLER_NAME: Joi.string().required(),
  SELLER_ADDRESS: Joi.string().required(),
  SELLER_ICO: Joi.string().required(),
  SELLER_DIC: Joi.string().required(),
  VAT_RATE: rate.default(21),
  VAT_BY_OPERATOR: ratesByOperator.default(() => new Map()),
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
