import { expect, test } from "vitest";
import { isValidPlate, normalisePlate, suggestPlate, tidyPlate } from "./plate";

test.each(["1ab 2345", "1AB\u00a02345", " 1ab\t23 45\n", "\u200e1AB\u200b2345"])(
  "%j is the plate 1AB2345",
  (typed) => expect(normalisePlate(typed)).toBe("1AB2345"),
);

test.each(["M-AB 1234", "m–ab·1234"])("a form shows %j as MAB1234", (typed) =>
  expect(tidyPlate(typed)).toBe("MAB1234"),
);

test("a plate is 2 to 10 of A–Z and 0–9", () => {
  expect(["A1", "ABCDE12345"].every(isValidPlate)).toBe(true);
  const typed = ["", "A", "ABCDE123456", "1čb2345", "aß", "1АВ2345"];
  expect(typed.map(tidyPlate).filter(isValidPlate)).toEqual([]);
});

test("a zero is suggested for an O, only in what would then be a Czech plate", () => {
  expect(["1AB2O45", "9SO1OO2", "ELO12AB"].map(suggestPlate)).toEqual([
    "1AB2045",
    "9S01002",
    "EL012AB",
  ]);
  expect(["1AB2045", "MOB1234", "WO12345"].filter(suggestPlate)).toEqual([]);
});
