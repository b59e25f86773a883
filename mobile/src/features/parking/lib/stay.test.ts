import { expect, test } from "vitest";
import { presetsUpTo, refundsNothing, suggestedStayMin } from "./stay";

const NOW = Date.parse("2027-01-11T10:00:00+01:00");
const street = {
  kind: "street",
  clauses: [{ weekdays: [1], fromMin: 480, untilMin: 630, ratePerHourMinor: 4000 }],
};
const byTheDay = { kind: "carPark", priceMinor: 5000, blockMin: 1440, freeMin: 0 };
const byTheMinute = { kind: "carPark", priceMinor: 2000, freeMin: 0 };
const twoHoursFree = { kind: "carPark", priceMinor: 5000, blockMin: 60, freeMin: 120 };

test("a street zone suggests an hour, or its max stay if that is shorter", () => {
  expect(suggestedStayMin(street, 180, NOW)).toBe(60);
  expect(suggestedStayMin(street, 40, NOW)).toBe(30);
});

test("a car park suggests all the time that costs no more than an hour", () => {
  expect(suggestedStayMin(byTheDay, 4320, NOW)).toBe(1440);
  expect(suggestedStayMin(twoHoursFree, 1440, NOW)).toBe(120);
  expect(suggestedStayMin(byTheMinute, 1440, NOW)).toBe(60);
});

test("presets end with the longest stay and never pass it", () => {
  expect(presetsUpTo(45)).toEqual([15, 30, 45]);
  expect(presetsUpTo(1440)).toEqual([60, 120, 240, 1440]);
});

test("the warning that nothing is refunded is for a price that is all due at once", () => {
  expect(refundsNothing(byTheDay, NOW, 15)).toBe(true);
  expect(refundsNothing(byTheDay, NOW, 600)).toBe(true);
  expect(refundsNothing(twoHoursFree, NOW, 120)).toBe(false);
  expect(refundsNothing(twoHoursFree, NOW, 180)).toBe(false);
  expect(refundsNothing(street, NOW, 15)).toBe(false);
});
