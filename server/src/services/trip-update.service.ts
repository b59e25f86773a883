import { MINUTE_MS, type Clock } from "@orloj/common";
import type { FeedSettings } from "../config/feed.settings";
import { readTripUpdates } from "../feeds/gtfs-realtime/read-realtime";
import { withKnockOnDelays } from "../transit/live/knock-on-delays";
import { LiveState } from "../transit/live/live-state";
import { liveTripsOf } from "../transit/live/live-trips";
import type { TripReport } from "../transit/live/reports";
import { onceEach } from "../search/once-each";
import type { Timetable } from "../transit/timetable";
import type { LiveFeedService } from "./live-feed.service";
import type { TimetableService } from "./timetable.service";

interface Dependencies {
  settings: FeedSettings;
  clock: Clock;
  timetableService: TimetableService;
  liveFeedService: LiveFeedService;
}

const KEPT_MS = 2 * MINUTE_MS;

/** Delays, cancellations and skipped stops. */
export class TripUpdateService {
  readonly #source;
  readonly #clock;
  readonly #timetables;
  readonly #feeds;
  #nothingKnown?: LiveState;
  #news?: { readAtMs: number; stateFor: (timetable: Timetable) => LiveState };

  constructor({ settings, clock, timetableService, liveFeedService }: Dependencies) {
    this.#source = settings.TRIP_UPDATES_FEED;
    this.#clock = clock;
    this.#timetables = timetableService;
    this.#feeds = liveFeedService;
  }

  /** Numbered as the current timetable is, and empty once the feed has gone quiet. */
  get current(): LiveState {
    if (!this.#news || Math.abs(this.#clock.now().getTime() - this.#news.readAtMs) >= KEPT_MS) {
      return (this.#nothingKnown ??= new LiveState());
    }
    this.#nothingKnown = undefined;
    return this.#news.stateFor(this.#timetables.current);
  }

  poll(): Promise<void> {
    return this.#feeds.pollForNews({
      name: "trip updates",
      source: this.#source,
      decode: readTripUpdates,
      take: ({ reports }, nowMs) => this.#take(reports, nowMs),
    });
  }

  #take(reports: TripReport[], readAtMs: number): void {
    const stateFor = onceEach((timetable: Timetable) =>
      withKnockOnDelays(timetable, liveTripsOf(timetable, reports, readAtMs)),
    );
    // Joined now, so that no request has to wait for it.
    stateFor(this.#timetables.current);
    this.#news = { readAtMs, stateFor };
  }
}
