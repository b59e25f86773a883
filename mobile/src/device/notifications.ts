import { SECOND_MS, systemClock } from "@orloj/common";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { i18n } from "@/lib/i18n";
import { alertId, type PushGateway, type ScheduledAlert } from "@/lib/push-gateway";

const CHANNEL = "parking";

// The alert travels inside its notification, so the system's list is the only record of it.
const alertIn = ({ content }: Notifications.NotificationRequest) =>
  JSON.parse(content.data?.alert as string) as ScheduledAlert;

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t("tabs.Parking"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function schedule(alert: ScheduledAlert): Promise<void> {
  const { title, body, action } = alert.content;
  await ensureChannel();
  if (action) {
    await Notifications.setNotificationCategoryAsync(action.id, [
      { identifier: action.id, buttonTitle: action.label },
    ]);
  }
  await Notifications.scheduleNotificationAsync({
    identifier: alertId(alert),
    content: {
      title,
      body,
      sound: true,
      interruptionLevel: alert.kind === "arrival" ? "active" : "timeSensitive",
      data: { alert: JSON.stringify(alert) },
      ...(action && { categoryIdentifier: action.id }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      channelId: CHANNEL,
      // iOS refuses a date in the past, and Android drops it.
      date: Math.max(alert.sendAt, systemClock.now().getTime() + 2 * SECOND_MS),
    },
  });
}

/** Alerts are scheduled on the phone itself, so they fire in the metro too. */
export function createPushGateway(): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  // Android cancels the alarms of an app that is stopped by force, and Expo still lists them.
  let alarmsMayBeLost = Platform.OS === "android";

  return {
    async permission() {
      const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
      // Android 13 and later say "denied" even before the user has been asked.
      return !granted && canAskAgain ? "undetermined" : status;
    },

    async register() {
      // Android shows no prompt until a channel exists.
      await ensureChannel();
      return (await Notifications.requestPermissionsAsync()).status;
    },

    schedule: (subjectId, kind, sendAt, content) =>
      schedule({ subjectId, kind, sendAt: sendAt.getTime(), content }),

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async forgetAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async pending() {
      const alerts = (await Notifications.getAllScheduledNotificationsAsync()).map(alertIn);
      if (alarmsMayBeLost) {
        alarmsMayBeLost = false;
        const now = systemClock.now().getTime();
        await Promise.all(alerts.filter(({ sendAt }) => sendAt > now).map(schedule));
      }
      return alerts;
    },

    onOpen(listener) {
      function report({ notification, actionIdentifier }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        // Android leaves a notification up after one of its buttons is pressed.
        void Notifications.dismissNotificationAsync(notification.request.identifier);
        const { subjectId, kind, content } = alertIn(notification.request);
        listener({
          subjectId,
          kind,
          action: content.action?.id === actionIdentifier ? content.action.id : undefined,
        });
      }
      const launching = Notifications.getLastNotificationResponse();
      if (launching) report(launching);
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },
  };
}
