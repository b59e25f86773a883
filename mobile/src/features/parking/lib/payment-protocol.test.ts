import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@orloj/common";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { Refusal, Unreachable } from "@/lib/api/errors";
import { settlePurchase } from "./payment-protocol";

const KEY = "the key";
const EARLIER_PURCHASE = { id: "another key", outcome: "applied" };

const answersWith = (payment) => async () => ({
  payments: [EARLIER_PURCHASE, { id: KEY, amountMinor: 4000, ...payment }],
});
const refuses = (status, body) => () => Promise.reject(new Refusal(status, body));
const after = (ms, answer) => () => new Promise((done) => setTimeout(done, ms)).then(answer);

const paid = answersWith({ outcome: "applied" });
const pending = answersWith({ outcome: "open" });
const silent = () => Promise.reject(new Unreachable());
const noSession = refuses(404, { code: "NOT_FOUND" });
const noExtension = async () => ({ payments: [EARLIER_PURCHASE] });

/** Gives each answer in turn, and then repeats the last. */
const script = (answers) => vi.fn(() => (answers.length > 1 ? answers.shift() : answers[0])());

function begin({ sends = [silent], polls = [silent], resumedAfterMs }) {
  const purchase = {
    key: KEY,
    tappedAt: Date.now() - (resumedAfterMs ?? 0),
    isResumed: resumedAfterMs !== undefined,
    send: script(sends),
    fetchSession: script(polls),
    onProgress: vi.fn(),
    clock: { now: () => new Date() },
  };
  void settlePurchase(purchase).then((outcome) => (purchase.outcome = outcome));
  return purchase;
}

const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test("a prompt answer needs no polling", async () => {
  const purchase = begin({ sends: [paid] });
  await pass(MINUTE_MS);
  expect(purchase.outcome.kind).toBe("paid");
  expect(purchase.fetchSession).not.toHaveBeenCalled();
  expect(purchase.onProgress).not.toHaveBeenCalled();
});

test("checking begins after 20 seconds without an answer", async () => {
  const purchase = begin({ sends: [after(HOUR_MS, paid)], polls: [pending, paid] });
  await pass(19 * SECOND_MS);
  expect(purchase.onProgress).not.toHaveBeenCalled();
  await pass(SECOND_MS);
  expect(purchase.onProgress).toHaveBeenCalledWith({ kind: "checking" });
  await pass(5 * SECOND_MS);
  expect(purchase.outcome.kind).toBe("paid");
  expect(purchase.send).toHaveBeenCalledOnce();
});

test.each([
  ["go unanswered", silent],
  ["find nothing yet", noSession],
])("a slow request is neither repeated nor ignored while polls %s", async (_, poll) => {
  const purchase = begin({ sends: [after(40 * SECOND_MS, paid)], polls: [poll] });
  await pass(40 * SECOND_MS);
  expect(purchase.outcome.kind).toBe("paid");
  expect(purchase.send).toHaveBeenCalledOnce();
});

test.each([
  ["a lost reply", silent],
  ["a server error", refuses(500, { code: "INTERNAL" })],
])("after %s, polling finds the payment and nothing is resent", async (_, send) => {
  const purchase = begin({ sends: [send], polls: [silent, refuses(429, {}), paid] });
  await pass(MINUTE_MS);
  expect(purchase.outcome.kind).toBe("paid");
  expect(purchase.send).toHaveBeenCalledOnce();
});

test.each([
  ["a start", noSession],
  ["an extension", noExtension],
])("%s that never arrived is resent for two minutes and no longer", async (_, poll) => {
  const lucky = begin({ sends: [silent, paid], polls: [poll] });
  const unlucky = begin({ polls: [poll] });
  await pass(2 * MINUTE_MS);
  expect(lucky.outcome.kind).toBe("paid");

  unlucky.send.mockClear();
  await pass(HOUR_MS);
  expect(unlucky.send).not.toHaveBeenCalled();
  expect(unlucky.outcome).toEqual({ kind: "neverArrived" });
});

test("an hour offline decides nothing, and nothing is sent on reconnecting", async () => {
  const purchase = begin({});
  await pass(HOUR_MS);
  expect(purchase.outcome).toBeUndefined();

  purchase.fetchSession.mockImplementation(noSession);
  await pass(MINUTE_MS);
  expect(purchase.outcome).toEqual({ kind: "neverArrived" });
  expect(purchase.send).toHaveBeenCalledOnce();
});

test.each([
  { resumedAfterMs: MINUTE_MS, poll: paid, outcome: "paid", sent: 0 },
  { resumedAfterMs: MINUTE_MS, poll: noSession, outcome: "paid", sent: 1 },
  { resumedAfterMs: HOUR_MS, poll: paid, outcome: "paid", sent: 0 },
  { resumedAfterMs: HOUR_MS, poll: noSession, outcome: "neverArrived", sent: 0 },
])(
  "a restart $resumedAfterMs ms after the tap asks first: $outcome with $sent sent",
  async ({ resumedAfterMs, poll, outcome, sent }) => {
    const purchase = begin({ sends: [paid], polls: [poll], resumedAfterMs });
    await pass(MINUTE_MS);
    expect(purchase.outcome.kind).toBe(outcome);
    expect(purchase.send).toHaveBeenCalledTimes(sent);
  },
);

test("a decline carries the provider's reason, also when only a poll hears of it", async () => {
  const declined = refuses(402, { reason: "Insufficient funds" });
  const purchases = [begin({ sends: [declined] }), begin({ polls: [declined] })];
  await pass(MINUTE_MS);
  for (const { outcome } of purchases) {
    expect(outcome.failure).toEqual({ cause: "declined", reason: "Insufficient funds" });
  }
});

test("a refusal is final and keeps its details", async () => {
  const body = { code: "PRICE_CHANGED", details: { amountMinor: 8000 } };
  const purchase = begin({ sends: [refuses(409, body)] });
  await pass(MINUTE_MS);
  expect(purchase.outcome).toEqual({ kind: "refused", status: 409, body });
  expect(purchase.send).toHaveBeenCalledOnce();
});

test("a purchase that was charged and then voided says that money moved", async () => {
  const failure = { cause: "registryRefused" };
  const purchase = begin({
    sends: [answersWith({ outcome: "void", status: "succeeded", failure })],
  });
  await pass(0);
  expect(purchase.outcome).toEqual({ kind: "failed", failure, wasCharged: true });
});

test("the bank's approval is awaited for as long as the server awaits it", async () => {
  const approvalUrl = "https://bank.example.test/approve";
  const awaiting = answersWith({ outcome: "open", approvalUrl });
  const purchase = begin({ sends: [awaiting], polls: [awaiting] });
  await pass(9 * MINUTE_MS);
  expect(purchase.onProgress).toHaveBeenLastCalledWith({ kind: "awaitingApproval", approvalUrl });

  purchase.fetchSession.mockImplementation(paid);
  await pass(2 * SECOND_MS);
  expect(purchase.outcome.kind).toBe("paid");
});
