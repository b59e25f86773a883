import type { ById, CalendarDate, Instant, Locale } from "../contract";
import type { AreaQuery, LatLon } from "../geo";
import type { Place } from "../places/contract";

/** In the order in which lines are listed. */
export const TRANSIT_MODES = [
  "metro",
  "tram",
  "bus",
  "trolleybus",
  "train",
  "ferry",
  "funicular",
] as const;
export type TransitMode = (typeof TRANSIT_MODES)[number];

/** A vehicle leaves the map this long after its `updatedAt`. */
export const VEHICLE_HIDES_AFTER_MS = 60_000;

export interface Line {
  id: string;
  /** What the vehicle shows, such as 22 or A. Two lines may share one. */
  code: string;
  /** Its route in words. May be empty. */
  name: string;
  mode: TransitMode;
  /** As #RRGGBB. */
  colour: string;
  night: boolean;
}

/** Enough of a line to draw its badge and open it. */
export interface LineMark {
  lineId: string;
  lineCode: string;
  mode: TransitMode;
  colour: string;
}

export interface ServiceAlert {
  id: string;
  /** A language that the operator left out repeats the other. */
  title: Record<Locale, string>;
  description?: Record<Locale, string>;
  /** An http or https address with more. */
  url?: string;
  /** The codes of the lines that it names. */
  lineCodes: string[];
}

export interface LineStop extends LatLon {
  /** The platform's id, which opens the timetable of the whole stop. */
  stopId: string;
  name: string;
  platform?: string;
  onRequest: boolean;
  stepFree: boolean;
  /** The usual riding time from the first stop. */
  minutes: number;
  /** The metro lines that one can change to. */
  metro: LineMark[];
}

export interface LineDirection {
  headsign: string;
  stops: LineStop[];
  shape: [lon: number, lat: number][];
}

export interface LineDetail extends Line {
  /** One or two, or none when the line has no trips. */
  directions: LineDirection[];
  alerts: ServiceAlert[];
}

/** All the platforms that go by one name at one place. */
export interface StopSummary extends LatLon {
  /** The same whichever of its platforms was asked for, so it suits a favourite. */
  id: string;
  name: string;
  lines: LineMark[];
}

export interface FoundStop extends StopSummary {
  /** The place that the text was taken to mean, where it is no stop's name. */
  near?: Pick<Place, "name" | "nameEn">;
}

export interface Departure extends LineMark {
  /** The feed's own. A trip may leave a stop twice, so add `departAt` and `stopId` for a key. */
  tripId: string;
  stopId: string;
  platform?: string;
  headsign: string;
  /** As scheduled. */
  departAt: Instant;
  lowFloor: boolean;
  /** Absent where there is no live data, which is not the same as on time. */
  delaySec?: number;
  /** The whole trip doesn't run, or it passes this stop by. */
  disruption?: "cancelled" | "skipped";
}

export interface StopBoard {
  /** As it was asked for. */
  stopId: string;
  stop: StopSummary;
  /** False when the timetable doesn't reach the day, so that no departures doesn't mean no service. */
  covered: boolean;
  departures: Departure[];
  alerts: ServiceAlert[];
}

export interface StopTimetable extends StopBoard {
  date: CalendarDate;
  /** The first and last day that the timetable covers. */
  validFrom: CalendarDate;
  validUntil: CalendarDate;
}

export interface LiveVehicle extends LineMark, LatLon {
  /** Unique in an answer, and the same for as long as the vehicle is on this trip. */
  id: string;
  tripId: string;
  /** Empty for a trip that the timetable doesn't know. */
  headsign: string;
  /** Degrees clockwise from north. */
  bearing?: number;
  /** Absent where there is no live data, which is not the same as on time. */
  delaySec?: number;
  lowFloor: boolean;
  /** When a fresh feed last listed it with a recent position. */
  updatedAt: Instant;
}

export interface StopSearchQuery {
  q: string;
}

export interface StopTimetableQuery {
  /** Today by default. */
  date?: CalendarDate;
}

export interface NextDeparturesQuery {
  /** 20 by default, 200 at most. */
  limit?: number;
}

export interface LiveQuery extends AreaQuery {
  lineId?: string;
}

export interface TransitRoutes {
  /** By mode, then by code in natural order. */
  "GET /lines": { response: Line[] };
  "GET /lines/:id": { params: ById; response: LineDetail };
  /** The stops with that name, or else those nearest to the place with that name. */
  "GET /stops": { query: StopSearchQuery; response: FoundStop[] };
  /** A Prague calendar day's departures, by scheduled time. */
  "GET /stops/:id/timetable": { params: ById; query: StopTimetableQuery; response: StopTimetable };
  /** What has yet to leave in the next 24 hours, by expected time. */
  "GET /stops/:id/departures": { params: ById; query: NextDeparturesQuery; response: StopBoard };
  "GET /live": { query: LiveQuery; response: LiveVehicle[] };
}

export const transitErrors = {
  LINE_NOT_FOUND: "This line isn't in the current timetable.",
  STOP_NOT_FOUND: "This stop isn't in the current timetable.",
};
