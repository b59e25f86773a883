import { METRES_PER_DEGREE_LAT } from "@orloj/common";
import { expect, test } from "vitest";
import { isMissed, planWayBack, rideDeadline } from "./way-back";

const at = (time) => Date.parse(`2027-01-11T${time}:00+01:00`);
const north = (metres) => ({ lat: 50 + metres / METRES_PER_DEGREE_LAT, lon: 14 });
const from = (metres) => ({
  driver: north(metres),
  car: north(0),
  zone: north(100),
  endAt: at("12:00"),
});
const journey = (time, mode) => ({
  departAt: new Date(at(time)).toISOString(),
  sections: [{ mode }],
});

test("a short way is walked, with two minutes to spare", () => {
  expect(rideDeadline(from(290))).toBeUndefined();
  expect(planWayBack(from(290))).toMatchObject({ isAtTheCar: false, leaveAt: at("11:53") });
});

test("a ride has to leave time for the walk from the zone to the car", () => {
  expect(rideDeadline(from(2990))).toBe(at("11:56"));
});

test("the last ride that is in time sets the time to leave", () => {
  const journeys = [journey("11:30", "tram"), journey("11:38", "metro"), journey("11:40", "walk")];
  expect(planWayBack(from(2990), journeys)).toMatchObject({
    ride: journeys[1],
    leaveAt: at("11:38"),
  });
});

test("a ride that leaves before the walk would isn't offered", () => {
  const way = planWayBack(from(890), [journey("11:30", "bus")]);
  expect(way).toMatchObject({ ride: undefined, leaveAt: at("11:43") });
});

test("a ride is missed only once its first vehicle has left, late as it may be", () => {
  const tram = { mode: "tram", departAt: new Date(at("11:35")).toISOString(), delaySec: 120 };
  const ride = { ...journey("11:30"), sections: [{ mode: "walk" }, tram] };
  expect(isMissed(ride, at("11:36"))).toBe(false);
  expect(isMissed(ride, at("11:38"))).toBe(true);
});
