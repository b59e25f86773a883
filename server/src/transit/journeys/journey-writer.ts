import polyline from "@googlemaps/polyline-codec";
import {
  clockMinutesBetween,
  distanceM,
  SECOND_MS,
  type Instant,
  type Journey,
  type JourneyPoint,
  type JourneySection,
  type JourneyStop,
  type PassedStop,
  type RideSection,
  type WalkSection,
} from "@orloj/common";
import { FORWARD } from "../direction";
import { instantText } from "../instant-text";
import { pathBetween } from "../shape";
import {
  PICKS_UP,
  SETS_DOWN,
  TAKES_WHEELCHAIRS,
  type Seconds,
  type StopIndex,
} from "../timetable-data";
import type { Itinerary, Ride } from "./itinerary";
import { rideDelays } from "./ride-status";
import type { SearchSpace } from "./search-space";
import type { Terminus } from "./walking";

/** Spells out the itineraries of one search in the API's terms. */
export class JourneyWriter {
  readonly #traffic;
  readonly #changes;
  readonly #walking;
  readonly #origin;
  readonly #destination;
  /** The journeys of an answer mostly take the same few ways at different times. */
  readonly #paths = new Map<string, string>();

  constructor({ traffic, changes, walking }: SearchSpace, origin: Terminus, destination: Terminus) {
    this.#traffic = traffic;
    this.#changes = changes;
    this.#walking = walking;
    this.#origin = origin;
    this.#destination = destination;
  }

  write({ start, end, transfers, rides }: Itinerary): Journey {
    const [departure, arrival] =
      this.#traffic.direction === FORWARD ? [start, end] : [-end, -start];
    return {
      departAt: this.#instant(departure),
      arriveAt: this.#instant(arrival),
      durationMin: clockMinutesBetween(this.#epochMs(departure), this.#epochMs(arrival)),
      transfers,
      sections:
        rides.length > 0
          ? this.#sections(rides, departure, arrival)
          : [this.#walk(pointOf(this.#origin), pointOf(this.#destination), departure, arrival)],
    };
  }

  #sections(rides: Ride[], departure: Seconds, arrival: Seconds): JourneySection[] {
    const traffic = this.#traffic;
    const sections: JourneySection[] = [];
    const walk = (from: JourneyPoint, to: JourneyPoint, since: Seconds, until: Seconds) => {
      if (until > since) sections.push(this.#walk(from, to, since, until));
    };

    rides.forEach((ride, index) => {
      const before = rides[index - 1];
      const section = this.#ride(ride, before);
      const entry = traffic.stopAt(ride, ride.from);
      const leaves = traffic.departure(ride, ride.from);
      if (!before) {
        walk(this.#terminusPoint(this.#origin, entry), section.from, departure, leaves);
      } else if (!ride.staysAboard) {
        const exit = traffic.stopAt(before, before.to);
        const since = traffic.arrival(before, before.to);
        // A guaranteed connection waits for a walk that takes longer than the timetable leaves.
        const until = Math.min(leaves, since + this.#walking.betweenStopsSec(exit, entry));
        walk(this.#stopPoint(exit), section.from, since, until);
      }
      sections.push(section);
      if (index === rides.length - 1) {
        const goal = this.#terminusPoint(this.#destination, traffic.stopAt(ride, ride.to));
        walk(section.to, goal, traffic.arrival(ride, ride.to), arrival);
      }
    });
    return sections;
  }

  #walk(from: JourneyPoint, to: JourneyPoint, since: Seconds, until: Seconds): WalkSection {
    return {
      mode: "walk",
      from,
      to,
      departAt: this.#instant(since),
      arriveAt: this.#instant(until),
      distanceM: Math.round(distanceM(from, to)),
    };
  }

  #ride(ride: Ride, before: Ride | undefined): RideSection {
    const { timetable, live } = this.#traffic;
    const { day, trip, from, to } = ride;
    const pattern = timetable.patternOf(trip);
    const { mode, lineId, lineCode, colour } = timetable.lineMarks[pattern.line]!;
    const { delaySec, arrivalDelaySec } = rideDelays(
      live.state.of(day.serviceDay.date, trip),
      from,
      to,
    );
    return {
      mode,
      from: this.#stopPoint(pattern.stops[from]!),
      to: this.#stopPoint(pattern.stops[to]!),
      departAt: this.#instant(day.shiftSec + timetable.departure(trip, from)),
      arriveAt: this.#instant(day.shiftSec + timetable.arrival(trip, to)),
      tripId: timetable.trips.ids[trip]!,
      lineId,
      lineCode,
      colour,
      headsign: pattern.headsigns[from]!,
      lowFloor: (timetable.trips.flags[trip]! & TAKES_WHEELCHAIRS) > 0,
      delaySec,
      arrivalDelaySec,
      connection: before && this.#connection(before, ride),
      stops: this.#passedStops(ride),
      path: this.#path(ride),
    };
  }

  #connection(before: Ride, ride: Ride): RideSection["connection"] {
    if (ride.staysAboard) return "stayAboard";
    const rule = this.#changes.ruleFor({
      from: this.#traffic.stopAt(before, before.to),
      fromTrip: before.trip,
      to: this.#traffic.stopAt(ride, ride.from),
      toTrip: ride.trip,
    });
    return rule?.kind === "guaranteed" ? "guaranteed" : undefined;
  }

  #passedStops(ride: Ride): PassedStop[] {
    const { timetable } = this.#traffic;
    const departure = timetable.departure(ride.trip, ride.from);
    const passed: PassedStop[] = [];
    for (let call = ride.from + 1; call < ride.to; call++) {
      if (!this.#traffic.serves(ride, call, PICKS_UP | SETS_DOWN)) continue;
      const { name } = timetable.stops[this.#traffic.stopAt(ride, call)]!;
      passed.push({ name, afterSec: timetable.arrival(ride.trip, call) - departure });
    }
    return passed;
  }

  #path({ trip, from, to }: Ride): string {
    const { shape, firstTrip } = this.#traffic.timetable.patternOf(trip);
    const key = `${firstTrip} ${from} ${to}`;
    const path =
      this.#paths.get(key) ??
      polyline.encode(pathBetween(shape, from, to).map(([lon, lat]) => [lat, lon]));
    this.#paths.set(key, path);
    return path;
  }

  #terminusPoint(terminus: Terminus, stop: StopIndex): JourneyPoint {
    const { lat, lon } = this.#traffic.timetable.stops[stop]!;
    return terminus.platforms?.includes(stop)
      ? { name: terminus.name, lat, lon }
      : pointOf(terminus);
  }

  #stopPoint(stop: StopIndex): JourneyStop {
    const { name, lat, lon, id, platform } = this.#traffic.timetable.stops[stop]!;
    return { name, lat, lon, stopId: id, platform };
  }

  #instant(sec: Seconds): Instant {
    return instantText(this.#epochMs(sec));
  }

  #epochMs(sec: Seconds): number {
    return this.#traffic.atMs + sec * SECOND_MS;
  }
}

const pointOf = ({ name, lat, lon }: Terminus): JourneyPoint => ({ name, lat, lon });
