import { SECOND_MS } from "@orloj/common";
import {
  alertId,
  type AlertAction,
  type OpenedAlert,
  type Permission,
  type PushGateway,
  type ScheduledAlert,
} from "@/lib/push-gateway";
import { createStoredState } from "@/lib/stored-state";

const CALLS_KEPT = 100;

interface FakePushState {
  permission: Permission;
  calls: string[];
  pending: ScheduledAlert[];
  fired: ScheduledAlert[];
  /** A tap that the app hasn't heard of yet. */
  tapped?: OpenedAlert;
}

/** Stored, as the system's own list outlives the app. */
export const useFakePush = createStoredState<FakePushState>("stand-in.push", {
  permission: "undetermined",
  calls: [],
  pending: [],
  fired: [],
});

const without = (alerts: ScheduledAlert[], id: string) =>
  alerts.filter((alert) => alertId(alert) !== id);

export const dismissAlert = (alert: ScheduledAlert): void =>
  void useFakePush.setState(({ fired }) => ({ fired: without(fired, alertId(alert)) }));

export function tapAlert(alert: ScheduledAlert, action?: AlertAction): void {
  dismissAlert(alert);
  useFakePush.setState({ tapped: { subjectId: alert.subjectId, kind: alert.kind, action } });
}

function record(
  call: string,
  change: (state: FakePushState) => Partial<FakePushState>,
): Promise<void> {
  useFakePush.setState((state) => ({
    ...change(state),
    calls: [...state.calls, call].slice(-CALLS_KEPT),
  }));
  return Promise.resolve();
}

function fireDueAlerts(): void {
  for (const alert of useFakePush.getState().pending.filter(({ sendAt }) => sendAt <= Date.now())) {
    useFakePush.setState(({ pending, fired, permission }) => ({
      pending: without(pending, alertId(alert)),
      fired: permission === "denied" ? fired : [...without(fired, alertId(alert)), alert],
    }));
  }
}

export function createFakePush(): PushGateway {
  setInterval(fireDueAlerts, SECOND_MS / 2);
  return {
    permission: () => Promise.resolve(useFakePush.getState().permission),
    async register() {
      await record("register", ({ permission }) => ({
        permission: permission === "denied" ? "denied" : "granted",
      }));
      return useFakePush.getState().permission;
    },
    schedule(subjectId, kind, sendAt, content) {
      const alert = { subjectId, kind, sendAt: sendAt.getTime(), content };
      return record(`schedule ${alertId(alert)}`, ({ pending }) => ({
        pending: [...without(pending, alertId(alert)), alert],
      }));
    },
    cancel: (id) => record(`cancel ${id}`, ({ pending }) => ({ pending: without(pending, id) })),
    forgetAll: () => record("forgetAll", () => ({ pending: [], fired: [] })),
    pending: () => Promise.resolve(useFakePush.getState().pending),
    onOpen(listener) {
      function deliver({ tapped }: FakePushState) {
        if (!tapped) return;
        useFakePush.setState({ tapped: undefined });
        listener(tapped);
      }
      deliver(useFakePush.getState());
      return useFakePush.subscribe(deliver);
    },
  };
}
