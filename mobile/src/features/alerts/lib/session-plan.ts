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
  /** A payment that was sent and has no final answer yet. */
  unconfirmed: (Stay & { tappedAt: When }) | undefined;
  /** When to set off back to the car, by session id. */
  leaveAt: Record<string, When | undefined>;
}

interface Context {
  preferences: Preferences | undefined;
  t: TFunction<"alerts">;
  format: Format;
}

export function planSessionAlerts(
  { sessions = [], unconfirmed, leaveAt }: ParkingFacts,
  { preferences, t, format }: Context,
): PlannedAlert[] {
  const plan: PlannedAlert[] = [];
  function add(kind: "expiry" | "ended" | "unconfirmed" | "leave", stay: Stay, dueAt: When) {
    // A clock time stays true however late the alert is read; "in 10 minutes" wouldn't.
    const facts = { plate: stay.plate, zone: stay.zoneCode, end: format.clockTime(stay.endAt) };
    const offersExtend = kind === "expiry" || kind === "leave";
    plan.push({
      subjectId: stay.sessionId,
      kind,
      content: {
        title: t(`${kind}.title`, facts),
        body: t(`${kind}.body`, facts),
        dueAt: new Date(dueAt).getTime(),
        ...(offersExtend && { action: { id: "extend", label: t("extend") } }),
      },
    });
  }

  const active = sessions.filter(({ state }) => state === "active");
  for (const { id, plateSnapshot, zoneCode, endAt, notifications } of active) {
    const stay = { sessionId: id, plate: plateSnapshot, zoneCode, endAt };
    for (const { kind, sendAt } of notifications) add(kind, stay, sendAt);
    if (leaveAt[id] !== undefined && preferences?.notifyExpiry) add("leave", stay, leaveAt[id]);
  }

  if (unconfirmed) {
    // The driver may pocket the phone before the answer comes, so both outcomes are provided for.
    add("unconfirmed", unconfirmed, addMinutes(unconfirmed.tappedAt, UNCONFIRMED_AFTER_MIN));
    if (preferences?.notifyExpiry && !active.some(({ id }) => id === unconfirmed.sessionId)) {
      add("expiry", unconfirmed, addMinutes(unconfirmed.endAt, -preferences.expiryLeadMin));
    }
  }
  return plan;
}
