import { currentSharedVehicles } from "@orloj/common";
import { describe, expect, test } from "vitest";
import { NOW, scriptedProvider } from "../../../test/support/scripted-provider";
import { GbfsFeed } from "./gbfs-feed";

const NOW_SEC = NOW.getTime() / 1000;
const HERE = { lat: 50.08, lon: 14.42 };
const TYPES = [
  { vehicle_type_id: "bike", form_factor: "bicycle" },
  { vehicle_type_id: "cargo", form_factor: "cargo_bicycle" },
  { vehicle_type_id: "scooter", form_factor: "scooter_standing" },
  { vehicle_type_id: "moped", form_factor: "moped" },
  { vehicle_type_id: "car", form_factor: "car", name: "Fabia" },
];

const address = (name) => `https://bikes.example.test/${name}`;
const vehicle = (id, type, more) => ({
  bike_id: id,
  vehicle_type_id: type,
  is_reserved: false,
  is_disabled: false,
  ...HERE,
  ...more,
});
const stations = (...statuses) => ({
  station_information: {
    stations: statuses.map((_, index) => ({ station_id: `${index}`, name: `S${index}`, ...HERE })),
  },
  station_status: {
    stations: statuses.map((status, index) => ({
      station_id: `${index}`,
      num_bikes_available: 4,
      is_installed: true,
      is_renting: true,
      ...status,
    })),
  },
});

/** A GBFS 2.3 system. `headers` changes the top of a file, such as its ttl. */
function system(contents, headers = {}) {
  const files = { system_information: { name: "Kola" }, ...contents };
  const feeds = Object.keys(files).map((name) => ({ name, url: address(name) }));
  const answers = Object.entries({ gbfs: { en: { feeds } }, ...files }).map(([name, data]) => [
    address(name),
    { body: { last_updated: NOW_SEC, ttl: 3600, data, ...headers[name] } },
  ]);
  const source = { url: address("gbfs"), headers: { "X-Key": "secret" } };
  const provider = scriptedProvider(source, Object.fromEntries(answers));
  return { ...provider, feed: new GbfsFeed(provider) };
}

async function read(contents, headers) {
  const { feed } = system(contents, headers);
  await feed.refresh();
  return currentSharedVehicles(feed.places, NOW.getTime());
}

describe("stations", () => {
  test("a system that lists no vehicle types has bikes", async () => {
    expect(await read(stations({}))).toMatchObject([
      { kind: "bike", stationName: "S0", operator: "Kola", available: 4, renting: true, ...HERE },
    ]);
  });

  test.each([0, false])("four bikes with is_renting %s are shown as not renting", async (flag) => {
    expect(await read(stations({ is_renting: flag, is_installed: 1 }))).toMatchObject([
      { renting: false, available: 0 },
    ]);
  });

  test("a station that isn't installed is left out", async () => {
    expect(await read(stations({ is_installed: false }))).toEqual([]);
  });

  test("scooters at a station aren't counted as bikes", async () => {
    const holding = (counts) => ({
      vehicle_types_available: Object.entries(counts).map(([vehicle_type_id, count]) => ({
        vehicle_type_id,
        count,
      })),
    });
    const places = await read({
      vehicle_types: { vehicle_types: TYPES },
      ...stations(
        holding({ scooter: 5, bike: 2, cargo: 1, car: 1 }),
        holding({ scooter: 4, bike: 0 }),
        holding({ scooter: 4 }),
        {},
      ),
    });
    expect(places).toMatchObject([
      { stationName: "S0", kind: "bike", available: 3 },
      { stationName: "S0", kind: "car", available: 1 },
      { stationName: "S1", kind: "bike", available: 0 },
    ]);
  });

  test("a docked vehicle is counted once, at its station", async () => {
    const docked = { station_id: "0" };
    const places = await read({
      vehicle_types: { vehicle_types: TYPES },
      ...stations({}),
      free_bike_status: { bikes: [vehicle("a", "bike", docked), vehicle("b", "scooter", docked)] },
    });
    expect(places).toMatchObject([{ stationName: "S0", available: 1 }]);
  });

  test("a station that has been silent for hours has no current count", async () => {
    const places = await read(
      stations({ last_reported: NOW_SEC - 1200 }, { last_reported: NOW_SEC - 7200 }),
    );
    expect(places.map(({ available }) => available)).toEqual([4, null]);
  });
});

