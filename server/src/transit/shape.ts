import type { CallIndex, Shape } from "./timetable-data";

// Five decimals are about a metre.
export const roundDegrees = (degrees: number): number => Math.round(degrees * 1e5) / 1e5;

/** The way from one call to a later one. */
export function pathBetween(
  { points, callPoints }: Shape,
  from: CallIndex,
  to: CallIndex,
): [lon: number, lat: number][] {
  const path: [number, number][] = [];
  for (let point = callPoints[from]!; point <= callPoints[to]!; point++) {
    const lon = roundDegrees(points[2 * point]!);
    const lat = roundDegrees(points[2 * point + 1]!);
    const last = path[path.length - 1];
    if (last?.[0] !== lon || last[1] !== lat) path.push([lon, lat]);
  }
  // A line on a map needs two points, even between two calls at one spot.
  return path.length > 1 ? path : [...path, ...path];
}
