import fc from "fast-check";
import { expect, test } from "vitest";
import { vatWithin } from "./vat";

test.each([
  [12_100, 21, 2100],
  [6000, 21, 1041],
  [2067, 21, 359],
  [14, 12, 2],
  [1, 21, 0],
  [6000, 0, 0],
  [6000, null, 0],
])("%i haléřů at the rate %s hold %i of VAT", (gross, rate, vat) => {
  expect(vatWithin(gross, rate)).toBe(vat);
});

test("VAT is a whole number within half a haléř of the exact share", () => {
  const amounts = fc.integer({ min: 1, max: 1_000_000_000 });
  fc.assert(
    fc.property(amounts, fc.nat(99), (gross, rate) => {
      const vat = vatWithin(gross, rate);
      expect(Number.isInteger(vat)).toBe(true);
      expect(2 * Math.abs(vat * (100 + rate) - gross * rate)).toBeLessThanOrEqual(100 + rate);
    }),
    { seed: 1 },
  );
});
