import { fileURLToPath } from "node:url";
import { beforeEach, expect, test } from "vitest";
import { backendForFile } from "../support/backend-for-file";
import { CAR_PARK_HEADER, importContent, zoneFeature, zoneLayer } from "../support/city-files";
import { tinyFeedZip } from "../support/tiny-feed";

const backend = await backendForFile();
const load = (kind, content) => importContent(backend, kind, content);
const carParks = (...codes) =>
  [CAR_PARK_HEADER, ...codes.map((code) => `${code},pr,,50.03,14.52,,,50,1440,,,`)].join("\n");
const storedCodes = async () =>
  (await backend.db.rows("select code from zones")).map(({ code }) => code).sort();
const suggested = async (q) =>
  (await backend.guest.get(`/places?q=${q}`)).body.map(({ name }) => name);

beforeEach(async () => {
  await load("zones", zoneLayer(zoneFeature()));
  await load("car-parks", carParks("P+R Háje"));
});

test("an import replaces its own kind, lists the unpriced and leaves out coach bays", async () => {
  const report = await load(
    "zones",
    zoneLayer(
      zoneFeature({ code: "P3-0001", tariftext: "Po-Ne 00:00-23:59 20Kč/hod" }),
      zoneFeature({ code: "P3-0002", tariftext: null }),
      zoneFeature({ code: "BUS-0001" }),
    ),
  );

  expect(report).toEqual([
    "Imported zones: 1 payable, 1 unpriced",
    "Unpriced, so shown but not sold: P3-0002",
    "Coach bays left out: 1",
  ]);
  expect(await storedCodes()).toEqual(["P+R Háje", "P3-0001", "P3-0002"]);
  expect((await backend.guest.get("/zones/P3-0001/quote?minutes=30")).body.amountMinor).toBe(1000);
  expect(await suggested("p3 000")).toEqual(["P3-0001", "P3-0002"]);
});

test("an import may read its file for longer than other transactions may stand still", async () => {
  const idleLimit = (sql) => sql.one("show idle_in_transaction_session_timeout");
  let duringImport;
  const store = async (tx) => (duringImport = await idleLimit(tx));
  await backend.server.cradle.datasetService.importFile({
    dataset: { kind: "slow", maxBytes: 1e6, store },
    path: fileURLToPath(import.meta.url),
  });

  expect(duringImport).toEqual(await idleLimit(backend.db));
  expect(duringImport).not.toEqual(await backend.db.transaction(idleLimit));
});

test("one faulty feature leaves everything as it was", async () => {
  const layer = zoneLayer(zoneFeature({ code: "P3-0001" }), zoneFeature({ category: "?" }));
  await expect(load("zones", layer)).rejects.toThrow("Feature 2 (P2-0001)");
  expect(await storedCodes()).toEqual(["P+R Háje", "P2-0001"]);
});

test("a car park can't take a street zone's code, and nothing of its file is kept", async () => {
  await expect(load("car-parks", carParks("P+R Opatov", "p2-0001"))).rejects.toThrow(
    "P2-0001 can't be both",
  );
  expect(await storedCodes()).toEqual(["P+R Háje", "P2-0001"]);
});

test("a file in another encoding is refused rather than garbled", async () => {
  await expect(load("car-parks", Buffer.from(carParks("P+R Ládví"), "latin1"))).rejects.toThrow(
    "CSV UTF-8",
  );
});

test("suggestions follow a new list of places and a new timetable", async () => {
  await load(
    "places",
    "name;kind;lat;lon\nU Zlaté štiky's;pub;50,09;14,42\nNová 7/3;address;50,1;14,4",
  );
  expect(await suggested("stiky")).toEqual(["U Zlaté štiky's"]);
  expect(await suggested("nova 3")).toEqual(["Nová 7/3"]);
  expect(await suggested("rudolfinum")).toEqual([]);

  const stops = [{ stop_id: "A", stop_name: "Olbrachtova" }];
  const calls = [
    ["A", "08:00"],
    ["B", "08:05"],
  ];
  await load("timetable", tinyFeedZip({ stops, trips: [{ trip_id: "1", calls }] }));
  expect(await suggested("olbracht")).toEqual(["Olbrachtova"]);
  expect(await suggested("andel")).toEqual([]);
});
