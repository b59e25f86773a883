import type { Instant } from "../contract";
import type { LatLon } from "../geo";
import type { Departure, LineMark } from "../transit/contract";

export interface JourneyPoint extends LatLon {
  /** An end of the journey that was asked for by its coordinates has those for a name. */
  name: string;
  stopId?: string;
  platform?: string;
}

export interface JourneyStop extends JourneyPoint {
  stopId: string;
}

interface Stretch<Point> {
  from: Point;
  to: Point;
  departAt: Instant;
  arriveAt: Instant;
}

/** Its times allow for the delays of the rides around it. */
export interface WalkSection extends Stretch<JourneyPoint> {
  mode: "walk";
  /** Along the straight line. The times also cover the way into or out of a station. */
  distanceM: number;
}

/** A delay is absent where there is no live data, which is not the same as on time. */
export interface RideDelays {
  delaySec?: number;
  arrivalDelaySec?: number;
}

export interface PassedStop {
  name: string;
  /** Counted from the ride's `departAt`. */
  afterSec: number;
}

/** Its times are the scheduled ones. */
export interface RideSection extends Stretch<JourneyStop>, LineMark, RideDelays {
  tripId: string;
  headsign: string;
  lowFloor: boolean;
  /** How it follows the ride before: in the same vehicle, or in one that waits for it. */
  connection?: "stayAboard" | "guaranteed";
  /** The stops between `from` and `to`. */
  stops: PassedStop[];
  /** The way that it takes, as an encoded polyline with five decimals. */
  path: string;
}

export type JourneySection = WalkSection | RideSection;

/** Its times are door to door, and allow for known delays. */
export interface Journey {
  departAt: Instant;
  arriveAt: Instant;
  durationMin: number;
  transfers: number;
  sections: JourneySection[];
}

export interface JourneyQuery {
  /** `lat,lon`, or text to look up among the places. */
  to: string;
  /** Written like `to`. The city centre by default. */
  from?: string;
  /** Says that `to` is this stop, so that reaching any of its platforms ends the journey. */
  toStopId?: string;
  fromStopId?: string;
  /** Now by default. */
  departAt?: Instant;
  arriveBy?: Instant;
  stepFree?: boolean;
}

/** Names a ride by what its section says. */
export interface RideQuery {
  tripId: string;
  fromStopId: string;
  toStopId: string;
  departAt: Instant;
}

export type RideStatus = RideDelays & Pick<Departure, "disruption">;

export const USUAL_PARK_AND_RIDE_MIN = 8 * 60;

export interface ParkAndRideQuery extends Pick<
  JourneyQuery,
  "from" | "to" | "toStopId" | "departAt"
> {
  /** How long the car stays. Eight hours by default. */
  minutes?: number;
}

/** Its `lat` and `lon` are the car park's. */
export interface ParkAndRideOption extends LatLon {
  zoneCode: string;
  name: string;
  /** From the driver, along the straight line. */
  distanceM: number;
  /** The price of the stay. */
  amountMinor: number;
  /** From the car park, at the time asked for: the drive there isn't timed. */
  journey: Journey;
}

export interface JourneyRoutes {
  /** By departure. */
  "GET /journeys": { query: JourneyQuery; response: Journey[] };
  "GET /journeys/ride": { query: RideQuery; response: RideStatus };
  /** The best first. */
  "GET /journeys/park-and-ride": { query: ParkAndRideQuery; response: ParkAndRideOption[] };
}

export const journeyErrors = {
  NO_STOP_NEARBY: "The start or the destination is too far from any stop. Choose another place.",
  OUTSIDE_TIMETABLE: "The timetable doesn't cover that day. Choose another date.",
};
