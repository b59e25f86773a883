import { expect, test } from "vitest";
import { dayOpenedBy, toRow, upcomingRows } from "./board";
import { packTimetable, scheduledRows } from "./packed-timetable";

const at = (time) => `2027-01-11T${time}:00+01:00`;
const tram = (time, live = {}) => ({
  tripId: time,
  stopId: "A",
  lineId: "L22",
  lineCode: "22",
  mode: "tram",
  colour: "#7a0603",
  headsign: "Bílá Hora",
  lowFloor: true,
  departAt: at(time),
  ...live,
});
const day = scheduledRows(
  packTimetable({ departures: ["08:50", "09:00", "09:04", "09:10"].map((time) => tram(time)) }),
);
const timesOf = (rows) => rows.map((row) => row.at);
const instants = (...times) => times.map((time) => Date.parse(at(time)));

test("a kept timetable stores each service once and no live data", () => {
  const packed = packTimetable({
    departures: [tram("09:00", { delaySec: 360 }), tram("09:10", { disruption: "cancelled" })],
  });
  expect(packed.services).toHaveLength(1);
  expect(scheduledRows(packed)).toEqual([toRow(tram("09:00")), toRow(tram("09:10"))]);
});

test("the timetable carries on where the live board ends, repeating nothing", () => {
  const live = [tram("09:04"), tram("09:00", { delaySec: 360 })].map(toRow);
  expect(timesOf(upcomingRows(live, day, Date.parse(at("09:02"))))).toEqual(
    instants("09:04", "09:00", "09:10"),
  );
});

test("without a live board, the timetable is shown from now", () => {
  expect(timesOf(upcomingRows([], day, Date.parse(at("09:02"))))).toEqual(
    instants("09:04", "09:10"),
  );
});

test("the first departure after Prague's midnight opens a day, also when it is only late", () => {
  const now = Date.parse(at("22:50"));
  const [last, late] = [tram("23:55"), tram("23:58", { delaySec: 180 })].map(toRow);
  expect(dayOpenedBy(last, undefined, now)).toBeUndefined();
  expect(dayOpenedBy(late, last, now)).toBe("2027-01-12");
  expect(dayOpenedBy(late, undefined, now)).toBe("2027-01-12");
  expect(dayOpenedBy(late, late, now)).toBeUndefined();
});
