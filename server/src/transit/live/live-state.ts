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
  readonly #byDate = new Map<CalendarDate, Map<TripIndex, LiveTrip>>();

  constructor(readonly trips: readonly LiveTrip[] = []) {
    for (const live of trips) {
      const ofDay = this.#byDate.get(live.date) ?? new Map<TripIndex, LiveTrip>();
      this.#byDate.set(live.date, ofDay.set(live.trip, live));
    }
  }

  of(date: CalendarDate, trip: TripIndex): LiveTrip | undefined {
    return this.#byDate.get(date)?.get(trip);
  }
}
