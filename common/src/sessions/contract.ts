import type { GatewayReturn } from "../cards/contract";
import type { ById, CalendarDate, Instant, PageQuery } from "../contract";
import type { LatLon } from "../geo";
import type { Tariff, ZoneType } from "../zones/contract";

export type SessionState = "pending" | "active" | "ended" | "expired" | "failed";

/** Why a purchase gave no time. `cancelled` means ended while the bank's approval was awaited. */
export type FailureCause = "declined" | "registryRefused" | "timedOut" | "cancelled";

export interface Failure {
  cause: FailureCause;
  /** The gateway's or the registry's own words. */
  reason?: string;
}

export type PaymentType = "charge" | "extension" | "refund";
export type PaymentStatus = "pending" | "succeeded" | "failed";
export type PurchaseOutcome = "open" | "applied" | "void";

export interface Payment {
  /** For a charge or an extension, the Idempotency-Key of its request. */
  id: string;
  sessionId: string;
  type: PaymentType;
  amountMinor: number;
  providerRef?: string;
  /** Whether the money moved. */
  status: PaymentStatus;
  createdAt: Instant;
  /** Absent when there was nothing to pay. */
  cardLast4?: string;
  /** The time asked for. A refund has neither this nor the fields below. */
  minutes?: number;
  /** Whether the time was granted. A purchase that is paid and void is refunded in full. */
  outcome?: PurchaseOutcome;
  /** Present when the purchase is void. */
  failure?: Failure;
  /** The bank's page to open, for as long as the purchase waits for the driver's approval. */
  approvalUrl?: string;
}

/** An alert that is planned ahead, for the phone to schedule. */
export interface SessionNotification {
  id: string;
  sessionId: string;
  kind: "expiry" | "ended";
  sendAt: Instant;
  /** Whether its time has come. */
  sent: boolean;
}

export interface ParkingSession {
  /** The Idempotency-Key of the request that started it. */
  id: string;
  userId: string;
  /** Absent once the vehicle is deleted. */
  vehicleId?: string;
  plateSnapshot: string;
  zoneCode: string;
  zoneName: string;
  zoneType: ZoneType;
  /** The zone's position, not the car's. */
  position: LatLon;
  /** The tariff at the start, which also prices extensions and the refund. */
  tariff: Tariff;
  maxStayMin: number;
  cardId?: string;
  cardLast4?: string;
  startAt: Instant;
  endAt: Instant;
  endedEarlyAt?: Instant;
  state: SessionState;
  /** Present when the state is `failed`. */
  failure?: Failure;
  /** All that was charged, before refunds. */
  amountMinor: number;
  refundedMinor: number;
  /** Refunds that the gateway has yet to confirm. */
  pendingRefundMinor: number;
  /** Refunds that the gateway refused, and that the operator has to issue again. */
  owedRefundMinor: number;
  registryRef?: string;
  note?: string;
  /** Oldest first. */
  payments: Payment[];
  notifications: SessionNotification[];
}

export interface StartSession extends GatewayReturn {
  zoneCode: string;
  vehicleId: string;
  /** Needed only when there is something to pay. */
  cardId?: string;
  minutes: number;
  expectedAmountMinor?: number;
}

export interface ExtendSession extends GatewayReturn {
  minutes: number;
  /** The session's card by default. */
  cardId?: string;
  expectedEndAt?: Instant;
  expectedAmountMinor?: number;
}

export interface IdempotencyHeader {
  "idempotency-key": string;
}

/** The body of a 402, which answers a declined start, its poll, or a declined extension. */
export interface DeclinedPayment {
  status: "failed";
  reason: string;
}

export interface SessionQuery extends PageQuery {
  /** `live` is pending or active, and `past` is the rest. */
  state?: "live" | "past";
  /** A plate, or any part of one. */
  plate?: string;
  /** Sessions that overlap this day in Prague. */
  date?: CalendarDate;
}

export interface SessionNote {
  /** Null or empty removes it. */
  note: string | null;
}

export interface SessionRoutes {
  "POST /sessions": {
    signedIn: true;
    headers: IdempotencyHeader;
    body: StartSession;
    response: ParkingSession;
  };
  "GET /sessions": { signedIn: true; query: SessionQuery; response: ParkingSession[] };
  "GET /sessions/:id": { signedIn: true; params: ById; response: ParkingSession };
  "POST /sessions/:id/extend": {
    signedIn: true;
    params: ById;
    headers: IdempotencyHeader;
    body: ExtendSession;
    response: ParkingSession;
  };
  "POST /sessions/:id/end": { signedIn: true; params: ById; response: ParkingSession };
  "PATCH /sessions/:id": {
    signedIn: true;
    params: ById;
    body: SessionNote;
    response: ParkingSession;
  };
}

export const NOTE_MAX_LENGTH = 200;

/** After this long the server answers that a payment is pending, and the phone starts to poll. */
export const SLOW_PAYMENT_MS = 20_000;

export const sessionErrors = {
  /** With `sessionId`, the session to extend. */
  ALREADY_PARKED: "This plate is already parked in this zone. Extend that parking instead.",
  FREE_NOW: "Parking here is free now, so there is nothing to pay.",
  /** With `amountMinor`, the new price. */
  PRICE_CHANGED: "The price has changed. Check it before you pay.",
  /** With `endAt`, the present end. */
  END_CHANGED: "This parking has already been extended. Check its new end.",
  CARD_REQUIRED: "Choose a card to pay with.",
  SESSION_OVER: "This parking is over. Start a new one.",
  PAYMENT_IN_PROGRESS: "A payment for this parking is still being checked. Try again shortly.",
  TOO_MANY_DECLINES: "Too many payments were declined in the last hour. Try again later.",
  KEY_REUSED: "This request's key belongs to a different payment.",
};
