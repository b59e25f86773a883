import { PlaceController } from "../api/controllers/place.controller";
import { placeRouter } from "../api/routers/place.router";
import { PlaceRepository } from "../repositories/place.repository";
import { PlaceService } from "../services/place.service";

export const places = {
  classes: {
    placeRepository: PlaceRepository,
    placeService: PlaceService,
    placeController: PlaceController,
  },
  routers: [placeRouter],
  datasets: [({ placeService }: { placeService: PlaceService }) => placeService],
};
