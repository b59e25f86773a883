import { expect, test } from "vitest";
import { isValidCardNumber, isValidDic, isValidIco, normaliseDic, normaliseIco } from "./rules";

test("exactly one check digit completes an IČO, whatever the remainder", () => {
  // The weighted sums leave remainders of 2, 0, 1 and 10.
  for (const ico of ["12345679", "00000141", "00000060", "00000051"]) {
    const candidates = Array.from({ length: 10 }, (_, digit) => ico.slice(0, 7) + digit);
    expect(candidates.filter(isValidIco)).toEqual([ico]);
  }
});

test("an IČO may be typed in groups and without its leading zeros", () => {
  expect(normaliseIco("64 581")).toBe("00064581");
  expect(["64 581", "", "CZ064581", "123456790"].map(isValidIco)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test("a DIČ is CZ and eight to ten digits, however it is typed", () => {
  expect(["cz 123 45 679", "12345679"].map(normaliseDic)).toEqual(["CZ12345679", "CZ12345679"]);
  expect(["CZ7801011234", "CZ1234567", "SK12345679"].map(isValidDic)).toEqual([true, false, false]);
});

test("a card number may hold spaces and hyphens, but no letters", () => {
  expect(
    ["7002\u00a01234-5678 1234", "7002 1234 5678 123O", "7002"].map(isValidCardNumber),
  ).toEqual([true, false, false]);
});
