import {
  CARD_LABEL_MAX_LENGTH,
  CARD_PURPOSES,
  COMPANY_ADDRESS_MAX_LENGTH,
  COMPANY_NAME_MAX_LENGTH,
  isValidCardNumber,
  isValidDic,
  isValidFleetPin,
  isValidIco,
  normaliseCardNumber,
  normaliseDic,
  normaliseIco,
  type CardDetails,
  type Company,
  type NewCardEntry,
  type NewFleetCard,
} from "@orloj/common";
import Joi from "joi";
import { email, parsed, typedText } from "./general.validator";

export const returnUrl = Joi.string().max(500).description("The app's address, or one under it");

const company = Joi.object<Company, true>({
  name: typedText(COMPANY_NAME_MAX_LENGTH).required(),
  address: typedText(COMPANY_ADDRESS_MAX_LENGTH).required(),
  ico: parsed("an IČO with a correct check digit", (typed) =>
    isValidIco(typed) ? normaliseIco(typed) : undefined,
  ).required(),
  dic: parsed("a DIČ: CZ and 8 to 10 digits", (typed) =>
    isValidDic(typed) ? normaliseDic(typed) : undefined,
  ).empty(Joi.valid("", null)),
});

const details = {
  label: typedText(CARD_LABEL_MAX_LENGTH),
  purpose: Joi.string().valid(...CARD_PURPOSES),
  invoiceEmail: email.allow(null),
  company: company.allow(null),
};

const newDetails = {
  ...details,
  label: details.label.required(),
  purpose: details.purpose.required(),
};

export const cardChanges = Joi.object<Partial<CardDetails>>(details);

export const newCardEntry = Joi.object<NewCardEntry>({ ...newDetails, returnUrl });

// Joi's own pattern rule would repeat the number or the PIN in its message.
export const newFleetCard = Joi.object<NewFleetCard>({
  kind: Joi.string().valid("fleet").required(),
  number: parsed("10 to 19 digits", (typed) =>
    isValidCardNumber(typed) ? normaliseCardNumber(typed) : undefined,
  ).required(),
  pin: parsed("4 to 6 digits", (typed) => (isValidFleetPin(typed) ? typed : undefined)).required(),
  ...newDetails,
});
