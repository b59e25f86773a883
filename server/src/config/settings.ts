import Joi from "joi";
import { OperatorError } from "../error/operator.error";
import { feedSettings, type FeedSettings } from "./feed.settings";
import { sellerSettings, type SellerSettings } from "./seller.settings";

/** `.env.example` describes each setting. */
export interface Settings extends FeedSettings, SellerSettings {
  DATABASE_URL: string;
  DATABASE_POOL_SIZE: number;
  HOST: string;
  PORT: number;
  PUBLIC_URL: string;
  APP_URL: string;
  TRUSTED_PROXIES: string[];
  CORS_ORIGINS: string[];
  REQUESTS_PER_MINUTE: number;
  SIGN_INS_PER_HOUR: number;
  LOG_LEVEL: string;
  JWT_SECRET: string;
  SMTP_URL: string;
  MAIL_FROM: string;
  GATEWAY_URL: string;
  GATEWAY_KEY: string;
  REGISTRY_URL: string;
  REGISTRY_KEY: string;
}

const count = Joi.number().integer().min(1);
const webAddress = Joi.string()
  .uri({ scheme: ["http", "https"] })
  .replace(/\/+$/, "");
const list = Joi.string().custom((text: string) => text.split(",").map((item) => item.trim()));

const MIN_DISTINCT_CHARACTERS = 10;
const secret = Joi.string()
  .min(32)
  .custom((text: string, helpers) =>
    new Set(text).size >= MIN_DISTINCT_CHARACTERS
      ? text
      : helpers.message({ custom: "{#label} is too easy to guess: use `openssl rand -hex 32`" }),
  );

export const settingRules: Record<keyof Settings, Joi.Schema> = {
  DATABASE_URL: Joi.string().required(),
  DATABASE_POOL_SIZE: count.default(20),
  HOST: Joi.string().default("127.0.0.1"),
  PORT: Joi.number().port().default(3000),
  PUBLIC_URL: webAddress.required(),
  APP_URL: Joi.string().default("orloj://"),
  TRUSTED_PROXIES: list.default(["loopback"]),
  CORS_ORIGINS: list.default([]),
  REQUESTS_PER_MINUTE: count.default(6000),
  SIGN_INS_PER_HOUR: count.default(300),
  LOG_LEVEL: Joi.string().valid("debug", "info", "warn", "error", "silent").default("info"),
  JWT_SECRET: secret.required(),
  SMTP_URL: Joi.string()
    .uri({ scheme: ["smtp", "smtps"] })
    .required(),
  MAIL_FROM: Joi.string().required(),
  GATEWAY_URL: webAddress.required(),
  GATEWAY_KEY: Joi.string().min(16).required(),
  REGISTRY_URL: webAddress.required(),
  REGISTRY_KEY: Joi.string().min(16).required(),
  ...sellerSettings,
  ...feedSettings,
};

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = Joi.object<Settings>(settingRules).validate(given, {
    abortEarly: false,
    stripUnknown: true,
    errors: { wrap: { label: false } },
  });
  if (result.error) {
    const faults = result.error.details.map(({ message }) => `  - ${message}`);
    throw new OperatorError(["Mend these settings (see .env.example):", ...faults].join("\n"));
  }
  return result.value;
}
