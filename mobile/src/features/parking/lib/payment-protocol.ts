import {
  MINUTE_MS,
  SLOW_PAYMENT_MS,
  type Clock,
  type Failure,
  type ParkingSession,
} from "@orloj/common";
import { isRefusal, type Refusal } from "@/lib/api/errors";

/** Any later, the driver may have left, and a charge would come as a surprise. */
const RESEND_WITHIN_MS = 2 * MINUTE_MS;
const POLL_EVERY_MS = 1500;

export type Progress = { kind: "checking" } | { kind: "awaitingApproval"; approvalUrl: string };

export type Setback =
  | { kind: "failed"; failure: Failure; wasCharged: boolean }
  | { kind: "refused"; status: number; body: Refusal["body"] }
  | { kind: "neverArrived" };

export type Outcome = { kind: "paid"; session: ParkingSession } | Setback;

type Reading = Outcome | Progress | { kind: "unknownToServer" };

/** One purchase, be it a start or an extension. */
interface Purchase {
  /** The Idempotency-Key, and so the id of its payment. */
  key: string;
  tappedAt: number;
  /** An earlier run of the app may have sent it already. */
  isResumed: boolean;
  /** Sends the same key and body each time. */
  send: () => Promise<ParkingSession>;
  fetchSession: () => Promise<ParkingSession>;
  onProgress: (progress: Progress) => void;
  clock: Clock;
}

const CHECKING = { kind: "checking" } as const;

const pause = (ms: number) => new Promise<void>((resolve) => setTimeout(resolve, ms));

/** Follows a purchase to its final answer. Silence is never taken for a failure. */
export async function settlePurchase(purchase: Purchase): Promise<Outcome> {
  const { key, tappedAt, clock } = purchase;
  const read = (session: ParkingSession) => readSession(session, key);
  const poll = () => purchase.fetchSession().then(read, readPollError);

  // A slow request stays open while we poll, since it may still answer first.
  let onItsWay: Promise<Reading>[] = [];
  function send(): Promise<Reading> {
    const answer = purchase.send().then(read, readSendError);
    onItsWay = [answer.finally(() => (onItsWay = []))];
    return Promise.race([...onItsWay, pause(SLOW_PAYMENT_MS).then(() => CHECKING)]);
  }

  let reading = await (purchase.isResumed ? poll() : send());
  for (;;) {
    if (reading.kind === "unknownToServer") {
      if (onItsWay.length > 0) reading = CHECKING;
      else if (clock.now().getTime() - tappedAt < RESEND_WITHIN_MS) reading = await send();
      else return { kind: "neverArrived" };
    }
    if (reading.kind === "checking" || reading.kind === "awaitingApproval") {
      purchase.onProgress(reading);
    } else if (reading.kind !== "unknownToServer") {
      return reading;
    }
    reading = await Promise.race([...onItsWay, pause(POLL_EVERY_MS).then(poll)]);
  }
}

function readSession(session: ParkingSession, key: string): Reading {
  const payment = session.payments.find(({ id }) => id === key);
  if (!payment) return { kind: "unknownToServer" };
  const { outcome, failure, approvalUrl, status, amountMinor } = payment;
  if (outcome === "applied") return { kind: "paid", session };
  if (failure) {
    return { kind: "failed", failure, wasCharged: status === "succeeded" && amountMinor > 0 };
  }
  return approvalUrl ? { kind: "awaitingApproval", approvalUrl } : CHECKING;
}

function readSendError(error: unknown): Reading {
  // A server that broke down halfway may well have charged.
  if (!isRefusal(error) || error.status >= 500) return CHECKING;
  const { status, body } = error;
  return status === 402
    ? { kind: "failed", failure: { cause: "declined", reason: body.reason }, wasCharged: false }
    : { kind: "refused", status, body };
}

function readPollError(error: unknown): Reading {
  if (isRefusal(error, "NOT_FOUND")) return { kind: "unknownToServer" };
  // Only a decline or signing out ends the polling. Any other refusal is about the poll itself.
  return isRefusal(error) && [401, 402].includes(error.status) ? readSendError(error) : CHECKING;
}
