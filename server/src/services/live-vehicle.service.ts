import type { Clock, LiveQuery, LiveVehicle } from "@orloj/common";
import type { FeedSettings } from "../config/feed.settings";
import { readPositions } from "../feeds/gtfs-realtime/read-realtime";
import { Fleet } from "../transit/live/fleet";
import type { LiveFeedService } from "./live-feed.service";
import type { TimetableService } from "./timetable.service";
import type { TripUpdateService } from "./trip-update.service";

interface Dependencies {
  settings: FeedSettings;
  clock: Clock;
  timetableService: TimetableService;
  liveFeedService: LiveFeedService;
  tripUpdateService: TripUpdateService;
}

export class LiveVehicleService {
  readonly #source;
  readonly #clock;
  readonly #timetables;
  readonly #feeds;
  readonly #tripUpdates;
  readonly #fleet = new Fleet();

  constructor({
    settings,
    clock,
    timetableService,
    liveFeedService,
    tripUpdateService,
  }: Dependencies) {
    this.#source = settings.VEHICLE_POSITIONS_FEED;
    this.#clock = clock;
    this.#timetables = timetableService;
    this.#feeds = liveFeedService;
    this.#tripUpdates = tripUpdateService;
  }

  list(query: LiveQuery): LiveVehicle[] {
    const moment = { timetable: this.#timetables.current, nowMs: this.#clock.now().getTime() };
    return this.#fleet.list(query, moment, this.#tripUpdates.current);
  }

  poll(): Promise<void> {
    return this.#feeds.pollForNews({
      name: "vehicle positions",
      source: this.#source,
      decode: readPositions,
      take: (news, nowMs) => this.#fleet.take(news, { timetable: this.#timetables.current, nowMs }),
    });
  }
}
