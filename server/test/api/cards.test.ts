import { MAX_CARDS } from "@orloj/common";
import { describe, expect, test } from "vitest";
import { backendForFile } from "../support/backend-for-file";
import { newFleetNumber, registerDriver, submitGatewayPage } from "../support/driver";

const APP_URL = "https://app.example.test";
const backend = await backendForFile({ environment: { APP_URL, LOG_LEVEL: "silent" } });

const DETAILS = { label: "Work", purpose: "business" };
const COMPANY = { name: "Řehoř a syn", address: "Žďár 1", ico: "12345679" };
const TYPED_CARD = { number: "4242 4242 4242 4242", expiry: "12/30", code: "123" };
const fleetCard = (changes = {}) => ({
  kind: "fleet",
  number: newFleetNumber(),
  pin: "918273",
  ...DETAILS,
  ...changes,
});

describe("a fleet card", () => {
  test("is saved as a token and four digits, and invoiced to the account by default", async () => {
    const user = await backend.register();
    const { status, body } = await user.post(
      "/cards",
      fleetCard({ number: "7002 5566-7788 9911" }),
    );

    expect(status).toBe(201);
    expect(body).toMatchObject({
      kind: "fleet",
      last4: "9911",
      invoiceEmail: user.email,
      ...DETAILS,
    });
    expect((await user.get("/cards")).body).toEqual([body]);
    const stored = await backend.db.rows(
      "select c::text from payment_cards c union all select a::text from attempt_limits a",
    );
    expect(JSON.stringify(stored)).not.toMatch(/7002556677889911|918273/);
  });

  test.each([
    ["number", { number: "7002 12ab" }],
    ["pin", { pin: "98x76" }],
    ["label", { label: "  " }],
    ["invoiceEmail", { invoiceEmail: "accounts at work" }],
    ["kind", { kind: "card" }],
    ["company.ico", { company: { ...COMPANY, ico: "12345678" } }],
    ["company.dic", { company: { ...COMPANY, dic: "CZ12" } }],
  ])("with a bad %s is refused without repeating any secret", async (field, changes) => {
    const card = fleetCard(changes);
    const { status, body } = await (await backend.register()).post("/cards", card);

    expect([status, body.field]).toEqual([400, field]);
    expect(body.message).not.toContain(card.pin);
    expect(body.message).not.toContain(card.number);
  });

  test("takes five wrong PINs at most, even sent together from several accounts", async () => {
    const users = [await backend.register(), await backend.register()];
    const guess = fleetCard({ pin: "0000" });
    const answers = await Promise.all(
      Array.from({ length: 8 }, (_, turn) => users[turn % 2].post("/cards", guess)),
    );

    expect(answers.filter(({ body }) => body.code === "CARD_REFUSED")).toHaveLength(5);
    expect((await users[0].post("/cards", { ...guess, pin: "1234" })).status).toBe(429);
  });

  test("is saved by a whole fleet's drivers at once, and by the next one too", async () => {
    const drivers = await Promise.all(Array.from({ length: 12 }, () => backend.register()));
    const card = fleetCard();
    const save = async (driver) => (await driver.post("/cards", card)).status;
    backend.setSwitches({ gatewayDelayMs: 30 });

    expect(await Promise.all(drivers.map(save))).toEqual(drivers.map(() => 201));
    expect(await save(await backend.register())).toBe(201);
  });

  test("can't be guessed at on card after card, and a right PIN buys no more tries", async () => {
    const user = await backend.register();
    const tryPin = async (pin) => (await user.post("/cards", fleetCard({ pin }))).status;
    for (let tries = 0; tries < 9; tries++) expect(await tryPin("0000")).toBe(400);

    expect([await tryPin("1234"), await tryPin("0000"), await tryPin("0000")]).toEqual([
      201, 400, 429,
    ]);
  });

  test("loses no tries while the gateway is down", async () => {
    const user = await backend.register();
    const card = fleetCard();
    backend.setSwitches({ gatewayDown: true });
    for (let tries = 0; tries < 6; tries++) {
      expect(await user.post("/cards", card)).toMatchObject({
        status: 503,
        body: { code: "GATEWAY_UNAVAILABLE" },
      });
    }
    backend.setSwitches();
    expect((await user.post("/cards", card)).status).toBe(201);
  });
});

