import { JourneyController } from "../api/controllers/journey.controller";
import { journeyRouter } from "../api/routers/journey.router";
import { plannerJob } from "../jobs/planner.job";
import { JourneyService } from "../services/journey.service";
import { ParkAndRideService } from "../services/park-and-ride.service";

export const journeys = {
  classes: {
    journeyService: JourneyService,
    parkAndRideService: ParkAndRideService,
    journeyController: JourneyController,
  },
  routers: [journeyRouter],
  jobs: [plannerJob],
};
