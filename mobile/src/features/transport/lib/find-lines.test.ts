import { expect, test } from "vitest";
import { findLines } from "./find-lines";

const lines = [
  { code: "220", name: "Poliklinika – Sídliště" },
  { code: "22", name: "Bílá Hora – Nádraží Hostivař" },
  { code: "B", name: "Zličín – Černý Most" },
];
const codes = (found) => found.map(({ code }) => code);

test("the line with exactly the typed code comes first", () => {
  expect(codes(findLines(lines, "22").byCode)).toEqual(["22", "220"]);
});

test("a line is found by its termini without diacritics", () => {
  expect(codes(findLines(lines, "CERNY mo").byName)).toEqual(["B"]);
});