describe("a bank card", () => {
  test("is saved once, and only on the gateway's word", async () => {
    const user = await backend.register();
    const returnUrl = `${APP_URL}/cards`;
    const entry = (await user.post("/cards/entries", { ...DETAILS, returnUrl })).body;
    const finish = (as = user) => as.post(`/cards/entries/${entry.id}/finish`);

    const mistyped = await submitGatewayPage(entry.url, { ...TYPED_CARD, number: "4242" });
    expect(await mistyped.text()).toContain("Enter all the digits");
    expect(await finish()).toMatchObject({ status: 409, body: { code: "CARD_ENTRY_UNFINISHED" } });

    const typed = await submitGatewayPage(entry.url, TYPED_CARD);
    expect(typed.headers.get("Location")).toBe(returnUrl);
    expect((await finish(await backend.register())).status).toBe(404);

    const answers = [...(await Promise.all([finish(), finish()])), await finish()];
    const cards = (await user.get("/cards")).body;
    expect(cards).toMatchObject([{ kind: "card", last4: "4242", ...DETAILS }]);
    for (const { body } of answers) expect(body).toEqual(cards[0]);

    await user.delete(`/cards/${entry.id}`);
    expect((await finish()).status).toBe(404);
  });

  test("is typed on a page in the account's language", async () => {
    const user = await backend.register({ locale: "cs" });
    const page = await fetch((await user.post("/cards/entries", DETAILS)).body.url);
    expect(await page.text()).toContain("Číslo karty");
  });

  test("can't send the browser anywhere but back to the app", async () => {
    const user = await backend.register();
    const { status, body } = await user.post("/cards/entries", {
      ...DETAILS,
      returnUrl: `${APP_URL}.other.test/`,
    });
    expect([status, body.field]).toEqual([400, "returnUrl"]);
  });

  test("that was never finished is forgotten after a day", async () => {
    const user = await backend.register();
    const entry = (await user.post("/cards/entries", DETAILS)).body;
    await backend.clock.advance(25 * 60);
    await backend.server.cradle.cardEntryService.forgetAbandoned();
    expect((await user.post(`/cards/entries/${entry.id}/finish`)).status).toBe(404);
  });
});

describe("a saved card", () => {
  test("changes only what an edit names, and keeps a company only for business", async () => {
    const driver = await registerDriver(backend, { card: { invoiceEmail: " Acc@Example.test" } });
    const edit = async (changes) => (await driver.patch(`/cards/${driver.card.id}`, changes)).body;

    await edit({
      purpose: "business",
      company: { ...COMPANY, ico: "123 45 679", dic: "cz 12345679" },
    });
    expect(await edit({ label: "Van" })).toMatchObject({
      label: "Van",
      invoiceEmail: "acc@example.test",
      company: { ...COMPANY, dic: "CZ12345679" },
    });

    await edit({ purpose: "private", invoiceEmail: null });
    expect((await driver.get("/cards")).body).toEqual([
      { ...driver.card, label: "Van", invoiceEmail: driver.email },
    ]);
  });

  test("can't be deleted while it pays for parking, and stays in history afterwards", async () => {
    const driver = await registerDriver(backend);
    const other = await driver.addCard();
    const remove = async ({ id }) => (await driver.delete(`/cards/${id}`)).status;

    backend.setSwitches({ gatewayDown: true });
    const { id } = await driver.park();
    expect(await remove(driver.card)).toBe(409);
    backend.setSwitches();
    await expect.poll(() => driver.session(id)).toMatchObject({ state: "active" });
    await driver.extend({ id }, { cardId: other.id });
    expect([await remove(driver.card), await remove(other)]).toEqual([409, 409]);

    await backend.clock.advance(75);
    expect([await remove(driver.card), await remove(driver.card)]).toEqual([204, 404]);
    expect((await driver.get("/cards")).body).toEqual([other]);
    expect((await driver.session(id)).cardLast4).toBe("1234");
    expect(await driver.start()).toMatchObject({ status: 404, body: { field: "cardId" } });
  });

  test("is either deleted or paid with when both are asked at once", async () => {
    for (let round = 0; round < 3; round++) {
      const driver = await registerDriver(backend);
      const answers = await Promise.all([
        driver.start(),
        driver.delete(`/cards/${driver.card.id}`),
      ]);
      expect(["201,409", "404,204"]).toContain(answers.map(({ status }) => status).join());
    }
  });

  test("is revoked at the gateway once deleted", async () => {
    const { card, ...driver } = await registerDriver(backend);
    const isHeld = () => backend.standIns.money.bank.holdsCard(card.providerRef);
    expect(isHeld()).toBe(true);

    await driver.delete(`/cards/${card.id}`);
    await backend.server.cradle.cardService.revokeDue(new AbortController().signal);
    await expect.poll(isHeld).toBe(false);
  });

  test("is one of a limited number", async () => {
    const driver = await registerDriver(backend);
    for (let held = 1; held < MAX_CARDS; held++) await driver.addCard();
    expect((await driver.post("/cards", fleetCard())).body.code).toBe("TOO_MANY_CARDS");
  });
});
