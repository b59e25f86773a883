import {
  distanceToZoneM,
  isCarPark,
  SECOND_MS,
  type LatLon,
  type ZoneFeature,
} from "@orloj/common";
import { TOUCH_SIZE } from "@/constants/metrics";
import { metresPerPoint } from "@/lib/map/camera";
import { PIN_RADIUS } from "@/lib/map/pins";
import type { Fix } from "@/lib/position";

export type Candidate = ZoneFeature["properties"] & { distanceM: number };

export interface ZoneChoice {
  /** Given only where no other zone could as well be meant. */
  certain?: Candidate;
  /** The nearest first, and the certain one among them. */
  candidates: Candidate[];
}

const MAX_CANDIDATES = 8;

const byDistance = (zones: ZoneFeature[], point: LatLon): Candidate[] =>
  zones
    .map(({ properties, geometry }) => ({
      ...properties,
      distanceM: distanceToZoneM(point, geometry),
    }))
    .sort((a, b) => a.distanceM - b.distanceM);

/** A tap means what it lands in. Beside everything, it means whatever the thumb covered. */
export function chooseByTap(zones: ZoneFeature[], tap: LatLon, zoom: number): ZoneChoice {
  const scale = metresPerPoint(tap.lat, zoom);
  const nearest = byDistance(zones, tap).slice(0, MAX_CANDIDATES);
  const within = (points: number) =>
    nearest.filter(
      ({ type, distanceM }) => distanceM / scale <= points + (isCarPark(type) ? PIN_RADIUS : 0),
    );

  const hit = within(0);
  const candidates = hit.length > 0 ? hit : within(TOUCH_SIZE / 2);
  return { certain: candidates.length === 1 ? candidates[0] : undefined, candidates };
}

/** No zone further from a fix than this is offered. */
export const FIX_REACH_M = 200;

const TRUSTED_AGE_MS = 30 * SECOND_MS;
const TRUSTED_ERROR_M = 25;
/** How far from the parked car its driver stands. */
const BESIDE_THE_CAR_M = 15;
const NEIGHBOURHOOD_M = 50;
/** A car park is known only by a point somewhere in it. */
const CAR_PARK_RADIUS_M = 100;

/** How far from the fix the phone may be by now. */
function errorM({ accuracyM, metresPerSecond, seenAt }: Fix, nowMs: number): number {
  const ageMs = Math.max(0, nowMs - seenAt);
  return ageMs > TRUSTED_AGE_MS ? Infinity : accuracyM + (metresPerSecond * ageMs) / SECOND_MS;
}

function clearlyNearest(candidates: Candidate[], error: number): Candidate | undefined {
  const streets = candidates.filter(({ type }) => !isCarPark(type));
  const isAtKerb = streets.some(({ distanceM }) => distanceM <= BESIDE_THE_CAR_M);
  const [first, second] = isAtKerb ? streets : candidates;
  if (!first || (!isAtKerb && !isCarPark(first.type))) return undefined;
  return !second || second.distanceM - first.distanceM > error / 2 ? first : undefined;
}

/** The zone underfoot and its neighbours. A fix that is vague or old is certain of none. */
export function chooseByFix(zones: ZoneFeature[], fix: Fix, nowMs: number): ZoneChoice {
  const error = errorM(fix, nowMs);
  const candidates = byDistance(zones, fix)
    .filter(({ type, distanceM }) => {
      const reach = error + (isCarPark(type) ? CAR_PARK_RADIUS_M : NEIGHBOURHOOD_M);
      return distanceM <= Math.min(reach, FIX_REACH_M);
    })
    .slice(0, MAX_CANDIDATES);
  return {
    certain: error <= TRUSTED_ERROR_M ? clearlyNearest(candidates, error) : undefined,
    candidates,
  };
}
