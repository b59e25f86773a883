import fc from "fast-check";
import { expect, test } from "vitest";
import { parseDate, parseNumber, parseTime } from "./values";

test("reads numbers exactly as JavaScript does", () => {
  const numeral = fc.string({ unit: fc.constantFrom(..."0123456789.-e"), maxLength: 12 });
  const agrees = fc.property(numeral, (text) => Object.is(parseNumber(text), Number(text)));
  fc.assert(agrees, { seed: 1, numRuns: 5000 });
  expect(parseNumber("50.0871234567890123456789")).toBeCloseTo(50.087123456789, 11);
});

test.each([
  ["7:22:55", 26_575],
  ["07:22:55", 26_575],
  ["33:14:00", 119_640],
  ["7:22", 26_520],
  ["7:22:55 PM", undefined],
  ["7:60:00", undefined],
])("reads the time %s as %s", (text, seconds) => {
  expect(parseTime(text)).toBe(seconds);
});

test.each([
  ["20270111", "2027-01-11"],
  ["2027-01-11", "2027-01-11"],
  ["20280229", "2028-02-29"],
  ["20270229", undefined],
  ["20270431", undefined],
  ["20271301", undefined],
  ["20270100", undefined],
  ["11.01.2027", undefined],
  ["", undefined],
])("reads the date %s as %s", (text, date) => {
  expect(parseDate(text)).toBe(date);
});
