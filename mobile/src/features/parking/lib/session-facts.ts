import {
  buyableMin,
  isCarPark,
  MINUTE_MS,
  MINUTES_PER_HOUR,
  type ParkingSession,
  type Payment,
} from "@orloj/common";

export const isLive = ({ state }: ParkingSession): boolean =>
  state === "pending" || state === "active";

/** Goes by the clock as well, since a phone with no connection never hears of the expiry. */
export const isRunning = ({ state, endAt }: ParkingSession, now: number): boolean =>
  state === "active" && now < Date.parse(endAt);

/** How a session that isn't running stands, even before the server has expired it. */
export const asRunOut = (session: ParkingSession): ParkingSession =>
  session.state === "active" ? { ...session, state: "expired" } : session;

export const boughtMin = ({ startAt, endAt }: ParkingSession): number =>
  Math.round((Date.parse(endAt) - Date.parse(startAt)) / MINUTE_MS);

export const extendableMin = (session: ParkingSession): number =>
  buyableMin(session.maxStayMin, boughtMin(session));

export const canExtend = (session: ParkingSession): boolean => extendableMin(session) > 0;

/** Rounded up, and never more than was bought, even if the phone's clock is a moment behind. */
export function minutesLeft(session: ParkingSession, now: number): number {
  const left = Math.ceil((Date.parse(session.endAt) - now) / MINUTE_MS);
  return Math.max(0, Math.min(left, boughtMin(session)));
}

/** "1:30". */
export const countdownText = (minutes: number): string =>
  `${Math.floor(minutes / MINUTES_PER_HOUR)}:${String(minutes % MINUTES_PER_HOUR).padStart(2, "0")}`;

export const openPurchase = ({ payments }: ParkingSession): Payment | undefined =>
  payments.find(({ outcome }) => outcome === "open");

export const awaitedRefundMinor = (session: ParkingSession): number =>
  session.pendingRefundMinor + session.owedRefundMinor;

/** A street zone goes by the code on its sign, and a car park by its name. */
export const zoneTitle = ({ zoneType, zoneCode, zoneName }: ParkingSession): string =>
  isCarPark(zoneType) ? zoneName : zoneCode;

/** "P2-0135 · Vinohradská". */
export const placeOf = (session: ParkingSession): string =>
  [...new Set([zoneTitle(session), session.zoneName])].join(" · ");

export const soonestFirst = (sessions: ParkingSession[]): ParkingSession[] =>
  [...sessions].sort((a, b) => Date.parse(a.endAt) - Date.parse(b.endAt));
