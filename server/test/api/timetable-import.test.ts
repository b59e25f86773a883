import express from "express";
import { afterAll, expect, test } from "vitest";
import { listen } from "../../../dev/listen";
import { REFRESH_TIMETABLE } from "../../src/services/timetable-refresh.service";
import { backendForFile } from "../support/backend-for-file";
import { tinyCity } from "../support/tiny-city";
import { serviceOn, tinyFeedZip } from "../support/tiny-feed";

const feedOfLine = (route_id, more = {}) =>
  tinyFeedZip({ trips: [{ trip_id: "t", route_id, calls: "A 10:30, B 10:40" }], ...more });

let published = feedOfLine("22");
const publisher = await listen(
  express().get("/gtfs.zip", (request, response) => {
    if (request.get("X-Key") === "secret") response.end(published);
    else response.sendStatus(401);
  }),
);
afterAll(() => publisher.close());

const reports = [];
const backend = await backendForFile({
  cityData: await tinyCity(),
  environment: { TIMETABLE_FEED: `${publisher.url}/gtfs.zip | X-Key: secret` },
  report: (line) => reports.push(line),
});
const { timetableRefreshService, feedHealthService, jobQueue } = backend.server.cradle;

const get = async (path) => (await backend.guest.get(path)).body;
const eventually = (ask) => expect.poll(ask, { timeout: 60_000 });
const servesLine = (code) => eventually(() => get("/lines")).toMatchObject([{ code }]);

function refreshWith(zip) {
  published = zip;
  return timetableRefreshService.refresh({ report: () => undefined });
}

test("a server without a timetable fetches one by itself, with the feed's key", async () => {
  await servesLine("22");
});

test("a new timetable is served without a restart, and delays stay with their trips", async () => {
  const updates = [{ id: "t", tripUpdate: { trip: { tripId: "t" }, delay: 120 } }];
  await backend.standIns.transitFeeds.publish({ updates, madeAt: backend.clock.now() });
  const trips = [
    { trip_id: "earlier", route_id: "9", calls: "A 10:10, B 10:20" },
    { trip_id: "t", route_id: "9", calls: "A 10:30, B 10:40" },
  ];
  await refreshWith(tinyFeedZip({ trips }));
  await servesLine("9");
  const { departures } = await get("/stops/A/timetable");
  expect(departures.map(({ delaySec }) => delaySec)).toEqual([undefined, 120]);
});

test("a broken feed leaves the last good timetable, and the operator learns why", async () => {
  await refreshWith(feedOfLine("17"));
  published = feedOfLine("18", { stops: [{ stop_id: "A", stop_lat: 500 }] });
  await jobQueue.enqueue(backend.db, REFRESH_TIMETABLE, {});
  await timetableRefreshService.runDue(new AbortController().signal);

  const failure = 'stops.txt, line 2: stop_lat "500" must be a number from -90 to 90';
  await eventually(() => feedHealthService.list()).toContainEqual(
    expect.objectContaining({ name: "timetable feed", failure: expect.stringContaining(failure) }),
  );
  await servesLine("17");
});

test("in development, an expired timetable moves by whole weeks and keeps last night", async () => {
  const fortnight = { start_date: "20241118", end_date: "20241201" };
  await refreshWith(
    tinyFeedZip({
      calendar: [{ ...serviceOn("daily", "0000001"), ...fortnight }],
      trips: [{ trip_id: "sunday night", calls: "A 25:00, B 25:10" }],
    }),
  );
  await eventually(() => get("/stops/A/timetable")).toMatchObject({
    validFrom: "2027-01-04",
    validUntil: "2027-01-17",
    departures: [{ departAt: "2027-01-11T00:00:00.000Z" }],
  });
  expect(reports.at(-1)).toContain("moved forward by 111 weeks");

  await backend.clock.moveTo(new Date("2024-11-20T12:00Z"));
  await eventually(() => get("/stops/A/timetable")).toMatchObject({ validFrom: "2024-11-18" });
});
