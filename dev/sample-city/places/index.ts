import Papa from "papaparse";
import type { SampleFiles } from "../sample-files";
import { AVENUES, districtAt, DISTRICTS, STREETS, type NamedPath } from "../streets/geography";
import { beside, edgesOf, toLatLon, type Point } from "../streets/plane";
import { LANDMARKS } from "./landmarks";

const COLUMNS = ["name", "name_en", "kind", "lat", "lon", "district", "min_zoom"];
const DOOR_FROM_STREET_M = 14;

const at = (point: Point) => ({ ...toLatLon(point), district: `Praha ${districtAt(point)}` });

/** A street and its houses, each with a made-up land-register number before its street number. */
function streetWithAddresses({ name, points }: NamedPath, streetIndex: number) {
  const edges = edgesOf(points);
  const middle = edges[Math.floor((edges.length - 1) / 2)];
  const doors = edges.flatMap((edge) =>
    [0.25, 0.5, 0.75].flatMap((share) => [
      beside(edge, share, DOOR_FROM_STREET_M),
      beside(edge, share, -DOOR_FROM_STREET_M),
    ]),
  );
  return [
    ...(middle ? [{ name, kind: "street", ...at(beside(middle, 0.5)) }] : []),
    ...doors.map((door, index) => ({
      name: `${name} ${200 + 13 * streetIndex + index}/${index + 1}`,
      kind: "address",
      ...at(door),
    })),
  ];
}

export const samplePlaceFiles = (): SampleFiles => ({
  "places.csv": Papa.unparse<object>(
    [
      ...LANDMARKS.map(({ point, ...landmark }) => ({ ...landmark, ...at(point) })),
      ...DISTRICTS.map(({ name, centre }) => ({
        name,
        kind: "macrohood",
        min_zoom: 13,
        ...at(centre),
      })),
      ...[...STREETS, ...AVENUES].flatMap(streetWithAddresses),
    ],
    { columns: COLUMNS },
  ),
});
