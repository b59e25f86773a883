// Each function changes a draft of a locked session in place. An answer counts only if the session
// still waits for it, so one that comes twice, late or through two processes does no harm.

import { randomUUID } from "node:crypto";
import { addMinutes, refundAmount, type FailureCause } from "@orloj/common";
import { RuleViolation } from "../error/app.error";
import type { ChargeAnswer, RegistryAnswer, Settlement } from "./answers";
import {
  hasRunOut,
  isAnonymised,
  openPurchase,
  overduePurchase,
  owedRefunds,
  purchasesOf,
  refundsOf,
  type Alert,
  type Purchase,
  type Refund,
  type SessionRecord,
} from "./session-record";

const APPROVAL_DEADLINE_MIN = 10;

export type Transition = (session: SessionRecord, now: Date) => void;

/** Applies what the passing of time alone decides. */
export function catchUp(session: SessionRecord, now: Date): void {
  const overdue = overduePurchase(session, now);
  if (overdue) voidPurchase(session, overdue, "timedOut", now);
  if (hasRunOut(session, now)) session.state = "expired";
}

/** Records the answer to a charge, or to the closing of one. */
export const chargeAnswered =
  (purchaseId: string, answer: ChargeAnswer): Transition =>
  (session, now) => {
    const purchase = purchasesOf(session).find(({ id }) => id === purchaseId);
    if (purchase?.status !== "pending") return;
    const isWanted = purchase.outcome === "open";

    if (answer.status === "pending") {
      if (!isWanted) return;
      purchase.approvalUrl = answer.approvalUrl;
      purchase.deadlineAt = addMinutes(purchase.createdAt, APPROVAL_DEADLINE_MIN);
      return;
    }

    settle(purchase, answer);
    delete purchase.approvalUrl;
    if (answer.status === "failed") {
      if (isWanted) voidPurchase(session, purchase, "declined", now, answer.reason);
    } else if (isWanted) {
      session.registryWanted++;
    } else {
      addRefund(session, purchase, purchase.amountMinor, now);
    }
  };

export const registryAnswered =
  (revision: number, answer: RegistryAnswer): Transition =>
  (session, now) => {
    if (revision !== session.registryWanted || revision === session.registryAnswered) return;
    session.registryAnswered = revision;
    const open = openPurchase(session);
    const paid = open?.status === "succeeded" ? open : undefined;

    if (answer.status === "refused") {
      if (paid) voidPurchase(session, paid, "registryRefused", now, answer.reason);
      else session.registryRefusal = answer.reason;
      return;
    }

    session.registryRefusal = null;
    if (!paid) return;
    paid.outcome = "applied";
    session.state = "active";
    session.endAt = addMinutes(paid.coversFrom, paid.minutes);
    session.registryRef = answer.reference;
    session.cardId ??= paid.card?.id ?? null;
    planAlerts(session, now);
  };

export const refundAnswered =
  (refundId: string, answer: Settlement): Transition =>
  (session) => {
    const refund = refundsOf(session).find(({ id }) => id === refundId);
    if (refund?.status !== "pending") return;
    settle(refund, answer);
    if (answer.status === "failed") refund.failureReason = answer.reason;
  };

/** Leaves a session that is already over as it is. */
export function endEarly(session: SessionRecord, now: Date): void {
  const open = openPurchase(session);
  if (open?.approvalUrl) voidPurchase(session, open, "cancelled", now);
  catchUp(session, now);
  if (openPurchase(session)) throw new RuleViolation("PAYMENT_IN_PROGRESS");
  if (session.state !== "active") return;

  // The process that started the session may have a clock that is ahead of ours.
  const endedAt = now < session.startAt ? session.startAt : now;
  session.state = "ended";
  session.endedEarlyAt = endedAt;
  session.alerts = [];
  session.registryWanted++;

  let dueMinor = refundAmount(session.tariff, session, endedAt);
  for (const purchase of purchasesOf(session).reverse()) {
    if (purchase.outcome !== "applied") continue;
    const shareMinor = Math.min(dueMinor, purchase.amountMinor);
    addRefund(session, purchase, shareMinor, now);
    dueMinor -= shareMinor;
  }
}

/** Plans a running session's alerts from its owner's preferences, skipping any whose time is past. */
export function planAlerts(session: SessionRecord, now: Date): void {
  if (session.state !== "active") return;
  const { owner, endAt } = session;
  const plan = (kind: Alert["kind"], sendAt: Date): Alert[] => {
    const planned = session.alerts.find((alert) => alert.kind === kind);
    if (planned?.sendAt.getTime() === sendAt.getTime()) return [planned];
    return sendAt > now ? [{ id: planned?.id ?? randomUUID(), kind, sendAt }] : [];
  };
  session.alerts = [
    ...(owner.notifyExpiry ? plan("expiry", addMinutes(endAt, -owner.expiryLeadMin)) : []),
    ...(owner.notifyEnded ? plan("ended", endAt) : []),
  ];
}

/** The gateway would only repeat its refusal of the old key, so the refund gets a new one. */
export const reissueRefund =
  (refundId: string): Transition =>
  (session, now) => {
    const owed = owedRefunds(session).find(({ id }) => id === refundId);
    const purchase = purchasesOf(session).find(({ id }) => id === owed?.parentId);
    if (owed && purchase) addRefund(session, purchase, owed.amountMinor, now);
  };

/** A deleted account has left no plate to send, so its correction is given up. */
export function resendCorrection(session: SessionRecord): void {
  if (isAnonymised(session)) session.registryRefusal = null;
  else if (session.registryRefusal !== null) session.registryWanted++;
}

/** Money that moved with no time granted always goes back in full. */
function voidPurchase(
  session: SessionRecord,
  purchase: Purchase,
  cause: FailureCause,
  now: Date,
  reason?: string,
): void {
  purchase.outcome = "void";
  purchase.voidCause = cause;
  purchase.failureReason = reason;
  delete purchase.approvalUrl;
  if (session.state === "pending") session.state = "failed";
  if (purchase.status !== "succeeded") return;
  addRefund(session, purchase, purchase.amountMinor, now);
  // The registry may yet accept the request that it left unanswered. A newer revision undoes that.
  session.registryWanted++;
}

function settle(payment: Purchase | Refund, answer: Settlement): void {
  payment.status = answer.status;
  if (answer.status === "succeeded") payment.providerRef = answer.reference;
}

function addRefund(session: SessionRecord, of: Purchase, amountMinor: number, now: Date): void {
  if (amountMinor === 0) return;
  session.payments.push({
    id: randomUUID(),
    type: "refund",
    parentId: of.id,
    card: of.card,
    amountMinor,
    status: "pending",
    createdAt: now,
  });
}
