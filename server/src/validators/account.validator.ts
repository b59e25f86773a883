import {
  EXPIRY_LEADS_MIN,
  LINK_PURPOSES,
  LOCALES,
  passwordFault,
  type Credentials,
  type LinkRedemption,
  type LinkRequest,
  type OpenedLink,
  type PasswordChange,
  type Preferences,
  type Registration,
  type RequestOf,
} from "@orloj/common";
import Joi from "joi";
import { InvalidInput } from "../error/app.error";
import { email as anyEmail, parsed } from "./general.validator";

const email = anyEmail
  .required()
  .error(() => new InvalidInput("EMAIL_INVALID", { field: "email" }));
const locale = Joi.string().valid(...LOCALES);
const secret = Joi.string().max(1000);

const chosenPassword = parsed("8 characters to 72 bytes", (typed) =>
  passwordFault(typed) ? undefined : typed,
).error(([report]) => {
  const typed: unknown = report?.value;
  const code = passwordFault(typeof typed === "string" ? typed : "");
  return new InvalidInput(code, { field: report?.path.join(".") });
});

export const registration = Joi.object<Registration, true>({
  email,
  password: chosenPassword.required(),
  locale,
});

export const credentials = Joi.object<Credentials, true>({ email, password: secret.required() });

export const heldToken = Joi.object<{ refreshToken: string }, true>({
  refreshToken: secret.required(),
});

export const linkRequest = Joi.object<LinkRequest, true>({
  email,
  purpose: Joi.string().valid(...LINK_PURPOSES),
  locale,
});

// A person reads the answer, so a link that a mail client cut short or added to still gets a page.
export const linkAddress = Joi.object<RequestOf<"GET /auth/link">["query"], true>({
  token: secret.failover(""),
  lang: Joi.string().failover(""),
}).unknown();

const openedLinkKeys = { token: secret.required(), refreshToken: secret };

export const openedLink = Joi.object<OpenedLink, true>(openedLinkKeys);

export const linkRedemption = Joi.object<LinkRedemption, true>({
  ...openedLinkKeys,
  password: secret,
  withoutPassword: Joi.boolean(),
  newPassword: chosenPassword,
});

export const passwordChange = Joi.object<PasswordChange, true>({
  password: secret.required(),
  newPassword: chosenPassword.required(),
});

export const preferenceChanges = Joi.object<Partial<Preferences>, true>({
  locale,
  notifyExpiry: Joi.boolean(),
  expiryLeadMin: Joi.number().valid(...EXPIRY_LEADS_MIN),
  notifyEnded: Joi.boolean(),
  notifyArrival: Joi.boolean(),
});
