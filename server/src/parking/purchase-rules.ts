import {
  addMinutes,
  buyableMin,
  extensionPrice,
  isFreeNow,
  MINUTE_MS,
  price,
  type Instant,
  type PricedZone,
  type User,
  type Vehicle,
} from "@orloj/common";
import { InvalidInput, RuleViolation } from "../error/app.error";
import { openPurchase, type Purchase, type SessionRecord } from "./session-record";
import { catchUp, type Transition } from "./transitions";

/** A purchase that isn't through by then is given up, so that nobody is charged long after a tap. */
const DEADLINE_MIN = 2;

/** What a driver asked to buy. */
export interface Order {
  key: string;
  requestHash: string;
  minutes: number;
  returnUrl: string;
  card: Purchase["card"];
  expectedAmountMinor?: number;
  expectedEndAt?: Instant;
}

interface Start {
  owner: User;
  vehicle: Vehicle;
  zone: PricedZone;
  order: Order;
}

/** A pending session with its open charge. */
export function newSession({ owner, vehicle, zone, order }: Start, now: Date): SessionRecord {
  const { tariff, maxStayMin } = zone;
  if (isFreeNow(tariff, now)) throw new RuleViolation("FREE_NOW");
  requireRoom(order, maxStayMin, 0);
  const endAt = addMinutes(now, order.minutes);
  const terms = {
    type: "charge",
    coversFrom: now,
    amountMinor: price(tariff, now, endAt),
  } as const;

  return {
    id: order.key,
    userId: owner.id,
    owner,
    vehicleId: vehicle.id,
    cardId: order.card?.id ?? null,
    cardLast4: order.card?.last4 ?? null,
    note: null,
    plateSnapshot: vehicle.plate,
    zoneCode: zone.code,
    zoneName: zone.name,
    zoneType: zone.type,
    operatorId: zone.operatorId,
    lat: zone.lat,
    lon: zone.lon,
    tariff,
    maxStayMin,
    state: "pending",
    startAt: now,
    endAt,
    endedEarlyAt: null,
    registryRef: null,
    registryWanted: 0,
    registryAnswered: 0,
    registryRefusal: null,
    payments: [newPurchase(order, terms, now)],
    alerts: [],
  };
}

/** Opens an extension. The session's end moves only once it is both paid and registered. */
export const extend =
  (order: Order): Transition =>
  (session, now) => {
    catchUp(session, now);
    const { tariff, startAt, endAt, maxStayMin } = session;
    if (openPurchase(session)) throw new RuleViolation("PAYMENT_IN_PROGRESS");
    if (session.state !== "active") throw new RuleViolation("SESSION_OVER");
    if (order.expectedEndAt && Date.parse(order.expectedEndAt) !== endAt.getTime()) {
      throw new RuleViolation("END_CHANGED", { details: { endAt: endAt.toISOString() } });
    }
    requireRoom(order, maxStayMin, (endAt.getTime() - startAt.getTime()) / MINUTE_MS);

    const amountMinor = extensionPrice(tariff, session, order.minutes);
    session.payments.push(
      newPurchase(order, { type: "extension", coversFrom: endAt, amountMinor }, now),
    );
  };

function requireRoom({ minutes }: Order, maxStayMin: number, boughtMin: number): void {
  const maxMinutes = buyableMin(maxStayMin, boughtMin);
  if (minutes <= maxMinutes) return;
  throw new InvalidInput("OVER_MAX_STAY", {
    field: "minutes",
    details: { maxStayMin, maxMinutes },
  });
}

function newPurchase(
  order: Order,
  terms: Pick<Purchase, "type" | "coversFrom" | "amountMinor">,
  now: Date,
): Purchase {
  const { amountMinor } = terms;
  const { key, requestHash, minutes, returnUrl, card, expectedAmountMinor = amountMinor } = order;
  if (amountMinor !== expectedAmountMinor) {
    throw new RuleViolation("PRICE_CHANGED", { details: { amountMinor } });
  }
  if (amountMinor > 0 && !card) throw new InvalidInput("CARD_REQUIRED", { field: "cardId" });
  return {
    ...terms,
    id: key,
    requestHash,
    minutes,
    returnUrl,
    card: amountMinor > 0 ? card : undefined,
    status: "pending",
    outcome: "open",
    createdAt: now,
    deadlineAt: addMinutes(now, DEADLINE_MIN),
  };
}
