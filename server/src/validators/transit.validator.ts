import type {
  ById,
  LiveQuery,
  NextDeparturesQuery,
  StopSearchQuery,
  StopTimetableQuery,
} from "@orloj/common";
import Joi from "joi";
import { bbox, calendarDate, feedId, typedText } from "./general.validator";

export const byFeedId = Joi.object<ById, true>({ id: feedId.required() });

export const stopSearchQuery = Joi.object<StopSearchQuery, true>({
  q: typedText(200).allow("").required(),
});

export const stopTimetableQuery = Joi.object<StopTimetableQuery, true>({ date: calendarDate });

export const nextDeparturesQuery = Joi.object<NextDeparturesQuery, true>({
  limit: Joi.number().integer().min(1).max(200),
});

export const liveQuery = Joi.object<LiveQuery>({ bbox, lineId: feedId });
