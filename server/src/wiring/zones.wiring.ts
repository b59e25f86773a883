import { ZoneController } from "../api/controllers/zone.controller";
import { zoneRouter } from "../api/routers/zone.router";
import { ZoneRepository } from "../repositories/zone.repository";
import { ZoneImportService } from "../services/zone-import.service";
import { ZoneService } from "../services/zone.service";

interface Imports {
  zoneImportService: ZoneImportService;
}

export const zones = {
  classes: {
    zoneRepository: ZoneRepository,
    zoneService: ZoneService,
    zoneImportService: ZoneImportService,
    zoneController: ZoneController,
  },
  routers: [zoneRouter],
  datasets: [
    ({ zoneImportService }: Imports) => zoneImportService.streetZones,
    ({ zoneImportService }: Imports) => zoneImportService.carParks,
  ],
};
