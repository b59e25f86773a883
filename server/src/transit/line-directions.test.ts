import { expect, test } from "vitest";
import { serviceOn, tinyTimetable } from "../../test/support/tiny-feed";
import { lineDirections } from "./line-directions";

/** `count` trips along the stops that the letters name. */
const tripsAlong = (letters, count, more = {}) =>
  Array.from({ length: count }, (_, n) => ({
    trip_id: `${letters}${n}`,
    calls: [...letters].map((stop, call) => [stop, `08:0${call}`]),
    ...more,
  }));

function routesOn(date, ...trips) {
  const calendar = [serviceOn("weekdays", "1111100"), serviceOn("saturday", "0000010")];
  const timetable = tinyTimetable({ calendar, trips: trips.flat() });
  return lineDirections(timetable, 0, timetable.serviceDay(date)).map(({ stops }) =>
    stops.map(({ name }) => name).join(""),
  );
}

test("a line is shown whole, though most trips turn back early and one goes further", () => {
  const trips = [tripsAlong("AB", 6), tripsAlong("ABC", 3), tripsAlong("ABCD", 1)];
  const back = tripsAlong("CBA", 1, { direction_id: 1 });
  expect(routesOn("2027-01-11", ...trips, back)).toEqual(["ABC", "CBA"]);
});

test("exceptional trips don't shape a line", () => {
  const toDepot = tripsAlong("ABXY", 5, { exceptional: 1 });
  expect(routesOn("2027-01-11", tripsAlong("ABC", 1), toDepot)).toEqual(["ABC"]);
});

test("a diversion shows on its day, and a resting line shows its usual route", () => {
  const usual = tripsAlong("ABC", 9, { service_id: "weekdays" });
  const diverted = tripsAlong("AXC", 1, { service_id: "saturday" });
  expect(routesOn("2027-01-16", usual, diverted)).toEqual(["AXC"]);
  expect(routesOn("2027-01-17", usual, diverted)).toEqual(["ABC"]);
});
