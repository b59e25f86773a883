import {
  addMinutes,
  distanceM,
  HOUR_MS,
  isFreeNow,
  MINUTE_MS,
  price,
  type LatLon,
  type NearbyZone,
} from "@orloj/common";
import { MAX_CIRCLES, MIN_RADIUS_M, type Circle } from "@/lib/geofences";

export interface ZonePlace extends LatLon {
  code: string;
  name: string;
}

export interface ArrivalMemory {
  /** The end of the last running session, in epoch milliseconds. */
  parkedUntil: number;
  lastReminder?: { zone: ZonePlace; at: number };
  muted: ZonePlace[];
}

// Longer than any ride across the city, so that a tram passing thirty zones reminds once at most.
const COOL_DOWN_MS = 3 * HOUR_MS;
const SAME_PLACE_COOL_DOWN_MS = 12 * HOUR_MS;
const DRIVING_OFF_MS = 10 * MINUTE_MS;
// Zones are kerbside strips, so "here" has to mean the streets around one.
const HERE_M = 300;
// The phone is woken at a circle's edge, and not again when the car reaches the kerb inside it.
const REACH_M = MIN_RADIUS_M + 20;
const WIDEST_WATCH_M = 800;

/** The zone to remind of, given those around the phone from the nearest out. */
export function zoneToRemindOf(
  zones: NearbyZone[],
  memory: ArrivalMemory,
  now: number,
): NearbyZone | undefined {
  const { parkedUntil, lastReminder, muted } = memory;
  const zone = zones.find(
    (near) =>
      near.distanceM <= REACH_M &&
      near.tariff !== null &&
      !isFreeNow(near.tariff, now) &&
      price(near.tariff, now, addMinutes(now, near.maxStayMin)) > 0,
  );
  if (!zone || now < parkedUntil + DRIVING_OFF_MS) return undefined;

  const isHere = (place: LatLon) => distanceM(place, zone) <= HERE_M;
  if (muted.some(isHere)) return undefined;
  if (!lastReminder) return zone;
  return now - lastReminder.at <
    (isHere(lastReminder.zone) ? SAME_PLACE_COOL_DOWN_MS : COOL_DOWN_MS)
    ? undefined
    : zone;
}

/** Small circles over the nearest zones, and a large one whose exit calls for a new set. */
export function circlesAround(
  here: LatLon,
  zones: NearbyZone[],
): [edge: Circle, ...zones: Circle[]] {
  const circles: Circle[] = [];
  let watchedM = WIDEST_WATCH_M;
  for (const { lat, lon, distanceM: awayM } of zones) {
    if (circles.some((circle) => distanceM(circle, { lat, lon }) < MIN_RADIUS_M)) continue;
    if (circles.length === MAX_CIRCLES - 1) {
      watchedM = Math.min(watchedM, Math.max(awayM, 2 * MIN_RADIUS_M));
      break;
    }
    circles.push({ lat, lon, radiusM: MIN_RADIUS_M });
  }
  return [{ lat: here.lat, lon: here.lon, radiusM: watchedM }, ...circles];
}
