import { METRES_PER_DEGREE_LAT } from "@orloj/common";
import { expect, test } from "vitest";
import { circlesAround, zoneToRemindOf } from "./arrival-rules";

const MINUTE = 60_000;
const MONDAY_TEN = Date.parse("2027-01-11T10:00:00+01:00");
const daytime = {
  kind: "street",
  clauses: [{ weekdays: [1, 2, 3, 4, 5], fromMin: 480, untilMin: 1200, ratePerHourMinor: 4000 }],
};

const zoneAt = (northM, facts = {}) => ({
  code: `Z${northM}`,
  lat: 50 + northM / METRES_PER_DEGREE_LAT,
  lon: 14.4,
  distanceM: 0,
  tariff: daytime,
  maxStayMin: 60,
  ...facts,
});
const fresh = { parkedUntil: 0, muted: [] };

test("reminds in a paid zone's hours", () => {
  expect(zoneToRemindOf([zoneAt(0)], fresh, MONDAY_TEN).code).toBe("Z0");
});

test.each([
  ["outside the paid hours", [zoneAt(0)], fresh, MONDAY_TEN + 11 * 60 * MINUTE],
  ["far from any zone", [zoneAt(0, { distanceM: 400 })], fresh, MONDAY_TEN],
  ["where the price is unknown", [zoneAt(0, { tariff: null })], fresh, MONDAY_TEN],
  [
    "in a free car park",
    [zoneAt(0, { tariff: { kind: "carPark", priceMinor: 0, freeMin: 0 } })],
    fresh,
    MONDAY_TEN,
  ],
  ["while a session runs", [zoneAt(0)], { ...fresh, parkedUntil: MONDAY_TEN + MINUTE }, MONDAY_TEN],
  [
    "in the street next to a muted one",
    [zoneAt(150)],
    { ...fresh, muted: [zoneAt(0)] },
    MONDAY_TEN,
  ],
])("stays quiet %s", (_when, zones, memory, now) => {
  expect(zoneToRemindOf(zones, memory, now)).toBeUndefined();
});

test("a tram ride across 30 zones reminds once, and the next day's ride again", () => {
  const memory = { ...fresh };
  const remindersOnRide = (leavingAt) =>
    Array.from({ length: 30 }, (_, stop) => {
      const at = leavingAt + stop * 2 * MINUTE;
      const zone = zoneToRemindOf([zoneAt(stop * 400)], memory, at);
      if (zone) memory.lastReminder = { zone, at };
      return zone;
    }).filter(Boolean);
  expect(remindersOnRide(MONDAY_TEN)).toHaveLength(1);
  expect(remindersOnRide(MONDAY_TEN + 24 * 60 * MINUTE)).toHaveLength(1);
});

test("a dense district fits in 20 circles, with every zone inside the outer one watched", () => {
  const zones = Array.from({ length: 300 }, (_, index) =>
    zoneAt(index * 10, { distanceM: index * 10 }),
  );
  const [edge, ...circles] = circlesAround(zones[0], zones);
  expect(circles).toHaveLength(19);
  for (const zone of zones.filter(({ distanceM }) => distanceM < edge.radiusM)) {
    expect(
      circles.some(
        ({ lat, radiusM }) => Math.abs(lat - zone.lat) * METRES_PER_DEGREE_LAT <= radiusM,
      ),
    ).toBe(true);
  }
});
