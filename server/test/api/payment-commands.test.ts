import { expect, test } from "vitest";
import { backendForFile } from "../support/backend-for-file";
import { registerDriver } from "../support/driver";
import { moneyTools } from "../support/money";

const backend = await backendForFile();
const { moved, registration, swept, intercept } = moneyTools(backend);

const ALL_CLEAR = "No payment needs attention.";

async function run(name, ...args) {
  const lines = [];
  await backend.server.commands
    .find((command) => command.name === name)
    .run(args, (line) => lines.push(line));
  return lines.join("\n");
}

test("what stays unanswered for a quarter of an hour is listed, without the plate", async () => {
  const driver = await registerDriver(backend);
  const session = await driver.park();
  backend.setSwitches({ gatewayDown: true, registryDown: true });
  const refund = (await driver.end(session)).body.payments[1];
  expect(await run("payments")).toBe(ALL_CLEAR);

  await backend.clock.advance(15);
  const listing = await run("payments");
  expect(listing).toContain(`refund ${refund.id} of 30\u00a0Kč`);
  expect(listing).toContain(`zone ${session.zoneCode}, session ${session.id}`);
  expect(listing).not.toContain(session.plateSnapshot);

  backend.setSwitches();
  await swept(session);
  await expect.poll(() => run("payments")).toBe(ALL_CLEAR);
});

test("a refused refund is shown as owed until the operator issues it again, once", async () => {
  const driver = await registerDriver(backend);
  const session = await driver.park();
  const refuseNext = () =>
    intercept("paymentGateway", "refund", session.id, async () => ({
      status: "failed",
      reason: "Account closed",
    }));
  refuseNext();
  const ended = (await driver.end(session)).body;

  expect(ended).toMatchObject({ refundedMinor: 0, pendingRefundMinor: 0, owedRefundMinor: 3000 });
  expect(
    await backend.server.cradle.sessionService.anyUnsettled(backend.db, { userId: driver.id }),
  ).toBe(true);
  expect(await run("payments")).toMatch(new RegExp(`${ended.payments[1].id}.*Account closed`));

  refuseNext();
  await expect(run("retry-refund", ended.payments[1].id)).rejects.toThrow("Refused again");
  const { owedRefundMinor, payments } = await driver.session(session.id);
  expect(owedRefundMinor).toBe(3000);

  expect(await run("retry-refund", payments[2].id)).toBe("Refunded 30\u00a0Kč.");
  for (const id of [payments[1].id, payments[2].id, "nonsense"]) {
    await expect(run("retry-refund", id)).rejects.toThrow("still owed");
  }
  expect(await driver.session(session.id)).toMatchObject({
    refundedMinor: 3000,
    owedRefundMinor: 0,
  });
  expect([await moved(driver), await run("payments")]).toEqual([[4000, -3000], ALL_CLEAR]);
});

test("a refused correction costs the driver nothing, and the operator can send it again", async () => {
  const driver = await registerDriver(backend);
  const session = await driver.park();
  intercept("registryGateway", "put", session.id, async () => ({
    status: "refused",
    reason: "Locked",
  }));
  const ended = (await driver.end(session)).body;

  expect(ended).toMatchObject({ state: "ended", refundedMinor: 3000 });
  expect(await run("payments")).toMatch(new RegExp(`${session.id}.*Locked`));
  expect(await run("retry-correction", session.id)).toContain("accepted");
  expect([registration(session).until, await run("payments")]).toEqual([
    ended.endedEarlyAt,
    ALL_CLEAR,
  ]);
});

test("a deleted account's correction is left to the operator, and not sent without its plate", async () => {
  const driver = await registerDriver(backend);
  const session = await driver.park();
  intercept("registryGateway", "put", session.id, async () => ({
    status: "refused",
    reason: "Locked",
  }));
  const { endedEarlyAt } = (await driver.end(session)).body;
  expect((await driver.delete("/me")).status).toBe(200);
  expect(await run("payments")).toContain(session.id);

  const advice = await run("retry-correction", session.id);
  expect(registration(session).plate).toBe("1AB2345");
  expect(advice).toMatch(new RegExp(`deleted.*${endedEarlyAt}`, "s"));
  expect(await run("payments")).toBe(ALL_CLEAR);
});
