import type {
  FailureCause,
  PaymentStatus,
  Preferences,
  PurchaseOutcome,
  SessionNotification,
  SessionState,
  Tariff,
  ZoneType,
} from "@orloj/common";

interface Transfer {
  id: string;
  amountMinor: number;
  status: PaymentStatus;
  createdAt: Date;
  /** Absent when there is nothing to pay. */
  card?: { id: string; providerRef: string; last4: string };
  providerRef?: string;
  failureReason?: string;
}

/** A payment for time. `status` tells whether money moved, and `outcome` whether time was granted. */
export interface Purchase extends Transfer {
  type: "charge" | "extension";
  coversFrom: Date;
  minutes: number;
  requestHash: string;
  deadlineAt: Date;
  returnUrl: string;
  approvalUrl?: string;
  outcome: PurchaseOutcome;
  voidCause?: FailureCause;
}

export interface Refund extends Transfer {
  type: "refund";
  parentId: string;
}

export interface Alert {
  id: string;
  kind: SessionNotification["kind"];
  sendAt: Date;
}

/** Everything that the database knows of one session. */
export interface SessionRecord {
  id: string;
  userId: string;
  /** A deleted account has no address. */
  owner: Omit<Preferences, "notifyArrival"> & { email: string | null };
  vehicleId: string | null;
  cardId: string | null;
  cardLast4: string | null;
  note: string | null;
  plateSnapshot: string;
  zoneCode: string;
  zoneName: string;
  zoneType: ZoneType;
  operatorId: string;
  lat: number;
  lon: number;
  tariff: Tariff;
  maxStayMin: number;
  state: SessionState;
  startAt: Date;
  endAt: Date;
  endedEarlyAt: Date | null;
  registryRef: string | null;
  registryWanted: number;
  registryAnswered: number;
  registryRefusal: string | null;
  /** Oldest first. */
  payments: (Purchase | Refund)[];
  alerts: Alert[];
}

export const purchasesOf = ({ payments }: SessionRecord): Purchase[] =>
  payments.filter((payment) => payment.type !== "refund");

export const refundsOf = ({ payments }: SessionRecord): Refund[] =>
  payments.filter((payment) => payment.type === "refund");

/** A session has one at most. */
export const openPurchase = (session: SessionRecord): Purchase | undefined =>
  purchasesOf(session).find(({ outcome }) => outcome === "open");

/** Refunds that the gateway refused, and that haven't been issued again. */
export const owedRefunds = (session: SessionRecord): Refund[] =>
  refundsOf(session).filter(
    (refund, _, all) =>
      refund.status === "failed" &&
      refund === all.findLast(({ parentId }) => parentId === refund.parentId),
  );

export const isLive = ({ state }: SessionRecord): boolean =>
  state === "pending" || state === "active";

export const isAnonymised = ({ plateSnapshot }: SessionRecord): boolean => plateSnapshot === "";

/** An extension that is under way holds off the expiry. */
export const hasRunOut = (session: SessionRecord, now: Date): boolean =>
  session.state === "active" && session.endAt <= now && !openPurchase(session);

export function overduePurchase(session: SessionRecord, now: Date): Purchase | undefined {
  const purchase = openPurchase(session);
  return purchase && purchase.deadlineAt <= now ? purchase : undefined;
}
