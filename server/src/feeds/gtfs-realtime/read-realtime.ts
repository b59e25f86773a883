import { SECOND_MS, type Locale } from "@orloj/common";
import bindings, { type transit_realtime as Wire } from "gtfs-realtime-bindings";
import type {
  AlertReport,
  CallReport,
  Forecast,
  LiveFeed,
  PositionReport,
  TripReference,
  TripReport,
} from "../../transit/live/reports";
import { parseDate, parseTime } from "../gtfs/values";
import { modeOfRouteType } from "../gtfs/lines";
import { entitiesOf, headerOf } from "./feed-message";

const { TripDescriptor, TripUpdate } = bindings.transit_realtime;

const { DUPLICATED } = TripDescriptor.ScheduleRelationship;
// DELETED is newer than these bindings.
const DELETED = 7;
const NOT_RUNNING = new Set<unknown>([TripDescriptor.ScheduleRelationship.CANCELED, DELETED]);
const CALL_STATUSES = new Map<unknown, CallReport["status"]>([
  [TripUpdate.StopTimeUpdate.ScheduleRelationship.SKIPPED, "skipped"],
  [TripUpdate.StopTimeUpdate.ScheduleRelationship.NO_DATA, "noData"],
]);

/** A field that was never sent reads as 0 or "", and an unknown delay must not pass for none. */
function sent<Message extends object, Field extends keyof Message>(
  message: Message | null | undefined,
  field: Field,
): NonNullable<Message[Field]> | undefined {
  if (!message || !Object.hasOwn(message, field) || message[field] === "") return undefined;
  return message[field] ?? undefined;
}

const inMs = (seconds: unknown): number | undefined =>
  seconds === undefined ? undefined : Number(seconds) * SECOND_MS || undefined;

function read<Report>(
  bytes: Uint8Array,
  reportOf: (entity: Wire.IFeedEntity) => Report | undefined,
): LiveFeed<Report> {
  return {
    madeAtMs: inMs(sent(headerOf(bytes), "timestamp")),
    reports: {
      *[Symbol.iterator]() {
        for (const entity of entitiesOf(bytes)) {
          const report = entity.isDeleted ? undefined : reportOf(entity);
          if (report) yield report;
        }
      },
    },
  };
}

const referenceTo = (trip: Wire.ITripDescriptor): TripReference => ({
  tripId: trip.tripId ?? "",
  lineId: sent(trip, "routeId"),
  startDate: parseDate(trip.startDate ?? ""),
  startTime: parseTime(trip.startTime ?? ""),
});

export const readPositions = (bytes: Uint8Array): LiveFeed<PositionReport> =>
  read(bytes, ({ vehicle }) => {
    if (!vehicle?.trip || !vehicle.position) return undefined;
    const { latitude: lat, longitude: lon } = vehicle.position;
    // A unit without a fix reports zeros.
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180) || (lat === 0 && lon === 0))
      return undefined;
    const bearing = Math.round(sent(vehicle.position, "bearing") ?? NaN);
    return {
      trip: referenceTo(vehicle.trip),
      vehicleId: sent(vehicle.vehicle, "id"),
      lat,
      lon,
      bearing: Number.isFinite(bearing) ? bearing : undefined,
      fixedAtMs: inMs(sent(vehicle, "timestamp")),
    };
  });

const forecastOf = (event?: Wire.TripUpdate.IStopTimeEvent | null): Forecast | undefined =>
  event ? { delaySec: sent(event, "delay"), atMs: inMs(sent(event, "time")) } : undefined;

export const readTripUpdates = (bytes: Uint8Array): LiveFeed<TripReport> =>
  read(bytes, ({ tripUpdate }) => {
    // An extra run bears the id of the trip that it copies, and is no news of that trip.
    if (!tripUpdate || tripUpdate.trip.scheduleRelationship === DUPLICATED) return undefined;
    return {
      trip: referenceTo(tripUpdate.trip),
      cancelled: NOT_RUNNING.has(tripUpdate.trip.scheduleRelationship),
      delaySec: sent(tripUpdate, "delay"),
      measuredAtMs: inMs(sent(tripUpdate, "timestamp")),
      calls: (tripUpdate.stopTimeUpdate ?? []).map((call) => ({
        sequence: sent(call, "stopSequence"),
        stopId: sent(call, "stopId"),
        status: CALL_STATUSES.get(call.scheduleRelationship) ?? "served",
        arrival: forecastOf(call.arrival),
        departure: forecastOf(call.departure),
      })),
    };
  });

function inBothLanguages(
  words?: Wire.ITranslatedString | null,
): Record<Locale, string> | undefined {
  const versions = words?.translation?.filter(({ text }) => text.trim() !== "") ?? [];
  const [first] = versions;
  if (!first) return undefined;
  const textIn = (locale: Locale) =>
    (
      versions.find(({ language }) => language?.toLowerCase().startsWith(locale)) ?? first
    ).text.trim();
  return { cs: textIn("cs"), en: textIn("en") };
}

export const readAlerts = (bytes: Uint8Array): LiveFeed<AlertReport> =>
  read(bytes, ({ id, alert }) => {
    const [title, description] = [alert?.headerText, alert?.descriptionText].flatMap(
      (words) => inBothLanguages(words) ?? [],
    );
    if (!alert || !title) return undefined;
    const url = inBothLanguages(alert.url)?.cs ?? "";
    return {
      id,
      title,
      description,
      url: /^https?:\/\//i.test(url) ? url : undefined,
      periods: (alert.activePeriod ?? []).map((period) => ({
        fromMs: inMs(sent(period, "start")),
        untilMs: inMs(sent(period, "end")),
      })),
      subjects: (alert.informedEntity ?? []).map((subject) => ({
        lineId: sent(subject, "routeId") ?? sent(subject.trip, "routeId"),
        tripId: sent(subject.trip, "tripId"),
        stopId: sent(subject, "stopId"),
        mode: modeOfRouteType(sent(subject, "routeType") ?? -1),
      })),
    };
  });
