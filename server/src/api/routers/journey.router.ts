import { journeyQuery, parkAndRideQuery, rideQuery } from "../../validators/journey.validator";
import type { JourneyController } from "../controllers/journey.controller";
import { route, type Route } from "../route";

const UNKNOWN_PLACE = { 404: "No place goes by the text in `from` or `to`" };

export const journeyRouter = ({
  journeyController,
}: {
  journeyController: JourneyController;
}): Route[] => [
  route("GET /journeys", {
    summary: "Plan journeys from door to door",
    otherStatuses: {
      ...UNKNOWN_PLACE,
      422: "A place is far from every stop, or the timetable doesn't cover the day",
    },
    query: journeyQuery,
    handle: journeyController.find,
  }),
  route("GET /journeys/ride", {
    summary: "Tell the present delay of a ride that was planned earlier",
    query: rideQuery,
    handle: journeyController.rideStatus,
  }),
  route("GET /journeys/park-and-ride", {
    summary: "List the best P+R on the driver's way, with the price and the journey onward",
    otherStatuses: UNKNOWN_PLACE,
    query: parkAndRideQuery,
    handle: journeyController.parkAndRide,
  }),
];
