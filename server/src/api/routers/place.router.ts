import { placeQuery } from "../../validators/place.validator";
import type { PlaceController } from "../controllers/place.controller";
import { route, type Route } from "../route";

export const placeRouter = ({ placeController }: { placeController: PlaceController }): Route[] => [
  route("GET /places", {
    summary: "Suggest stops, landmarks, streets, addresses and zones for typed text, best first",
    query: placeQuery,
    handle: placeController.suggest,
  }),
];
