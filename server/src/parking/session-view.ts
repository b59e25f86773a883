import type { ParkingSession, Payment } from "@orloj/common";
import {
  hasRunOut,
  owedRefunds,
  purchasesOf,
  refundsOf,
  type Purchase,
  type Refund,
  type SessionRecord,
} from "./session-record";

const total = (payments: (Purchase | Refund)[], wanted: Payment["status"]): number =>
  payments.reduce((sum, { status, amountMinor }) => sum + (status === wanted ? amountMinor : 0), 0);

function paymentView(sessionId: string, payment: Purchase | Refund): Payment {
  const { id, type, amountMinor, providerRef, status, createdAt, card } = payment;
  const view: Payment = {
    id,
    sessionId,
    type,
    amountMinor,
    providerRef,
    status,
    createdAt: createdAt.toISOString(),
    cardLast4: card?.last4,
  };
  if (payment.type === "refund") return view;
  const { minutes, outcome, approvalUrl, voidCause: cause, failureReason: reason } = payment;
  return { ...view, minutes, outcome, approvalUrl, failure: cause && { cause, reason } };
}

/** A session as the API shows it. */
export function sessionView(session: SessionRecord, now: Date): ParkingSession {
  const { id, userId, plateSnapshot, zoneCode, zoneName, zoneType, lat, lon } = session;
  const payments = session.payments.map((payment) => paymentView(id, payment));
  const refunds = refundsOf(session);
  return {
    id,
    userId,
    vehicleId: session.vehicleId ?? undefined,
    plateSnapshot,
    zoneCode,
    zoneName,
    zoneType,
    position: { lat, lon },
    tariff: session.tariff,
    maxStayMin: session.maxStayMin,
    cardId: session.cardId ?? undefined,
    cardLast4: session.cardLast4 ?? undefined,
    startAt: session.startAt.toISOString(),
    endAt: session.endAt.toISOString(),
    endedEarlyAt: session.endedEarlyAt?.toISOString(),
    // The sweeper may be a moment behind the clock.
    state: hasRunOut(session, now) ? "expired" : session.state,
    failure: payments[0]?.failure,
    amountMinor: total(purchasesOf(session), "succeeded"),
    refundedMinor: total(refunds, "succeeded"),
    pendingRefundMinor: total(refunds, "pending"),
    owedRefundMinor: total(owedRefunds(session), "failed"),
    registryRef: session.registryRef ?? undefined,
    note: session.note ?? undefined,
    payments,
    notifications: session.alerts.map((alert) => ({
      ...alert,
      sessionId: id,
      sendAt: alert.sendAt.toISOString(),
      sent: alert.sendAt <= now,
    })),
  };
}
