import { addDays, inPrague, pragueInstant } from "@orloj/common";
import { expect, test } from "vitest";
import { serviceOn, tinyTimetable } from "../../test/support/tiny-feed";
import { boardJson } from "./board-json";
import { departuresBetween, nextDepartures } from "./departures";
import { LiveState } from "./live/live-state";

const calendar = [
  serviceOn("monday", "1000000"),
  serviceOn("tuesday", "0100000"),
  serviceOn("friday", "0000100"),
  serviceOn("weekdays", "1111100"),
  serviceOn("sunday", "0000001"),
];

function boardAt(stopId, feed) {
  const timetable = tinyTimetable({ calendar, ...feed });
  const sources = { timetable, liveState: new LiveState(), group: timetable.findGroup(stopId) };
  const written = (departures) =>
    JSON.parse(boardJson({ stopId, stop: {}, departures })).departures;
  const midnight = (date) => pragueInstant(date).getTime();
  return {
    on: (date) => written(departuresBetween(sources, midnight(date), midnight(addDays(date, 1)))),
    next: (date, time) => written(nextDepartures(sources, pragueInstant(date, time).getTime(), 5)),
  };
}

const times = (departures) =>
  departures.map(({ departAt }) => inPrague(departAt).format("ddd HH:mm"));

test("a Friday trip at 24:40 leaves on Saturday at 00:40", () => {
  const board = boardAt("A", {
    trips: [{ trip_id: "t", service_id: "friday", calls: "A 24:40:00, B 24:50:00" }],
  });
  expect(times(board.next("2027-01-16", "00:20"))).toEqual(["Sat 00:40"]);
  expect(times(board.on("2027-01-16"))).toEqual(["Sat 00:40"]);
  expect(board.on("2027-01-15")).toEqual([]);
});

test("Tuesday's 04:35 comes before Monday's 28:50", () => {
  const board = boardAt("A", {
    trips: [
      { trip_id: "night", service_id: "monday", calls: "A 28:50:00, B 29:00:00" },
      { trip_id: "early", service_id: "tuesday", calls: "A 4:35:00, B 4:45:00" },
      { trip_id: "late", service_id: "tuesday", calls: "A 10:00:00, B 10:10:00" },
    ],
  });
  expect(times(board.on("2027-01-12"))).toEqual(["Tue 04:35", "Tue 04:50", "Tue 10:00"]);
});

test("06:30 is 06:30 on both days when the clocks change", () => {
  const board = boardAt("A", { trips: [{ trip_id: "t", calls: "A 06:30, B 06:40" }] });
  expect(board.on("2027-03-28")).toMatchObject([{ departAt: "2027-03-28T04:30:00.000Z" }]);
  expect(board.on("2027-10-31")).toMatchObject([{ departAt: "2027-10-31T05:30:00.000Z" }]);
});

test("the short day of spring starts on its eve, as GTFS counts from noon minus 12 hours", () => {
  const board = boardAt("A", {
    trips: [{ trip_id: "t", service_id: "sunday", calls: "A 00:30, B 00:40" }],
  });
  expect(times(board.on("2027-03-27"))).toEqual(["Sat 23:30"]);
});

test("a holiday has Sunday's trips and not the weekday's", () => {
  const board = boardAt("A", {
    calendar_dates: [
      { service_id: "weekdays", date: "20271028", exception_type: 2 },
      { service_id: "sunday", date: "20271028", exception_type: 1 },
    ],
    trips: [
      { trip_id: "work", service_id: "weekdays", calls: "A 07:00, B 07:10" },
      { trip_id: "rest", service_id: "sunday", calls: "A 09:00, B 09:10" },
    ],
  });
  expect(board.on("2027-10-27")).toMatchObject([{ tripId: "work" }]);
  expect(board.on("2027-10-28")).toMatchObject([{ tripId: "rest" }]);
});

test("the next departures reach past midnight into tomorrow's service", () => {
  const board = boardAt("A", {
    trips: ["23:50", "00:00", "05:00"].map((time) => ({
      trip_id: time,
      calls: `A ${time}, B ${time}`,
    })),
  });
  const coming = times(board.next("2027-01-11", "23:45"));
  expect(coming).toEqual(["Mon 23:50", "Tue 00:00", "Tue 05:00"]);
  expect(times(board.on("2027-01-11"))).toEqual(["Mon 00:00", "Mon 05:00", "Mon 23:50"]);
});

test("a request stop has departures; a last stop, a set-down and a timing point have none", () => {
  const calls = [
    ["first", "08:00"],
    ["request", "08:01", { pickup_type: 3, drop_off_type: 3 }],
    ["timing", "08:02", { pickup_type: 1, drop_off_type: 1 }],
    ["setDown", "08:03", { pickup_type: 1 }],
    ["last", "08:04"],
  ];
  const feed = { trips: [{ trip_id: "t", calls }] };
  expect(calls.map(([id]) => boardAt(id, feed).on("2027-01-11").length)).toEqual([1, 1, 0, 0, 0]);
  expect(tinyTimetable(feed).groups.map(({ name }) => name)).not.toContain("timing");
});

test("a loop leaves its stop twice, each time under that call's headsign", () => {
  const calls = [
    ["A", "08:00", { stop_headsign: 'Škola "U lípy" \\' }],
    ["B", "08:05"],
    ["A", "08:10"],
    ["C", "08:15"],
  ];
  const board = boardAt("A", { trips: [{ trip_id: 't"', trip_headsign: "Nádraží", calls }] });
  expect(board.on("2027-01-11")).toMatchObject([
    { tripId: 't"', headsign: 'Škola "U lípy" \\' },
    { tripId: 't"', headsign: "Nádraží" },
  ]);
});
