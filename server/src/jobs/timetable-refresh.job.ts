import { MINUTE_MS } from "@orloj/common";
import type { FeedSettings } from "../config/feed.settings";
import type { TimetableRefreshService } from "../services/timetable-refresh.service";
import type { Ticker } from "./ticker";

interface Dependencies {
  settings: FeedSettings;
  ticker: Ticker;
  timetableRefreshService: TimetableRefreshService;
}

export async function timetableRefreshJob({
  settings,
  ticker,
  timetableRefreshService,
}: Dependencies): Promise<void> {
  if (!settings.TIMETABLE_FEED) return;
  await timetableRefreshService.plan();
  ticker.every(MINUTE_MS, "timetable", (stopping) => timetableRefreshService.runDue(stopping));
}
