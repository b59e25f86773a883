import { METRES_PER_DEGREE_LAT, type LatLon } from "@orloj/common";
import Flatbush from "flatbush";
import type { ListedPlace } from "./place-list";

const REACH_DEGREES = 900 / METRES_PER_DEGREE_LAT;

/** Stops and zones come without a district, so each takes that of the nearest listed place. */
export function districtFinder(places: ListedPlace[]): (point: LatLon) => string | undefined {
  if (places.length === 0) return () => undefined;
  const points = new Flatbush(places.length);
  for (const { lat, lon } of places) points.add(lon, lat);
  points.finish();

  return ({ lat, lon }) => {
    const [nearest = -1] = points.neighbors(lon, lat, 1, REACH_DEGREES);
    return places[nearest]?.district ?? undefined;
  };
}
