import { expect, test } from "vitest";
import { tinyTimetable } from "../../../test/support/tiny-feed";
import { finish } from "../steps";
import { Fleet } from "./fleet";
import { LiveState } from "./live-state";

const tripIds = ["first", "second"];
const moment = {
  timetable: tinyTimetable({
    trips: tripIds.map((trip_id) => ({ trip_id, calls: "A 09:00, B 09:10" })),
  }),
  nowMs: Date.parse("2027-01-11T09:05+01:00"),
};
const allAt = (lat) => tripIds.map((tripId) => ({ trip: { tripId }, lat, lon: 14.4 }));
const latitudesOf = (fleet) => fleet.list({}, moment, new LiveState()).map(({ lat }) => lat);

test("a feed that breaks off halfway moves no vehicle", () => {
  const fleet = new Fleet();
  finish(fleet.take({ reports: allAt(50.1) }, moment));

  function* breakingOff() {
    yield allAt(50.2)[0];
    throw new Error("Broken");
  }
  expect(() => finish(fleet.take({ reports: breakingOff() }, moment))).toThrow("Broken");
  expect(latitudesOf(fleet)).toEqual([50.1, 50.1]);
});
