import { addMinutes, SECOND_MS } from "@orloj/common";
import {
  hasRunOut,
  openPurchase,
  overduePurchase,
  type Purchase,
  type Refund,
  type SessionRecord,
} from "./session-record";

/** Unanswered calls are repeated at pauses that grow from the first of these to the second. */
export const RETRY_PAUSE_SEC = { shortest: 1, longest: 30 };

export type Step =
  | { action: "catchUp" }
  | { action: "charge" | "close"; payment: Purchase }
  | { action: "refund"; payment: Refund }
  | { action: "register"; revision: number; until: Date | null };

/** What a session's rows call for. The steps don't depend on each other, and any may be repeated. */
export function stepsDue(session: SessionRecord, now: Date): Step[] {
  if (overduePurchase(session, now) || hasRunOut(session, now)) return [{ action: "catchUp" }];

  const steps = session.payments
    .filter(({ status }) => status === "pending")
    .map((payment): Step => {
      if (payment.type === "refund") return { action: "refund", payment };
      return { action: payment.outcome === "open" ? "charge" : "close", payment };
    });
  if (session.registryAnswered < session.registryWanted) {
    steps.push({ action: "register", revision: session.registryWanted, until: paidUntil(session) });
  }
  return steps;
}

/** The same for two steps that would do the same thing. */
export function stepKey(sessionId: string, step: Step): string {
  if (step.action === "catchUp") return `${step.action} ${sessionId}`;
  if (step.action === "register") return `${step.action} ${sessionId} ${step.revision}`;
  return `${step.action} ${step.payment.id}`;
}

/** When the sweeper should look at a session that has just changed. Null once nothing is left. */
export function nextDueAt(session: SessionRecord, now: Date): Date | null {
  // Whoever made the change takes the next steps too, so the sweeper gives them a moment.
  if (stepsDue(session, now).length > 0) {
    return new Date(now.getTime() + RETRY_PAUSE_SEC.shortest * SECOND_MS);
  }
  return session.state === "active" ? session.endAt : null;
}

/** Every transition that changes this raises the revision, so one revision never says two things. */
export function paidUntil(session: SessionRecord): Date | null {
  const purchase = openPurchase(session);
  if (purchase?.status === "succeeded") return addMinutes(purchase.coversFrom, purchase.minutes);
  return session.state === "failed" ? null : (session.endedEarlyAt ?? session.endAt);
}
