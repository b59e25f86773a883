import { setImmediate } from "node:timers/promises";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { useAttempts } from "../lib/attempts";
import { onSettlement, pay, resumePayments } from "./payments";

vi.mock("@react-native-async-storage/async-storage", () => ({
  default: { getItem: async () => null, setItem: async () => undefined },
}));
vi.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));
vi.mock("../lib/bank-page", () => ({ openBankPage: vi.fn() }));

const order = { kind: "start", zoneCode: "P1-0101", endAt: "2099-01-01T11:00Z", body: {} };

function phoneWithServer() {
  const payments = [];
  async function callAsUser(key, { headers }) {
    if (key === "POST /sessions")
      payments.push({ id: headers["idempotency-key"], outcome: "applied" });
    return { payments };
  }
  return { payments, runtime: { api: { callAsUser }, clock: { now: () => new Date(0) } } };
}

beforeEach(() => void useAttempts.setState({ attempts: [] }));

test("a second tap before the answer sends nothing", async () => {
  const { payments, runtime } = phoneWithServer();
  await Promise.all([pay(runtime, order), pay(runtime, order)]);
  expect(payments).toHaveLength(1);
});

test("an answer that came while the screens had crashed is asked for again", async () => {
  const { payments, runtime } = phoneWithServer();
  await pay(runtime, order);

  const outcomes = [];
  resumePayments(runtime);
  onTestFinished(onSettlement(({ outcome }) => outcomes.push(outcome.kind)));
  await setImmediate();

  expect(outcomes).toEqual(["paid"]);
  expect(payments).toHaveLength(1);
});
