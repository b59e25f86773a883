import { MINUTE_MS } from "@orloj/common";
import { strFromU8, unzipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { backendForFile } from "../support/backend-for-file";
import { tablesHolding } from "../support/database-search";
import { registerDriver } from "../support/driver";
import { requestLink } from "../support/links";
import { copyInvoice } from "../support/many-invoices";
import { smallPhotoUpload } from "../support/picture";

const backend = await backendForFile();

test("changing the expiry lead moves the alert of running parking", async () => {
  const driver = await registerDriver(backend);
  const { id } = await driver.park();
  expect((await driver.patch("/me", { expiryLeadMin: 7 })).status).toBe(400);
  const { body } = await driver.patch("/me", { expiryLeadMin: 15, notifyEnded: false });
  expect(body).toEqual({ ...driver.tokens.user, expiryLeadMin: 15, notifyEnded: false });

  const { endAt, notifications } = await driver.session(id);
  const sendAt = new Date(Date.parse(endAt) - 15 * MINUTE_MS).toISOString();
  expect(notifications).toMatchObject([{ kind: "expiry", sendAt }]);
});

test("the export holds all of the user's records and photos, and nobody else's", async () => {
  await (await registerDriver(backend)).park();
  const driver = await registerDriver(backend);
  const session = await driver.park();
  await driver.put(`/vehicles/${driver.vehicle.id}/photo`, await smallPhotoUpload());

  const files = unzipSync((await driver.get("/me/export")).body);
  expect(Object.keys(files)).toEqual(["orloj.json", "photos/1AB2345.jpg"]);
  const { account, ...records } = JSON.parse(strFromU8(files["orloj.json"]));
  expect(account).toEqual(driver.tokens.user);
  expect(records).toMatchObject({
    vehicles: [{ id: driver.vehicle.id }],
    cards: [{ id: driver.card.id }],
    sessions: [{ id: session.id, payments: [{ amountMinor: 4000 }] }],
    invoices: [{ amountMinor: 4000 }],
  });
});

test("the export of a long history holds each record once", async () => {
  const driver = await registerDriver(backend);
  await driver.park();
  await copyInvoice(backend.db, (await driver.get("/invoices")).body[0].id, 449);

  const files = unzipSync((await driver.get("/me/export")).body);
  const ids = JSON.parse(strFromU8(files["orloj.json"])).invoices.map(({ id }) => id);
  expect([ids.length, new Set(ids).size]).toEqual([450, 450]);
});

describe("deleting an account", () => {
  test("waits for running parking, and then for its refund", async () => {
    const driver = await registerDriver(backend);
    const session = await driver.park();
    const refusal = { status: 409, body: { code: "ACCOUNT_IN_USE" } };
    expect(await driver.delete("/me")).toMatchObject(refusal);

    backend.setSwitches({ gatewayDown: true });
    await driver.end(session);
    expect(await driver.delete("/me")).toMatchObject(refusal);
    expect((await driver.get("/vehicles")).body).toHaveLength(1);

    backend.setSwitches();
    await backend.clock.advance(5);
    await expect
      .poll(async () => (await driver.session(session.id)).refundedMinor, { timeout: 20_000 })
      .toBeGreaterThan(0);
    expect((await driver.delete("/me")).status).toBe(200);
  });

  test("leaves only the tax documents, ends every way in and frees the address", async () => {
    const driver = await registerDriver(backend, {
      plate: "GONE123",
      card: { label: "Jana's own" },
    });
    const { email } = driver;
    const { id } = await driver.park();
    await driver.patch(`/sessions/${id}`, { note: "At the dentist" });
    const { token } = await requestLink(backend, { email });
    await driver.end({ id });

    expect((await driver.delete("/me")).status).toBe(200);

    for (const personal of [email, "Jana's own", driver.card.providerRef]) {
      expect(await tablesHolding(backend, personal, ["public"])).toEqual([]);
    }
    expect(await tablesHolding(backend, "At the dentist")).toEqual([]);
    expect(await tablesHolding(backend, "GONE123")).toEqual(["invoices"]);
    expect((await driver.get("/me")).status).toBe(401);
    expect((await backend.guest.post("/auth/link/preview", { token })).body.code).toBe(
      "LINK_EXPIRED",
    );
    await expect
      .poll(() => backend.mail.filter(({ to }) => to === email).map(({ subject }) => subject), {
        timeout: 20_000,
      })
      .toContain("Your Orloj account was deleted");

    const successor = await backend.register({ email });
    expect((await successor.get("/invoices")).body).toEqual([]);
  });

  test("and paying at the same moment never both succeed", async () => {
    for (let round = 0; round < 5; round++) {
      const driver = await registerDriver(backend);
      const answers = await Promise.all([driver.start(), driver.delete("/me")]);
      expect([
        [201, 409],
        [401, 200],
      ]).toContainEqual(answers.map(({ status }) => status));
    }
  });
});
