import {
  NOTE_MAX_LENGTH,
  STAY_STEP_MIN,
  tidyPlate,
  type ExtendSession,
  type IdempotencyHeader,
  type SessionNote,
  type SessionQuery,
  type StartSession,
} from "@orloj/common";
import Joi from "joi";
import { returnUrl } from "./card.validator";
import { calendarDate, instant, pageKeys, typedText, uuid } from "./general.validator";

export const idempotencyHeader = Joi.object<IdempotencyHeader, true>({
  "idempotency-key": uuid.required(),
}).unknown();

const purchase = {
  minutes: Joi.number().integer().min(STAY_STEP_MIN).multiple(STAY_STEP_MIN).required(),
  cardId: uuid.empty(null),
  expectedAmountMinor: Joi.number().integer().min(0),
  returnUrl,
};

export const startSession = Joi.object<StartSession, true>({
  zoneCode: typedText(200).required(),
  vehicleId: uuid.required(),
  ...purchase,
});

export const extendSession = Joi.object<ExtendSession, true>({
  ...purchase,
  expectedEndAt: instant,
});

export const sessionQuery = Joi.object<SessionQuery, true>({
  ...pageKeys,
  state: Joi.string().valid("live", "past"),
  plate: typedText(30).empty("").custom(tidyPlate),
  date: calendarDate,
});

export const sessionNote = Joi.object<SessionNote>({
  note: typedText(NOTE_MAX_LENGTH).allow("", null).required(),
});
