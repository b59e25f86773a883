import { CITY_CENTRE, METRES_PER_DEGREE_LAT } from "@orloj/common";
import { expect, test } from "vitest";
import { looksAt } from "./vehicle-looks";

const north = (metres) => ({
  ...CITY_CENTRE,
  lat: CITY_CENTRE.lat + metres / METRES_PER_DEGREE_LAT,
});

test("of two trams at one stop only one shows its number, until the map parts them", () => {
  const trams = [0, 10, 200].map(north);
  expect(looksAt(16, trams, "numbered")).toEqual(["numbered", "dot", "numbered"]);
  expect(looksAt(18, trams, "numbered")).toEqual(["numbered", "numbered", "numbered"]);
});

test("from far out the day's traffic is dots, while the night's few keep their numbers", () => {
  const fleet = (count) => Array.from({ length: count }, (_, index) => north(index * 400));
  expect(new Set(looksAt(12, fleet(100), "numbered"))).toEqual(new Set(["dot"]));
  expect(new Set(looksAt(12, fleet(20), "numbered"))).toEqual(new Set(["numbered"]));
});
