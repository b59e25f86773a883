import { expect, onTestFinished, test } from "vitest";
import { createThrowawayDatabase } from "../../../dev/database";
import { startTestBackend } from "../support/backend";
import { registerDriver } from "../support/driver";

async function control({ standIns }, method, path, body?) {
  const headers = { "Content-Type": "application/json" };
  return (await fetch(standIns.url + path, { method, headers, body: JSON.stringify(body) })).json();
}

test("the controls steer the stand-ins, whose cards, ledgers and clock outlast a restart", async () => {
  const { url, drop } = await createThrowawayDatabase();
  const database = { url, drop: () => undefined };
  let backend = await startTestBackend({ database });
  onTestFinished(() => backend.stop().then(drop));

  const driver = await registerDriver(backend);
  const { now } = await control(backend, "POST", "/clock", { advanceMin: 24 * 60 });
  await control(backend, "PUT", "/switches", { apiDown: true });
  expect((await driver.start()).status).toBe(503);
  await control(backend, "PUT", "/switches", { declineCards: true });
  expect((await driver.start()).status).toBe(402);
  await control(backend, "PUT", "/switches", {});
  const { id, zoneCode, startAt, endAt } = await driver.park();
  const ledger = await control(backend, "GET", "/ledger");
  expect(now).toMatch(/^2027-01-12T09/);
  expect(ledger).toMatchObject({
    movements: [{ key: id, type: "charge", amountMinor: 4000 }],
    registrations: [{ plate: "1AB2345", zoneCode, from: startAt, until: endAt }],
  });
  await expect
    .poll(() => control(backend, "GET", "/mail"))
    .toMatchObject([{ to: driver.email, text: expect.stringContaining("1AB2345") }]);

  await backend.stop();
  const reports = [];
  backend = await startTestBackend({
    database,
    now: undefined,
    report: (line) => reports.push(line),
  });

  expect(reports.filter((line) => !line.startsWith("Unchanged"))).toEqual([]);
  expect(backend.clock.now().toISOString()).toMatch(/^2027-01-12T09/);
  expect(await control(backend, "GET", "/ledger")).toEqual(ledger);
  const extended = await backend
    .clientWith(driver.tokens.accessToken)
    .post(`/sessions/${id}/extend`, { minutes: 15 }, { "Idempotency-Key": crypto.randomUUID() });
  expect(extended.body.amountMinor).toBe(5000);
});
