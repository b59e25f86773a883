import { pragueInstant } from "@orloj/common";
import { expect, test } from "vitest";
import { parkingOptions } from "./parking-options";

const daytime = (crowns) => ({
  kind: "street",
  clauses: [
    { weekdays: [1, 2, 3, 4, 5], fromMin: 480, untilMin: 1200, ratePerHourMinor: crowns * 100 },
  ],
});
const BY_THE_DAY = { kind: "carPark", priceMinor: 10_000, blockMin: 1440, freeMin: 0 };

const ZONES = [
  { code: "unpriced", type: "residential", tariff: null, maxStayMin: 60 },
  { code: "blue", type: "residential", tariff: daytime(10), maxStayMin: 60 },
  { code: "purple", type: "mixed", tariff: daytime(60), maxStayMin: 1440 },
  { code: "blue again", type: "residential", tariff: daytime(10), maxStayMin: 60 },
  { code: "P+R 1", type: "pr", tariff: BY_THE_DAY, maxStayMin: 1440 },
  { code: "P+R 2", type: "pr", tariff: BY_THE_DAY, maxStayMin: 1440 },
].map((zone, index) => ({ ...zone, distanceM: 100 * index }));

const optionsAt = (time, stayMin, order = "nearest") =>
  parkingOptions(ZONES, { stayMin, order, now: pragueInstant("2027-01-11", time).getTime() });
const codesOf = (options) => options.map(({ zone }) => zone.code);

test("alike street zones fold under the nearest, and car parks never do", () => {
  const options = optionsAt("10:00");
  expect(codesOf(options)).toEqual(["unpriced", "blue", "purple", "P+R 1", "P+R 2"]);
  expect(options[1].alike).toMatchObject([{ code: "blue again" }]);
});

test("by price, a max stay that is too short and then an unknown price come last", () => {
  const options = optionsAt("10:00", 120, "cheapest");
  expect(codesOf(options)).toEqual(["P+R 1", "P+R 2", "purple", "blue", "unpriced"]);
  expect(options.map(({ totalMinor }) => totalMinor)).toEqual([
    10_000,
    10_000,
    12_000,
    2000,
    undefined,
  ]);
});

test("free time before or after the paid hours doesn't count against the max stay", () => {
  const blueAt = (time) => optionsAt(time, 180)[1];
  expect(blueAt("19:00")).toMatchObject({ tooShort: false, totalMinor: 1000, freeNow: false });
  expect(blueAt("06:00")).toMatchObject({ tooShort: false, totalMinor: 1000, freeNow: true });
  expect(blueAt("06:15")).toMatchObject({ tooShort: true });
});
