import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { createLogger } from "../../src/config/logger";
import { backendForFile } from "../support/backend-for-file";
import { newFleetNumber, registerDriver } from "../support/driver";

const REQUESTS_PER_MINUTE = 200;
const logged = [];
const backend = await backendForFile({
  environment: { REQUESTS_PER_MINUTE: String(REQUESTS_PER_MINUTE) },
  surroundings: { logger: createLogger("debug", { write: (line) => logged.push(line) }) },
});

test("logs hold no token, password, card number, plate, address or position, even of failures", async () => {
  const number = newFleetNumber();
  const driver = await registerDriver(backend, {
    plate: "7XY9876",
    card: { number, pin: "482913" },
  });
  await driver.park();
  await backend.guest.get("/parking/nearby?lat=50.087654&lon=14.421987");
  await driver.get("/sessions?plate=7XY9876");
  const err = await backend.db
    .run("insert into users (email, locale, created_at) values ($1, 'cs', now())", [driver.email])
    .catch((error) => error);
  backend.server.cradle.logger.error(
    { err: new Error(`No mailbox ${driver.email}`, { cause: err }) },
    "Failed",
  );

  const log = logged.map((line) => line.replace(/"(time|pid)":\d+/g, "")).join("");
  expect(log).toContain('"route":"/parking/nearby"');
  expect(log).toContain("23505");
  const { accessToken, refreshToken } = driver.tokens;
  for (const secret of [
    accessToken,
    refreshToken,
    driver.password,
    driver.email,
    number,
    "482913",
    "7XY9876",
    "50.087654",
  ]) {
    expect(log).not.toContain(secret);
  }
});

test("limits each client behind the proxy on its own, whatever address it claims to have", async () => {
  const from = (forwarded) => backend.guest.get("/lines/none", { "X-Forwarded-For": forwarded });
  await Promise.all(Array.from({ length: REQUESTS_PER_MINUTE }, () => from("192.0.2.1")));

  const refused = await from("192.0.2.99, 192.0.2.1");
  expect([refused.status, refused.body.code]).toEqual([429, "TOO_MANY_REQUESTS"]);
  expect(Number(refused.headers.get("Retry-After"))).toBeGreaterThan(0);
  expect((await from("192.0.2.2")).status).toBe(404);
});

test("compresses large answers, lets anyone cache city data and nobody a user's", async () => {
  const zones = await backend.guest.get("/zones");
  expect(zones.headers.get("Content-Encoding")).toMatch(/gzip|br/);
  expect(zones.headers.get("Cache-Control")).toMatch(/^public, max-age=/);
  const me = await (await backend.register()).get("/me");
  expect(me.headers.get("Cache-Control")).toBe("no-store");
});

test("lets no answer be sniffed or framed, and no page pass its address on", async () => {
  const headersOf = async (path) => (await fetch(backend.url + path)).headers;
  for (const path of ["/api/v1/lines", "/api/v1/nothing"]) {
    const headers = await headersOf(path);
    expect(headers.get("Content-Security-Policy")).toBe(
      "default-src 'none';frame-ancestors 'none'",
    );
    expect(headers.get("X-Content-Type-Options")).toBe("nosniff");
  }
  for (const path of ["/api/v1/auth/link?token=secret", "/api-docs/"]) {
    const headers = await headersOf(path);
    expect(headers.get("Content-Security-Policy")).toContain("frame-ancestors 'self'");
    expect(headers.get("Referrer-Policy")).toBe("no-referrer");
  }
});

test("carries on after the database drops every connection", async () => {
  const driver = await registerDriver(backend);
  await expect(
    backend.db.run(
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() order by pid = pg_backend_pid()",
    ),
  ).rejects.toThrow();
  const key = randomUUID();
  await expect
    .poll(async () => (await driver.start({}, key)).body.state, { interval: 500 })
    .toBe("active");
});
