import { areaQuery } from "../../validators/general.validator";
import type { MobilityController } from "../controllers/mobility.controller";
import { route, type Route } from "../route";

export const mobilityRouter = ({
  mobilityController,
}: {
  mobilityController: MobilityController;
}): Route[] => [
  route("GET /shared", {
    summary: "List shared bikes and cars, at stations and in the street",
    query: areaQuery,
    handle: mobilityController.sharedVehicles,
  }),
  route("GET /chargers", {
    summary: "List public charging stations",
    query: areaQuery,
    handle: mobilityController.chargers,
  }),
];
