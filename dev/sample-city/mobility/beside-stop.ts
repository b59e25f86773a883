import { METRES_PER_DEGREE_LAT, metresPerDegreeLon, type LatLon } from "@orloj/common";
import { STREET_STOPS } from "../transit/stops";

const rounded = (degrees: number): number => Number(degrees.toFixed(6));

/** A place at the same short walk from each of the sample's tram and bus stops. */
export const besideEachStop = (eastM: number, northM: number): (LatLon & { name: string })[] =>
  [...STREET_STOPS].map(([name, { lat, lon }]) => ({
    name,
    lat: rounded(lat + northM / METRES_PER_DEGREE_LAT),
    lon: rounded(lon + eastM / metresPerDegreeLon(lat)),
  }));

/** Near the map's opening view, so it has one of everything. */
export const CENTRAL_STOP = "Mariánské náměstí";
