import { setImmediate as letRequestsIn } from "node:timers/promises";
import {
  CITY_CENTRE,
  isRide,
  pragueDate,
  type Clock,
  type Journey,
  type JourneyQuery,
  type RideQuery,
  type RideStatus,
} from "@orloj/common";
import { InvalidInput, Unprocessable } from "../error/app.error";
import { onceEach } from "../search/once-each";
import { Planner, type JourneyRequest } from "../transit/journeys/planner";
import { rehearsalsOn } from "../transit/journeys/rehearsal";
import { rideStatus } from "../transit/journeys/ride-status";
import type { Breadth } from "../transit/journeys/shortlist";
import type { Terminus } from "../transit/journeys/walking";
import type { Timetable } from "../transit/timetable";
import type { PlaceService } from "./place.service";
import type { TimetableService } from "./timetable.service";
import type { TripUpdateService } from "./trip-update.service";
import type { TurnService } from "./turn.service";

interface Dependencies {
  clock: Clock;
  placeService: PlaceService;
  timetableService: TimetableService;
  tripUpdateService: TripUpdateService;
  turnService: TurnService;
}

const USUAL_ORIGIN: Terminus = { name: "Staroměstské náměstí", ...CITY_CENTRE };
// Czech map sites write coordinates as 50.087N, 14.4207E.
const COORDINATES = /^(-?\d+(?:\.\d+)?)N?\s*,\s*(-?\d+(?:\.\d+)?)E?$/i;

const plannerOf = onceEach((timetable: Timetable) =>
  timetable.stops.length > 0 ? new Planner(timetable) : null,
);

export class JourneyService {
  readonly #clock;
  readonly #places;
  readonly #timetables;
  readonly #tripUpdates;
  readonly #turns;
  #isRehearsed = false;

  constructor({
    clock,
    placeService,
    timetableService,
    tripUpdateService,
    turnService,
  }: Dependencies) {
    this.#clock = clock;
    this.#places = placeService;
    this.#timetables = timetableService;
    this.#tripUpdates = tripUpdateService;
    this.#turns = turnService;
  }

  async find({ departAt, arriveBy, stepFree, ...places }: JourneyQuery): Promise<Journey[]> {
    const { origin, destination } = this.locate(places);
    const at = arriveBy ?? departAt;
    const atMs = at ? Date.parse(at) : this.#clock.now().getTime();
    const journeys = await this.plan({ origin, destination, atMs, arriveBy: !!arriveBy, stepFree });
    if (journeys.some(({ sections }) => sections.some(isRide))) return journeys;

    // Without these, a gap in what we know would pass for a gap in the service.
    if (!this.#timetables.current.covers(pragueDate(atMs))) {
      throw new Unprocessable("OUTSIDE_TIMETABLE", { field: arriveBy ? "arriveBy" : "departAt" });
    }
    if (journeys.length > 0) return journeys;
    for (const [field, place] of Object.entries({ from: origin, to: destination })) {
      if (!this.#planner?.serves(place)) throw new Unprocessable("NO_STOP_NEARBY", { field });
    }
    return [];
  }

  async plan(request: Omit<JourneyRequest, "live">, breadth?: Breadth): Promise<Journey[]> {
    const search = this.#planner?.plan({ ...request, live: this.#tripUpdates.current }, breadth);
    return search ? this.#turns.run(search) : [];
  }

  locate({ from, fromStopId, to, toStopId }: JourneyQuery) {
    return {
      origin: from === undefined ? USUAL_ORIGIN : this.#terminus("from", from, fromStopId),
      destination: this.#terminus("to", to, toStopId),
    };
  }

  rideStatus(ride: RideQuery): RideStatus {
    return rideStatus(this.#timetables.current, this.#tripUpdates.current, ride);
  }

  /** Readies the planner of a new timetable between requests, so that none has to wait for it. */
  async prepare(stopping: AbortSignal): Promise<void> {
    while (!stopping.aborted && this.#planner?.prepareFurther()) await letRequestsIn();
    if (this.#planner && !this.#isRehearsed) await this.#rehearse(stopping);
  }

  /** Until V8 has compiled the search, a slice of it overruns many times and holds up payments. */
  async #rehearse(stopping: AbortSignal): Promise<void> {
    this.#isRehearsed = true;
    for (const ends of rehearsalsOn(this.#timetables.current)) {
      if (!stopping.aborted) await this.plan({ ...ends, atMs: this.#clock.now().getTime() });
    }
  }

  get #planner(): Planner | null {
    return plannerOf(this.#timetables.current);
  }

  #terminus(field: string, text: string, stopId: string | undefined): Terminus {
    const [, lat, lon] = COORDINATES.exec(text)?.map(Number) ?? [];
    const place =
      lat === undefined || lon === undefined
        ? this.#places.locate(text)
        : { name: text, lat, lon, stopId };
    if (Math.abs(place.lat) > 90 || Math.abs(place.lon) > 180) {
      const message = `"${field}" must be a latitude and a longitude in degrees`;
      throw new InvalidInput("INVALID_INPUT", { field, message });
    }
    const stop = place.stopId ? this.#timetables.current.findGroup(place.stopId) : undefined;
    return { name: place.name, lat: place.lat, lon: place.lon, platforms: stop?.stops };
  }
}
