import {
  CITY_CENTRE,
  METRES_PER_DEGREE_LAT,
  metresPerDegreeLon,
  type LatLon,
  type LonLat,
} from "@orloj/common";

/** Metres east and north of the city centre. */
export type Point = [x: number, y: number];
export type Edge = [from: Point, to: Point];

const METRES_PER_DEGREE_LON = metresPerDegreeLon(CITY_CENTRE.lat);

/** Reads points written in ten-thousandths of a degree from 50° N 14° E: `870,4207 880,4203`. */
export const path = (text: string): Point[] =>
  [...text.matchAll(/(-?\d+),(\d+)/g)].map(([, north, east]) => [
    (14 + Number(east) / 1e4 - CITY_CENTRE.lon) * METRES_PER_DEGREE_LON,
    (50 + Number(north) / 1e4 - CITY_CENTRE.lat) * METRES_PER_DEGREE_LAT,
  ]);

export const toLatLon = ([x, y]: Point): LatLon => ({
  lat: Number((CITY_CENTRE.lat + y / METRES_PER_DEGREE_LAT).toFixed(6)),
  lon: Number((CITY_CENTRE.lon + x / METRES_PER_DEGREE_LON).toFixed(6)),
});

export const toCoordinates = (points: Point[]): LonLat[] =>
  points.map(toLatLon).map(({ lat, lon }) => [lon, lat]);

export const closed = (ring: Point[]): Point[] => [...ring, ...ring.slice(0, 1)];

export const edgesOf = (points: Point[]): Edge[] =>
  points.slice(1).map((to, index) => [points[index] ?? to, to]);

export const lengthOf = ([a, b]: Edge): number => Math.hypot(b[0] - a[0], b[1] - a[1]);

/** Positive for a ring that runs anticlockwise. */
export const areaOf = (ring: Point[]): number =>
  edgesOf(closed(ring)).reduce((sum, [a, b]) => sum + a[0] * b[1] - b[0] * a[1], 0) / 2;

function leftOf(edge: Edge): Point {
  const [a, b] = edge;
  return [(a[1] - b[1]) / lengthOf(edge), (b[0] - a[0]) / lengthOf(edge)];
}

/** The point at a share of an edge's length, moved to its left. */
export function beside(edge: Edge, share: number, leftM = 0): Point {
  const [a, b] = edge;
  const [x, y] = leftOf(edge);
  return [a[0] + (b[0] - a[0]) * share + x * leftM, a[1] + (b[1] - a[1]) * share + y * leftM];
}

/** The share of the first edge's length at which the second crosses it. */
export function crossing([a, b]: Edge, [c, d]: Edge): number | undefined {
  const turn = (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
  const first = ((c[0] - a[0]) * (d[1] - c[1]) - (c[1] - a[1]) * (d[0] - c[0])) / turn;
  const second = ((c[0] - a[0]) * (b[1] - a[1]) - (c[1] - a[1]) * (b[0] - a[0])) / turn;
  const isOnEdge = (share: number) => share > -1e-9 && share < 1 + 1e-9;
  return isOnEdge(first) && isOnEdge(second) ? first : undefined;
}

/** A line parallel to the given one, on its left. */
export function shifted(points: Point[], leftM: number): Point[] {
  const normals = edgesOf(points).map(leftOf);
  return points.map(([x, y], index) => {
    const [before = [0, 0], after = before] = normals.slice(Math.max(0, index - 1), index + 1);
    const reach = leftM / Math.max(0.1, 1 + before[0] * after[0] + before[1] * after[1]);
    return [x + (before[0] + after[0]) * reach, y + (before[1] + after[1]) * reach];
  });
}

/** Cuts every corner off. */
export const smoothed = (points: Point[]): Point[] =>
  edgesOf(points).flatMap((edge) => [beside(edge, 0.25), beside(edge, 0.75)]);

export const encloses = (ring: Point[], point: Point): boolean =>
  edgesOf(closed(ring)).filter((edge) => crossing(edge, [point, [1e6, 1e5]]) !== undefined).length %
    2 ===
  1;
