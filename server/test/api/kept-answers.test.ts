import { addMinutes } from "@orloj/common";
import { beforeEach, describe, expect, test } from "vitest";
import { backendForFile } from "../support/backend-for-file";
import { importContent, zoneFeature, zoneLayer } from "../support/city-files";
import { tinyCity } from "../support/tiny-city";
import { tinyFeedZip } from "../support/tiny-feed";

const feedTo = (terminus) => ({
  routes: [{ route_id: "22" }],
  trips: Array.from({ length: 10 }, (_, run) => ({
    trip_id: `run${run}`,
    route_id: "22",
    calls: `A 23:4${run}, ${terminus} 23:5${run}`,
  })),
});

const now = new Date("2027-01-11T23:40:00+01:00");
const backend = await backendForFile({ now, cityData: await tinyCity(feedTo("B")) });
const { publish } = backend.standIns.transitFeeds;
const get = async (path) => (await backend.guest.get(path)).body;
beforeEach(async () => {
  await backend.clock.moveTo(now);
  await publish({});
});

describe("an answer that was given before", () => {
  test("comes in the encoding that each caller accepts", async () => {
    const timetable = await get("/stops/A/timetable");
    for (const encoding of ["br", "gzip", "identity", "br", "gzip", "identity"]) {
      const { headers, body } = await backend.guest.get("/stops/A/timetable", {
        "Accept-Encoding": encoding,
      });
      expect(headers.get("Content-Encoding") ?? "identity").toBe(encoding);
      expect(headers.get("Vary")).toContain("Accept-Encoding");
      expect(body).toEqual(timetable);
    }
  });

  test("gives way to news of a delay", async () => {
    const firstDelay = async () => (await get("/stops/A/timetable")).departures[0].delaySec;
    expect(await firstDelay()).toBeUndefined();
    await publish({ updates: [{ id: "1", tripUpdate: { trip: { tripId: "run0" }, delay: 90 } }] });
    expect(await firstDelay()).toBe(90);
  });

  test("gives way when an alert comes into force and when it ends", async () => {
    const start = addMinutes(now, 5) / 1000;
    const alert = {
      headerText: { translation: [{ text: "Diversion" }] },
      informedEntity: [{ routeId: "22" }],
      activePeriod: [{ start, end: start + 300 }],
    };
    await publish({ alerts: [{ id: "diversion", alert }] });
    const counts = [];
    for (const minutes of [0, 6, 11]) {
      await backend.clock.moveTo(addMinutes(now, minutes));
      counts.push((await get("/lines/22")).alerts.length);
    }
    expect(counts).toEqual([0, 1, 0]);
  });

  test("gives way to the next day's at midnight", async () => {
    expect((await get("/stops/A/timetable")).date).toBe("2027-01-11");
    await backend.clock.moveTo(addMinutes(now, 21));
    expect((await get("/stops/A/timetable")).date).toBe("2027-01-12");
  });

  test("gives way to an import", async () => {
    for (const [code, terminus] of [
      ["P2-0001", "C"],
      ["P2-0002", "B"],
    ]) {
      await importContent(backend, "zones", zoneLayer(zoneFeature({ code })));
      await importContent(backend, "timetable", tinyFeedZip(feedTo(terminus)));
      expect((await get("/zones")).features).toMatchObject([{ properties: { code } }]);
      expect((await get("/lines/22")).directions[0].stops.at(-1).stopId).toBe(terminus);
      expect(await get("/stops?q=C")).toHaveLength(terminus === "C" ? 1 : 0);
    }
  });
});
