import { DAY_MS, SECOND_MS, type CalendarDate, type LineMark } from "@orloj/common";
import { dateOfDay, dayNumberOf, workOutServiceDay, type ServiceDay } from "./service-day";
import type {
  CallIndex,
  DayNumber,
  LineIndex,
  Pattern,
  ServiceTime,
  StopGroup,
  StopIndex,
  TimetableData,
  TripIndex,
} from "./timetable-data";

export interface PatternCall {
  /** An index into `patterns`. */
  pattern: number;
  call: CallIndex;
}

const SERVICE_DAYS_KEPT = 64;

/** A whole network's schedule with its indexes. It never changes: an import makes a new one. */
export class Timetable {
  readonly lines;
  readonly stops;
  readonly groups;
  readonly patterns;
  readonly trips;
  readonly transfers;
  readonly stationWalks;
  readonly validFrom: CalendarDate;
  readonly validUntil: CalendarDate;
  /** By `LineIndex`. */
  readonly lineMarks: LineMark[];
  /** By `StopIndex`. A pattern that visits a stop twice is there twice. */
  readonly callsAt: PatternCall[][];
  readonly latestTime: ServiceTime = 0;

  readonly #lineIndexes;
  readonly #stopIndexes;
  readonly #firstTripById = new Map<string, TripIndex>();
  readonly #nextTripWithId;
  readonly #serviceDays = new Map<DayNumber, ServiceDay>();

  constructor(readonly data: TimetableData) {
    this.lines = data.lines;
    this.stops = data.stops;
    this.groups = data.groups;
    this.patterns = data.patterns;
    this.trips = data.trips;
    this.transfers = data.transfers;
    this.stationWalks = data.stationWalks;
    this.validFrom = dateOfDay(data.firstDay);
    this.validUntil = dateOfDay(data.lastDay);
    this.lineMarks = data.lines.map(({ id, code, mode, colour }) => ({
      lineId: id,
      lineCode: code,
      mode,
      colour,
    }));
    this.#lineIndexes = new Map(data.lines.map(({ id }, line) => [id, line]));
    this.#stopIndexes = new Map(data.stops.map(({ id }, stop) => [id, stop]));

    this.callsAt = data.stops.map(() => []);
    data.patterns.forEach(({ stops }, pattern) => {
      stops.forEach((stop, call) => this.callsAt[stop]!.push({ pattern, call }));
    });

    const { ids } = data.trips;
    this.#nextTripWithId = new Int32Array(ids.length);
    for (let trip = ids.length - 1; trip >= 0; trip--) {
      this.#nextTripWithId[trip] = this.#firstTripById.get(ids[trip]!) ?? -1;
      this.#firstTripById.set(ids[trip]!, trip);
      this.latestTime = Math.max(this.latestTime, this.endOf(trip));
    }
  }

  covers(date: CalendarDate): boolean {
    return date >= this.validFrom && date <= this.validUntil;
  }

  serviceDay(date: CalendarDate): ServiceDay {
    return this.#serviceDay(dayNumberOf(date));
  }

  /** The service days on which a trip could be under way between two instants, oldest first. */
  serviceDaysBetween(fromMs: number, untilMs: number): ServiceDay[] {
    const earliestStartMs = fromMs - this.latestTime * SECOND_MS;
    const days: ServiceDay[] = [];
    // In any time zone, a service day starts within a day of its midnight in UTC.
    for (let day = Math.floor(earliestStartMs / DAY_MS); day <= untilMs / DAY_MS + 1; day++) {
      days.push(this.#serviceDay(day));
    }
    return days.filter(({ startMs }) => startMs >= earliestStartMs && startMs <= untilMs);
  }

  runs(trip: TripIndex, day: ServiceDay): boolean {
    return day.services[this.trips.services[trip]!] === 1;
  }

  patternOf(trip: TripIndex): Pattern {
    return this.patterns[this.trips.patterns[trip]!]!;
  }

  arrival(trip: TripIndex, call: CallIndex): ServiceTime {
    const { arrivals, firstTrip, stops } = this.patternOf(trip);
    return arrivals[(trip - firstTrip) * stops.length + call]!;
  }

  departure(trip: TripIndex, call: CallIndex): ServiceTime {
    const { departures, firstTrip, stops } = this.patternOf(trip);
    return departures[(trip - firstTrip) * stops.length + call]!;
  }

  endOf(trip: TripIndex): ServiceTime {
    return this.arrival(trip, this.patternOf(trip).stops.length - 1);
  }

  /** The trip of the same service day that passengers may stay aboard for when this one ends. */
  successor(trip: TripIndex, day: ServiceDay): TripIndex | undefined {
    const follows = (next: TripIndex) =>
      this.runs(next, day) && this.departure(next, 0) >= this.endOf(trip);
    const links = this.data.seatLinks.get(trip);
    const linked = links?.find(({ to, allowed }) => allowed && follows(to));
    if (linked) return linked.to;

    let next = this.trips.nextInBlock[trip]!;
    while (next >= 0 && !this.runs(next, day)) next = this.trips.nextInBlock[next]!;
    if (next < 0 || !follows(next) || links?.some(({ to }) => to === next)) return undefined;
    const end = this.stops[this.patternOf(trip).stops.at(-1)!]!;
    const start = this.stops[this.patternOf(next).stops[0]!]!;
    return end.group === start.group ? next : undefined;
  }

  findLine(id: string): LineIndex | undefined {
    return this.#lineIndexes.get(id);
  }

  findStop(id: string): StopIndex | undefined {
    return this.#stopIndexes.get(id);
  }

  /** Takes any id of the feed's stops.txt. */
  findGroup(id: string): StopGroup | undefined {
    const stop = this.findStop(id);
    if (stop === undefined) return this.data.groupsOfOtherIds.get(id);
    return this.groups[this.stops[stop]!.group];
  }

  /** One trip, or each run of a trip in frequencies.txt. */
  findTrips(id: string): TripIndex[] {
    const trips: TripIndex[] = [];
    let trip = this.#firstTripById.get(id) ?? -1;
    for (; trip >= 0; trip = this.#nextTripWithId[trip]!) trips.push(trip);
    return trips;
  }

  #serviceDay(day: DayNumber): ServiceDay {
    let serviceDay = this.#serviceDays.get(day);
    if (!serviceDay) {
      if (this.#serviceDays.size >= SERVICE_DAYS_KEPT) this.#serviceDays.clear();
      serviceDay = workOutServiceDay(this.data, day);
      this.#serviceDays.set(day, serviceDay);
    }
    return serviceDay;
  }
}

/** What a server holds before its first import: no lines, no stops and no day covered. */
export const EMPTY_TIMETABLE = new Timetable({
  timeZone: "UTC",
  firstDay: 0,
  lastDay: -1,
  lines: [],
  stops: [],
  groups: [],
  groupsOfOtherIds: new Map(),
  patterns: [],
  trips: {
    ids: [],
    patterns: new Int32Array(),
    services: new Int32Array(),
    flags: new Uint8Array(),
    nextInBlock: new Int32Array(),
  },
  services: [],
  transfers: [],
  seatLinks: new Map(),
  stationWalks: [],
});
