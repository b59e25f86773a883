import { addMinutes } from "@orloj/common";
import { beforeEach, describe, expect, test } from "vitest";
import { backendForFile } from "../support/backend-for-file";
import { tinyCity } from "../support/tiny-city";

const now = new Date("2027-01-11T09:02:00+01:00");
const backend = await backendForFile({
  now,
  cityData: await tinyCity({
    routes: [{ route_id: "22" }, { route_id: "135", route_type: 3 }],
    trips: [
      {
        trip_id: "first",
        route_id: "22",
        wheelchair_accessible: 1,
        calls: "A 08:55, B 09:00, C 09:10",
      },
      { trip_id: "second", route_id: "22", calls: "A 08:59, B 09:04, C 09:14" },
      { trip_id: "return", route_id: "22", calls: "C 09:30, A 09:45" },
      { trip_id: "bus", route_id: "135", calls: "D 09:00, E 09:20" },
      { trip_id: "out", route_id: "135", block_id: "1", calls: "F 08:40, G 09:00" },
      { trip_id: "on", route_id: "135", block_id: "1", calls: "G 09:00, H 09:20" },
    ],
  }),
});
const { publish } = backend.standIns.transitFeeds;
beforeEach(async () => {
  // An empty feed from earlier makes the server forget what the last test's feeds listed.
  await backend.clock.moveTo(addMinutes(now, -60));
  await publish({});
  await backend.clock.moveTo(now);
});

const CANCELLED = 3;
const DUPLICATED = 6;
const SKIPPED = 1;

const get = async (path) => (await backend.guest.get(path)).body;
const secondsAgo = (seconds) => Math.floor(backend.clock.now() / 1000) - seconds;
const nextAtB = async () => (await get("/stops/B/departures?limit=2")).departures;

const update = (tripId, stopTimeUpdate, trip = {}) => ({
  id: tripId,
  tripUpdate: { trip: { tripId, ...trip }, stopTimeUpdate },
});
const late = (tripId, delay) => update(tripId, [{ stopSequence: 1, departure: { delay } }]);

const position = (tripId, { id = tripId, latitude = 50.1, ageSec = 0, routeId } = {}) => ({
  id: tripId,
  vehicle: {
    trip: { tripId, routeId },
    vehicle: { id },
    position: { latitude, longitude: 14.4, bearing: 90 },
    timestamp: secondsAgo(ageSec),
  },
});

describe("a board", () => {
  test("still lists a tram due at 09:00 and six minutes late, after one due sooner", async () => {
    await publish({ updates: [late("first", 360)] });
    expect(await nextAtB()).toMatchObject([
      { tripId: "second" },
      { tripId: "first", departAt: "2027-01-11T08:00:00.000Z", delaySec: 360, lowFloor: true },
    ]);
  });

  test("still lists a tram that is hours late", async () => {
    await backend.clock.moveTo(addMinutes(now, 180));
    await publish({ updates: [late("first", 185 * 60)] });
    expect((await nextAtB())[0]).toMatchObject({ tripId: "first", delaySec: 185 * 60 });
  });

  test("still lists a bus that is late in from the trip before", async () => {
    await publish({ updates: [late("out", 360)] });
    const { departures } = await get("/stops/G/departures?limit=1");
    expect(departures).toMatchObject([{ tripId: "on", delaySec: 360 }]);
  });

  test("takes an extra run for no delay of the trip that it copies", async () => {
    const calls = [{ stopSequence: 1, departure: { time: secondsAgo(-1800) } }];
    await publish({ updates: [update("second", calls, { scheduleRelationship: DUPLICATED })] });
    const [next] = await nextAtB();
    expect([next.tripId, next.delaySec]).toEqual(["second", undefined]);
  });

  test("tells no live data from on time", async () => {
    expect((await get("/stops/B/timetable")).departures[1]).not.toHaveProperty("delaySec");
    await publish({
      updates: [update("first", [{ stopSequence: 1, departure: {} }]), late("second", 0)],
    });
    const { departures } = await get("/stops/B/timetable");
    expect(departures.map(({ delaySec }) => delaySec)).toEqual([undefined, 0]);
  });

  test("marks a cancelled trip everywhere, a skipped stop only there, and neither tomorrow", async () => {
    await publish({
      updates: [
        update("first", [], { scheduleRelationship: CANCELLED }),
        update("second", [{ stopId: "B", scheduleRelationship: SKIPPED }]),
      ],
    });
    const marks = async (path) => (await get(path)).departures.map(({ disruption }) => disruption);
    expect(await marks("/stops/B/timetable")).toEqual(["cancelled", "skipped"]);
    expect(await marks("/stops/A/timetable")).toEqual(["cancelled", undefined]);
    expect(await marks("/stops/B/timetable?date=2027-01-12")).toEqual([undefined, undefined]);
  });

  test("forgets delays two minutes after the feed fails, which the operator can see", async () => {
    await publish({ updates: [late("second", 600)] });
    backend.setSwitches({ feedsDown: true });
    await expect(publish({})).rejects.toThrow("503");
    expect((await nextAtB())[0].delaySec).toBe(600);

    await backend.clock.advance(2);
    expect((await get("/stops/B/timetable")).departures[1]).not.toHaveProperty("delaySec");
    await expect
      .poll(() => backend.server.cradle.feedHealthService.list())
      .toContainEqual(
        expect.objectContaining({ name: "trip updates", failure: expect.stringContaining("503") }),
      );
  });
});

