import { expect, test } from "vitest";
import { METRES_PER_DEGREE_LAT, metresPerDegreeLon } from "../geo";
import { distanceToZoneM } from "./zone-shape";

const point = (east, north) => ({
  lat: 50 + north / METRES_PER_DEGREE_LAT,
  lon: 14 + east / metresPerDegreeLon(50),
});
const square = (low, high) =>
  [point(low, low), point(high, low), point(high, high), point(low, high), point(low, low)].map(
    ({ lat, lon }) => [lon, lat],
  );
const shape = {
  type: "MultiPolygon",
  coordinates: [[square(0, 100), square(40, 60)], [square(200, 210)]],
};

test.each([
  ["inside it", 10, 10, 0],
  ["inside its second part", 205, 205, 0],
  ["beside an edge", 50, -8, 8],
  ["off a corner", -3, -4, 5],
  ["in its courtyard", 50, 47, 7],
])("the distance to a zone from %s", (_where, east, north, metres) => {
  expect(distanceToZoneM(point(east, north), shape)).toBeCloseTo(metres, 2);
});
