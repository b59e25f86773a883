import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { unzipSync, zipSync } from "fflate";
import { describe, expect, test } from "vitest";
import {
  readAlerts,
  readPositions,
  readTripUpdates,
} from "../../src/feeds/gtfs-realtime/read-realtime";
import { readGtfs } from "../../src/feeds/gtfs/read-gtfs";
import { nextDepartures } from "../../src/transit/departures";
import { placeAlert } from "../../src/transit/live/alerts";
import { Fleet } from "../../src/transit/live/fleet";
import { LiveState } from "../../src/transit/live/live-state";
import { liveTripsOf } from "../../src/transit/live/live-trips";
import { finish } from "../../src/transit/steps";
import { packTimetable, unpackTimetable } from "../../src/transit/stored-timetable";
import { Timetable } from "../../src/transit/timetable";
import { cityFile, feedSample } from "../support/real-data";
import { tinyCity } from "../support/tiny-city";

const folder = await tinyCity();

async function imported(path) {
  const stored = await packTimetable(await readGtfs(path, () => undefined));
  return new Timetable(await unpackTimetable(stored));
}

function capture(city, word) {
  const names = readdirSync(feedSample("gtfs-realtime", city));
  return readFileSync(
    feedSample(
      "gtfs-realtime",
      city,
      names.find((name) => name.includes(word)),
    ),
  );
}

const listed = (feed) => ({ ...feed, reports: [...feed.reports] });

function vehiclesOf(timetable, positions, liveState = new LiveState()) {
  const fleet = new Fleet();
  const moment = { timetable, nowMs: positions.madeAtMs };
  finish(fleet.take(positions, moment));
  return fleet.list({}, moment, liveState);
}

test.each(readdirSync(feedSample("gtfs")))("%s imports and has departures", async (name) => {
  const timetable = await imported(feedSample("gtfs", name));
  const [busiest] = timetable.patterns.toSorted((a, b) => b.tripCount - a.tripCount);
  const group = timetable.groups[timetable.stops[busiest.stops[0]].group];
  const sources = { timetable, group, liveState: new LiveState() };
  expect(nextDepartures(sources, Date.parse(`${timetable.validFrom}T12:00Z`), 5)).toHaveLength(5);
});

test("Caltrain's positions and absolute times join its timetable", async () => {
  // Its publisher appends a web page to the zip, so it is zipped afresh.
  writeFileSync(join(folder, "gtfs.zip"), zipSync(unzipSync(capture("caltrain", "zip"))));
  const timetable = await imported(join(folder, "gtfs.zip"));
  const { reports, madeAtMs } = listed(readTripUpdates(capture("caltrain", "updates")));
  const trips = finish(liveTripsOf(timetable, reports, madeAtMs));
  expect(trips).toHaveLength(reports.length);

  trips.forEach(({ date, trip, arrivalDelays }, place) => {
    const { sequence, arrival } = reports[place].calls.at(-1);
    const call = timetable.patternOf(trip).sequences.indexOf(sequence);
    const inMs = (time) => timetable.serviceDay(date).startMs + time * 1000;
    const delay = (arrival.atMs - inMs(timetable.arrival(trip, call))) / 1000;
    const hasStarted = inMs(timetable.departure(trip, 0)) <= madeAtMs;
    expect(arrivalDelays[call]).toBe(hasStarted ? delay : Math.max(delay, 0));
  });

  const positions = listed(readPositions(capture("caltrain", "positions")));
  const vehicles = vehiclesOf(timetable, positions, new LiveState(trips));
  const complete = vehicles.filter(({ headsign, delaySec }) => headsign && delaySec !== undefined);
  expect(complete).toHaveLength(positions.reports.length);
});

describe("Prague's captures, though newer than the timetable", async () => {
  const timetable = await imported(cityFile("gtfs.zip"));

  test("show each vehicle whose line is known", () => {
    const positions = listed(readPositions(capture("prague", "positions")));
    const known = positions.reports.filter(({ trip }) => timetable.findLine(trip.lineId) >= 0);
    expect(known.length).toBeGreaterThan(30);
    const shown = vehiclesOf(timetable, positions).map(({ tripId }) => tripId);
    expect(shown).toEqual(known.map(({ trip }) => trip.tripId));
  });

  test("carry delays without times, which land on no trip of another year", () => {
    const { reports, madeAtMs } = listed(readTripUpdates(capture("prague", "updates")));
    const forecasts = reports.flatMap(({ calls }) =>
      calls.flatMap(({ departure }) => departure ?? []),
    );
    expect(forecasts.length).toBeGreaterThan(1000);
    expect(forecasts.every(({ delaySec, atMs }) => delaySec !== undefined && !atMs)).toBe(true);
    expect(finish(liveTripsOf(timetable, reports, madeAtMs))).toEqual([]);
  });

  test("give alerts with a title and their lines", () => {
    const { reports } = listed(readAlerts(capture("prague", "alerts")));
    const alerts = reports.map((report) => placeAlert(timetable, report).alert);
    expect(alerts.every(({ title }) => title.cs && title.en)).toBe(true);
    expect(alerts.flatMap(({ lineCodes }) => lineCodes)).toContain("117");
  });
});
