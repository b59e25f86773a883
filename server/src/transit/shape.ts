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
    path.push([roundDegrees(points[2 * point]!), roundDegrees(points[2 * point + 1]!)]);
  }
  return path;
}
