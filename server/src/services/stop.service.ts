import {
  addDays,
  pragueDate,
  pragueInstant,
  type ById,
  type CalendarDate,
  type Clock,
  type FoundStop,
  type NextDeparturesQuery,
  type StopBoard,
  type StopSearchQuery,
  type StopSummary,
  type StopTimetable,
  type StopTimetableQuery,
} from "@orloj/common";
import { Missing } from "../error/app.error";
import {
  departuresBetween,
  nextDepartures,
  type Board,
  type BoardSources,
} from "../transit/departures";
import { onceEach } from "../search/once-each";
import { StopSearch, stopsNear } from "../transit/stop-search";
import type { Timetable } from "../transit/timetable";
import type { StopGroup } from "../transit/timetable-data";
import type { PlaceService } from "./place.service";
import type { ServiceAlertService } from "./service-alert.service";
import type { TimetableService } from "./timetable.service";
import type { TripUpdateService } from "./trip-update.service";

interface Dependencies {
  clock: Clock;
  timetableService: TimetableService;
  tripUpdateService: TripUpdateService;
  serviceAlertService: ServiceAlertService;
  placeService: PlaceService;
}

const SEARCH_RESULTS = 20;
const USUAL_DEPARTURE_COUNT = 20;

export class StopService {
  readonly #clock;
  readonly #timetables;
  readonly #tripUpdates;
  readonly #alerts;
  readonly #places;
  readonly #searchOf = onceEach(({ groups }: Timetable) => new StopSearch(groups));

  constructor({
    clock,
    timetableService,
    tripUpdateService,
    serviceAlertService,
    placeService,
  }: Dependencies) {
    this.#clock = clock;
    this.#timetables = timetableService;
    this.#tripUpdates = tripUpdateService;
    this.#alerts = serviceAlertService;
    this.#places = placeService;
  }

  searchSources(): object[] {
    return [this.#timetables.current, ...this.#places.sources()];
  }

  search({ q }: StopSearchQuery): FoundStop[] {
    const timetable = this.#timetables.current;
    const groups = this.#searchOf(timetable).find(q, SEARCH_RESULTS);
    // A visitor types "airport", which only the list of places knows.
    const [place] = groups.length === 0 ? this.#places.suggest({ q }) : [];
    if (!place) return groups.map(summaryIn(timetable));

    const near = { name: place.name, nameEn: place.nameEn };
    return stopsNear(timetable.groups, place).map((group) => ({
      ...summaryIn(timetable)(group),
      near,
    }));
  }

  timetable({
    id,
    date = pragueDate(this.#clock.now()),
  }: ById & StopTimetableQuery): Board<StopTimetable> {
    const sources = this.#sourcesFor(id);
    const { timetable, group } = sources;
    return {
      stopId: id,
      stop: summaryIn(timetable)(group),
      date,
      covered: timetable.covers(date),
      validFrom: timetable.validFrom,
      validUntil: timetable.validUntil,
      alerts: this.#alerts.forStop(group),
      departures: departuresBetween(sources, midnightMs(date), midnightMs(addDays(date, 1))),
    };
  }

  nextDepartures({
    id,
    limit = USUAL_DEPARTURE_COUNT,
  }: ById & NextDeparturesQuery): Board<StopBoard> {
    const sources = this.#sourcesFor(id);
    const { timetable, group } = sources;
    const now = this.#clock.now();
    return {
      stopId: id,
      stop: summaryIn(timetable)(group),
      covered: timetable.covers(pragueDate(now)),
      alerts: this.#alerts.forStop(group),
      departures: nextDepartures(sources, now.getTime(), limit),
    };
  }

  #sourcesFor(id: string): BoardSources {
    const timetable = this.#timetables.current;
    const group = timetable.findGroup(id);
    if (!group) throw new Missing("STOP_NOT_FOUND");
    return { timetable, group, liveState: this.#tripUpdates.current };
  }
}

const midnightMs = (date: CalendarDate): number => pragueInstant(date).getTime();

/** Always the same object, so that its JSON is written only once. */
const summaryIn = onceEach(({ lineMarks }: Timetable) =>
  onceEach(({ id, name, lat, lon, lines }: StopGroup): StopSummary => {
    return { id, name, lat, lon, lines: lines.flatMap((line) => lineMarks[line] ?? []) };
  }),
);
