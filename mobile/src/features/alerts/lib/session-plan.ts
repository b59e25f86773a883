import { addMinutes, type ParkingSession, type Preferences, type When } from "@orloj/common";
import type { TFunction } from "i18next";
import type { Format } from "@/lib/format";
import type { PlannedAlert } from "./reconcile";

// A little past the server's deadline for a purchase, by when the phone should have had an answer.
const UNCONFIRMED_AFTER_MIN = 2.5;

interface Stay {
  sessionId: string;
  plate: string;
  zoneCode: string;
  endAt: When;
}

export interface ParkingFacts {
  /** The running sessions, or undefined until they are known. */
  sessions: ParkingSession[] | undefined;
  /** The payments that were sent and have no final answer yet. */
  unconfirmed: (Stay & { tappedAt: When })[];
  /** When to set off back to the car, by session id. */
  leaveAt: Record<string, When | undefined>;
  canExtend: (session: ParkingSession) => boolean;
}

interface Context {
  preferences: Preferences | undefined;
  t: TFunction<"alerts">;
  format: Format;
}

export function planSessionAlerts(
  { sessions = [], unconfirmed, leaveAt, canExtend }: ParkingFacts,
  { preferences, t, format }: Context,
): PlannedAlert[] {
  const plan: PlannedAlert[] = [];

  function add(
    kind: "expiry" | "ended" | "unconfirmed" | "leave",
    stay: Stay,
    dueAt: When,
    extension: "possible" | "atMaxStay" | "unknown",
  ) {
    // A clock time stays true however late the alert is read; "in 10 minutes" wouldn't.
    const facts = { plate: stay.plate, zone: stay.zoneCode, end: format.clockTime(stay.endAt) };
    const offersExtend = extension === "possible" && kind !== "ended";
    plan.push({
      subjectId: stay.sessionId,
      kind,
      content: {
        title: t(`${kind}.title`, facts),
        body: t(kind === "expiry" ? `expiry.body.${extension}` : `${kind}.body`, facts),
        dueAt: new Date(dueAt).getTime(),
        ...(offersExtend && { action: { id: "extend", label: t("extend") } }),
      },
    });
  }

  const active = sessions.filter(({ state }) => state === "active");
  for (const session of active) {
    const { id, plateSnapshot, zoneCode, endAt, notifications } = session;
    const stay = { sessionId: id, plate: plateSnapshot, zoneCode, endAt };
    const extension = canExtend(session) ? "possible" : "atMaxStay";
    for (const { kind, sendAt } of notifications) add(kind, stay, sendAt, extension);
    if (leaveAt[id] !== undefined && preferences?.notifyExpiry) {
      add("leave", stay, leaveAt[id], extension);
    }
  }

  // The driver may pocket the phone before the answer comes, so both outcomes are provided for.
  for (const stay of unconfirmed) {
    add("unconfirmed", stay, addMinutes(stay.tappedAt, UNCONFIRMED_AFTER_MIN), "unknown");
    if (preferences?.notifyExpiry && !active.some(({ id }) => id === stay.sessionId)) {
      add("expiry", stay, addMinutes(stay.endAt, -preferences.expiryLeadMin), "unknown");
    }
  }
  return plan;
}