describe("vehicles in the street", () => {
  test("only bikes and cars that can be rented are offered", async () => {
    const bikes = [
      vehicle("free bike", "bike"),
      vehicle("free car", "car", { current_range_meters: 120_000.4 }),
      vehicle("reserved", "bike", { is_reserved: true }),
      vehicle("disabled", "car", { is_disabled: 1 }),
      ...["scooter", "moped", "unlisted type", undefined].map((type) => vehicle(`${type}`, type)),
    ];
    expect(
      await read({ vehicle_types: { vehicle_types: TYPES }, free_bike_status: { bikes } }),
    ).toMatchObject([
      { id: "test:bike:free bike", available: 1 },
      { id: "test:car:free car", model: "Fabia", rangeM: 120_000 },
    ]);
  });

  test("a broken record costs only itself, and blanks count as left out", async () => {
    const bikes = [
      null,
      vehicle("a", undefined, { lat: 500 }),
      vehicle(7, null, { station_id: "" }),
    ];
    expect(await read({ free_bike_status: { bikes } })).toMatchObject([{ id: "test:bike:7" }]);
  });

  test("only a web page is passed on as a rental link", async () => {
    const bikes = ["https://bikes.example.test/rent", "tel:123"].map((web) =>
      vehicle(web, undefined, { rental_uris: { web } }),
    );
    const places = await read({ free_bike_status: { bikes } });
    expect(places.map(({ rentalUrl }) => rentalUrl)).toEqual([address("rent"), undefined]);
  });

  test("a feed that answers with old data offers no vehicle and no count", async () => {
    const old = { last_updated: NOW_SEC - 660 };
    const places = await read(
      { ...stations({}), free_bike_status: { bikes: [vehicle("a")] } },
      { station_status: old, free_bike_status: old },
    );
    expect(places).toMatchObject([{ stationName: "S0", available: null }]);
  });
});

describe("polling", () => {
  test("each file is read again only when its own ttl is up", async () => {
    const { feed, requests, pass } = system(stations({}), { station_status: { ttl: 60 } });
    await feed.refresh();
    requests.length = 0;

    pass(59);
    expect(feed.isDue()).toBe(false);
    pass(1);
    expect(feed.isDue()).toBe(true);
    await feed.refresh();
    expect(requests.map(({ url }) => url)).toEqual([address("station_status")]);
  });

  test("a ttl of 0 doesn't make the server ask without pause", async () => {
    const { feed, pass } = system(stations({}), { station_status: { ttl: 0 } });
    await feed.refresh();
    pass(14);
    expect(feed.isDue()).toBe(false);
  });

  test("a file that fails is reported, and the others still count", async () => {
    const { feed, answers } = system({ ...stations({}), free_bike_status: {} });
    answers[address("free_bike_status")].body = "<html>Maintenance</html>";
    await expect(feed.refresh()).rejects.toThrow("vehicle_status isn't JSON");
    expect(feed.places).toMatchObject([{ available: 4 }]);
  });

  test("nothing is offered while the listed vehicle types can't be read", async () => {
    const { feed, answers } = system({ ...stations({}), vehicle_types: {} });
    answers[address("vehicle_types")] = undefined;
    await expect(feed.refresh()).rejects.toThrow("vehicle_types");
    expect(feed.places).toEqual([]);
  });

  test("the key stays on its origin, and a link to a file isn't followed", async () => {
    const feeds = [
      { name: "system_information", url: address("system_information") },
      { name: "station_information", url: "file:///city/stations.json" },
      { name: "station_status", url: "https://cdn.example.test/status" },
    ];
    const { feed, requests, source } = system({ gbfs: { feeds } });
    await expect(feed.refresh()).rejects.toThrow("isn't a web address");
    expect(requests.slice(1)).toEqual([
      { url: address("system_information"), headers: source.headers },
      { url: "https://cdn.example.test/status" },
    ]);
  });
});
