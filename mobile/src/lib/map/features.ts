import { distanceM, type LatLon } from "@orloj/common";
import type { Feature, FeatureCollection, Geometry, LineString, Point, Position } from "geojson";

export const toPosition = ({ lat, lon }: LatLon): [lon: number, lat: number] => [lon, lat];

export const toLatLon = ([lon = 0, lat = 0]: Position): LatLon => ({ lat, lon });

export const pointFeature = <Properties>(
  at: LatLon,
  properties: Properties,
): Feature<Point, Properties> => ({
  type: "Feature",
  geometry: { type: "Point", coordinates: toPosition(at) },
  properties,
});

export const lineFeature = <Properties>(
  path: readonly LatLon[],
  properties: Properties,
): Feature<LineString, Properties> => ({
  type: "Feature",
  geometry: { type: "LineString", coordinates: path.map(toPosition) },
  properties,
});

export const featureCollection = <Properties>(
  features: Feature<Geometry, Properties>[],
): FeatureCollection<Geometry, Properties> => ({ type: "FeatureCollection", features });

/** The point nearest to a press. A line or an area counts only where there is no point. */
export function nearestFeature(features: Feature[], at: LatLon): Feature | undefined {
  const reach = ({ geometry }: Feature) =>
    geometry.type === "Point" ? distanceM(at, toLatLon(geometry.coordinates)) : Number.MAX_VALUE;
  return [...features].sort((a, b) => reach(a) - reach(b))[0];
}