describe("a vehicle", () => {
  const latitudes = async () => (await get("/live")).map(({ lat }) => lat);

  test("has its line, direction and delay from the timetable and the trip updates", async () => {
    await publish({
      positions: [position("first"), position("bus")],
      updates: [late("first", 75)],
    });
    expect(await get("/live?lineId=22")).toMatchObject([
      { tripId: "first", lineCode: "22", mode: "tram", headsign: "C", bearing: 90, delaySec: 75 },
    ]);
    expect((await get("/live?lineId=135"))[0]).not.toHaveProperty("delaySec");
    expect(await get("/live?bbox=15,50,16,51")).toEqual([]);
  });

  test("shows with a position two minutes old, but not ten", async () => {
    await publish({
      positions: [position("first", { ageSec: 600 }), position("second", { ageSec: 120 })],
    });
    expect(await get("/live")).toMatchObject([{ tripId: "second" }]);
  });

  test("keeps its newer position when an older one follows", async () => {
    await publish({ positions: [position("first", { latitude: 50.2, ageSec: 5 })] });
    await publish({ positions: [position("first", { latitude: 50.1, ageSec: 50 })] });
    expect(await latitudes()).toEqual([50.2]);
  });

  test("stays while fresh feeds list it, and hides a minute after the last", async () => {
    const positions = [position("first")];
    await publish({ positions });
    await backend.clock.advance(1.5);
    await publish({ positions });
    await publish({});
    await backend.clock.advance(0.5);
    expect(await latitudes()).toEqual([50.1]);
    await backend.clock.advance(0.5);
    expect(await latitudes()).toEqual([]);
  });

  test("hides when the feed freezes, though it still answers", async () => {
    const frozen = { positions: [position("first")], madeAt: backend.clock.now() };
    await publish(frozen);
    await backend.clock.advance(1);
    await publish(frozen);
    expect(await latitudes()).toEqual([]);
    await backend.clock.advance(2);
    await expect(publish(frozen)).rejects.toThrow("no news");
  });

  test("listed on two trips shows once, apart from a bus with its fleet number", async () => {
    const { vehicle } = position("first", { id: "9123" });
    const onTrip = (tripId) => ({ id: tripId, vehicle: { ...vehicle, trip: { tripId } } });
    await publish({ positions: ["return", "first", "bus"].map(onTrip) });
    expect(await get("/live")).toMatchObject([{ tripId: "first" }, { tripId: "bus" }]);
  });

  test("on a trip that the timetable lacks shows if its line is known", async () => {
    await publish({ positions: [position("new", { routeId: "22" }), position("stranger")] });
    expect(await get("/live")).toMatchObject([{ tripId: "new", lineCode: "22", headsign: "" }]);
  });
});

describe("an alert", () => {
  const inCzech = (text) => ({ translation: [{ language: "cs", text }] });
  const alert = (id, subject, more = {}) => ({
    id,
    alert: { informedEntity: [subject], headerText: inCzech("Výluka"), ...more },
  });
  const alertsAt = async (path) => (await get(path)).alerts.map(({ id }) => id);

  test("shows on the lines and stops that it concerns, while it is in force", async () => {
    await publish({
      alerts: [
        alert("line", { routeId: "22" }, { activePeriod: [{ start: secondsAgo(60) }] }),
        alert("stop", { stopId: "D" }),
        alert("buses", { routeType: 3 }),
        alert("over", { routeId: "22" }, { activePeriod: [{ end: secondsAgo(60) }] }),
        alert("elsewhere", { routeId: "999" }),
      ],
    });
    expect(await alertsAt("/lines/22")).toEqual(["line"]);
    expect(await alertsAt("/stops/B/departures")).toEqual(["line"]);
    expect(await alertsAt("/lines/135")).toEqual(["stop", "buses"]);
    expect(await alertsAt("/stops/D/timetable")).toEqual(["stop", "buses"]);
    expect(await alertsAt("/stops/E/timetable")).toEqual(["buses"]);
  });

  test("falls back to Czech, links only to the web, and cancels nothing", async () => {
    const noService = { effect: 1, url: inCzech("tel:900123456") };
    await publish({ alerts: [alert("closed", { routeId: "22" }, noService)] });
    expect((await get("/lines/22")).alerts).toEqual([
      { id: "closed", title: { cs: "Výluka", en: "Výluka" }, lineCodes: ["22"] },
    ]);
    expect((await nextAtB())[0]).not.toHaveProperty("disruption");
  });
});
