import { METRES_PER_DEGREE_LAT, metresPerDegreeLon, type LatLon } from "@orloj/common";
import type { Shape } from "../../transit/timetable-data";

const TOLERANCE_M = 3;
/** Stops times points. The longest real routes need a few hundred thousand. */
const MAX_FITTING_STEPS = 20e6;

/** In metres on flat ground. */
interface Point {
  x: number;
  y: number;
}

/** How far along the segment its nearest point to `point` lies, from 0 to 1. */
function shareAlong(point: Point, from: Point, to: Point): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const share = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy);
  return share > 0 ? Math.min(share, 1) : 0;
}

function squaredGap(point: Point, from: Point, to: Point): number {
  const share = shareAlong(point, from, to);
  const dx = from.x + (to.x - from.x) * share - point.x;
  const dy = from.y + (to.y - from.y) * share - point.y;
  return dx * dx + dy * dy;
}

/** Douglas and Peucker's method. */
function simplify(points: Point[]): Point[] {
  const kept = [points[0]!];
  const ends = [points.length - 1];
  for (let start = 0; ends.length > 0;) {
    const end = ends.at(-1)!;
    let farthest = start;
    let widestGap = TOLERANCE_M ** 2;
    for (let place = start + 1; place < end; place++) {
      const gap = squaredGap(points[place]!, points[start]!, points[end]!);
      if (gap <= widestGap) continue;
      farthest = place;
      widestGap = gap;
    }
    if (farthest > start) {
      ends.push(farthest);
    } else {
      start = ends.pop()!;
      kept.push(points[start]!);
    }
  }
  return kept;
}

/**
 * The segment at which each stop lies, chosen for the least total gap among all placings that keep
 * the stops in order. Taking each stop's nearest would go wrong on loops and dead ends.
 */
function segmentsOf(stops: Point[], path: Point[]): number[] {
  const leastTotal = new Float64Array(path.length - 1);
  const isBestSoFar = stops.map((stop) => {
    const marks = new Uint8Array(leastTotal.length);
    let best = Infinity;
    for (let segment = 0; segment < marks.length; segment++) {
      const gap = Math.sqrt(squaredGap(stop, path[segment]!, path[segment + 1]!));
      if (leastTotal[segment]! + gap < best) {
        best = leastTotal[segment]! + gap;
        marks[segment] = 1;
      }
      leastTotal[segment] = best;
    }
    return marks;
  });

  let segment = leastTotal.length - 1;
  return isBestSoFar
    .reverse()
    .map((marks) => (segment = marks.lastIndexOf(1, segment)))
    .reverse();
}

const straightLines = (stops: LatLon[]): Shape => ({
  points: Float32Array.from(stops.flatMap(({ lon, lat }) => [lon, lat])),
  callPoints: Int32Array.from(stops.keys()),
});

/**
 * Thins a route's outline, cuts it to run from the first stop to the last, and gives each stop a
 * point on it. It goes by geometry, since shape_dist_traveled is optional and in any unit.
 */
export function fitShape(outline: LatLon[], stops: LatLon[]): Shape {
  if (outline.length < 2) return straightLines(stops);
  const metresPerLon = metresPerDegreeLon(stops[0]!.lat);
  const flatten = ({ lat, lon }: LatLon) => ({
    x: lon * metresPerLon,
    y: lat * METRES_PER_DEGREE_LAT,
  });
  const path = simplify(outline.map(flatten));
  if (path.length * stops.length > MAX_FITTING_STEPS) return straightLines(stops);

  const points: number[] = [];
  const add = ({ x, y }: Point) => points.push(x / metresPerLon, y / METRES_PER_DEGREE_LAT);
  const flatStops = stops.map(flatten);
  const segments = segmentsOf(flatStops, path);
  let passed = segments[0]!;
  let share = 0;

  const callPoints = Int32Array.from(segments, (segment, call) => {
    const [from, to] = [path[segment]!, path[segment + 1]!];
    share = Math.max(segment === passed ? share : 0, shareAlong(flatStops[call]!, from, to));
    while (passed < segment) add(path[++passed]!);
    add({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });
    return points.length / 2 - 1;
  });
  return { points: Float32Array.from(points), callPoints };
}
