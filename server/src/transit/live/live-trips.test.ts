import { pragueInstant } from "@orloj/common";
import { describe, expect, test } from "vitest";
import { tinyTimetable } from "../../../test/support/tiny-feed";
import { finish } from "../steps";
import { liveTripsOf } from "./live-trips";

const timetable = tinyTimetable({
  trips: [
    { trip_id: "day", calls: "A 09:00, B 09:10, C 09:20, A 09:30, D 09:40" },
    { trip_id: "night", calls: "A 24:40, B 24:50" },
    { trip_id: "shuttle", calls: "A 00:00, B 00:30" },
    {
      trip_id: "train",
      calls: [
        ["A", "09:00"],
        ["junction", "09:05", { pickup_type: 1, drop_off_type: 1 }],
        ["B", "09:10"],
      ],
    },
  ],
  frequencies: [{ trip_id: "shuttle", start_time: "09:00", end_time: "10:00", headway_secs: 600 }],
});

const at = (time) => pragueInstant("2027-01-11", time).getTime();
const late = (sequence, delaySec) => ({ sequence, status: "served", departure: { delaySec } });

function liveTrip({ now = "09:05", tripId = "day", trip, ...report }) {
  const full = { trip: { tripId, ...trip }, cancelled: false, calls: [], ...report };
  return finish(liveTripsOf(timetable, [full], at(now)))[0];
}

/** The delay at each call, with ? for unknown. */
const delays = (report) =>
  liveTrip(report)
    .departureDelays.map((delay) => delay ?? "?")
    .join(" ");

describe("a delay", () => {
  test("holds for later calls until the feed says otherwise, and not for earlier ones", () => {
    const calls = [late(2, 120), late(4, 0), { sequence: 5, status: "noData" }];
    expect(delays({ calls })).toBe("? 120 120 0 ?");
  });

  test("carries over a skipped stop and from a timing point", () => {
    const calls = [late(1, 60), { sequence: 2, status: "skipped" }];
    expect(delays({ calls })).toBe("60 60 60 60 60");
    expect(liveTrip({ calls }).skippedCalls).toEqual([1]);
    expect(delays({ tripId: "train", calls: [late(2, 90)] })).toBe("? 90");
  });

  test("may be given for the whole trip, or as a time at a named stop", () => {
    expect(delays({ delaySec: 30 })).toBe("30 30 30 30 30");
    const due = (stopId, time) => ({ stopId, status: "served", arrival: { atMs: at(time) } });
    expect(delays({ calls: [due("C", "09:21"), due("A", "09:33")] })).toBe("? ? 60 180 180");
  });

  test("is never negative before the trip starts, and never wildly so", () => {
    expect(delays({ now: "08:40", calls: [late(1, -1200)] })).toBe("0 0 0 0 0");
    expect(delays({ calls: [late(1, -1200)] })).toBe("? ? ? ? ?");
    expect(delays({ calls: [late(1, -40)] })).toBe("0 -40 -40 -40 -40");
  });

  test("never has a trip reach a stop before it left the last", () => {
    expect(delays({ calls: [late(1, 900), late(2, 0)] })).toBe("900 300 0 0 0");
  });

  test("measured an hour ago is unknown, though a cancellation stands", () => {
    const measuredAtMs = at("08:05");
    expect(delays({ measuredAtMs, delaySec: 60 })).toBe("? ? ? ? ?");
    expect(liveTrip({ measuredAtMs, cancelled: true }).cancelled).toBe(true);
  });
});

describe("a report", () => {
  test.each([
    ["no date", {}],
    ["the service day", { startDate: "2027-01-10", startTime: 24 * 3600 + 2400 }],
    ["the calendar day", { startDate: "2027-01-11", startTime: 2400 }],
  ])("on a night trip with %s means yesterday's service", (_name, trip) => {
    expect(liveTrip({ now: "00:45", tripId: "night", trip }).date).toBe("2027-01-10");
  });

  test("on tomorrow's run leaves today's alone", () => {
    expect(liveTrip({ trip: { startDate: "2027-01-12" } }).date).toBe("2027-01-12");
  });

  test("on a repeated trip means the run that starts at its time", () => {
    const startTime = 9 * 3600 + 1200;
    const { trip } = liveTrip({ now: "09:25", tripId: "shuttle", trip: { startTime } });
    expect(timetable.departure(trip, 0)).toBe(startTime);
  });

  test("on an unknown trip is passed over", () => {
    expect(liveTrip({ tripId: "new" })).toBeUndefined();
  });
});
