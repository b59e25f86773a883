import { randomUUID } from "node:crypto";
import { describe, expect, onTestFinished, test } from "vitest";
import { SAMPLE_ZONES } from "../../../dev/sample-city/parking";
import { NoAnswer } from "../../src/gateways/provider-client";
import { SessionAdvanceService } from "../../src/services/session-advance.service";
import { backendForFile } from "../support/backend-for-file";
import { registerDriver, submitGatewayPage, TEST_CARDS } from "../support/driver";
import { moneyTools } from "../support/money";

const backend = await backendForFile();
const { cradle } = backend.server;
const { moved, registration, swept, intercept, spyOn, mailTo } = moneyTools(backend);

const sweptTo = (session, expected) => expect.poll(() => swept(session)).toMatchObject(expected);

/** The next such call gets stuck on its way. The function returned lets it arrive. */
function delayOnTheWay(client, method, id) {
  let arrive;
  intercept(client, method, id, (send) => {
    arrive = send;
    return Promise.reject(new NoAnswer());
  });
  return () => arrive();
}

describe("a gateway that doesn't answer", () => {
  test("charges once when its reply is lost and the driver pays again, also for an extension", async () => {
    const driver = await registerDriver(backend);
    backend.setSwitches({ gatewayLosesReplies: true });
    const { status, body: session } = await driver.start();
    expect([status, session.state, await moved(driver)]).toEqual([202, "pending", [4000]]);
    expect((await driver.start()).body.details).toEqual({ sessionId: session.id });
    backend.setSwitches();
    await expect
      .poll(() => driver.start({}, session.id))
      .toMatchObject({ status: 201, body: { state: "active" } });

    const key = randomUUID();
    backend.setSwitches({ gatewayLosesReplies: true });
    expect(await driver.extend(session, {}, key)).toMatchObject({
      status: 202,
      body: { endAt: session.endAt },
    });
    expect((await driver.extend(session)).body.code).toBe("PAYMENT_IN_PROGRESS");
    backend.setSwitches();
    await expect.poll(() => driver.extend(session, {}, key)).toMatchObject({ status: 200 });
    expect(await moved(driver)).toEqual([4000, 1000]);
  });

  test("is asked again with no request, and two processes doing so charge once", async () => {
    const driver = await registerDriver(backend);
    backend.setSwitches({ gatewayDown: true });
    const session = await driver.park();
    const record = await cradle.sessionRepository.find(backend.db, {
      userId: driver.id,
      sessionId: session.id,
    });
    const advanceElsewhere = () =>
      new SessionAdvanceService(cradle).advance(record, { patienceMs: 60_000 });
    backend.setSwitches();

    await Promise.all([
      advanceElsewhere(),
      advanceElsewhere(),
      sweptTo(session, { state: "active" }),
    ]);
    await advanceElsewhere();
    expect(await moved(driver)).toEqual([4000]);
    expect((await driver.get("/invoices")).body).toHaveLength(1);
  });

  test("can't charge late: past the deadline the key is closed, and the driver is mailed", async () => {
    const driver = await registerDriver(backend);
    const key = randomUUID();
    const letChargeArrive = delayOnTheWay("paymentGateway", "charge", key);
    backend.setSwitches({ gatewayDown: true });
    const session = (await driver.start({}, key)).body;
    await backend.clock.advance(2);
    await sweptTo(session, { state: "failed", failure: { cause: "timedOut" } });
    backend.setSwitches();
    await sweptTo(session, { payments: [{ status: "failed" }] });

    expect((await letChargeArrive()).status).toBe("failed");
    expect(await moved(driver)).toEqual([]);
    await expect.poll(() => mailTo(driver, "Your parking didn't start")).toHaveLength(1);
  });

  test("has a charge that landed after all refunded, with both documents", async () => {
    const driver = await registerDriver(backend);
    backend.setSwitches({ gatewayLosesReplies: true });
    const first = await driver.park();
    await backend.clock.advance(2);
    backend.setSwitches();
    expect((await driver.park()).state).toBe("active");

    await sweptTo(first, { state: "failed", amountMinor: 4000, refundedMinor: 4000 });
    expect((await moved(driver)).sort()).toEqual([-4000, 4000, 4000]);
    expect(registration(first)).toBeUndefined();
    const documents = (await driver.get(`/invoices?sessionId=${first.id}`)).body;
    expect(documents.map(({ kind }) => kind).sort()).toEqual(["creditNote", "invoice"]);
  });

  test("owes a refund of a fixed amount for days, whatever happens to the card", async () => {
    const driver = await registerDriver(backend);
    const isUnsettled = () => cradle.sessionService.anyUnsettled(backend.db, { userId: driver.id });
    const session = await driver.park();
    await backend.clock.advance(20);
    backend.setSwitches({ gatewayDown: true });
    const ended = (await driver.end(session)).body;
    expect(ended).toMatchObject({ state: "ended", refundedMinor: 0, pendingRefundMinor: 2000 });
    expect(registration(session).until).toBe(ended.endedEarlyAt);

    expect((await driver.delete(`/cards/${driver.card.id}`)).status).toBe(204);
    await backend.clock.advance(3 * 24 * 60);
    backend.setSwitches({ gatewayLosesReplies: true });
    await swept(session);
    expect(await isUnsettled()).toBe(true);

    backend.setSwitches();
    await sweptTo(session, { refundedMinor: 2000, pendingRefundMinor: 0 });
    expect([await moved(driver), await isUnsettled()]).toEqual([[4000, -2000], false]);
  });

  test("holds off ending for two minutes at most, and the lost extension is refunded once", async () => {
    const driver = await registerDriver(backend);
    const session = await driver.park();
    backend.setSwitches({ gatewayLosesReplies: true });
    await driver.extend(session, { minutes: 30 });
    expect(await driver.end(session)).toMatchObject({
      status: 409,
      body: { code: "PAYMENT_IN_PROGRESS" },
    });

    await backend.clock.advance(2);
    expect((await driver.end(session)).body.state).toBe("ended");
    backend.setSwitches();
    await sweptTo(session, {
      amountMinor: 6000,
      refundedMinor: 3000 + 2000,
      pendingRefundMinor: 0,
    });
  });

  test("keeps a session from expiring in the middle of its extension", async () => {
    const driver = await registerDriver(backend);
    const session = await driver.park();
    await backend.clock.advance(59.5);
    backend.setSwitches({ gatewayDown: true });
    await driver.extend(session);
    await backend.clock.advance(1);
    expect(await swept(session)).toMatchObject({ state: "active", endAt: session.endAt });
    expect((await driver.get("/sessions?state=live")).body).toHaveLength(1);

    backend.setSwitches();
    await sweptTo(session, { state: "active", payments: [{}, { outcome: "applied" }] });
  });

  test("starves neither the sweeper nor the database pool by hanging", async () => {
    const driver = await registerDriver(backend);
    const stuck = [];
    backend.setSwitches({ gatewayDown: true, registryDown: true });
    for (let count = 0; count < 20; count++) {
      stuck.push(
        await driver.park({ vehicleId: (await driver.addVehicle({ plate: `CAR${count}` })).id }),
      );
    }
    const free = await driver.park({ zoneCode: SAMPLE_ZONES.freeParkAndRide.code });

    let giveUp;
    const hanging = new Promise((_, reject) => (giveUp = () => reject(new NoAnswer())));
    const charge = spyOn("paymentGateway", "charge").mockReturnValue(hanging);
    const callsFor = ({ id }) => charge.mock.calls.filter(([{ key }]) => key === id).length;
    await backend.clock.advance(0.5);
    await expect.poll(() => stuck.every(callsFor)).toBe(true);

    backend.setSwitches();
    await backend.clock.advance(0.5);
    await sweptTo(free, { state: "active" });
    expect(stuck.map(callsFor)).toEqual(stuck.map(() => 1));
    giveUp();
  });
});

