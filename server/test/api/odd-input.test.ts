import { randomUUID } from "node:crypto";
import { REQUEST_PARTS, splitRouteKey } from "@orloj/common";
import { expect, test } from "vitest";
import { jsonSchemaOf } from "../../src/api/openapi";
import { PASSWORD } from "../support/backend";
import { backendForFile } from "../support/backend-for-file";
import { newFleetNumber, registerDriver } from "../support/driver";
import { smallPhotoUpload } from "../support/picture";

const backend = await backendForFile();
const [journey] = (await backend.guest.get("/journeys?from=Muzeum&to=Dejvicka")).body;
const ride = journey.sections.find(({ tripId }) => tripId);
const photo = await smallPhotoUpload();

const ODD_VALUES = {
  absent: [undefined, null, "", " "],
  mistyped: [true, {}, [], ["1", "2"]],
  numbers: [0, -15, 22.5, 15e14, 1e308],
  texts: ["x".repeat(5000), "a\0b", "🚗", "\ud83d", "P+R Zličín/1 %_'\\", "constructor"],
  times: ["0000-00-00", "2027-02-30", "2999-12", "2999-12-31", "2000-01-01T00:00:00+23:59"],
  places: [90, "90,180", "NaN,NaN", "-1e308,-1e308,1e308,1e308"],
};

/** A good value for every required field, so that the odd one gets as far as it can. */
async function goodValues(driver, path) {
  const session = (await driver.get("/sessions")).body[0] ?? (await driver.park());
  const ids = {
    vehicles: driver.vehicle.id,
    cards: driver.card.id,
    sessions: session.id,
    invoices: (await driver.get("/invoices")).body[0].id,
    lines: ride.lineId,
    stops: ride.from.stopId,
  };
  return {
    id: ids[path.split("/")[1]],
    ...{ email: driver.email, password: PASSWORD, newPassword: PASSWORD },
    ...{ token: "a".repeat(64), refreshToken: "a".repeat(64) },
    ...{ plate: "2AB3456", ...photo, month: "2027-01", note: "Client" },
    ...{ kind: "fleet", number: newFleetNumber(), pin: "1234", label: "CCS", purpose: "business" },
    ...{ code: session.zoneCode, zoneCode: "P+R Zličín", vehicleId: ids.vehicles, minutes: 15 },
    ...{ lat: 50.08, lon: 14.42, q: "andel", to: "Anděl", tripId: ride.tripId },
    ...{ fromStopId: ride.from.stopId, toStopId: ride.to.stopId, departAt: ride.departAt },
  };
}

const fieldsOf = (route) =>
  REQUEST_PARTS.filter((part) => route[part] && part !== "headers").flatMap((part) => {
    const { properties, required = [] } = jsonSchemaOf(route[part]);
    return Object.keys(properties).map((name) => ({ part, name, needed: required.includes(name) }));
  });

const inAddress = (value) => encodeURIComponent(String(value).toWellFormed());

function send(client, route, { params, query, body }) {
  const { method, path } = splitRouteKey(route.key);
  // A list becomes a repeated key.
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [value].flat().map((one) => `${name}=${inAddress(one)}`),
  );
  const address = path.replace(/:(\w+)/g, (_, name) => inAddress(params[name]));
  return client.call(method, `${address}?${pairs.join("&")}`, route.body && body, {
    "Idempotency-Key": randomUUID(),
  });
}

const reader = await registerDriver(backend);

test.each(backend.server.routes.filter((route) => fieldsOf(route).length > 0))(
  "$key takes each odd value, or refuses it by its field's name",
  async (route) => {
    const { method, path } = splitRouteKey(route.key);
    const driver = method === "GET" ? reader : await registerDriver(backend);
    const good = await goodValues(driver, path);
    const usual = { params: {}, query: {}, body: {} };
    for (const { part, name, needed } of fieldsOf(route))
      if (needed) usual[part][name] = good[name];

    for (const { part, name } of fieldsOf(route)) {
      const check = async (value) => {
        const request = { ...usual, [part]: { ...usual[part], [name]: value } };
        const { status, body } = await send(driver, route, request);
        const sent = `${name} = ${JSON.stringify(value)}`.slice(0, 60);
        expect.soft(status, sent).toBeLessThan(500);
        if (body.code === "INVALID_INPUT")
          expect.soft(body.field ?? body.message, sent).toContain(name);
      };
      await Promise.all(Object.values(ODD_VALUES).flat().map(check));
    }
  },
);

test("an optional value that is left empty in an address counts as left out", async () => {
  await reader.start();
  for (const path of ["/sessions?limit=&before=&date=", "/chargers?bbox="]) {
    expect((await reader.get(path)).body.length, path).toBeGreaterThan(0);
  }
});

test("ids in upper case name the same records, and a repeat in lower case the same payment", async () => {
  const driver = await registerDriver(backend);
  const key = randomUUID();
  const [vehicleId, cardId, id] = [driver.vehicle.id, driver.card.id, key].map((uuid) =>
    uuid.toUpperCase(),
  );

  expect((await driver.start({ vehicleId, cardId }, id)).body.id).toBe(key);
  expect((await driver.start({}, key)).status).toBe(201);
  expect((await driver.session(id)).payments).toHaveLength(1);
});

test("text comes back as it was typed, and a refused edit changes nothing", async () => {
  const driver = await registerDriver(backend);
  const path = `/vehicles/${driver.vehicle.id}`;
  const description = "Žlutá 👨‍👩‍👧 <b>100 %</b> \\ '";
  await driver.patch(path, { description });

  expect((await driver.patch(path, { plate: "9ZZ9999", description: "a\0b" })).status).toBe(400);
  expect((await driver.get("/vehicles")).body).toEqual([{ ...driver.vehicle, description }]);
});
