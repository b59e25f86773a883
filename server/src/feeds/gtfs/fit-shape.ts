import { METRES_PER_DEGREE_LAT, metresPerDegreeLon, type LatLon } from "@orloj/common";
import type { Shape } from "../../transit/timetable-data";

const TOLERANCE_M = 4;
/** Stops times points. The longest real routes need a few hundred thousand. */
const MAX_FITTING_STEPS = 20e6;

/** A straight line between two points of an outline. One is moved about, as there are millions. */
class Segment {
  readonly #outline;
  readonly #metresPerLon;
  #lon = 0;
  #lat = 0;
  #eastM = 0;
  #northM = 0;

  constructor(outline: Float64Array) {
    this.#outline = outline;
    this.#metresPerLon = metresPerDegreeLon(outline[1]!);
  }

  span(from: number, to: number): this {
    this.#lon = this.#outline[2 * from]!;
    this.#lat = this.#outline[2 * from + 1]!;
    this.#eastM = (this.#outline[2 * to]! - this.#lon) * this.#metresPerLon;
    this.#northM = (this.#outline[2 * to + 1]! - this.#lat) * METRES_PER_DEGREE_LAT;
    return this;
  }

  /** How far along lies the point nearest to a place, from 0 to 1. */
  shareAt(lon: number, lat: number): number {
    const along =
      (lon - this.#lon) * this.#metresPerLon * this.#eastM +
      (lat - this.#lat) * METRES_PER_DEGREE_LAT * this.#northM;
    const squaredLength = this.#eastM * this.#eastM + this.#northM * this.#northM;
    return along > 0 ? Math.min(along / squaredLength, 1) : 0;
  }

  gapM(lon: number, lat: number): number {
    const share = this.shareAt(lon, lat);
    const east = (lon - this.#lon) * this.#metresPerLon - this.#eastM * share;
    const north = (lat - this.#lat) * METRES_PER_DEGREE_LAT - this.#northM * share;
    return Math.sqrt(east * east + north * north);
  }

  pointAt(share: number): [lon: number, lat: number] {
    return [
      this.#lon + (this.#eastM * share) / this.#metresPerLon,
      this.#lat + (this.#northM * share) / METRES_PER_DEGREE_LAT,
    ];
  }
}

/** The points that matter to the outline's form, by Douglas and Peucker's method. */
function cornersOf(outline: Float64Array): number[] {
  const chord = new Segment(outline);
  const corners = [0];
  const ends = [outline.length / 2 - 1];
  while (ends.length > 0) {
    const start = corners[corners.length - 1]!;
    const end = ends[ends.length - 1]!;
    chord.span(start, end);
    let farthest = start;
    let widestGap = TOLERANCE_M;
    for (let point = start + 1; point < end; point++) {
      const gap = chord.gapM(outline[2 * point]!, outline[2 * point + 1]!);
      if (gap <= widestGap) continue;
      farthest = point;
      widestGap = gap;
    }
    if (farthest > start) ends.push(farthest);
    else corners.push(ends.pop()!);
  }
  return corners;
}

/**
 * The leg, from one corner to the next, at which each stop lies: the placing with the least total
 * gap that keeps the stops in order. Taking each stop's nearest would go wrong on loops.
 */
function legsOf(stops: LatLon[], outline: Float64Array, corners: number[]): number[] {
  const segment = new Segment(outline);
  const legCount = corners.length - 1;
  const leastTotals = new Float64Array(stops.length).fill(Infinity);
  const improves = new Uint8Array(stops.length * legCount);

  for (let leg = 0; leg < legCount; leg++) {
    segment.span(corners[leg]!, corners[leg + 1]!);
    for (let call = 0, before = 0; call < stops.length; before = leastTotals[call++]!) {
      const total = before + segment.gapM(stops[call]!.lon, stops[call]!.lat);
      if (total >= leastTotals[call]!) continue;
      leastTotals[call] = total;
      improves[call * legCount + leg] = 1;
    }
  }

  const legs: number[] = [];
  for (let call = stops.length - 1, leg = legCount - 1; call >= 0; call--) {
    while (leg > 0 && !improves[call * legCount + leg]) leg--;
    legs.push(leg);
  }
  return legs.reverse();
}

const straightLines = (stops: LatLon[]): Shape => ({
  points: new Float32Array(stops.flatMap(({ lon, lat }) => [lon, lat])),
  callPoints: Int32Array.from(stops.keys()),
});

/**
 * Thins an outline of longitudes and latitudes, cuts it to run from the first stop to the last, and
 * gives each stop a point on it. It goes by geometry: shape_dist_traveled is optional and unitless.
 */
export function fitShape(outline: Float64Array, stops: LatLon[]): Shape {
  if (outline.length < 4) return straightLines(stops);
  const corners = cornersOf(outline);
  if (corners.length * stops.length > MAX_FITTING_STEPS) return straightLines(stops);

  const legs = legsOf(stops, outline, corners);
  const segment = new Segment(outline);
  const points: number[] = [];
  let passed = legs[0]!;
  let share = 0;

  const callPoints = stops.map(({ lon, lat }, call) => {
    for (; passed < legs[call]!; share = 0) {
      const corner = corners[++passed]!;
      points.push(outline[2 * corner]!, outline[2 * corner + 1]!);
    }
    share = Math.max(share, segment.span(corners[passed]!, corners[passed + 1]!).shareAt(lon, lat));
    return points.push(...segment.pointAt(share)) / 2 - 1;
  });
  return { points: new Float32Array(points), callPoints: new Int32Array(callPoints) };
}
