import {
  STAY_STEP_MIN,
  type ByZoneCode,
  type NearbyQuery,
  type QuoteQuery,
  type ZonesQuery,
} from "@orloj/common";
import Joi from "joi";
import { bbox, instant, latitude, longitude } from "./general.validator";

const MAX_RADIUS_M = 5000;

export const zonesQuery = Joi.object<ZonesQuery>({ bbox, only: Joi.string().valid("carParks") });

export const byZoneCode = Joi.object<ByZoneCode, true>({ code: Joi.string().required() });

export const quoteQuery = Joi.object<QuoteQuery, true>({
  minutes: Joi.number().integer().min(STAY_STEP_MIN).required(),
  startAt: instant,
});

export const nearbyQuery = Joi.object<NearbyQuery, true>({
  lat: latitude.required(),
  lon: longitude.required(),
  radiusM: Joi.number().min(0).max(MAX_RADIUS_M),
  limit: Joi.number().integer().min(1),
});
