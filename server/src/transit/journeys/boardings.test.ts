import { expect, test } from "vitest";
import { Boardings } from "./boardings";

const FIELDS = ["dayIndex", "trip", "call", "knownFrom", "before", "leftAt", "staysAboard"];

test("keeps every boarding of a search through the whole region", () => {
  const boardings = new Boardings();
  const given = Array.from({ length: 5000 }, (_, n) => [
    n % 3,
    7 * n,
    n % 40,
    -1 - n,
    n - 1,
    n % 9,
    n % 2 === 0,
  ]);
  const numbers = given.map((fields) => boardings.add(...fields));
  expect(numbers.map((boarding) => FIELDS.map((field) => boardings[field](boarding)))).toEqual(
    given,
  );
});
