import { VehicleController } from "../api/controllers/vehicle.controller";
import { vehicleRouter } from "../api/routers/vehicle.router";
import { VehicleRepository } from "../repositories/vehicle.repository";
import { VehicleService } from "../services/vehicle.service";

export const vehicles = {
  classes: {
    vehicleRepository: VehicleRepository,
    vehicleService: VehicleService,
    vehicleController: VehicleController,
  },
  routers: [vehicleRouter],
};
