import { SECOND_MS } from "@orloj/common";
import {
  alertId,
  type AlertContent,
  type AlertKind,
  type AlertSubject,
  type PushGateway,
} from "@/lib/push-gateway";

export interface PlannedAlert extends AlertSubject {
  content: AlertContent;
}

export interface Times {
  /** By the server's clock. */
  now: number;
  /** How far the server's clock is ahead of the phone's. */
  offsetMs: number;
}

const SESSION_KINDS: AlertKind[] = ["expiry", "ended", "unconfirmed", "leave"];
const SLACK_MS = 5 * SECOND_MS;

export const scheduleAlert = (
  push: PushGateway,
  { subjectId, kind, content }: PlannedAlert,
  offsetMs: number,
) => push.schedule(subjectId, kind, new Date(content.dueAt - offsetMs), content);

/** Makes the gateway's session alerts match the plan, touching only those that differ. */
export async function reconcileAlerts(
  push: PushGateway,
  plan: PlannedAlert[],
  { now, offsetMs }: Times,
): Promise<void> {
  const pending = (await push.pending()).filter(({ kind }) => SESSION_KINDS.includes(kind));
  const wanted = new Set(plan.map(alertId));

  for (const alert of pending.filter((alert) => !wanted.has(alertId(alert)))) {
    // A session leaves the plan at its end, just as the notice of that is about to show.
    const isShowing = alert.kind === "ended" && alert.content.dueAt <= now + SLACK_MS;
    if (!isShowing) await push.cancel(alertId(alert));
  }

  for (const alert of plan) {
    const held = pending.find((other) => alertId(other) === alertId(alert));
    const { dueAt } = alert.content;
    const isAsPlanned =
      held !== undefined &&
      JSON.stringify(held.content) === JSON.stringify(alert.content) &&
      Math.abs(held.sendAt - (dueAt - offsetMs)) < SLACK_MS;
    if (isAsPlanned) continue;
    // One whose time has passed has been shown, unless the gateway still holds it.
    if (dueAt > now || held?.content.dueAt === dueAt) await scheduleAlert(push, alert, offsetMs);
    else if (held) await push.cancel(alertId(held));
  }
}
