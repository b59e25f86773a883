import { TransitController } from "../api/controllers/transit.controller";
import { transitRouter } from "../api/routers/transit.router";
import { refreshTimetableCommand } from "../commands/refresh-timetable.command";
import { liveTransitJob } from "../jobs/live-transit.job";
import { timetableRefreshJob } from "../jobs/timetable-refresh.job";
import { TimetableRepository } from "../repositories/timetable.repository";
import { LineService } from "../services/line.service";
import { LiveFeedService } from "../services/live-feed.service";
import { LiveVehicleService } from "../services/live-vehicle.service";
import { ServiceAlertService } from "../services/service-alert.service";
import { StopService } from "../services/stop.service";
import { REFRESH_TIMETABLE, TimetableRefreshService } from "../services/timetable-refresh.service";
import { TimetableService } from "../services/timetable.service";
import { TripUpdateService } from "../services/trip-update.service";

export const transit = {
  classes: {
    timetableRepository: TimetableRepository,
    timetableService: TimetableService,
    timetableRefreshService: TimetableRefreshService,
    liveFeedService: LiveFeedService,
    tripUpdateService: TripUpdateService,
    liveVehicleService: LiveVehicleService,
    serviceAlertService: ServiceAlertService,
    lineService: LineService,
    stopService: StopService,
    transitController: TransitController,
  },
  routers: [transitRouter],
  datasets: [({ timetableService }: { timetableService: TimetableService }) => timetableService],
  jobs: [liveTransitJob, timetableRefreshJob],
  queues: [REFRESH_TIMETABLE],
  commands: [refreshTimetableCommand],
};
