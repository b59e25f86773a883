import { PLACE_QUERY_MAX_LENGTH, type PlaceQuery } from "@orloj/common";
import Joi from "joi";
import { latitude, longitude, typedText } from "./general.validator";

export const placeQuery = Joi.object<PlaceQuery, true>({
  q: typedText(PLACE_QUERY_MAX_LENGTH).allow("").required(),
  lat: latitude,
  lon: longitude,
  limit: Joi.number().integer().min(1).max(50),
}).and("lat", "lon");
