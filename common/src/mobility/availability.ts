import { MINUTE_MS } from "../prague-time";
import type { Charger, SharedVehicle } from "./contract";

// GBFS allows a feed to lag by five minutes, and a provider may ask to be left alone for as long.
const AVAILABILITY_LASTS_MS = 10 * MINUTE_MS;

/** Keeps each place, but forgets a count that is too old to go by. */
export function withCurrentCounts<Place extends SharedVehicle | Charger>(
  places: readonly Place[],
  nowMs: number,
): Place[] {
  // The API writes every instant in this one form, so they compare as text.
  const oldest = new Date(nowMs - AVAILABILITY_LASTS_MS).toISOString();
  return places.map((place) =>
    place.available !== null && place.updatedAt < oldest ? { ...place, available: null } : place,
  );
}

/** A station stays where it is. A lone vehicle that was last seen long ago could be anywhere. */
export const currentSharedVehicles = (
  vehicles: readonly SharedVehicle[],
  nowMs: number,
): SharedVehicle[] =>
  withCurrentCounts(vehicles, nowMs).filter(
    ({ available, stationName }) => available !== null || stationName !== undefined,
  );
