import { expect, test } from "vitest";
import { normaliseZoneCode } from "./zone-code";

test.each([
  ["p4 0108", "P4-0108"],
  [" P 4 – 0108 ", "P4-0108"],
  ["p100314", "P10-0314"],
  ["p10314", "P1-0314"],
  ["p4 108", "p4 108"],
  ["p10 314", "p10 314"],
  [" P+R Zličín 1", "P+R Zličín 1"],
])("the code %j is read as %j", (typed, code) => {
  expect(normaliseZoneCode(typed)).toBe(code);
});
