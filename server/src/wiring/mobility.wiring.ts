import { MobilityController } from "../api/controllers/mobility.controller";
import { mobilityRouter } from "../api/routers/mobility.router";
import { mobilityJob } from "../jobs/mobility.job";
import { MobilityService } from "../services/mobility.service";

export const mobility = {
  classes: { mobilityService: MobilityService, mobilityController: MobilityController },
  routers: [mobilityRouter],
  jobs: [mobilityJob],
};
