import { randomUUID } from "node:crypto";
import { splitRouteKey } from "@orloj/common";
import { strFromU8, unzipSync } from "fflate";
import { expect, test } from "vitest";
import { PASSWORD } from "../support/backend";
import { backendForFile } from "../support/backend-for-file";
import { newFleetNumber, registerDriver } from "../support/driver";
import { smallPhotoUpload } from "../support/picture";

const backend = await backendForFile();
const privateRoutes = backend.server.routes
  .filter(({ signedIn }) => signedIn)
  .map(({ key }) => key);

const photo = await smallPhotoUpload();
const cardDetails = { label: "Card", purpose: "private" };
const month = "2027-01";

const owner = await registerDriver(backend, { plate: "OWNER11" });
const { vehicle, card } = owner;
await owner.put(`/vehicles/${vehicle.id}/photo`, photo);
const session = await owner.park();
const [invoice] = (await owner.get("/invoices")).body;
const { body: entry } = await owner.post("/cards/entries", cardDetails);
const stranger = await registerDriver(backend);

const stay = {
  zoneCode: session.zoneCode,
  minutes: 60,
  vehicleId: stranger.vehicle.id,
  cardId: stranger.card.id,
};

/** What the stranger sends to each private route, in this order. The answer is a 404 unless stated. */
const TRIES = {
  "GET /me": [{ status: 200 }],
  "PATCH /me": [{ body: { locale: "cs" }, status: 200 }],
  "PUT /me/password": [{ body: { password: PASSWORD, newPassword: "a new secret" }, status: 204 }],
  "GET /me/export": [{ status: 200 }],

  "GET /vehicles": [{ status: 200 }],
  "POST /vehicles": [{ body: { plate: "PLANTED", userId: owner.id }, status: 400 }],
  "PATCH /vehicles/:id": [{ id: vehicle.id, body: { plate: "CHANGED" } }],
  "DELETE /vehicles/:id": [{ id: vehicle.id }],
  "GET /vehicles/:id/photo": [{ id: vehicle.id }],
  "PUT /vehicles/:id/photo": [{ id: vehicle.id, body: photo }],
  "DELETE /vehicles/:id/photo": [{ id: vehicle.id }],

  "GET /cards": [{ status: 200 }],
  "POST /cards": [
    { body: { ...cardDetails, kind: "fleet", number: newFleetNumber(), pin: "1234" }, status: 201 },
  ],
  "POST /cards/entries": [{ body: cardDetails, status: 201 }],
  "POST /cards/entries/:id/finish": [{ id: entry.id }, { id: card.id }],
  "PATCH /cards/:id": [{ id: card.id, body: { invoiceEmail: stranger.email } }],
  "DELETE /cards/:id": [{ id: card.id }],

  "GET /sessions": [{ status: 200 }, { query: `plate=${vehicle.plate}`, status: 200 }],
  "POST /sessions": [
    { body: { ...stay, vehicleId: vehicle.id } },
    { body: { ...stay, cardId: card.id } },
    { body: { ...stay, vehicleId: vehicle.id, cardId: card.id }, key: session.id, status: 422 },
  ],
  "GET /sessions/:id": [{ id: session.id }],
  "PATCH /sessions/:id": [{ id: session.id, body: { note: "Changed" } }],
  "POST /sessions/:id/extend": [{ id: session.id, body: { minutes: 15 } }],
  "POST /sessions/:id/end": [{ id: session.id }],
  "GET /sessions/:id/proof": [{ id: session.id }],

  "GET /invoices": [{ status: 200 }, { query: `sessionId=${session.id}`, status: 200 }],
  "GET /invoices/months": [{ status: 200 }],
  "GET /invoices/export": [
    { query: `month=${month}&cardId=${card.id}` },
    { query: `month=${month}&format=csv`, status: 200 },
  ],
  "POST /invoices/export/mail": [{ body: { month, cardId: card.id } }],
  "GET /invoices/:id/pdf": [{ id: invoice.id }],
  "POST /invoices/:id/resend": [{ id: invoice.id }],

  "DELETE /me": [{ status: 200 }],
};

const tries = Object.entries(TRIES).flatMap(([route, list]) =>
  list.map((one) => ({ route, ...one })),
);

function send(client, { route, id, query = "", body, key = randomUUID() }) {
  const { method, path } = splitRouteKey(route);
  return client.call(method, `${path.replace(":id", id)}?${query}`, body, {
    "Idempotency-Key": key,
  });
}

function textOf({ headers, body }) {
  if (!Buffer.isBuffer(body)) return JSON.stringify(body);
  if (!headers.get("Content-Type")?.includes("zip")) return body.toString();
  return Object.values(unzipSync(body))
    .map((file) => strFromU8(file))
    .join();
}

const ownersRecords = () =>
  Promise.all(
    ["/me", "/vehicles", "/cards", "/sessions"].map(async (path) => (await owner.get(path)).body),
  );

test("every private route is tried here", () => {
  expect(Object.keys(TRIES).sort()).toEqual(privateRoutes.sort());
});

test("no private route lets a guest in", async () => {
  for (const attempt of tries) {
    expect
      .soft(await send(backend.guest, attempt), attempt.route)
      .toMatchObject({ status: 401, body: { code: "SIGN_IN_REQUIRED" } });
  }
});

test("no private route shows or changes another user's records", async () => {
  const before = await ownersRecords();
  const marks = [owner.id, owner.email, vehicle.plate, card.id, session.id, invoice.number];

  for (const attempt of tries) {
    const answer = await send(stranger, attempt);
    expect.soft(answer.status, attempt.route).toBe(attempt.status ?? 404);
    expect.soft(textOf(answer), attempt.route).not.toMatch(new RegExp(marks.join("|")));
  }

  expect(await ownersRecords()).toEqual(before);
  expect(backend.ledger().movements).toHaveLength(1);
});
