import type { Charger, SharedVehicle } from "@orloj/common";

export type MobilityPlace = SharedVehicle | (Charger & { kind: "charger" });

export const MOBILITY_ICONS = { bike: "bicycle", car: "car-sport", charger: "flash" } as const;

/** What the map needs to draw a place. */
export function pinOf(place: MobilityPlace) {
  const { id, kind, available } = place;
  // Most chargers never say whether they are free, which is no reason to grey them out.
  if (kind === "charger") return { id, kind, isGrey: available === 0 };
  const hasCount = place.stationName !== undefined && place.renting && available !== null;
  return { id, kind, isGrey: !available, ...(hasCount && { count: String(available) }) };
}
