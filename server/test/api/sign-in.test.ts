import jwt from "jsonwebtoken";
import { describe, expect, test } from "vitest";
import { PASSWORD } from "../support/backend";
import { backendForFile } from "../support/backend-for-file";
import { tablesHolding } from "../support/database-search";
import { requestLink } from "../support/links";

const SIGN_INS_PER_HOUR = 80;
// Too long to be anyone's password, so it is counted without the wait for bcrypt.
const QUICK_GUESS = "x".repeat(73);
const backend = await backendForFile({
  environment: { SIGN_INS_PER_HOUR: `${SIGN_INS_PER_HOUR}` },
});
const { guest } = backend;

// The tests reach the server over loopback, where it trusts a proxy's word on the client's address.
const from = (address) => address && { "X-Forwarded-For": address };
const logIn = (email, password, address) =>
  guest.post("/auth/login", { email, password }, from(address));
const refresh = ({ refreshToken }) => guest.post("/auth/refresh", { refreshToken });
const statusWith = async ({ accessToken }) =>
  (await backend.clientWith(accessToken).get("/me")).status;
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));

describe("a password account", () => {
  test("takes its address in any case, and only once", async () => {
    const { tokens } = await backend.register({ email: " Jana.Novakova@Example.test " });
    expect(tokens.user).toMatchObject({ email: "jana.novakova@example.test", emailProven: false });
    expect((await logIn("JANA.NOVAKOVA@example.test", PASSWORD)).body.user).toEqual(tokens.user);
    expect(
      await guest.post("/auth/register", { email: tokens.user.email, password: "another one" }),
    ).toMatchObject({ status: 409, body: { code: "EMAIL_TAKEN", field: "email" } });
  });

  test.each([
    [{ email: "jana@example" }, "EMAIL_INVALID", "email"],
    [{ password: "1234567" }, "PASSWORD_TOO_SHORT", "password"],
    [{ password: undefined }, "PASSWORD_TOO_SHORT", "password"],
    [{ password: "ž".repeat(37) }, "PASSWORD_TOO_LONG", "password"],
  ])("isn't made from %j", async (fault, code, field) => {
    const body = { email: "new@example.test", password: PASSWORD, ...fault };
    expect(await guest.post("/auth/register", body)).toMatchObject({
      status: 400,
      body: { code, field },
    });
  });

  test("isn't opened by a password that only shares its first 72 bytes", async () => {
    const { email, password } = await backend.register({ password: "ž".repeat(36) });
    expect((await logIn(email, `${password}x`)).status).toBe(401);
    expect((await logIn(email, password.normalize("NFD"))).status).toBe(200);
  });

  test("answers a wrong password as it does an unknown address", async () => {
    const { email } = await backend.register();
    const wrong = await logIn(email, "not the password");
    expect(wrong).toMatchObject({ status: 401, body: { code: "WRONG_CREDENTIALS" } });
    expect((await logIn("nobody@example.test", PASSWORD)).body).toEqual(wrong.body);
  });

  test("has neither its password nor its refresh token stored", async () => {
    const { email, tokens } = await backend.register();
    expect(await tablesHolding(backend, email)).toEqual(["users"]);
    expect(await tablesHolding(backend, PASSWORD)).toEqual([]);
    expect(await tablesHolding(backend, tokens.refreshToken)).toEqual([]);
  });
});

describe("guessing", () => {
  test("stops after ten tries, for the guesser alone", async () => {
    const { email } = await backend.register();
    const answers = await times(14, (index) => logIn(email, `guess ${index}`, "192.0.2.1"));
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);

    const lucky = await logIn(email, PASSWORD, "192.0.2.1");
    expect(lucky).toMatchObject({ status: 429, body: { code: "TOO_MANY_GUESSES" } });
    expect(Number(lucky.headers.get("Retry-After"))).toBeGreaterThan(0);
    expect((await logIn(email, PASSWORD, "192.0.2.2")).status).toBe(200);
  });

  test("counts a whole IPv6 network as one guesser", async () => {
    const guess = (index) => logIn("v6@example.test", QUICK_GUESS, `2001:db8:0:1::${index}`);
    expect((await times(11, guess)).filter(({ status }) => status === 429)).toHaveLength(1);
    expect((await logIn("v6@example.test", PASSWORD, "2001:db8:0:2::1")).status).toBe(401);
  });

  test("from many addresses stops too, and the owner still gets in by link", async () => {
    const { email } = await backend.register();
    const redeem = async (extra) =>
      guest.post("/auth/link/redeem", {
        token: (await requestLink(backend, { email })).token,
        ...extra,
      });
    await times(60, (index) => logIn(email, QUICK_GUESS, `198.51.100.${index}`));

    expect((await logIn(email, PASSWORD, "198.51.100.200")).status).toBe(429);
    expect((await redeem({ password: PASSWORD })).status).toBe(200);
  });

  test("across accounts stops at the limit of one client address", async () => {
    const spray = (index) => logIn(`user${index}@example.test`, QUICK_GUESS, "203.0.113.1");
    const answers = await times(SIGN_INS_PER_HOUR + 2, spray);
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(2);
  });
});

