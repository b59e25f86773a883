import {
  PLACE_QUERY_MAX_LENGTH,
  type JourneyQuery,
  type ParkAndRideQuery,
  type RideQuery,
} from "@orloj/common";
import Joi from "joi";
import { feedId, instant, typedText } from "./general.validator";

const LONGEST_STAY_MIN = 31 * 24 * 60;

const place = typedText(PLACE_QUERY_MAX_LENGTH);
const errand = { from: place.empty(""), to: place.required(), toStopId: feedId, departAt: instant };

export const journeyQuery = Joi.object<JourneyQuery, true>({
  ...errand,
  fromStopId: feedId,
  arriveBy: instant,
  stepFree: Joi.boolean(),
})
  .oxor("departAt", "arriveBy")
  .messages({ "object.oxor": "Give departAt or arriveBy, not both" });

export const parkAndRideQuery = Joi.object<ParkAndRideQuery, true>({
  ...errand,
  minutes: Joi.number().integer().min(1).max(LONGEST_STAY_MIN),
});

export const rideQuery = Joi.object<RideQuery, true>({
  tripId: feedId.required(),
  fromStopId: feedId.required(),
  toStopId: feedId.required(),
  departAt: instant.required(),
});
