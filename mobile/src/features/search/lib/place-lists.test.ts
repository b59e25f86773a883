import { expect, test } from "vitest";
import { knownFirst } from "./place-lists";

const [bridge, square, house] = ["Karlův most", "Karlovo náměstí", "Karlova 120"].map((name) => ({
  name,
  lat: 50,
  lon: 14,
}));

test("a recent place that matches comes first, and only once", () => {
  expect(knownFirst("karl", [bridge], [square, { ...bridge }])).toEqual([bridge, square]);
  expect(knownFirst("karlovo", [bridge], [square])).toEqual([square]);
});

test("a recent place isn't put first for part of its number", () => {
  expect(knownFirst("karlova 12", [house], [])).toEqual([]);
});
