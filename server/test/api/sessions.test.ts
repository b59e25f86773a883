import { randomUUID } from "node:crypto";
import { addMinutes, pragueInstant } from "@orloj/common";
import { describe, expect, test } from "vitest";
import { SAMPLE_ZONES } from "../../../dev/sample-city/parking";
import { backendForFile } from "../support/backend-for-file";
import { registerDriver, TEST_CARDS } from "../support/driver";
import { moneyTools } from "../support/money";

const backend = await backendForFile();
const { moved, registration, swept, spyOn } = moneyTools(backend);

const after = (instant, minutes) => addMinutes(instant, minutes).toISOString();
const refusal = (status, code, details?) => ({
  status,
  body: { code, ...(details && { details }) },
});

describe("starting", () => {
  test("charges the price, registers the plate and marks the vehicle as used", async () => {
    const driver = await registerDriver(backend);
    const key = randomUUID();
    const { status, body } = await driver.start({ minutes: 90, expectedAmountMinor: 6000 }, key);

    expect(status).toBe(201);
    expect(body).toMatchObject({
      id: key,
      state: "active",
      amountMinor: 6000,
      refundedMinor: 0,
      endAt: after(body.startAt, 90),
      zoneName: SAMPLE_ZONES.roundTheClock.name,
      cardLast4: "1234",
      registryRef: expect.any(String),
      payments: [{ id: key, type: "charge", status: "succeeded", outcome: "applied" }],
    });
    expect(await moved(driver)).toEqual([6000]);
    expect(registration(body)).toMatchObject({
      plate: "1AB2345",
      zoneCode: body.zoneCode,
      from: body.startAt,
      until: body.endAt,
    });
    expect((await driver.get("/vehicles")).body[0].lastUsedAt).toBe(body.startAt);
  });

  test("gives the registry a clean plate, however it was typed when added or edited", async () => {
    const added = await registerDriver(backend, { plate: "1ab 2345" });
    const edited = await registerDriver(backend, { plate: "9ZZ9999" });
    await edited.patch(`/vehicles/${edited.vehicle.id}`, { plate: "1ab\u00a02345" });

    // That both succeed also shows that one account's parking never blocks another's.
    for (const driver of [added, edited])
      expect(registration(await driver.park()).plate).toBe("1AB2345");
  });

  test("with a declined card gives the reason, also when asked later, and leaves no session", async () => {
    const driver = await registerDriver(backend, {
      locale: "cs",
      card: { number: TEST_CARDS.declines },
    });
    const key = randomUUID();
    const answers = [
      await driver.start({}, key),
      await driver.get(`/sessions/${key}`),
      await driver.end({ id: key }),
      await driver.start({}, key),
    ];

    for (const { status, body } of answers) {
      expect([status, body]).toEqual([
        402,
        { status: "failed", reason: "Karta byla zamítnuta: nedostatek prostředků." },
      ]);
    }
    expect((await driver.get("/sessions")).body).toEqual([]);
    expect((await (await backend.register()).get(`/sessions/${key}`)).status).toBe(404);
    expect((await driver.park({ cardId: (await driver.addCard()).id })).state).toBe("active");
  });

  test("stops for an hour after thirty declines, though their repeats are still answered", async () => {
    const driver = await registerDriver(backend, { card: { number: TEST_CARDS.declines } });
    const keys = Array.from({ length: 30 }, () => randomUUID());
    for (const key of keys) expect((await driver.start({}, key)).status).toBe(402);
    const withGoodCard = { cardId: (await driver.addCard()).id };

    expect(await driver.start(withGoodCard)).toMatchObject(refusal(429, "TOO_MANY_DECLINES"));
    expect((await driver.start({}, keys[0])).status).toBe(402);
    await backend.clock.advance(60);
    expect((await driver.park(withGoodCard)).state).toBe("active");
  });

  test("from two phones together pays once, and tells the other which session to extend", async () => {
    const driver = await registerDriver(backend);
    const answers = await Promise.all([driver.start(), driver.start({ zoneCode: "p1 0101" })]);
    const [paid, blocked] = answers.sort((a, b) => a.status - b.status);

    expect(blocked).toMatchObject(refusal(409, "ALREADY_PARKED", { sessionId: paid.body.id }));
    expect(await moved(driver)).toEqual([4000]);
  });

  test("is possible the moment the last session has run out", async () => {
    const driver = await registerDriver(backend);
    await driver.park({ minutes: 15 });
    await backend.clock.advance(15);
    await driver.park();
    expect((await driver.get("/sessions")).body).toMatchObject([
      { state: "active" },
      { state: "expired" },
    ]);
  });

  test("is refused, with nothing charged, when a rule is broken", async () => {
    const [driver, stranger] = [await registerDriver(backend), await registerDriver(backend)];
    await backend.clock.moveTo(pragueInstant("2027-01-11", "23:00"));

    for (const [request, expected] of [
      [{ zoneCode: SAMPLE_ZONES.daytimeOnly.code }, refusal(409, "FREE_NOW")],
      [{ zoneCode: SAMPLE_ZONES.unpriced.code }, refusal(409, "ZONE_UNPRICED")],
      [{ zoneCode: "P99-9999" }, refusal(404, "ZONE_NOT_FOUND")],
      [{ minutes: 195 }, refusal(400, "OVER_MAX_STAY", { maxMinutes: 180 })],
      [{ minutes: 15e12 }, refusal(400, "OVER_MAX_STAY")],
      [{ minutes: 20 }, refusal(400, "INVALID_INPUT")],
      [{ minutes: 0 }, refusal(400, "INVALID_INPUT")],
      [{ cardId: undefined }, refusal(400, "CARD_REQUIRED")],
      [{ cardId: stranger.card.id }, refusal(404, "NOT_FOUND")],
      [{ vehicleId: stranger.vehicle.id }, refusal(404, "NOT_FOUND")],
      [{ returnUrl: "https://other.test/" }, refusal(400, "INVALID_INPUT")],
    ]) {
      expect(await driver.start(request), JSON.stringify(request)).toMatchObject(expected);
    }
    expect((await driver.start({}, "not-a-uuid")).body.field).toBe("idempotency-key");
    expect(await moved(driver)).toEqual([]);
  });

  test("at no price needs no card, gateway or invoice, but is registered", async () => {
    const driver = await registerDriver(backend);
    backend.setSwitches({ gatewayDown: true });
    const zoneCode = SAMPLE_ZONES.mallWithFreeMinutes.code;
    const session = await driver.park({ zoneCode, minutes: 120, cardId: undefined });

    expect(session).toMatchObject({ state: "active", amountMinor: 0 });
    expect(registration(session).until).toBe(session.endAt);
    expect((await driver.get("/invoices")).body).toEqual([]);

    backend.setSwitches();
    const cardId = driver.card.id;
    expect(await driver.extend(session)).toMatchObject(refusal(400, "CARD_REQUIRED"));
    expect((await driver.extend(session, { cardId })).body).toMatchObject({
      amountMinor: 5000,
      cardId,
    });
  });

  test("shows a changed price first, while a running session keeps its tariff", async () => {
    const [parked, arriving] = [await registerDriver(backend), await registerDriver(backend)];
    const session = await parked.park();
    const zone = backend.server.cradle.zoneService.get(session.zoneCode);
    const clauses = [{ ...zone.tariff.clauses[0], ratePerHourMinor: 8000 }];
    spyOn("zoneService", "find").mockReturnValue({ ...zone, tariff: { ...zone.tariff, clauses } });

    expect(await arriving.start({ expectedAmountMinor: 4000 })).toMatchObject(
      refusal(409, "PRICE_CHANGED", { amountMinor: 8000 }),
    );
    await parked.extend(session, { expectedAmountMinor: 1000 });
    await backend.clock.advance(50);
    await parked.end(session);
    expect([await moved(arriving), await moved(parked)]).toEqual([[], [4000, 1000, -1000]]);
  });
});

