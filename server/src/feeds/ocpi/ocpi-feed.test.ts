import { withCurrentCounts } from "@orloj/common";
import { describe, expect, test } from "vitest";
import { NOW, scriptedProvider } from "../../../test/support/scripted-provider";
import { OcpiFeed } from "./ocpi-feed";

const ENDPOINT = "https://energy.example.test/locations";
const TYPE_2 = { standard: "IEC_62196_T2", max_electric_power: 22_000 };

const point = (status, ...connectors) => ({ status, connectors });
const location = (id, more) => ({
  id,
  name: id,
  publish: true,
  coordinates: { latitude: "50.08", longitude: "14.42" },
  evses: [point("AVAILABLE", TYPE_2)],
  last_updated: "2026-05-01T12:00:00",
  ...more,
});
const page = (data, link) => ({
  body: { data, status_code: 1000, timestamp: NOW },
  headers: link && { Link: link },
});

function operator(answers) {
  const provider = scriptedProvider(
    { url: ENDPOINT, headers: { Authorization: "Token a" } },
    answers,
  );
  return { ...provider, feed: new OcpiFeed(provider) };
}

async function read(body) {
  const { feed } = operator({ [ENDPOINT]: { body } });
  await feed.refresh();
  return withCurrentCounts(feed.places, NOW.getTime());
}

const titles = (chargers) => chargers.map(({ title }) => title);

describe("locations", () => {
  test("a file may hold one location, a list or a saved answer, with a byte-order mark", async () => {
    const one = location("a");
    for (const body of [one, [one], page([one]).body, `\ufeff${JSON.stringify([one])}`])
      expect(await read(body)).toMatchObject([{ title: "a", lat: 50.08, lon: 14.42 }]);
  });

  test("a location is shown only where it says that it is published, and has a connector", async () => {
    const chargers = await read([
      location("public"),
      location("private", { publish: false }),
      location("silent", { publish: undefined }),
      location("gone", { evses: [point("REMOVED", TYPE_2), point("PLANNED", TYPE_2)] }),
    ]);
    expect(titles(chargers)).toEqual(["public"]);
  });

  test("connectors get their everyday names and are counted, the fastest first", async () => {
    const fast = (standard, kW) => ({ standard, max_electric_power: kW * 1000 });
    const evses = [
      point("CHARGING", TYPE_2),
      point("OUTOFORDER", TYPE_2),
      point("AVAILABLE", fast("CHADEMO", 50), fast("IEC_62196_T2_COMBO", 150)),
    ];
    expect(await read(page([location("a", { evses })]).body)).toMatchObject([
      {
        points: 3,
        available: 1,
        connectors: [
          { type: "CCS", powerKW: 150, count: 1 },
          { type: "CHAdeMO", powerKW: 50, count: 1 },
          { type: "Type 2", powerKW: 22, count: 2 },
        ],
      },
    ]);
  });

  test.each([
    ["AC_1_PHASE", 230, 16, 3.7],
    ["AC_3_PHASE", 230, 32, 22],
    ["AC_3_PHASE", 400, 32, 22],
    ["DC", 400, 125, 50],
    ["DC", null, null, null],
  ])("%s at %s V and %s A gives %s kW", async (power_type, max_voltage, max_amperage, powerKW) => {
    const plug = { standard: "IEC_62196_T2", power_type, max_voltage, max_amperage };
    const [charger] = await read(location("a", { evses: [point("UNKNOWN", plug)] }));
    expect(charger.connectors).toMatchObject([{ powerKW }]);
  });

  test("a status in an old file isn't current, and its time counts as UTC", async () => {
    expect(await read([location("a")])).toMatchObject([
      { available: null, updatedAt: "2026-05-01T12:00:00.000Z" },
    ]);
  });

  test("a list without one usable location names the fault", async () => {
    await expect(read([location("a", { coordinates: null })])).rejects.toThrow(
      '"coordinates" is required',
    );
  });
});

describe("paging", () => {
  const second = `${ENDPOINT}?offset=2`;

  test("follows the Link header, and lists a repeated location once", async () => {
    const { feed } = operator({
      [ENDPOINT]: page([location("a"), location("b")], `<x>; rel="last", <${second}>; rel="next"`),
      [second]: page([location("b"), location("c")], `<${second}>; rel=next`),
    });
    await feed.refresh();
    expect(titles(feed.places)).toEqual(["a", "b", "c"]);
  });

  test("the token goes to no other origin", async () => {
    const elsewhere = "https://other.example.test/locations";
    const { feed, requests, source } = operator({
      [ENDPOINT]: page([], `<?offset=2>; rel="next"`),
      [second]: page([], `<${elsewhere}>; rel="next"`),
      [elsewhere]: page([]),
    });
    await feed.refresh();
    expect(requests).toEqual([source, { ...source, url: second }, { url: elsewhere }]);
  });

  test("a page that fails leaves the last whole list in place", async () => {
    const { feed, answers } = operator({
      [ENDPOINT]: page([location("a")], `<${second}>; rel="next"`),
      [second]: page([location("b")]),
    });
    await feed.refresh();
    answers[second].body = { status_code: 3000, status_message: "Try later" };
    await expect(feed.refresh()).rejects.toThrow("The operator answered 3000 Try later");
    expect(titles(feed.places)).toEqual(["a", "b"]);
  });
});
