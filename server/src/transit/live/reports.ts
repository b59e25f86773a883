import type { CalendarDate, LatLon, ServiceAlert, TransitMode } from "@orloj/common";
import type { Seconds, ServiceTime } from "../timetable-data";

// What live feeds say, in their own ids, before it is joined to a timetable.

export interface LiveFeed<Report> {
  madeAtMs?: number;
  /** Read afresh each time that they are gone through, which throws at a broken one. */
  reports: Iterable<Report>;
}

export interface TripReference {
  tripId: string;
  lineId?: string;
  startDate?: CalendarDate;
  startTime?: ServiceTime;
}

export interface PositionReport extends LatLon {
  trip: TripReference;
  vehicleId?: string;
  bearing?: number;
  fixedAtMs?: number;
}

export interface Forecast {
  delaySec?: Seconds;
  atMs?: number;
}

export interface CallReport {
  sequence?: number;
  stopId?: string;
  status: "served" | "skipped" | "noData";
  arrival?: Forecast;
  departure?: Forecast;
}

export interface TripReport {
  trip: TripReference;
  cancelled: boolean;
  /** Holds until the first call that has its own. */
  delaySec?: Seconds;
  measuredAtMs?: number;
  calls: CallReport[];
}

/** What an alert is about. With nothing set, it is the whole network. */
export interface AlertSubject {
  lineId?: string;
  tripId?: string;
  stopId?: string;
  mode?: TransitMode;
}

export interface AlertReport extends Omit<ServiceAlert, "lineCodes"> {
  /** With none, it holds for as long as the feed lists it. */
  periods: { fromMs?: number; untilMs?: number }[];
  subjects: AlertSubject[];
}
