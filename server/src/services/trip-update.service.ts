import { MINUTE_MS, type Clock } from "@orloj/common";
import type { FeedSettings } from "../config/feed.settings";
import { readTripUpdates } from "../feeds/gtfs-realtime/read-realtime";
import { withKnockOnDelays } from "../transit/live/knock-on-delays";
import { LiveState } from "../transit/live/live-state";
import { liveTripsOf } from "../transit/live/live-trips";
import type { TripReport } from "../transit/live/reports";
import { entryOf } from "../transit/map-entry";
import { finish, type Steps } from "../transit/steps";
import type { Timetable } from "../transit/timetable";
import type { LiveFeedService } from "./live-feed.service";
import type { TimetableService } from "./timetable.service";

interface Dependencies {
  settings: FeedSettings;
  clock: Clock;
  timetableService: TimetableService;
  liveFeedService: LiveFeedService;
}

interface News {
  reports: Iterable<TripReport>;
  readAtMs: number;
  /** An import renumbers the trips, and the reports are then joined again. */
  states: WeakMap<Timetable, LiveState>;
}

const KEPT_MS = 2 * MINUTE_MS;

function* join({ reports, readAtMs }: News, timetable: Timetable): Steps<LiveState> {
  return withKnockOnDelays(timetable, yield* liveTripsOf(timetable, reports, readAtMs));
}

/** Delays, cancellations and skipped stops. */
export class TripUpdateService {
  readonly #source;
  readonly #clock;
  readonly #timetables;
  readonly #feeds;
  #nothingKnown?: LiveState;
  #news?: News;

  constructor({ settings, clock, timetableService, liveFeedService }: Dependencies) {
    this.#source = settings.TRIP_UPDATES_FEED;
    this.#clock = clock;
    this.#timetables = timetableService;
    this.#feeds = liveFeedService;
  }

  /** Numbered as the current timetable is, and empty once the feed has gone quiet. */
  get current(): LiveState {
    const news = this.#news;
    if (!news || Math.abs(this.#clock.now().getTime() - news.readAtMs) >= KEPT_MS) {
      return (this.#nothingKnown ??= new LiveState());
    }
    this.#nothingKnown = undefined;
    const timetable = this.#timetables.current;
    return entryOf(news.states, timetable, () => finish(join(news, timetable)));
  }

  poll(): Promise<void> {
    return this.#feeds.pollForNews({
      name: "trip updates",
      source: this.#source,
      decode: readTripUpdates,
      take: ({ reports }, nowMs) => this.#take(reports, nowMs),
    });
  }

  *#take(reports: Iterable<TripReport>, readAtMs: number): Steps<void> {
    const news: News = { reports, readAtMs, states: new WeakMap() };
    const timetable = this.#timetables.current;
    // Joined now, so that no request has to wait for it.
    news.states.set(timetable, yield* join(news, timetable));
    this.#news = news;
  }
}