describe("an access token", () => {
  test("expires after a quarter of an hour", async () => {
    const { tokens } = await backend.register();
    await backend.clock.advance(14);
    expect(await statusWith(tokens)).toBe(200);
    await backend.clock.advance(1);
    expect(await statusWith(tokens)).toBe(401);
  });

  test("is refused unless the server signed it as it stands", async () => {
    const { accessToken, refreshToken } = (await backend.register()).tokens;
    const claims = jwt.decode(accessToken);
    const [header, , signature] = accessToken.split(".");
    const edited = Buffer.from(JSON.stringify({ ...claims, exp: claims.exp + 1 }));

    for (const forged of [
      jwt.sign(claims, "another secret"),
      jwt.sign(claims, null, { algorithm: "none" }),
      [header, edited.toString("base64url"), signature].join("."),
      refreshToken,
    ]) {
      expect(await statusWith({ accessToken: forged })).toBe(401);
    }
  });
});

describe("a refresh token", () => {
  test("whose reply was lost works again, even days later", async () => {
    const { tokens } = await backend.register();
    await refresh(tokens);
    await backend.clock.advance(3 * 24 * 60);
    const { body: second } = await refresh(tokens);
    expect(second.refreshToken).not.toBe(tokens.refreshToken);
    expect(await statusWith((await refresh(second)).body)).toBe(200);
  });

  test("sent five times together gives replies of which any one can be kept", async () => {
    const { tokens } = await backend.register();
    const replies = await times(5, () => refresh(tokens));
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
    expect((await refresh(replies[2].body)).status).toBe(200);
  });

  test("used after its successor ends that sign-in and no other", async () => {
    const { email, tokens } = await backend.register();
    const { body: otherPhone } = await logIn(email, PASSWORD);
    const { body: newest } = await refresh((await refresh(tokens)).body);

    expect((await refresh(tokens)).status).toBe(401);
    expect(await statusWith(newest)).toBe(401);
    expect((await refresh(newest)).status).toBe(401);
    expect((await refresh(otherPhone)).status).toBe(200);
  });

  test("can't branch into two chains", async () => {
    const { tokens } = await backend.register();
    const [own, copy] = await times(2, () => refresh(tokens));
    const { body: copyGoesOn } = await refresh(copy.body);
    expect((await refresh(own.body)).status).toBe(401);
    expect(await statusWith(copyGoesOn)).toBe(401);
  });

  test("expires after 180 unused days, and is then cleared away", async () => {
    const [idle, active] = await times(2, () => backend.register());
    await backend.clock.advance(179 * 24 * 60);
    const { body: renewed } = await refresh(active.tokens);
    await backend.clock.advance(2 * 24 * 60);
    expect((await refresh(idle.tokens)).status).toBe(401);

    await backend.server.cradle.signInService.removeExpired();
    expect(await tablesHolding(backend, idle.id)).toEqual(["users"]);
    expect((await refresh(renewed)).status).toBe(200);
  });
});

test("signing out ends that sign-in at once, and no other", async () => {
  const { email, tokens } = await backend.register();
  const { body: otherPhone } = await logIn(email, PASSWORD);
  await guest.post("/auth/logout", { refreshToken: tokens.refreshToken });

  expect(await statusWith(tokens)).toBe(401);
  expect((await refresh(tokens)).status).toBe(401);
  expect(await statusWith(otherPhone)).toBe(200);
});

test("changing the password needs the old one, and ends other sign-ins and links", async () => {
  const user = await backend.register();
  const { body: otherPhone } = await logIn(user.email, PASSWORD);
  const { token } = await requestLink(backend, { email: user.email });
  const change = (password) => user.put("/me/password", { password, newPassword: "a new secret" });

  expect((await change("a guess")).body).toMatchObject({
    code: "WRONG_PASSWORD",
    field: "password",
  });
  expect(await statusWith(otherPhone)).toBe(200);
  expect((await change(PASSWORD)).status).toBe(204);

  expect(await statusWith(user.tokens)).toBe(200);
  expect(await statusWith(otherPhone)).toBe(401);
  expect((await guest.post("/auth/link/preview", { token })).body.code).toBe("LINK_EXPIRED");
  expect((await logIn(user.email, PASSWORD)).status).toBe(401);
  expect((await logIn(user.email, "a new secret")).status).toBe(200);
  await expect
    .poll(() => backend.mail.at(-1), { timeout: 20_000 })
    .toMatchObject({ to: user.email, subject: "Your Orloj password was changed" });
});