test("a charge whose recording breaks off is recorded at the next try, with one invoice", async () => {
  const driver = await registerDriver(backend);
  spyOn("documentService", "issueFor").mockRejectedValueOnce(new Error("Connection terminated"));
  await sweptTo(await driver.park(), { state: "active" });

  expect(await moved(driver)).toEqual([4000]);
  expect((await driver.get("/invoices")).body).toHaveLength(1);
});

test("a server that freezes while numbering an invoice doesn't stop everyone's payments", async () => {
  const [first, second] = [await registerDriver(backend), await registerDriver(backend)];
  const issue = cradle.documentService.issueFor.bind(cradle.documentService);
  const key = randomUUID();
  let thaw;
  onTestFinished(() => thaw());
  spyOn("documentService", "issueFor").mockImplementation(async (tx, payment) => {
    await issue(tx, payment);
    if (payment.paymentId === key && !thaw) await new Promise((resolve) => (thaw = resolve));
  });
  const interrupted = first.start({}, key);
  await expect.poll(() => thaw).toBeDefined();

  await sweptTo(await second.park(), { state: "active" });

  thaw();
  await sweptTo((await interrupted).body, { state: "active" });
  for (const driver of [first, second]) {
    expect(await moved(driver)).toEqual([4000]);
    expect((await driver.get("/invoices")).body).toHaveLength(1);
  }
});

