import type { Bbox, LatLon } from "@orloj/common";
import { onceEach } from "./once-each";

// Side by side, a few thousand positions are looked through sooner than a tree could be searched.
const positionsOf = onceEach((places: readonly LatLon[]) => ({
  lats: Float64Array.from(places, ({ lat }) => lat),
  lons: Float64Array.from(places, ({ lon }) => lon),
}));

// One comparison that mostly fails is easier for a processor to foresee than two that may.
const isBetween = (value: number, least: number, most: number): boolean =>
  (value - least) * (most - value) >= 0;

/** The places of a list that never changes that lie in an area, or without an area all of them. */
export function inArea<Place extends LatLon>(places: readonly Place[], bbox?: Bbox): Place[] {
  if (!bbox) return [...places];
  const { lats, lons } = positionsOf(places);
  const [west, south, east, north] = bbox;
  const found: Place[] = [];
  for (let index = 0; index < lats.length; index++) {
    if (isBetween(lons[index]!, west, east) && isBetween(lats[index]!, south, north)) {
      found.push(places[index]!);
    }
  }
  return found;
}
