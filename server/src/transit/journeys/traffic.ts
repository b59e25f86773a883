import { SECOND_MS } from "@orloj/common";
import type { Boards } from "../boards";
import { FORWARD, signed, type Direction } from "../direction";
import type { ServiceDay } from "../service-day";
import type { Timetable } from "../timetable";
import {
  TAKES_NO_WHEELCHAIRS,
  type CallIndex,
  type Seconds,
  type StopIndex,
  type TripIndex,
} from "../timetable-data";
import { AS_SCHEDULED, CANCELLED, type LiveTables } from "./live-tables";
import { HORIZON, type SearchTime } from "./search-time";
import type { ThroughTrips } from "./through-trips";

/** A service day as one search sees it. */
export interface TrafficDay {
  serviceDay: ServiceDay;
  /** Its place among the days of the search. */
  index: number;
  /** Added to a trip's index, it gives a number that no other day's run of the trip has. */
  firstRun: number;
  /** From the instant that was asked for to the start of the day. */
  shiftSec: Seconds;
  liveRows: Int32Array | undefined;
  throughTrips: ThroughTrips;
}

/** A trip on one of its days. */
export interface Run {
  day: TrafficDay;
  trip: TripIndex;
}

type VisitDeparture = (day: TrafficDay, trip: TripIndex, call: CallIndex, time: SearchTime) => void;

interface Sources {
  timetable: Timetable;
  boards: Boards;
  live: LiveTables;
  throughTripsOn: (day: ServiceDay) => ThroughTrips;
  direction: Direction;
  stepFree: boolean;
  atMs: number;
}

/** A service day's last trip may still be under way this long after it should have ended. */
const OVERRUN_MS = 2 * 3600 * SECOND_MS;

export const liveRowOf = ({ liveRows }: TrafficDay, trip: TripIndex): number =>
  liveRows ? liveRows[trip]! : AS_SCHEDULED;

/** The vehicles that one search may use, at the times they are expected. */
export class Traffic {
  readonly timetable;
  readonly live;
  readonly direction;
  readonly atMs;
  readonly days: TrafficDay[];

  readonly #boards;
  readonly #stepFree;
  readonly #delays;
  readonly #mostBehind;
  readonly #mostAhead;

  constructor({ timetable, boards, live, throughTripsOn, direction, stepFree, atMs }: Sources) {
    this.timetable = timetable;
    this.live = live;
    this.direction = direction;
    this.atMs = atMs;
    this.#boards = boards;
    this.#stepFree = stepFree;
    const isForward = direction === FORWARD;
    this.#delays = isForward ? live.departureDelays : live.arrivalDelays;
    this.#mostBehind = isForward ? live.mostLate : live.mostEarly;
    this.#mostAhead = isForward ? live.mostEarly : live.mostLate;

    const horizonMs = atMs + direction * HORIZON * SECOND_MS;
    this.days = timetable
      .serviceDaysBetween(Math.min(atMs, horizonMs) - OVERRUN_MS, Math.max(atMs, horizonMs))
      .map((serviceDay, index) => ({
        serviceDay,
        index,
        firstRun: index * timetable.trips.ids.length,
        shiftSec: ((serviceDay.startMs - atMs) / SECOND_MS) | 0,
        liveRows: live.rowsOn(serviceDay.date),
        throughTrips: throughTripsOn(serviceDay),
      }));
  }

  isUsable(day: TrafficDay, trip: TripIndex): boolean {
    return (
      this.timetable.runs(trip, day.serviceDay) &&
      !(this.#stepFree && this.timetable.trips.flags[trip]! & TAKES_NO_WHEELCHAIRS) &&
      liveRowOf(day, trip) !== CANCELLED
    );
  }

  /** When it doesn't, another vehicle must have taken the second trip over. */
  endsInTimeFor(day: TrafficDay, first: TripIndex, second: TripIndex): boolean {
    const lastCall = this.timetable.patternOf(first).stops.length - 1;
    return this.arrival({ day, trip: first }, lastCall) <= this.departure({ day, trip: second }, 0);
  }

  stopAt({ trip }: Run, call: CallIndex): StopIndex {
    return this.timetable.patternOf(trip).stops[call]!;
  }

  /** Whether it `PICKS_UP` or `SETS_DOWN` at the call, and isn't passing it by today. */
  serves({ day, trip }: Run, call: CallIndex, rule: number): boolean {
    const isScheduled = (this.timetable.patternOf(trip).rules[call]! & rule) > 0;
    return isScheduled && !this.live.skipped[liveRowOf(day, trip) + call];
  }

  /** This and the next are as expected, in real seconds from the instant that was asked for. */
  arrival({ day, trip }: Run, call: CallIndex): Seconds {
    const delay = this.live.arrivalDelays[liveRowOf(day, trip) + call]!;
    return day.shiftSec + this.timetable.arrival(trip, call) + delay;
  }

  departure({ day, trip }: Run, call: CallIndex): Seconds {
    const delay = this.live.departureDelays[liveRowOf(day, trip) + call]!;
    return day.shiftSec + this.timetable.departure(trip, call) + delay;
  }

  /** Visits what can be boarded at the stop from `from` until just before `until`. */
  forEachDeparture(stop: StopIndex, from: SearchTime, until: SearchTime, visit: VisitDeparture) {
    const boards = this.#boards;
    for (const day of this.days) {
      const shift = signed(this.direction, day.shiftSec);
      // A board is in scheduled order, so look as far to each side as anything is off schedule.
      const isUnsettled = day.liveRows && this.#isUnsettled(stop, from - shift, until - shift);
      const first = from - shift - (isUnsettled ? this.#mostBehind[stop]! : 0);
      const last = until - shift + (isUnsettled ? this.#mostAhead[stop]! : 0);
      if (first > boards.latest || last <= boards.earliest) continue;
      for (let entry = boards.firstFrom(stop, first); boards.time(entry) < last; entry++) {
        const trip = boards.trip(entry);
        if (!this.isUsable(day, trip)) continue;
        const call = boards.call(entry);
        const news = liveRowOf(day, trip) + call;
        const time = boards.time(entry) + shift + signed(this.direction, this.#delays[news]!);
        if (time >= from && time < until && !this.live.skipped[news]) visit(day, trip, call, time);
      }
    }
  }

  #isUnsettled(stop: StopIndex, from: number, until: number): boolean {
    const isForward = this.direction === FORWARD;
    return (
      (isForward ? from : -until) <= this.live.unsettledUntil[stop]! &&
      (isForward ? until : -from) >= this.live.unsettledFrom[stop]!
    );
  }
}
