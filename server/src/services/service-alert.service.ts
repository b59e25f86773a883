import { HOUR_MS, type Clock, type ServiceAlert } from "@orloj/common";
import type { FeedSettings } from "../config/feed.settings";
import { readAlerts } from "../feeds/gtfs-realtime/read-realtime";
import { concernsStop, isInForce, placeAlert, type PlacedAlert } from "../transit/live/alerts";
import { onceEach } from "../search/once-each";
import type { Timetable } from "../transit/timetable";
import type { LineIndex, StopGroup } from "../transit/timetable-data";
import type { LiveFeedService } from "./live-feed.service";
import type { TimetableService } from "./timetable.service";

interface Dependencies {
  settings: FeedSettings;
  clock: Clock;
  timetableService: TimetableService;
  liveFeedService: LiveFeedService;
}

// Many alerts have no end, so only the feed can withdraw them.
const KEPT_WITHOUT_FEED_MS = HOUR_MS;

export class ServiceAlertService {
  readonly #source;
  readonly #clock;
  readonly #timetables;
  readonly #feeds;
  #news?: { readAtMs: number; placedIn: (timetable: Timetable) => PlacedAlert[] };

  constructor({ settings, clock, timetableService, liveFeedService }: Dependencies) {
    this.#source = settings.SERVICE_ALERTS_FEED;
    this.#clock = clock;
    this.#timetables = timetableService;
    this.#feeds = liveFeedService;
  }

  forLine(line: LineIndex): ServiceAlert[] {
    return this.inForce(({ lines }) => lines.has(line));
  }

  forStop(group: StopGroup): ServiceAlert[] {
    return this.inForce((placed) => concernsStop(placed, group));
  }

  poll(): Promise<void> {
    return this.#feeds.poll({
      name: "service alerts",
      source: this.#source,
      take: (bytes, readAtMs) => {
        const reports = [...readAlerts(bytes).reports];
        const placedIn = onceEach((timetable: Timetable) =>
          reports.map((report) => placeAlert(timetable, report)),
        );
        this.#news = { readAtMs, placedIn };
      },
    });
  }

  inForce(isWanted: (placed: PlacedAlert) => boolean = () => true): ServiceAlert[] {
    const nowMs = this.#clock.now().getTime();
    if (!this.#news || nowMs - this.#news.readAtMs >= KEPT_WITHOUT_FEED_MS) return [];
    return this.#news
      .placedIn(this.#timetables.current)
      .filter((placed) => isWanted(placed) && isInForce(placed, nowMs))
      .map(({ alert }) => alert);
  }
}
