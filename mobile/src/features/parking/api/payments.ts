import { SLOW_PAYMENT_MS } from "@orloj/common";
import { randomUUID } from "expo-crypto";
import { createStore } from "zustand";
import type { Api } from "@/lib/api/api";
import type { Runtime } from "@/lib/runtime";
import {
  dismissSetbacks,
  extensionOf,
  findAttempt,
  isUndecided,
  setStanding,
  startIn,
  storeAttempt,
  useAttempts,
  type Attempt,
  type Order,
} from "../lib/attempts";
import { openBankPage } from "../lib/bank-page";
import { settlePurchase, type Outcome } from "../lib/payment-protocol";

const SEND_TIMEOUT_MS = 3 * SLOW_PAYMENT_MS;

export interface Settlement {
  attempt: Attempt;
  outcome: Outcome;
}

const settlements = createStore<{ latest?: Settlement }>(() => ({}));
const followedKeys = new Set<string>();

/** Answers arrive long after the sheet that asked has gone, so they are announced app-wide. */
export const onSettlement = (listener: (settlement: Settlement) => void): (() => void) =>
  settlements.subscribe(({ latest }) => latest && listener(latest));

/** Does nothing while the same zone or session has a payment undecided, as after a double tap. */
export async function pay(runtime: Runtime, order: Order): Promise<void> {
  const isRival = order.kind === "start" ? startIn(order.zoneCode) : extensionOf(order.sessionId);
  if (isUndecided(findAttempt(isRival))) return;
  dismissSetbacks(isRival);

  const key = randomUUID();
  const tappedAt = runtime.clock.now().getTime();
  const attempt: Attempt = {
    sessionId: key,
    ...order,
    key,
    tappedAt,
    standing: { kind: "sending" },
  };
  followedKeys.add(key);
  try {
    await storeAttempt(attempt);
  } catch (error) {
    runtime.reportError(error);
    return setStanding(key, { kind: "neverArrived" });
  }
  await follow(runtime, attempt, { isResumed: false });
}

/** Asks what became of the payments that an earlier run of the app left undecided. */
export function resumePayments(runtime: Runtime): void {
  dismissSetbacks(({ endAt }) => Date.parse(endAt) < runtime.clock.now().getTime());
  for (const attempt of useAttempts.getState().attempts) {
    if (!isUndecided(attempt) || followedKeys.has(attempt.key)) continue;
    followedKeys.add(attempt.key);
    setStanding(attempt.key, { kind: "checking" });
    void follow(runtime, attempt, { isResumed: true });
  }
}

async function follow(
  { api, clock }: Runtime,
  attempt: Attempt,
  { isResumed }: { isResumed: boolean },
): Promise<void> {
  const { key, sessionId, tappedAt } = attempt;
  let opensBankPage = !isResumed;
  const outcome = await settlePurchase({
    key,
    tappedAt,
    isResumed,
    clock,
    send: () => send(api, attempt),
    fetchSession: () => api.callAsUser("GET /sessions/:id", { params: { id: sessionId } }),
    onProgress(progress) {
      if (findAttempt((each) => each.key === key)?.standing.kind === progress.kind) return;
      setStanding(key, progress);
      if (progress.kind !== "awaitingApproval" || !opensBankPage) return;
      opensBankPage = false;
      openBankPage(progress.approvalUrl);
    },
  });
  // After a crash nobody hears the answer, and the screens that start afresh have to ask again.
  followedKeys.delete(key);
  // Signing out forgets the attempt, and its answer is nobody else's business.
  if (findAttempt((each) => each.key === key))
    settlements.setState({ latest: { attempt, outcome } });
}

function send(api: Api, attempt: Attempt) {
  const headers = { "idempotency-key": attempt.key };
  return attempt.kind === "start"
    ? api.callAsUser("POST /sessions", { headers, body: attempt.body, timeoutMs: SEND_TIMEOUT_MS })
    : api.callAsUser("POST /sessions/:id/extend", {
        params: { id: attempt.sessionId },
        headers,
        body: attempt.body,
        timeoutMs: SEND_TIMEOUT_MS,
      });
}