describe("a request's key", () => {
  test("makes one charge however often the request is sent", async () => {
    const driver = await registerDriver(backend);
    const [id, extensionKey] = [randomUUID(), randomUUID()];
    const thrice = (send) => Promise.all([send(), send(), send()]);

    const starts = await thrice(() => driver.start({}, id));
    const extensions = await thrice(() =>
      driver.extend({ id }, { expectedEndAt: starts[0].body.endAt }, extensionKey),
    );

    expect([...starts, ...extensions].map(({ status }) => status)).toEqual([
      201, 201, 201, 200, 200, 200,
    ]);
    expect(await moved(driver)).toEqual([4000, 1000]);
  });

  test("serves no other body, call or user", async () => {
    const [driver, stranger] = [await registerDriver(backend), await registerDriver(backend)];
    const session = await driver.park();
    const answers = [
      await driver.start({ minutes: 30 }, session.id),
      await driver.extend(session, {}, session.id),
      await stranger.start({ vehicleId: driver.vehicle.id, cardId: driver.card.id }, session.id),
    ];
    for (const answer of answers) expect(answer).toMatchObject(refusal(422, "KEY_REUSED"));
  });

  test("goes to one of two users who send it together", async () => {
    const drivers = [await registerDriver(backend), await registerDriver(backend)];
    const key = randomUUID();
    const answers = await Promise.all(drivers.map((driver) => driver.start({}, key)));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  test("is still answered after closing time, with the card and the vehicle gone", async () => {
    const driver = await registerDriver(backend);
    const request = { zoneCode: SAMPLE_ZONES.daytimeOnly.code };
    const { id } = await driver.park(request);
    await backend.clock.advance(12 * 60);
    await driver.delete(`/cards/${driver.card.id}`);
    await driver.delete(`/vehicles/${driver.vehicle.id}`);

    expect(await driver.start(request, id)).toMatchObject({
      status: 201,
      body: { id, state: "expired", plateSnapshot: "1AB2345" },
    });
  });
});

describe("extending", () => {
  test("charges the extra time on its own, up to the max stay counted from the start", async () => {
    const driver = await registerDriver(backend);
    const session = await driver.park({ zoneCode: SAMPLE_ZONES.twoHourLimit.code, minutes: 90 });
    await backend.clock.advance(80);

    expect(await driver.extend(session, { minutes: 60 })).toMatchObject(
      refusal(400, "OVER_MAX_STAY", { maxMinutes: 30 }),
    );
    expect(await driver.extend(session, { expectedAmountMinor: 1 })).toMatchObject(
      refusal(409, "PRICE_CHANGED", { amountMinor: 1000 }),
    );
    const { body } = await driver.extend(session, { minutes: 30 });

    expect(body).toMatchObject({ endAt: after(session.startAt, 120), amountMinor: 8000 });
    expect(body.payments[1]).toMatchObject({ type: "extension", amountMinor: 2000 });
    expect(registration(session).until).toBe(body.endAt);
  });

  test("from two phones that saw the same end happens once", async () => {
    const driver = await registerDriver(backend);
    const session = await driver.park();
    const extend = () => driver.extend(session, { expectedEndAt: session.endAt });

    const together = await Promise.all([extend(), extend()]);
    expect(together.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await extend()).toMatchObject(
      refusal(409, "END_CHANGED", { endAt: after(session.endAt, 15) }),
    );
    expect(await moved(driver)).toEqual([4000, 1000]);
  });

  test("after the cap is reached is registered with no charge", async () => {
    const driver = await registerDriver(backend);
    await backend.clock.moveTo(pragueInstant("2027-01-12", "20:00"));
    const session = await driver.park({ zoneCode: SAMPLE_ZONES.nightCap.code, minutes: 120 });
    await driver.extend(session, { minutes: 60, expectedAmountMinor: 0 });

    expect(registration(session).until).toBe(after(session.startAt, 180));
    expect(await moved(driver)).toEqual([5000]);
  });

  test("keeps the plate that was paid for, whatever became of the vehicle", async () => {
    const driver = await registerDriver(backend);
    const session = await driver.park();
    await driver.patch(`/vehicles/${driver.vehicle.id}`, { plate: "9ZZ9999" });
    await driver.extend(session);
    await driver.delete(`/vehicles/${driver.vehicle.id}`);
    await driver.extend(session);

    expect(registration(session)).toMatchObject({
      plate: "1AB2345",
      until: after(session.endAt, 30),
    });
  });

  test("with a declined card leaves the session as it was", async () => {
    const driver = await registerDriver(backend);
    const session = await driver.park();
    const key = randomUUID();
    backend.setSwitches({ declineCards: true });
    const declined = await driver.extend(session, {}, key);
    backend.setSwitches();

    expect(declined).toMatchObject({
      status: 402,
      body: { reason: expect.stringContaining("declined") },
    });
    expect((await driver.extend(session, {}, key)).body).toEqual(declined.body);
    expect(await driver.session(session.id)).toMatchObject({
      state: "active",
      endAt: session.endAt,
      amountMinor: 4000,
    });
  });
});

describe("ending", () => {
  test.each([
    [20, [4000, -2000]],
    [46, [4000]],
  ])("an hour after %i minutes refunds whole quarter-hours only", async (usedMin, movements) => {
    const driver = await registerDriver(backend);
    const session = await driver.park();
    await backend.clock.advance(usedMin);
    const { body } = await driver.end(session);

    expect(body).toMatchObject({ state: "ended", endAt: session.endAt });
    expect(await moved(driver)).toEqual(movements);
    expect(registration(session).until).toBe(body.endedEarlyAt);
  });

  test("refunds the newest purchase first, and only once however often it is sent", async () => {
    const driver = await registerDriver(backend);
    const session = await driver.park();
    await driver.extend(session, { minutes: 30 });
    await backend.clock.advance(40);
    await Promise.all([driver.end(session), driver.end(session)]);
    const { body } = await driver.end(session);

    expect(body.payments.map(({ amountMinor }) => amountMinor)).toEqual([4000, 2000, 2000, 1000]);
    expect(body.refundedMinor).toBe(3000);
    expect(await moved(driver)).toHaveLength(4);
  });

  test("refunds by the tariff that was paid, though the zone is gone", async () => {
    const driver = await registerDriver(backend);
    const session = await driver.park();
    spyOn("zoneService", "find").mockReturnValue(undefined);
    await backend.clock.advance(20);

    expect(await driver.start()).toMatchObject(refusal(404, "ZONE_NOT_FOUND"));
    expect((await driver.end(session)).body.refundedMinor).toBe(2000);
  });

  test("on a clock that is behind the start refunds what was paid and no more", async () => {
    const driver = await registerDriver(backend);
    const session = await driver.park();
    await backend.clock.advance(-20);
    expect((await driver.end(session)).body).toMatchObject({
      endedEarlyAt: session.startAt,
      refundedMinor: 4000,
    });
  });

  test("comes too late once the time is up, and so does extending", async () => {
    const driver = await registerDriver(backend);
    const session = await driver.park();
    await backend.clock.advance(60);

    expect(await driver.extend(session)).toMatchObject(refusal(409, "SESSION_OVER"));
    expect((await driver.end(session)).body).toMatchObject({ state: "expired", refundedMinor: 0 });
  });

  test("happens by itself after the minutes bought, also across a change of clocks", async () => {
    await backend.clock.moveTo(pragueInstant("2027-03-28", "01:30"));
    const session = await (await registerDriver(backend)).park({ minutes: 120 });
    expect(session.endAt).toMatch(/^2027-03-28T02:30/);
    await backend.clock.advance(120);
    await swept(session);

    await expect
      .poll(() =>
        backend.db.one("select state, due_at from parking_sessions where id = $1", [session.id]),
      )
      .toEqual({ state: "expired", due_at: null });
  });
});
