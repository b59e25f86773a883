import type { LatLon, Line } from "@orloj/common";

// These types are also the stored form: changing one takes a new format in `stored-timetable.ts`.

export type StopIndex = number;
export type GroupIndex = number;
export type LineIndex = number;
export type TripIndex = number;
/** A call's place in its pattern, from 0. */
export type CallIndex = number;
export type Seconds = number;
/** Seconds from the service day's noon minus 12 hours. A night trip's pass 24:00. */
export type ServiceTime = number;
/** Days since 1 January 1970. */
export type DayNumber = number;

export type Access = "yes" | "no" | "unknown";

/** Bits of `Pattern.rules`. */
export const PICKS_UP = 1;
export const SETS_DOWN = 2;
export const ON_REQUEST = 4;

/** Bits of `Trips.flags`. With neither of the first two, the feed doesn't say. */
export const TAKES_WHEELCHAIRS = 1;
export const TAKES_NO_WHEELCHAIRS = 2;
/** A depot run or other oddity: it carries passengers, but isn't the line's route. */
export const OFF_ROUTE = 4;

export interface WalkTime {
  sec: Seconds;
  /** Without stairs or escalators. Infinity where there is no such way. */
  stepFreeSec: Seconds;
}

/** A platform or pole at which some trip takes on or sets down passengers. */
export interface Stop extends LatLon {
  id: string;
  name: string;
  platform?: string;
  group: GroupIndex;
  stationId?: string;
  /** Its own, or else its station's. */
  wheelchair: Access;
  /** By the feed's pathways, else two minutes for the metro and nothing for the rest. */
  fromStreet: WalkTime;
  toStreet: WalkTime;
}

/** The stops that go by one name at one place. */
export interface StopGroup extends LatLon {
  /** The feed's id of its station or of one of its stops. */
  id: string;
  name: string;
  stops: StopIndex[];
  lines: LineIndex[];
  /** Calls in the whole feed, as a measure of prominence. */
  callCount: number;
}

/** The way between two platforms of a station, by its pathways. */
export interface StationWalk extends WalkTime {
  from: StopIndex;
  to: StopIndex;
}

export interface Shape {
  /** Longitude and latitude by turns. Straight lines between stops where the feed has no shape. */
  points: Float32Array;
  /** For each call, the number of the point at which it lies. */
  callPoints: Int32Array;
}

/**
 * Trips of one line that make the same calls under the same rules. They are numbered from
 * `firstTrip` in order of first departure, whatever days they run on, and one may overtake another.
 */
export interface Pattern {
  line: LineIndex;
  direction: number;
  /** This and the next three have an entry for each call. */
  stops: Int32Array;
  rules: Uint8Array;
  headsigns: string[];
  /** The feed's stop_sequence, by which live data names a call. */
  sequences: Int32Array;
  firstTrip: TripIndex;
  tripCount: number;
  /** A `ServiceTime` at `(trip - firstTrip) * stops.length + call`. */
  arrivals: Int32Array;
  departures: Int32Array;
  shape: Shape;
}

/** Columns, by `TripIndex`. */
export interface Trips {
  /** The feed's own. All runs of a trip in frequencies.txt share one. */
  ids: string[];
  patterns: Int32Array;
  services: Int32Array;
  flags: Uint8Array;
  /** The next trip of the same block by time, whatever days it runs on, or -1. */
  nextInBlock: Int32Array;
}

export interface Service {
  /** Bit 0 is Monday. */
  weekdays: number;
  from: DayNumber;
  until: DayNumber;
  added: DayNumber[];
  removed: DayNumber[];
}

/** A rule for changing between two stops. With trips or lines, it holds for those alone. */
export interface TransferRule {
  kind: "guaranteed" | "minimumTime" | "forbidden";
  from: StopIndex;
  to: StopIndex;
  minimumSec: Seconds;
  fromTrip?: TripIndex;
  toTrip?: TripIndex;
  fromLine?: LineIndex;
  toLine?: LineIndex;
}

/** The feed's word on staying aboard into another trip, which overrides what blocks imply. */
export interface SeatLink {
  to: TripIndex;
  allowed: boolean;
}

export interface TimetableData {
  timeZone: string;
  firstDay: DayNumber;
  lastDay: DayNumber;
  /** By mode, then by code in natural order. */
  lines: Line[];
  stops: Stop[];
  groups: StopGroup[];
  /** Stations, entrances and stops without service. Their group may be one with no stops. */
  groupsOfOtherIds: Map<string, StopGroup>;
  patterns: Pattern[];
  trips: Trips;
  services: Service[];
  transfers: TransferRule[];
  seatLinks: Map<TripIndex, SeatLink[]>;
  stationWalks: StationWalk[];
}
