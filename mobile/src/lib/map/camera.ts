import { metresPerDegreeLon, type Bbox, type LatLon } from "@orloj/common";

export type MapCamera = { centre: LatLon; zoom: number } | { bounds: Bbox };

export const ZOOM = { min: 7, street: 16, max: 19 } as const;

/** Leaves room for a stop's name at the sides, and for the map's credits along its foot. */
export const BOUNDS_PADDING = { top: 24, right: 36, bottom: 44, left: 36 };

const WORLD_POINTS_AT_ZOOM_0 = 512;

export const metresPerPoint = (lat: number, zoom: number): number =>
  (metresPerDegreeLon(lat) * 360) / (WORLD_POINTS_AT_ZOOM_0 * 2 ** zoom);
