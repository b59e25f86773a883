import { addDays, distanceM } from "@orloj/common";
import fc from "fast-check";
import { expect, test } from "vitest";
import { backendForFile } from "../support/backend-for-file";
import { cityFile } from "../support/real-data";
import { naiveFeed } from "./naive-feed";

// Before any feed's end, so that the timetable keeps its own dates.
const backend = await backendForFile({ cityData: cityFile(), now: new Date("2020-01-01T12:00Z") });
const timetable = backend.server.cradle.timetableService.current;

const get = async (path) => (await backend.guest.get(path)).body;

test("200 random stop-days match a naive reading of the feed", async () => {
  const feed = naiveFeed(cityFile("gtfs.zip"));
  const platforms = feed.stops.filter((stop) => stop.location_type === "0" && stop.asw_node_id);
  const anyStop = fc.oneof(
    fc.constantFrom(...platforms),
    fc.constantFrom(...platforms.filter((stop) => stop.zone_id === "P")),
    fc.constantFrom(...platforms.filter((stop) => stop.parent_station || stop.asw_stop_id > 300)),
  );
  const anyDay = fc.nat(timetable.data.lastDay - timetable.data.firstDay);
  const cases = fc
    .sample(fc.noBias(fc.tuple(anyStop, anyDay)), { numRuns: 200, seed: 4 })
    .map(([{ stop_id, stop_name, asw_node_id }, day]) => ({
      id: stop_id,
      date: addDays(timetable.validFrom, day),
      siblings: platforms
        .filter((other) => other.asw_node_id === asw_node_id && other.stop_name === stop_name)
        .map((other) => other.stop_id),
    }));
  const naiveBoard = feed.boardsOf(cases.flatMap(({ siblings }) => siblings));

  let compared = 0;
  for (const { id, date, siblings } of cases) {
    const { departures } = await get(`/stops/${id}/timetable?date=${date}`);
    const times = departures.map(({ departAt }) => departAt);
    const rows = departures.map(({ departAt, tripId, stopId, lineCode, headsign }) =>
      [departAt, tripId, stopId, lineCode, headsign].join(" "),
    );
    expect(rows.sort(), `${id} on ${date}`).toEqual(naiveBoard(siblings, date).sort());
    expect(times).toEqual(times.toSorted());
    compared += rows.length;
  }
  expect(compared).toBeGreaterThan(20_000);
});

test("no rail timing point passes for a stop", () => {
  expect(timetable.stops.filter(({ id }) => id.startsWith("T"))).toEqual([]);
});

test("every line opens, and nearly every call lies on its shape", async () => {
  for (const { id } of await get("/lines")) {
    const { directions } = await get(`/lines/${id}`);
    expect(directions[0].stops.length, id).toBeGreaterThan(1);
  }
  const gaps = timetable.patterns.flatMap(({ stops, shape: { points, callPoints } }) =>
    Array.from(callPoints, (point, call) =>
      distanceM(timetable.stops[stops[call]], {
        lon: points[2 * point],
        lat: points[2 * point + 1],
      }),
    ),
  );
  expect(gaps.filter((gap) => gap > 100).length / gaps.length).toBeLessThan(0.001);
});

test("the simulated feeds put the whole city's vehicles on the map", async () => {
  await backend.clock.moveTo(new Date(`${addDays(timetable.validFrom, 1)}T14:00Z`));
  await backend.standIns.transitFeeds.publish();
  const vehicles = await get("/live");
  expect(vehicles.length).toBeGreaterThan(500);
  expect(vehicles.filter(({ headsign }) => headsign === "")).toEqual([]);
});
