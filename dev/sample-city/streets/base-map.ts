import { LANDMARKS } from "../places/landmarks";
import { layOutBlocks } from "./blocks";
import {
  AVENUES,
  BRIDGES,
  DISTRICTS,
  INNER_CITY,
  MAIN_ROADS,
  OLD_TOWN_SQUARE,
  PARKS,
  RAILWAYS,
  STREETS,
  TRAMWAYS,
  VLTAVA,
} from "./geography";
import { closed, smoothed, toCoordinates, type Point } from "./plane";

const feature = (properties: object, type: string, coordinates: unknown) => ({
  type: "Feature",
  properties,
  geometry: { type, coordinates },
});

const spot = (properties: object, point: Point) =>
  feature(properties, "Point", toCoordinates([point])[0]);

const line = (properties: object, points: Point[]) =>
  feature(properties, "LineString", toCoordinates(points));

export const area = (properties: object, ...rings: Point[][]) =>
  feature(properties, "Polygon", rings.map(closed).map(toCoordinates));

export const geoJson = (features: object[]): string =>
  JSON.stringify({ type: "FeatureCollection", name: "A sample, not the real Prague", features });

export function baseMap(): string {
  const ways = [...MAIN_ROADS, ...AVENUES, ...STREETS, ...BRIDGES];
  const parks = PARKS.map(({ points }) => points);
  const { sideStreets, blocks } = layOutBlocks(
    [...ways.map(({ points }) => points), closed(INNER_CITY)],
    [VLTAVA, OLD_TOWN_SQUARE, ...parks],
  );

  return geoJson([
    ...parks.map((ring) => area({ layer: "green", kind: "park" }, ring)),
    area({ layer: "water", kind: "water" }, VLTAVA),
    ...blocks.flatMap(({ outline, courtyard }) =>
      courtyard
        ? [
            area({ layer: "green", kind: "park" }, courtyard),
            area({ layer: "building" }, outline, courtyard.toReversed()),
          ]
        : area({ layer: "building" }, outline),
    ),
    ...RAILWAYS.map((points) => line({ layer: "rail", kind: "rail" }, smoothed(smoothed(points)))),
    ...TRAMWAYS.map((points) => line({ layer: "rail", kind: "tram" }, points)),
    ...sideStreets.map((points) => line({ layer: "street" }, points)),
    area({ layer: "square" }, OLD_TOWN_SQUARE),
    line({ layer: "street" }, closed(OLD_TOWN_SQUARE)),
    ...ways.map(({ name, points }) => line({ layer: "street", name }, points)),
    ...[...AVENUES, ...BRIDGES].map(({ points }) =>
      line({ layer: "road", kind: "secondary" }, points),
    ),
    ...MAIN_ROADS.map(({ points }) => line({ layer: "road", kind: "trunk" }, points)),
    ...DISTRICTS.map(({ name, centre }) =>
      spot({ layer: "label", kind: "macrohood", name }, centre),
    ),
    ...LANDMARKS.map(({ name, point }) => spot({ layer: "landmark", name }, point)),
  ]);
}
