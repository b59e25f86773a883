import { CITY_CENTRE } from "@orloj/common";
import { expect, test } from "vitest";
import { readText } from "../../src/feeds/city/city-file";
import { readPlaces } from "../../src/feeds/city/places";
import { addressSource } from "../../src/search/address-source";
import { listedSource } from "../../src/search/sources";
import { suggest } from "../../src/search/suggest";
import { cityFile } from "../support/real-data";

const list = readPlaces(await readText(cityFile("places.csv")));
const sources = [listedSource(list), addressSource(list.streets)];
const namesFor = (typed, near = CITY_CENTRE) =>
  suggest(sources, { typed, near, limit: 10 }).map(({ name }) => name);
const unfound = (places) =>
  places.filter(
    (place) =>
      !namesFor(place.name, place).some((name) => name.toLowerCase() === place.name.toLowerCase()),
  );

test("every row is read", () => {
  expect([list.places.length, list.addressCount]).toEqual([8329 + 8070, 134_670]);
});

test.each([
  ["andel", "Anděl"],
  ["MUSTEK", "Můstek"],
  ["mustk", "Můstek"],
  ["ip pavlova", "I. P. Pavlova"],
  ["nam miru", "Náměstí Míru"],
  ["Charles Bridge", "Karlův most"],
  ["wenceslas", "Václavské náměstí"],
  ["Kulaťák", "Vítězné náměstí"],
  ["vinohradska 12", "Vinohradská 1409/12"],
  ["Vinohradská 1409/12, 120 00 Praha 2", "Vinohradská 1409/12"],
])("%j finds %s first", (typed, name) => {
  expect(namesFor(typed)[0]).toBe(name);
});

test("every place is suggested for its own name, typed beside it", () => {
  expect(unfound(list.places)).toEqual([]);
});

test("so is a house in every street", () => {
  const houses = list.streets.map(({ street, houses }) => {
    const [[numbers, lat, lon]] = JSON.parse(houses);
    return { name: `${street} ${numbers}`, lat, lon };
  });
  expect(unfound(houses)).toEqual([]);
});
