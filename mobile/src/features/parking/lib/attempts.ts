import type { ExtendSession, Instant, LatLon, StartSession } from "@orloj/common";
import { createStoredState } from "@/lib/stored-state";
import type { Progress, Setback } from "./payment-protocol";

/** What the driver agreed to by tapping Pay. */
export type Order = { plate: string; zoneCode: string; endAt: Instant } & (
  | { kind: "start"; body: StartSession; replacesSessionId?: string; carSpot?: LatLon }
  | { kind: "extension"; body: ExtendSession; sessionId: string }
);

/** An order from the tap until it is paid, or until the driver has seen why it wasn't. */
export type Attempt = Order & {
  key: string;
  sessionId: string;
  tappedAt: number;
  standing: { kind: "sending" } | Progress | Setback;
};

export const useAttempts = createStoredState<{ attempts: Attempt[] }>(
  "payments",
  { attempts: [] },
  { personal: true },
);

export const isUndecided = (attempt: Attempt | undefined): boolean =>
  attempt !== undefined &&
  ["sending", "checking", "awaitingApproval"].includes(attempt.standing.kind);

export const startIn = (zoneCode: string) => (attempt: Attempt) =>
  attempt.kind === "start" && attempt.zoneCode === zoneCode;

export const extensionOf = (sessionId: string) => (attempt: Attempt) =>
  attempt.kind === "extension" && attempt.sessionId === sessionId;

export const useAttempt = (matches: (attempt: Attempt) => boolean): Attempt | undefined =>
  useAttempts(({ attempts }) => attempts.find(matches));

export const findAttempt = (matches: (attempt: Attempt) => boolean): Attempt | undefined =>
  useAttempts.getState().attempts.find(matches);

/** Resolves once the attempt would survive the app being killed. */
export async function storeAttempt(attempt: Attempt): Promise<void> {
  await useAttempts.setState(({ attempts }) => ({ attempts: [attempt, ...attempts] }));
}

export function setStanding(key: string, standing: Attempt["standing"]): void {
  useAttempts.setState(({ attempts }) => ({
    attempts: attempts.map((attempt) => (attempt.key === key ? { ...attempt, standing } : attempt)),
  }));
}

function forgetAttempts(matches: (attempt: Attempt) => boolean): void {
  // Each step of the stepper comes here, and shouldn't cost a write to storage.
  if (!findAttempt(matches)) return;
  useAttempts.setState(({ attempts }) => ({ attempts: attempts.filter((each) => !matches(each)) }));
}

export const forgetAttempt = (key: string): void => forgetAttempts((each) => each.key === key);

/** Undecided attempts stay: only the server's answer ends one. */
export const dismissSetbacks = (matches: (attempt: Attempt) => boolean): void =>
  forgetAttempts((attempt) => matches(attempt) && !isUndecided(attempt));

/** The amount that the server asked for when it refused these minutes at the price shown. */
export function correctedPrice(attempt: Attempt | undefined, minutes: number): number | undefined {
  if (attempt?.standing.kind !== "refused" || attempt.body.minutes !== minutes) return undefined;
  const { code, details } = attempt.standing.body;
  return code === "PRICE_CHANGED" ? Number(details?.amountMinor) : undefined;
}
