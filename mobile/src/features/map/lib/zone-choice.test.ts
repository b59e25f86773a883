import { CITY_CENTRE, METRES_PER_DEGREE_LAT, metresPerDegreeLon } from "@orloj/common";
import { describe, expect, test } from "vitest";
import { chooseByFix, chooseByTap } from "./zone-choice";

const at = (eastM, northM = 0) => ({
  lon: CITY_CENTRE.lon + eastM / metresPerDegreeLon(CITY_CENTRE.lat),
  lat: CITY_CENTRE.lat + northM / METRES_PER_DEGREE_LAT,
});
const corner = (...metres) => Object.values(at(...metres));

/** Runs from south to north, between two distances east of the centre. */
const strip = (code, west, east) => ({
  properties: { code, type: "residential" },
  geometry: {
    type: "MultiPolygon",
    coordinates: [
      [
        [
          corner(west, -50),
          corner(east, -50),
          corner(east, 50),
          corner(west, 50),
          corner(west, -50),
        ],
      ],
    ],
  },
});
const carPark = (code, eastM) => ({
  properties: { code, type: "pr" },
  geometry: { type: "Point", coordinates: corner(eastM) },
});

const STREET = [strip("blue", 0, 3), strip("purple", 11, 14)];

const codes = ({ certain, candidates }) => [certain?.code, candidates.map(({ code }) => code)];

describe("a tap", () => {
  const tap = (eastM, zones = STREET) => codes(chooseByTap(zones, at(eastM), 16));

  test("inside a strip picks it, though another lies 8 m away and is listed first", () => {
    expect(tap(11.2)).toEqual(["purple", ["purple"]]);
  });

  test("between two strips offers both, the nearer first", () => {
    expect(tap(8)).toEqual([undefined, ["purple", "blue"]]);
  });

  test("where two zones overlap offers both", () => {
    expect(tap(2, [...STREET, strip("orange", 1, 4)])).toEqual([undefined, ["blue", "orange"]]);
  });

  test("just beside a lone strip picks it, and far from all picks nothing", () => {
    expect(tap(-10)).toEqual(["blue", ["blue"]]);
    expect(tap(-40)).toEqual([undefined, []]);
  });

  test("on a car park's pin picks it, and in the strip beside the pin picks the strip", () => {
    const zones = [...STREET, carPark("P+R", 30)];
    expect(tap(24, zones)).toEqual(["P+R", ["P+R"]]);
    expect(tap(13, zones)).toEqual(["purple", ["purple"]]);
  });
});

describe("a fix", () => {
  const NOW = 1_000_000;
  const stand = (eastM, fix, zones = STREET) =>
    codes(
      chooseByFix(
        zones,
        { ...at(eastM), accuracyM: 5, metresPerSecond: 0, seenAt: NOW, ...fix },
        NOW,
      ),
    );

  test("in a strip or on the pavement beside it is certain, and offers the neighbour too", () => {
    expect(stand(12)).toEqual(["purple", ["purple", "blue"]]);
    expect(stand(-4)).toEqual(["blue", ["blue", "purple"]]);
  });

  test("in the middle of the street is certain of neither side", () => {
    expect(stand(7.5)).toEqual([undefined, ["purple", "blue"]]);
  });

  test.each([
    ["is vague", { accuracyM: 60 }],
    ["is too vague to tell the two sides apart", { accuracyM: 22 }],
    ["is a minute old", { seenAt: NOW - 60_000 }],
    ["was taken at speed a moment ago", { seenAt: NOW - 5000, metresPerSecond: 10 }],
  ])("that %s only offers a choice", (_fault, fix) => {
    expect(stand(12, fix)).toEqual([undefined, ["purple", "blue"]]);
  });

  test("that is vague isn't certain even of a lone zone", () => {
    expect(stand(1, { accuracyM: 80 }, [STREET[0]])).toEqual([undefined, ["blue"]]);
  });

  test("a block away offers the zone without claiming it", () => {
    expect(stand(-50)).toEqual([undefined, ["blue"]]);
  });

  test("at a car park is certain of it, unless it is at the kerb of a zone", () => {
    const zones = [...STREET, carPark("P+R", 100)];
    expect(stand(160, {}, zones)).toEqual(["P+R", ["P+R"]]);
    expect(stand(12, {}, zones)).toEqual(["purple", ["purple", "blue", "P+R"]]);
  });
});
