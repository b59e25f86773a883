import { JourneyController } from "../api/controllers/journey.controller";
import { journeyRouter } from "../api/routers/journey.router";
import { plannerJob } from "../jobs/planner.job";
import { JourneyService } from "../services/journey.service";
import { ParkAndRideService } from "../services/park-and-ride.service";
import { TurnService } from "../services/turn.service";

export const journeys = {
  classes: {
    journeyService: JourneyService,
    turnService: TurnService,
    parkAndRideService: ParkAndRideService,
    journeyController: JourneyController,
  },
  routers: [journeyRouter],
  jobs: [plannerJob],
};
