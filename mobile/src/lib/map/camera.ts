import { metresPerDegreeLon, type Bbox, type LatLon } from "@orloj/common";

interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

interface BoundsCamera {
  bounds: Bbox;
  /** Points kept clear around the bounds. */
  padding?: number | Partial<Insets>;
}

export type MapCamera = { centre: LatLon; zoom: number } | BoundsCamera;

export const ZOOM = { min: 7, street: 16, max: 19 } as const;

const DEFAULT_PADDING = 32;
const WORLD_POINTS_AT_ZOOM_0 = 512;

export function insetsOf({ padding = DEFAULT_PADDING }: BoundsCamera): Insets {
  const [all, sides] = typeof padding === "number" ? [padding, {}] : [DEFAULT_PADDING, padding];
  return { top: all, right: all, bottom: all, left: all, ...sides };
}

export const metresPerPoint = (lat: number, zoom: number): number =>
  (metresPerDegreeLon(lat) * 360) / (WORLD_POINTS_AT_ZOOM_0 * 2 ** zoom);
