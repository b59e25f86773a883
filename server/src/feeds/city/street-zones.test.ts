import { distanceToZoneM } from "@orloj/common";
import { expect, test } from "vitest";
import { STRIP, zoneFeature, zoneLayer } from "../../../test/support/city-files";
import { readStreetZones } from "./street-zones";

const read = (...features) => readStreetZones(zoneLayer(...features));
const outlined = (ring) =>
  zoneFeature({ code: "P2-0002" }, { type: "Polygon", coordinates: [ring] });

test("each colour has its usual max stay, unless the zone gives one", () => {
  const { zones } = read(
    zoneFeature({ code: "P2-0001", category: "RES", maxStayMin: null }),
    zoneFeature({ code: "P2-0002", category: "MIX" }),
    zoneFeature({ code: "P2-0003", category: "VIS" }),
    zoneFeature({ code: "P2-0004", category: "RES", maxStayMin: 180 }),
  );
  expect(zones.map(({ type, maxStayMin }) => [type, maxStayMin])).toEqual([
    ["residential", 60],
    ["mixed", 1440],
    ["visitor", 120],
    ["residential", 180],
  ]);
});

test("letter case, spaces, numbers as text and heights don't matter", () => {
  const { tariftext } = zoneFeature().properties;
  const exported = {
    properties: { CODE: " p2 0001", CATEGORY: "res ", TARIFTEXT: tariftext, HOLIDAY_CAP_CZK: "40" },
    geometry: { type: "MultiPolygon", coordinates: [[STRIP.map((corner) => [...corner, 230])]] },
  };
  expect(read(exported)).toEqual(read(zoneFeature({ holidayCapCzk: 40 })));
});

test("the position of a bent strip lies inside it", () => {
  const bent = [
    [14.43, 50.07],
    [14.432, 50.07],
    [14.432, 50.0701],
    [14.4301, 50.0701],
    [14.4301, 50.072],
    [14.43, 50.072],
    [14.43, 50.07],
  ];
  const [zone] = read(outlined(bent)).zones;
  expect(distanceToZoneM(zone, zone.polygon)).toBe(0);
});

test.each([
  [zoneFeature({ code: "P2-0002", category: "BLUE" }), 'Feature 2 (P2-0002): "category" must be'],
  [zoneFeature({ code: "P2-0002", maxStayMin: 5 }), 'Feature 2 (P2-0002): "maxStayMin" must be'],
  [zoneFeature({ code: "p2-0001" }), "Feature 2 (p2-0001): feature 1 has the same code"],
  [zoneFeature({ code: "P2-0002" }, null), 'Feature 2 (P2-0002): "geometry"'],
  [null, 'Feature 2: "code" is required'],
  [outlined(STRIP.slice(0, 4)), "Feature 2 (P2-0002): an outline must end where it starts"],
  [outlined(STRIP.map(([lon, lat]) => [lat, lon])), "longitude and latitude near Prague"],
  [outlined(STRIP.map(([lon]) => [lon, 50.07])), "its outline encloses nothing"],
])("a faulty feature is named: %#", (feature, message) => {
  expect(() => read(zoneFeature(), feature)).toThrow(message);
});

test("a file that is cut off, empty or not a layer is refused", () => {
  expect(() => readStreetZones(zoneLayer(zoneFeature()).slice(0, -9))).toThrow("not complete JSON");
  expect(() => read()).toThrow("holds no zones");
  expect(() => readStreetZones("[]")).toThrow("not a GeoJSON FeatureCollection");
});
