import { expect, test } from "vitest";
import { isDatabaseOutage } from "./pool";

const errorWith = (code) => Object.assign(new Error("Failed"), { code });

test.each([
  ["is shutting down", "57P01"],
  ["ended a transaction that stood still", "25P03"],
  ["isn't listening", "ECONNREFUSED"],
  ["has lost its name, as a stopped container does", "ENOTFOUND"],
  ["can't be looked up for now", "EAI_AGAIN"],
  ["is on a machine that is off", "EHOSTUNREACH"],
  ["is on a network that is down", "ENETUNREACH"],
  ["went silent", "ETIMEDOUT"],
])("a database that %s is an outage", (_, code) => {
  expect(isDatabaseOutage(errorWith(code))).toBe(true);
});

test("a broken constraint is no outage", () => {
  expect(isDatabaseOutage(errorWith("23505"))).toBe(false);
});
