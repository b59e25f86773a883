import { expect, test } from "vitest";
import { joinPages, timeBeyond } from "./journey-pages";
import { findTrouble, withStatuses } from "./live-journey";

const at = (time) => `2027-01-11T${time.padEnd(8, ":00")}.000Z`;
const walk = (from, until) => ({ mode: "walk", departAt: at(from), arriveAt: at(until) });
const ride = (from, until, more) => ({ ...walk(from, until), mode: "tram", tripId: from, ...more });
const journeyOf = (...sections) => ({
  departAt: sections[0].departAt,
  arriveAt: sections.at(-1).arriveAt,
  sections,
});

const planned = journeyOf(
  walk("10:01", "10:06"),
  ride("10:05", "10:15", { delaySec: 60, arrivalDelaySec: 60 }),
  walk("10:16", "10:18"),
  ride("10:20", "10:30"),
  walk("10:30", "10:33"),
);
const late = (minutes) => ({ delaySec: minutes * 60, arrivalDelaySec: minutes * 60 });

test("a journey stays as planned until there is news", () => {
  expect(withStatuses(planned, [undefined, undefined])).toMatchObject(planned);
});

test("the walks and the whole journey move with the delays", () => {
  const journey = withStatuses(planned, [late(2), late(4)]);
  expect(journey).toMatchObject({ departAt: at("10:02"), arriveAt: at("10:37"), durationMin: 35 });
  expect(journey.sections[2]).toEqual(walk("10:17", "10:19"));
  expect(findTrouble(journey)).toBeUndefined();
});

test("a delay that breaks a change, or a cancellation, is trouble", () => {
  const troubleWith = (...statuses) => findTrouble(withStatuses(planned, statuses));
  expect(troubleWith(late(4), {})).toMatchObject({ kind: "missed", ride: { tripId: "10:20" } });
  expect(troubleWith({ disruption: "cancelled" }, {})).toMatchObject({ kind: "cancelled" });
});

test("further options begin just beyond the last ride, and none is listed twice", () => {
  const onFoot = journeyOf(walk("10:00", "10:20"));
  const next = journeyOf(ride("10:40", "10:50"));
  expect(timeBeyond([onFoot, planned], {})).toEqual({ departAt: at("10:01:01") });
  expect(timeBeyond([planned, next], { arriveBy: at("11:00") })).toEqual({
    arriveBy: at("10:32:59"),
  });
  expect(timeBeyond([onFoot], {})).toBeUndefined();

  const pages = [
    [onFoot, planned],
    [journeyOf(walk("10:02", "10:22")), planned, next],
  ];
  expect(joinPages(pages, {})).toEqual([onFoot, planned, next]);
  expect(joinPages([[planned, next]], { arriveBy: at("11:00") })).toEqual([next, planned]);
});