describe("the registry", () => {
  test("refusing a start has it refunded in full, and the driver told in their language", async () => {
    const driver = await registerDriver(backend, { locale: "cs" });
    backend.setSwitches({ registryRefuses: true });
    const { status, body } = await driver.start();

    expect(status).toBe(201);
    expect(body).toMatchObject({
      state: "failed",
      failure: { cause: "registryRefused" },
      refundedMinor: 4000,
      notifications: [],
    });
    expect(await moved(driver)).toEqual([4000, -4000]);
    await expect
      .poll(() => mailTo(driver, "Parkování nezačalo"))
      .toMatchObject([{ text: expect.stringMatching(/40\sKč.*1AB2345.*nelze v této zóně/s) }]);
  });

  test("refusing an extension has it refunded, and the session keeps its end", async () => {
    const driver = await registerDriver(backend);
    const session = await driver.park();
    backend.setSwitches({ registryRefuses: true });
    const { body } = await driver.extend(session);

    expect(body).toMatchObject({
      state: "active",
      endAt: session.endAt,
      refundedMinor: 1000,
      notifications: session.notifications,
    });
    expect(body.payments[1]).toMatchObject({
      outcome: "void",
      failure: { cause: "registryRefused" },
    });
    expect(registration(session).until).toBe(session.endAt);
  });

  test("is asked again when its acceptance was lost", async () => {
    const driver = await registerDriver(backend);
    const key = randomUUID();
    intercept("registryGateway", "put", key, (send) =>
      send().then(() => Promise.reject(new NoAnswer())),
    );
    const session = (await driver.start({}, key)).body;

    await sweptTo(session, { state: "active" });
    expect(await moved(driver)).toEqual([4000]);
  });

  test("holds up no refund by its silence, and can't register the car afterwards", async () => {
    const driver = await registerDriver(backend);
    const key = randomUUID();
    const letPutArrive = delayOnTheWay("registryGateway", "put", key);
    backend.setSwitches({ registryDown: true });
    const session = (await driver.start({}, key)).body;
    expect(session).toMatchObject({ state: "pending", amountMinor: 4000 });

    await backend.clock.advance(2);
    await sweptTo(session, { state: "failed", refundedMinor: 4000 });
    backend.setSwitches();
    await letPutArrive();
    await expect.poll(async () => registration(await swept(session))).toBeUndefined();
  });

  test("isn't set back by an old request that arrives after a newer one", async () => {
    const driver = await registerDriver(backend);
    const session = await driver.park();
    const letPutArrive = delayOnTheWay("registryGateway", "put", session.id);
    backend.setSwitches({ registryDown: true });
    await driver.extend(session, { minutes: 60 });
    await backend.clock.advance(2);
    backend.setSwitches();
    const { endAt } = (await driver.extend(session)).body;

    await letPutArrive();
    expect(registration(session).until).toBe(endAt);
    await sweptTo(session, { endAt, amountMinor: 9000, refundedMinor: 4000 });
  });

  test("grants nothing by an acceptance that comes after the refund", async () => {
    const driver = await registerDriver(backend);
    const session = { id: randomUUID(), userId: driver.id };
    intercept("registryGateway", "put", session.id, async (send) => {
      const acceptance = await send();
      await backend.clock.advance(2);
      await sweptTo(session, { refundedMinor: 4000 });
      return acceptance;
    });

    expect((await driver.start({}, session.id)).body).toMatchObject({
      state: "failed",
      refundedMinor: 4000,
    });
    await expect.poll(() => registration(session)).toBeUndefined();
  });
});

describe("the bank's approval", () => {
  async function awaitingApproval() {
    const driver = await registerDriver(backend, { card: { number: TEST_CARDS.asksApproval } });
    const { status, body: session } = await driver.start({ returnUrl: "orloj://parking" });
    expect([status, session.state]).toEqual([202, "pending"]);
    const decide = (decision) => submitGatewayPage(session.payments[0].approvalUrl, { decision });
    return { driver, session, decide };
  }

  test("may take minutes, and completes the purchase though the app is gone", async () => {
    const { driver, session, decide } = await awaitingApproval();
    await backend.clock.advance(9);
    expect((await swept(session)).state).toBe("pending");

    expect((await decide("approve")).headers.get("Location")).toBe("orloj://parking");
    await sweptTo(session, { state: "active", startAt: session.startAt });
    expect(await moved(driver)).toEqual([4000]);
  });

  test("when rejected is a decline, mailed because the driver may have left", async () => {
    const { driver, session, decide } = await awaitingApproval();
    await backend.clock.advance(1);
    await decide("reject");

    await expect.poll(() => driver.get(`/sessions/${session.id}`)).toMatchObject({ status: 402 });
    await expect.poll(() => mailTo(driver, "Your parking didn't start")).toHaveLength(1);
  });

  test("counts for nothing after ten minutes, or once the driver has cancelled", async () => {
    const [late, cancelled] = [await awaitingApproval(), await awaitingApproval()];
    expect((await cancelled.driver.end(cancelled.session)).body.failure).toEqual({
      cause: "cancelled",
    });
    await backend.clock.advance(10);

    for (const { driver, session, decide } of [late, cancelled]) {
      await sweptTo(session, { state: "failed", payments: [{ status: "failed" }] });
      await decide("approve");
      expect(await moved(driver)).toEqual([]);
    }
  });

  test("of an extension doesn't stand in the way of ending", async () => {
    const driver = await registerDriver(backend);
    const session = await driver.park();
    const card = await driver.addCard({ number: TEST_CARDS.asksApproval });
    expect((await driver.extend(session, { cardId: card.id })).status).toBe(202);

    expect((await driver.end(session)).body.state).toBe("ended");
    expect(await moved(driver)).toEqual([4000, -3000]);
  });
});
