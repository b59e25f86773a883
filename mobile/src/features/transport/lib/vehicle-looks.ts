import { distanceM, type LatLon } from "@orloj/common";
import { metresPerPoint } from "@/lib/map/camera";

/** An `arrow` suits the map of one line, where numbers would tell nothing and hide the route. */
export const RADIUS = { numbered: 12.5, arrow: 7, dot: 4 };
export type VehicleLook = keyof typeof RADIUS;

// From further out, more icons than this would bury the map.
const ANY_NUMBER_FROM_ZOOM = 13.5;
const MOST_ICONS_FAR_OUT = 50;

/**
 * Shrinks to a dot each vehicle that has no room for its icon. A map draws text above all icons,
 * so numbers would print over each other, and its own test for that makes moving ones flicker.
 */
export function looksAt(zoom: number, vehicles: LatLon[], look: VehicleLook): VehicleLook[] {
  if (zoom < ANY_NUMBER_FROM_ZOOM && vehicles.length > MOST_ICONS_FAR_OUT)
    return vehicles.map(() => "dot");

  const placed: LatLon[] = [];
  return vehicles.map((vehicle) => {
    const roomM = 1.75 * RADIUS[look] * metresPerPoint(vehicle.lat, zoom);
    if (placed.some((other) => distanceM(vehicle, other) < roomM)) return "dot";
    placed.push(vehicle);
    return look;
  });
}
