import {
  REFRESH_TIMETABLE,
  type TimetableRefreshService,
} from "../services/timetable-refresh.service";
import type { Command } from "./command";

export const refreshTimetableCommand = ({
  timetableRefreshService,
}: {
  timetableRefreshService: TimetableRefreshService;
}): Command => ({
  name: REFRESH_TIMETABLE.name,
  takes: [],
  summary: "Import the timetable from TIMETABLE_FEED now",
  run: (_args, report) => timetableRefreshService.refresh({ report }),
});
