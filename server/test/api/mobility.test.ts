import { afterAll, expect, test } from "vitest";
import { UrlFeedGateway } from "../../src/gateways/feed.gateway";
import { backendForFile } from "../support/backend-for-file";

const SOON = { timeout: 20_000 };
/** Holds one station, one car and one charger of the sample city. */
const CENTRAL_BLOCK = "14.418,50.0855,14.4205,50.088";

let carsAnswer = Promise.resolve();
let letCarsAnswer;
class GatewayWithSlowCars extends UrlFeedGateway {
  async read(source, limits) {
    if (source.url.includes("/gbfs/cars/")) await carsAnswer;
    return super.read(source, limits);
  }
}

const backend = await backendForFile({ surroundings: { feedGateway: new GatewayWithSlowCars() } });
afterAll(() => letCarsAnswer?.());

const central = async (path) => (await backend.guest.get(`${path}?bbox=${CENTRAL_BLOCK}`)).body;
const availability = async (path) =>
  (await central(path)).map(({ kind = "charger", available }) => `${kind} ${available !== null}`);
const failures = async () =>
  (await backend.server.cradle.feedHealthService.list()).filter(
    ({ name, failure }) => /^(GBFS|OCPI) /.test(name) && failure,
  );

test("a guest gets the stations of a 2.3 system and the cars of a 3.0 one in an area", async () => {
  await expect
    .poll(() => central("/shared"), SOON)
    .toMatchObject([
      { kind: "bike", operator: "Sample Bikes", stationName: "Mariánské náměstí", renting: true },
      { kind: "car", operator: "Sample Cars", available: 1, model: expect.any(String) },
    ]);
});

test("a guest gets the chargers in an area, with their connectors", async () => {
  await expect
    .poll(() => central("/chargers"), SOON)
    .toMatchObject([
      {
        title: "Mariánské náměstí",
        operator: "Sample Energy",
        available: 2,
        connectors: [
          { type: "CCS", powerKW: 150, count: 1 },
          { type: "CHAdeMO", powerKW: 50, count: 1 },
          { type: "Type 2", powerKW: 22, count: 2 },
        ],
      },
    ]);
});

test.each(["/shared", "/chargers"])("%s refuses a malformed area", async (path) => {
  expect(await backend.guest.get(`${path}?bbox=14,50`)).toMatchObject({
    status: 400,
    body: { field: "bbox" },
  });
});

test("in an outage places stay and counts go, until the providers are back", async () => {
  backend.setSwitches({ feedsDown: true });
  await backend.clock.advance(11);
  expect(await availability("/shared")).toEqual(["bike false"]);
  expect(await availability("/chargers")).toEqual(["charger false"]);
  await expect.poll(failures, SOON).toHaveLength(3);

  backend.setSwitches();
  await backend.clock.advance(1);
  await expect.poll(failures, SOON).toEqual([]);
  expect(await availability("/shared")).toEqual(["bike true", "car true"]);
});

test("a provider that doesn't answer holds up no other", async () => {
  carsAnswer = new Promise((resolve) => (letCarsAnswer = resolve));
  await backend.clock.advance(30);
  await expect.poll(() => availability("/shared"), SOON).toEqual(["bike true"]);
  await expect.poll(() => availability("/chargers"), SOON).toEqual(["charger true"]);
});
