export interface LatLon {
  lat: number;
  lon: number;
}

/** In a query string it is written `west,south,east,north`. */
export type Bbox = [west: number, south: number, east: number, north: number];

export interface AreaQuery {
  bbox?: Bbox;
}

/** The astronomical clock on Old Town Square. */
export const CITY_CENTRE: LatLon = { lat: 50.087, lon: 14.4207 };

export const METRES_PER_DEGREE_LAT = 111_195;

/** Along the straight line, so slower than a real pace to allow for streets and crossings. */
export const WALKING_METRES_PER_SECOND = 1;

export const metresPerDegreeLon = (lat: number): number =>
  METRES_PER_DEGREE_LAT * Math.cos((lat * Math.PI) / 180);

/** Treats the ground as flat, which across a city is right to well under a metre. */
export function distanceM(a: LatLon, b: LatLon): number {
  const north = (b.lat - a.lat) * METRES_PER_DEGREE_LAT;
  const east = (b.lon - a.lon) * metresPerDegreeLon((a.lat + b.lat) / 2);
  return Math.sqrt(north * north + east * east);
}

export const walkingMinutes = (metres: number): number =>
  Math.ceil(metres / WALKING_METRES_PER_SECOND / 60);

export function bboxAround({ lat, lon }: LatLon, radiusM: number): Bbox {
  const latSpan = radiusM / METRES_PER_DEGREE_LAT;
  const lonSpan = radiusM / metresPerDegreeLon(lat);
  return [lon - lonSpan, lat - latSpan, lon + lonSpan, lat + latSpan];
}

export function bboxOf(points: Iterable<LatLon>): Bbox {
  const bbox: Bbox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    bbox[0] = Math.min(bbox[0], lon);
    bbox[1] = Math.min(bbox[1], lat);
    bbox[2] = Math.max(bbox[2], lon);
    bbox[3] = Math.max(bbox[3], lat);
  }
  return bbox;
}

export const isInBbox = ({ lat, lon }: LatLon, bbox: Bbox): boolean =>
  lon >= bbox[0] && lat >= bbox[1] && lon <= bbox[2] && lat <= bbox[3];
