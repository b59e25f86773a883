import type { LatLon } from "@orloj/common";
import type { SampleFiles } from "../sample-files";
import { area, baseMap, geoJson } from "../streets/base-map";
import { toLatLon } from "../streets/plane";
import { CAR_PARKS, carParksCsv } from "./car-parks";
import { NOTABLE_ZONES, streetZones } from "./street-zones";

const notable = { ...NOTABLE_ZONES, ...CAR_PARKS };

/** The zones that tests rely on, each with a point inside it. */
export const SAMPLE_ZONES = Object.fromEntries(
  Object.entries(notable).map(([role, zone]) => {
    const { lat, lon } = "centre" in zone ? toLatLon(zone.centre) : zone;
    return [role, { code: zone.code, name: zone.name, lat, lon }];
  }),
) as Record<keyof typeof notable, LatLon & { code: string; name: string }>;

export const sampleParkingFiles = (): SampleFiles => ({
  "basemap.geojson": baseMap(),
  "zones.geojson": geoJson(
    streetZones().map(({ outline, centre, ...properties }) => area(properties, outline)),
  ),
  "car-parks.csv": carParksCsv(),
});
