import { CITY_CENTRE, bboxAround, isInBbox } from "@orloj/common";
import { describe, expect, test } from "vitest";
import { backendForFile } from "../support/backend-for-file";

const backend = await backendForFile();
const { transitFeeds } = backend.standIns;

const get = async (path) => (await backend.guest.get(path)).body;
const findStop = async (typed) => (await get(`/stops?q=${encodeURIComponent(typed)}`))[0];

describe("lines", () => {
  test("come by mode, then in natural order", async () => {
    const lines = await get("/lines");
    expect(lines.slice(0, 7).map(({ code }) => code)).toEqual(["A", "B", "C", "3", "8", "9", "11"]);
    expect(lines[0]).toMatchObject({ id: "LA", mode: "metro", colour: "#00A562" });
  });

  test("have a route and stops in each direction, with changes to the metro", async () => {
    const { directions } = await get("/lines/LA");
    const [there, back] = directions.map(({ stops }) => stops.map(({ name }) => name));
    expect(there).toEqual(back.toReversed());
    expect(directions[0].headsign).toBe(there.at(-1));
    expect(directions[0].shape.length).toBeGreaterThanOrEqual(there.length);
    const muzeum = directions[0].stops.find(({ name }) => name === "Muzeum");
    expect(muzeum.metro).toMatchObject([{ lineCode: "C" }]);
  });
});

describe("stops", () => {
  test.each([
    ["andel", "Anděl"],
    ["MUSTEK", "Můstek"],
    ["ip pavlova", "I. P. Pavlova"],
    ["nam miru", "Náměstí Míru"],
    ["míru nám.", "Náměstí Míru"],
    ["?!", undefined],
    ["", undefined],
  ])("searching for '%s' finds %s", async (typed, name) => {
    expect((await findStop(typed))?.name).toBe(name);
  });

  test.each([
    ["airport", "Letiště", "Václav Havel Airport"],
    ["main station", "Hlavní nádraží", "Prague Main Station"],
    ["letiste", "Letiště", undefined],
  ])("'%s' leads to %s, by the place %s", async (typed, name, place) => {
    const stop = await findStop(typed);
    expect([stop.name, stop.near?.nameEn]).toEqual([name, place]);
  });

  test("any platform's id gives the timetable of the whole stop, today's by default", async () => {
    const stop = await findStop("andel");
    const whole = await get(`/stops/${stop.id}/timetable`);
    const platforms = [...new Set(whole.departures.map(({ stopId }) => stopId))];
    expect(whole).toMatchObject({ date: "2027-01-11", covered: true });
    expect(platforms.length).toBeGreaterThan(2);

    const byPlatform = await get(`/stops/${platforms[1]}/timetable?date=2027-01-11`);
    expect(byPlatform).toMatchObject({ stopId: platforms[1], stop });
    expect(byPlatform.departures).toHaveLength(whole.departures.length);
    expect((await get(`/stops/${stop.id}/departures?limit=3`)).departures).toHaveLength(3);
  });

  test("a date beyond the timetable says so", async () => {
    const { id } = await findStop("andel");
    expect(await get(`/stops/${id}/timetable?date=2099-01-01`)).toMatchObject({
      covered: false,
      validUntil: "2045-12-31",
      departures: [],
    });
  });
});

test.each([
  ["/lines/L999", 404, "LINE_NOT_FOUND"],
  ["/stops/nowhere/timetable", 404, "STOP_NOT_FOUND"],
  ["/stops/__proto__/departures", 404, "STOP_NOT_FOUND"],
  ["/stops/U1/timetable?date=2027-02-30", 400, "INVALID_INPUT"],
  ["/stops/U1/departures?limit=0", 400, "INVALID_INPUT"],
  ["/live?bbox=14,50", 400, "INVALID_INPUT"],
])("%s is refused with %i", async (path, status, code) => {
  expect(await backend.guest.get(path)).toMatchObject({ status, body: { code } });
});

describe("the simulated feeds", () => {
  test.each(["2027-01-11T10:00+01:00", "2027-01-17T02:30+01:00", "2027-10-31T02:30+01:00"])(
    "move trams through the centre at %s",
    async (instant) => {
      const bbox = bboxAround(CITY_CENTRE, 1500);
      await backend.clock.moveTo(new Date(instant));
      await transitFeeds.publish();
      const before = await get(`/live?bbox=${bbox}`);
      expect(before.every((vehicle) => isInBbox(vehicle, bbox))).toBe(true);

      await backend.clock.advance(0.5);
      await transitFeeds.publish();
      const moved = (await get("/live")).filter(({ id, lat, lon }) =>
        before.some((was) => was.id === id && (was.lat !== lat || was.lon !== lon)),
      );
      expect(moved.map(({ mode }) => mode)).toContain("tram");
    },
  );

  test("have varied delays, trips without any, and alerts", async () => {
    await transitFeeds.publish();
    const delays = new Set((await get("/live")).map(({ delaySec }) => delaySec));
    expect(delays.size).toBeGreaterThan(10);
    expect(delays).toContain(undefined);
    expect((await get("/lines/L22")).alerts).toMatchObject([{ lineCodes: ["22"] }]);
  });
});
