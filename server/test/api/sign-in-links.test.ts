import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { PASSWORD } from "../support/backend";
import { backendForFile } from "../support/backend-for-file";
import { tablesHolding } from "../support/database-search";
import { registerDriver } from "../support/driver";
import { requestLink } from "../support/links";

const backend = await backendForFile();
const { guest } = backend;

const newAddress = () => `${randomUUID()}@example.test`;
const preview = async (body) => (await guest.post("/auth/link/preview", body)).body;
const redeem = (body) => guest.post("/auth/link/redeem", body);
const opens = async (email, password) =>
  (await guest.post("/auth/login", { email, password })).status === 200;

test("asking for links is answered and limited alike for known and unknown addresses", async () => {
  for (const email of [(await backend.register()).email, newAddress()]) {
    const answers = [];
    for (let asked = 0; asked < 6; asked++) answers.push(await guest.post("/auth/link", { email }));
    expect(answers.map(({ status }) => status)).toEqual([202, 202, 202, 202, 202, 429]);
  }
});

test("a link to a new address creates its account, and works only once", async () => {
  const email = newAddress();
  const { token, subject } = await requestLink(backend, { email, locale: "en" });
  expect(subject).toBe("Create your Orloj account");
  expect(await tablesHolding(backend, token)).toEqual([]);

  const answers = await Promise.all([1, 2, 3].map(() => redeem({ token })));
  const entered = answers.filter(({ status }) => status === 200);
  expect(entered).toMatchObject([
    { body: { user: { email, locale: "en", hasPassword: false, emailProven: true } } },
  ]);
  expect((await redeem({ token })).body.code).toBe("LINK_EXPIRED");
});

test("a link that a mail scanner fetched first still works", async () => {
  const { url, token } = await requestLink(backend, { email: newAddress() });
  expect(await (await fetch(`${url}&utm_source=scanner`)).text()).toContain(
    `href="orloj://link?token=${token}"`,
  );
  await preview({ token });
  expect((await redeem({ token })).status).toBe(200);
});

test("a link that was cut short or tampered with gets a page that says so", async () => {
  const { url, token } = await requestLink(backend, { email: newAddress(), locale: "en" });
  for (const broken of [url.slice(0, -5), url.replace(token, ""), url.replace(token, '"><b>')]) {
    const page = await (await fetch(broken)).text();
    expect(page).toContain("This link is incomplete");
    expect(page).not.toMatch(/orloj:\/\/|<b>/);
  }
});

test("a link expires after a quarter of an hour", async () => {
  const { token } = await requestLink(backend, { email: newAddress() });
  await backend.clock.advance(15);
  expect((await redeem({ token })).body.code).toBe("LINK_EXPIRED");
});

test("the e-mail and its page follow the account's language", async () => {
  const user = await backend.register({ locale: "en" });
  await user.patch("/me", { locale: "cs" });
  const { subject, url } = await requestLink(backend, { email: user.email, locale: "en" });
  expect(subject).toBe("Přihlášení do aplikace Orloj");
  expect(await (await fetch(url)).text()).toContain("Otevřít Orloj");
});

describe("the first link to a registered address", () => {
  async function unprovenAccount(purpose) {
    const driver = await registerDriver(backend);
    const { token } = await requestLink(backend, { email: driver.email, purpose });
    const whatIsLeft = async ({ body: signIn }) => ({
      password: await opens(driver.email, PASSWORD),
      signIn: (await driver.get("/me")).status === 200,
      cards: (await backend.clientWith(signIn.accessToken).get("/cards")).body.length,
    });
    return { driver, token, whatIsLeft };
  }

  test("asks for the password, and with it drops nothing and never asks again", async () => {
    const { driver, token, whatIsLeft } = await unprovenAccount();
    expect(await preview({ token })).toMatchObject({ hasAccount: true, asksForPassword: true });
    expect((await redeem({ token })).body.code).toBe("PASSWORD_NEEDED");
    expect((await redeem({ token, password: "a guess" })).body.code).toBe("WRONG_PASSWORD");

    const left = await whatIsLeft(await redeem({ token, password: PASSWORD }));
    expect(left).toEqual({ password: true, signIn: true, cards: 1 });

    const next = await requestLink(backend, { email: driver.email });
    expect(await preview({ token: next.token })).toMatchObject({ asksForPassword: false });
    expect(await whatIsLeft(await redeem({ token: next.token, withoutPassword: true }))).toEqual(
      left,
    );
  });

  test("doesn't ask where that account is signed in", async () => {
    const { driver, token, whatIsLeft } = await unprovenAccount();
    const opened = { token, refreshToken: driver.tokens.refreshToken };
    expect(await preview(opened)).toMatchObject({ asksForPassword: false });
    expect(await whatIsLeft(await redeem(opened))).toMatchObject({ password: true, cards: 1 });
  });

  test("does ask where another account is signed in", async () => {
    const { token } = await unprovenAccount();
    const opened = { token, refreshToken: (await backend.register()).tokens.refreshToken };
    expect(await preview(opened)).toMatchObject({ asksForPassword: true });
    expect((await redeem(opened)).body.code).toBe("PASSWORD_NEEDED");
  });

  test.each([
    ["signIn", undefined],
    ["resetPassword", "the owner's own"],
  ])(
    "for %s, without the password, drops it with all sign-ins and cards",
    async (purpose, newPassword) => {
      const { token, whatIsLeft } = await unprovenAccount(purpose);
      expect((await redeem({ token, newPassword })).body.code).toBe("PASSWORD_NEEDED");
      const entered = await redeem({ token, newPassword, withoutPassword: true });
      expect(await whatIsLeft(entered)).toEqual({ password: false, signIn: false, cards: 0 });
    },
  );

  test("without the password, leaves past invoices whole and able to be mailed again", async () => {
    const card = { label: "Work", invoiceEmail: "acc@example.test" };
    const driver = await registerDriver(backend, { card });
    await driver.park();
    const { token } = await requestLink(backend, { email: driver.email });
    const entered = await redeem({ token, withoutPassword: true });

    const owner = backend.clientWith(entered.body.accessToken);
    const [{ id }] = (await owner.get("/invoices")).body;
    expect((await owner.post(`/invoices/${id}/resend`)).body.emails).toEqual([card.invoiceEmail]);
    expect((await owner.get("/invoices/months")).body).toMatchObject([card]);
  });
});

test("a reset replaces the password and ends every other sign-in", async () => {
  const { email, tokens } = await backend.register();
  const proof = await requestLink(backend, { email });
  const { body: otherPhone } = await redeem({
    token: proof.token,
    refreshToken: tokens.refreshToken,
  });

  const { token } = await requestLink(backend, { email, purpose: "resetPassword" });
  expect((await redeem({ token })).body.field).toBe("newPassword");
  expect((await redeem({ token, newPassword: "a new secret" })).status).toBe(200);

  expect([await opens(email, PASSWORD), await opens(email, "a new secret")]).toEqual([false, true]);
  expect((await backend.clientWith(otherPhone.accessToken).get("/me")).status).toBe(401);
});
