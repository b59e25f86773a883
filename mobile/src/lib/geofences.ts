import type { LatLon } from "@orloj/common";
import type { Permission } from "./push-gateway";

/** iOS watches no more for one app. */
export const MAX_CIRCLES = 20;
/** Phones don't notice smaller circles reliably. */
export const MIN_RADIUS_M = 100;

export interface Circle extends LatLon {
  radiusM: number;
}

export interface Geofences {
  /** Whether location may be used in the background. */
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Replaces the watched circles. With none, watching stops. */
  watch(circles: Circle[]): Promise<void>;
  locate(): Promise<LatLon>;
  /** Call it as the entry point loads: a crossing may launch the app with no screen at all. */
  onCrossing(handle: () => Promise<void>): void;
}
