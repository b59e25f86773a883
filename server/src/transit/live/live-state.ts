import type { CalendarDate } from "@orloj/common";
import type { CallIndex, Seconds, TripIndex } from "../timetable-data";

/** What is reported of one trip on one service day. */
export interface LiveTrip {
  date: CalendarDate;
  trip: TripIndex;
  cancelled: boolean;
  /** By call, and undefined where nothing is known. Known expected times never run backwards. */
  arrivalDelays: (Seconds | undefined)[];
  departureDelays: (Seconds | undefined)[];
  skippedCalls: CallIndex[];
}

/** Delays and cancellations at one moment. It never changes: news makes a new one. */
export class LiveState {
  /** How far from its schedule any departure is. */
  readonly mostLateSec: Seconds = 0;
  readonly mostEarlySec: Seconds = 0;
  readonly #byDate = new Map<CalendarDate, Map<TripIndex, LiveTrip>>();

  constructor(readonly trips: readonly LiveTrip[] = []) {
    for (const live of trips) {
      const ofDay = this.#byDate.get(live.date) ?? new Map<TripIndex, LiveTrip>();
      this.#byDate.set(live.date, ofDay.set(live.trip, live));
      for (const delay of live.departureDelays) {
        this.mostLateSec = Math.max(this.mostLateSec, delay ?? 0);
        this.mostEarlySec = Math.max(this.mostEarlySec, -(delay ?? 0));
      }
    }
  }

  of(date: CalendarDate, trip: TripIndex): LiveTrip | undefined {
    return this.#byDate.get(date)?.get(trip);
  }
}
