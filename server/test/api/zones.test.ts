import { bboxAround, CITY_CENTRE } from "@orloj/common";
import { describe, expect, test } from "vitest";
import { SAMPLE_ZONES } from "../../../dev/sample-city/parking";
import { backendForFile } from "../support/backend-for-file";

const { guest } = await backendForFile();
const { roundTheClock, daytimeOnly, unpriced, dayParkAndRide, purpleBesideBlue, blueBesidePurple } =
  SAMPLE_ZONES;

const quote = ({ code }, query) => guest.get(`/zones/${encodeURIComponent(code)}/quote?${query}`);
const nearby = ({ lat, lon }, query = "") =>
  guest.get(`/parking/nearby?lat=${lat}&lon=${lon}&${query}`);

describe("zones", () => {
  test("an area gives only its own zones, as GeoJSON", async () => {
    const { body, headers } = await guest.get(`/zones?bbox=${bboxAround(roundTheClock, 3)}`);
    expect(headers.get("Cache-Control")).toContain("max-age");
    expect(body).toMatchObject({
      type: "FeatureCollection",
      features: [
        {
          properties: { code: "P1-0101", type: "residential", name: "Pařížská", priced: true },
          geometry: { type: "MultiPolygon" },
        },
      ],
    });
  });

  test("with no area, every type is there", async () => {
    const { features } = (await guest.get("/zones")).body;
    expect(features.length).toBeGreaterThan(200);
    expect(new Set(features.map(({ properties }) => properties.type)).size).toBe(5);
  });

  test("the car parks can be had alone", async () => {
    const { features } = (await guest.get("/zones?only=carParks")).body;
    expect(features.map(({ geometry }) => geometry.type)).toEqual(Array(9).fill("Point"));
  });

  test("a zone is read by its code as typed, and its tariff is never cached", async () => {
    const { body, headers } = await guest.get("/zones/p1%200103");
    expect(headers.get("Cache-Control")).toBe("no-store");
    expect(body).toMatchObject({
      code: "P1-0103",
      tariffPerHourMinor: 4000,
      currency: "CZK",
      maxStayMin: 180,
      operatorId: "tsk",
    });
    expect(body.hours.map(({ weekday }) => weekday)).toEqual([1, 2, 3, 4, 5]);
  });
});

describe("a quote", () => {
  test("90 minutes at 40 Kč an hour are 60 Kč", async () => {
    const { body } = await quote(roundTheClock, "minutes=90");
    expect(body).toMatchObject({ amountMinor: 6000, freeNow: false });
  });

  test("a stay across the change of clocks ends by elapsed time", async () => {
    const { body } = await quote(roundTheClock, "minutes=120&startAt=2027-03-28T01:30:00+01:00");
    expect(body.amountMinor).toBe(8000);
    expect(new Date(body.endAt)).toEqual(new Date("2027-03-28T04:30+02:00"));
  });

  test("outside the hours it is free now, and says until when", async () => {
    const { body } = await quote(daytimeOnly, "minutes=60&startAt=2027-01-11T22:00:00Z");
    expect(body).toMatchObject({
      amountMinor: 0,
      freeNow: true,
      freeUntil: "2027-01-12T07:00:00.000Z",
    });
  });

  test("a car park is quoted under its own name", async () => {
    expect((await quote(dayParkAndRide, "minutes=15")).body.amountMinor).toBe(5000);
  });

  test.each([
    [unpriced, "minutes=60", 409, "ZONE_UNPRICED"],
    [{ code: "P9-9999" }, "minutes=60", 404, "ZONE_NOT_FOUND"],
    [roundTheClock, "minutes=195", 400, "OVER_MAX_STAY"],
    [roundTheClock, "minutes=14", 400, "INVALID_INPUT"],
    [roundTheClock, "minutes=60&startAt=tomorrow", 400, "INVALID_INPUT"],
  ])("%j with %s is refused", async (zone, query, status, code) => {
    expect(await quote(zone, query)).toMatchObject({ status, body: { code } });
  });
});

describe("parking nearby", () => {
  test("the zone underfoot comes before the one across the street", async () => {
    expect((await nearby(purpleBesideBlue, "radiusM=30")).body).toMatchObject([
      { code: purpleBesideBlue.code, type: "mixed", distanceM: 0, pricePerHourMinor: 6000 },
      { code: blueBesidePurple.code, type: "residential", distanceM: 11, maxStayMin: 180 },
    ]);
  });

  test("it reaches 1 km unless told otherwise, nearest first, up to a limit", async () => {
    const { body } = await nearby(CITY_CENTRE);
    const distances = body.map(({ distanceM }) => distanceM);
    expect(distances).toEqual(distances.toSorted((a, b) => a - b));
    expect(distances.at(-1)).toSatisfy((metres) => metres > 950 && metres <= 1000);
    expect((await nearby(CITY_CENTRE, "limit=3")).body).toEqual(body.slice(0, 3));
  });

  test("a per-day car park carries its tariff, and an unknown price is not 0", async () => {
    expect((await nearby(dayParkAndRide)).body).toMatchObject([
      { type: "pr", pricePerHourMinor: 0, tariff: { priceMinor: 5000, blockMin: 1440 } },
    ]);
    expect((await nearby(unpriced, "radiusM=0")).body).toMatchObject([
      { pricePerHourMinor: null, tariff: null },
    ]);
  });

  test("a radius over 5 km is refused", async () => {
    expect(await nearby(CITY_CENTRE, "radiusM=5001")).toMatchObject({
      status: 400,
      body: { field: "radiusM" },
    });
  });
});

describe("places", () => {
  test.each([
    ["andel", { name: "Anděl", kind: "stop", district: "Praha 5" }],
    ["charles bridge", { name: "Karlův most", nameEn: "Charles Bridge", kind: "attraction" }],
    ["p1 0101", { kind: "zone", zone: { code: "P1-0101", name: "Pařížská" } }],
    ["pr zlicin", { kind: "zone", zone: { code: "P+R Zličín", type: "pr" } }],
  ])("%j is suggested", async (q, place) => {
    expect((await guest.get(`/places?q=${q}`)).body[0]).toMatchObject(place);
  });

  test("no text finds nothing, and too much is refused", async () => {
    expect((await guest.get("/places?q=")).body).toEqual([]);
    expect((await guest.get(`/places?q=${"a".repeat(201)}`)).status).toBe(400);
  });
});
