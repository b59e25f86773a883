import {
  byFeedId,
  liveQuery,
  nextDeparturesQuery,
  stopSearchQuery,
  stopTimetableQuery,
} from "../../validators/transit.validator";
import type { TransitController } from "../controllers/transit.controller";
import { route, type Route } from "../route";

export const transitRouter = ({
  transitController,
}: {
  transitController: TransitController;
}): Route[] => [
  route("GET /lines", {
    summary: "List every line",
    madeFrom: transitController.lineSources,
    handle: transitController.listLines,
  }),
  route("GET /lines/:id", {
    summary: "Get a line with today's route and stops in each direction, and its alerts",
    params: byFeedId,
    madeFrom: transitController.lineSources,
    handle: transitController.getLine,
  }),
  route("GET /stops", {
    summary: "Find stops by name",
    query: stopSearchQuery,
    madeFrom: transitController.searchSources,
    handle: transitController.searchStops,
  }),
  route("GET /stops/:id/timetable", {
    summary: "Get a day's departures from all platforms of a stop",
    params: byFeedId,
    query: stopTimetableQuery,
    madeFrom: transitController.timetableSources,
    handle: transitController.getTimetable,
  }),
  route("GET /stops/:id/departures", {
    summary: "Get the next departures from all platforms of a stop",
    params: byFeedId,
    query: nextDeparturesQuery,
    handle: transitController.getNextDepartures,
  }),
  route("GET /live", {
    summary: "List the vehicles that are under way in an area or on a line",
    query: liveQuery,
    handle: transitController.listVehicles,
  }),
];
