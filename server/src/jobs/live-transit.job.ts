import { SECOND_MS } from "@orloj/common";
import type { LiveVehicleService } from "../services/live-vehicle.service";
import type { ServiceAlertService } from "../services/service-alert.service";
import type { TripUpdateService } from "../services/trip-update.service";
import type { Ticker } from "./ticker";

interface Dependencies {
  ticker: Ticker;
  liveVehicleService: LiveVehicleService;
  tripUpdateService: TripUpdateService;
  serviceAlertService: ServiceAlertService;
}

export function liveTransitJob({
  ticker,
  liveVehicleService,
  tripUpdateService,
  serviceAlertService,
}: Dependencies): void {
  ticker.every(5 * SECOND_MS, "vehicle positions", () => liveVehicleService.poll());
  ticker.every(10 * SECOND_MS, "trip updates", () => tripUpdateService.poll());
  ticker.every(30 * SECOND_MS, "service alerts", () => serviceAlertService.poll());
}
