import { decode } from "@googlemaps/polyline-codec";
import { CITY_CENTRE, distanceM, isRide } from "@orloj/common";
import { beforeEach, describe, expect, test } from "vitest";
import { SAMPLE_ZONES } from "../../../dev/sample-city/parking";
import { MONDAY_MORNING } from "../support/backend";
import { backendForFile } from "../support/backend-for-file";

const CANCELLED = 3;

const backend = await backendForFile();
const { transitFeeds } = backend.standIns;
const ask = (path, query) => backend.guest.get(`/journeys${path}?${new URLSearchParams(query)}`);
const journeys = async (query) => (await ask("", query)).body;

beforeEach(() => transitFeeds.publish({}));

describe("journeys", () => {
  test("a guest types two names and gets all that the detail page shows", async () => {
    const found = await journeys({ from: "zlicin", to: "HAJE" });
    expect(found.length).toBeGreaterThanOrEqual(3);
    const departures = found.map(({ departAt }) => departAt);
    expect(departures).toEqual(departures.toSorted());
    expect(departures[0] >= MONDAY_MORNING.toISOString()).toBe(true);

    const [{ sections, transfers }] = found;
    expect(transfers).toBe(1);
    expect(sections.map((one) => one.lineCode ?? one.mode)).toEqual([
      "walk",
      "B",
      "walk",
      "C",
      "walk",
    ]);
    const { from, to, stops, path } = sections[1];
    expect(sections[1]).toMatchObject({ headsign: "Černý Most", lineId: "LB", colour: "#F8B322" });
    expect([from.name, stops[0].name, to.name]).toEqual(["Zličín", "Stodůlky", "Florenc"]);
    const [lat, lon] = decode(path).at(-1);
    expect(distanceM({ lat, lon }, to)).toBeLessThan(20);
  });

  test("without an origin they start at the city centre", async () => {
    const [{ sections }] = await journeys({ to: "50.0308N, 14.527E" });
    expect(sections[0].from).toMatchObject(CITY_CENTRE);
    expect(sections.at(-1).to).toMatchObject({ lat: 50.0308, lon: 14.527 });
  });

  test("a journey to a stop ends on its platform", async () => {
    const [{ lat, lon, stopId }] = (await backend.guest.get("/places?q=Klamovka")).body;
    const [{ sections }] = await journeys({ to: `${lat},${lon}`, toStopId: stopId });
    expect(sections.at(-1)).toMatchObject({ mode: "tram", to: { name: "Klamovka" } });
  });

  test("arrive-by at night takes the night tram and is never late", async () => {
    const found = await journeys({
      from: "Anděl",
      to: "Palmovka",
      arriveBy: "2027-01-12T03:00+01:00",
    });
    expect(found.map(({ sections }) => sections.find(isRide).lineCode)).toEqual(["94", "94", "94"]);
    expect(found.filter(({ arriveAt }) => arriveAt > "2027-01-12T02:00:00.000Z")).toEqual([]);
  });

  test("a planned ride's delay and cancellation reach it and the next plan", async () => {
    const query = { from: "Klamovka", to: "Bertramka", departAt: "2027-01-11T10:10+01:00" };
    const ridesNow = async () =>
      (await journeys(query)).flatMap(({ sections }) => sections.filter(isRide));
    const [{ tripId, departAt, from, to }] = await ridesNow();
    const ride = { tripId, departAt, fromStopId: from.stopId, toStopId: to.stopId };
    expect((await ask("/ride", ride)).body).toEqual({});

    const trip = { tripId, startDate: "20270111" };
    await transitFeeds.publish({ updates: [{ id: "1", tripUpdate: { trip, delay: 120 } }] });
    expect((await ask("/ride", ride)).body).toEqual({ delaySec: 120, arrivalDelaySec: 120 });
    expect((await ridesNow())[0]).toMatchObject({ tripId, departAt, delaySec: 120 });

    const cancelled = { ...trip, scheduleRelationship: CANCELLED };
    await transitFeeds.publish({ updates: [{ id: "1", tripUpdate: { trip: cancelled } }] });
    expect((await ask("/ride", ride)).body).toEqual({ disruption: "cancelled" });
    expect((await ridesNow()).map((one) => one.tripId)).not.toContain(tripId);
  });

  test.each([
    [{}, 400, "INVALID_INPUT", "to"],
    [{ to: "95,14" }, 400, "INVALID_INPUT", "to"],
    [{ to: "Háje", departAt: "tomorrow" }, 400, "INVALID_INPUT", "departAt"],
    [
      { to: "Háje", departAt: "2027-01-11T10:00Z", arriveBy: "2027-01-11T11:00Z" },
      400,
      "INVALID_INPUT",
      undefined,
    ],
    [{ to: "qqqqxxxx" }, 404, "PLACE_NOT_FOUND", undefined],
    [{ to: "Háje", from: "48.2,16.37" }, 422, "NO_STOP_NEARBY", "from"],
    [{ to: "Háje", arriveBy: "2060-01-01T10:00Z" }, 422, "OUTSIDE_TIMETABLE", "arriveBy"],
  ])("%j is refused with its reason", async (query, ...expected) => {
    const { status, body } = await ask("", query);
    expect([status, body.code, body.field]).toEqual(expected);
  });
});

describe("park and ride", () => {
  const options = async (query) => (await ask("/park-and-ride", { to: "Můstek", ...query })).body;
  const [WEST, SOUTH_EAST] = ["50.03,14.2", "49.98,14.58"];

  test("the best car park is on the driver's side, with its price and the ride onward", async () => {
    const fromWest = await options({ from: WEST });
    expect(fromWest[0]).toMatchObject({
      zoneCode: SAMPLE_ZONES.dayParkAndRide.code,
      amountMinor: 5000,
    });
    expect(fromWest[0].journey.sections.find(isRide)).toMatchObject({ lineCode: "B" });
    expect(fromWest.filter(({ lon }) => lon > CITY_CENTRE.lon)).toEqual([]);
    expect((await options({ from: SOUTH_EAST }))[0].zoneCode).toBe(
      SAMPLE_ZONES.hourlyParkAndRide.code,
    );
  });

  test("the price is that of the whole stay", async () => {
    const [{ zoneCode, amountMinor }] = await options({ from: SOUTH_EAST, minutes: 150 });
    const quote = await backend.guest.get(
      `/zones/${encodeURIComponent(zoneCode)}/quote?minutes=150`,
    );
    expect(amountMinor).toBe(quote.body.amountMinor);
  });

  test("none is offered for a drive within the centre", async () => {
    expect(await options({ from: "Náměstí Míru" })).toEqual([]);
  });
});
