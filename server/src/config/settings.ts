import Joi from "joi";
import { OperatorError } from "../error/operator.error";
import { feedSettings, type FeedSettings } from "./feed.settings";
import { sellerSettings, type SellerSettings } from "./seller.settings";

export interface DatabaseSettings {
  DATABASE_URL: string;
  DATABASE_POOL_SIZE: number;
}

/** `.env.example` describes each setting. */
export interface Settings extends DatabaseSettings, FeedSettings, SellerSettings {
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

const databaseRules = {
  DATABASE_URL: Joi.string().required(),
  DATABASE_POOL_SIZE: count.min(2).default(20),
};

export const settingRules: Record<keyof Settings, Joi.Schema> = {
  ...databaseRules,
  HOST: Joi.string().default("127.0.0.1"),
  PORT: Joi.number().port().default(3000),
  PUBLIC_URL: webAddress.required(),
  // Paths are put straight after it, so without the slash they would lengthen its host name.
  APP_URL: Joi.string().replace(/[^/]$/, "$&/").default("orloj://"),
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

type Environment = Record<string, string | undefined>;

export const readSettings = (environment: Environment) => read<Settings>(settingRules, environment);

export const readDatabaseSettings = (environment: Environment) =>
  read<DatabaseSettings>(databaseRules, environment);

function read<Read>(rules: Record<keyof Read, Joi.Schema>, environment: Environment): Read {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = Joi.object<Read>(rules).validate(given, {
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
