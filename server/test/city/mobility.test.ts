import { readdirSync, readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import express from "express";
import { listen } from "../../../dev/listen";
import { startMobilityFeeds } from "../../../dev/stand-ins/mobility-feeds";
import { parseFeedSource } from "../../src/config/feed.settings";
import { GbfsFeed } from "../../src/feeds/gbfs/gbfs-feed";
import { readLocations } from "../../src/feeds/ocpi/locations";
import { OcpiFeed } from "../../src/feeds/ocpi/ocpi-feed";
import { UrlFeedGateway } from "../../src/gateways/feed.gateway";
import { cityFile, feedSample } from "../support/real-data";
import { NOW, scriptedProvider } from "../support/scripted-provider";

describe("the official GBFS examples", () => {
  /** Answers each address that the example's gbfs.json lists with the file of that name. */
  async function read(version) {
    const file = (name) => ({
      body: readFileSync(feedSample("gbfs/fixtures", version, `${name}.json`), "utf8"),
    });
    const source = { url: "https://example.test/gbfs.json" };
    const { data } = JSON.parse(file("gbfs").body);
    const answers = [{ name: "gbfs", ...source }, ...(data.feeds ?? data.en.feeds)].map(
      ({ name, url }) => [url, file(name)],
    );
    const feed = new GbfsFeed(scriptedProvider(source, Object.fromEntries(answers)));
    await feed.refresh();
    return feed.places;
  }

  test("2.3 gives two stations with their bikes, and none of the scooters", async () => {
    expect(await read("v2.3")).toMatchObject([
      { stationName: "Cool bikes", kind: "bike", operator: "Test", available: 0 },
      { stationName: "Cooler bikes", kind: "bike", operator: "Test", available: 4 },
    ]);
  });

  test("3.0 gives the station that has a status, and seven bikes in the street", async () => {
    const [station, ...bikes] = await read("v3.0");
    expect(station).toMatchObject({ stationName: "2 ROUES", operator: "Check Technologies" });
    expect(bikes).toHaveLength(7);
    expect(bikes[0]).toMatchObject({ kind: "bike", model: "Electric Bicycle", rangeM: 16_000 });
  });
});

test("of the official OCPI examples, only the three published ones are shown", async () => {
  const files = readdirSync(feedSample("ocpi")).filter((name) => name.endsWith(".json"));
  const chargers = await Promise.all(
    files.sort().map((name) => readLocations(readFileSync(feedSample("ocpi", name)), NOW)),
  );
  expect(files).toHaveLength(6);
  expect(chargers.flat()).toMatchObject([
    { title: "Gent Zuid", operator: "BeCharged", connectors: [{ powerKW: 11, count: 3 }] },
    { title: "P-Huset Leonard", connectors: [{ type: "Type 2", powerKW: 22, count: 1 }] },
    { title: "ihomer", connectors: [{ type: "Type 2", powerKW: 11, count: 1 }] },
  ]);
});

test("Prague has 745 bike stations, 4 cars and 549 chargers", async ({ onTestFinished }) => {
  const app = express();
  const { url, close } = await listen(app);
  onTestFinished(close);
  const clock = { now: () => NOW };
  const settings = await startMobilityFeeds({
    app,
    url,
    clock,
    switches: {},
    cityFolder: cityFile(),
  });

  async function readAll(Feed, addresses) {
    const feeds = addresses.split(",").map(
      (address, index) =>
        new Feed({
          source: parseFeedSource(address),
          idPrefix: `${index}`,
          feedGateway: new UrlFeedGateway(),
          clock,
        }),
    );
    await Promise.all(feeds.map((feed) => feed.refresh()));
    return feeds.flatMap(({ places }) => places);
  }

  const shared = await readAll(GbfsFeed, settings.GBFS_FEEDS);
  expect(shared.filter(({ kind }) => kind === "bike")).toHaveLength(745);
  expect(shared.filter(({ kind }) => kind === "car")).toHaveLength(4);

  const chargers = await readAll(OcpiFeed, settings.OCPI_FEEDS);
  const counts = {};
  for (const { type, count } of chargers.flatMap(({ connectors }) => connectors))
    counts[type] = (counts[type] ?? 0) + count;
  expect(chargers).toHaveLength(549);
  expect(counts).toEqual({ "Type 2": 637, CCS: 236, CHAdeMO: 124, Schuko: 1 });
});
