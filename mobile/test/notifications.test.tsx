import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createPushGateway } from "@/device/notifications";

const push = createPushGateway();
const content = {
  title: "Parking ends at 10:15",
  body: "1AB2345",
  action: { id: "extend", label: "Extend" },
  dueAt: 0,
};
const [earlier, later] = [new Date("2099-01-01T10:00Z"), new Date("2099-01-01T11:00Z")];

test("scheduling a session's alert again replaces it, and cancelling removes it", async () => {
  await push.schedule("session", "expiry", earlier, content);
  await push.schedule("session", "expiry", later, content);
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  expect(requests.map(({ trigger }) => trigger.date)).toEqual([later.getTime()]);
  expect(await push.pending()).toEqual([
    { subjectId: "session", kind: "expiry", sendAt: later.getTime(), content },
  ]);

  await push.cancel("expiry session");
  expect(await push.pending()).toEqual([]);
});

test("the tap that launched the app is reported, with its action", async () => {
  await push.schedule("session", "expiry", earlier, content);
  const [request] = await Notifications.getAllScheduledNotificationsAsync();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request },
    actionIdentifier: "extend",
  });

  const opened = jest.fn();
  push.onOpen(opened);
  expect(opened.mock.calls).toEqual([[{ subjectId: "session", kind: "expiry", action: "extend" }]]);
});

test.each([
  ["undetermined", { status: "denied", granted: false, canAskAgain: true }],
  ["denied", { status: "denied", granted: false, canAskAgain: false }],
  ["denied", { status: "denied", granted: true, canAskAgain: true }],
  ["granted", { status: "granted", granted: true, canAskAgain: true }],
])("the permission is %s when the system says %j", async (permission, answer) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(answer);
  expect(await push.permission()).toBe(permission);
});

test("on Android, each start of the app sets the alarms that are still ahead again", async () => {
  await push.schedule("session", "expiry", new Date(0), content);
  await push.schedule("session", "ended", later, content);
  Notifications.scheduleNotificationAsync.mockClear();

  const restarted = createPushGateway();
  await restarted.pending();
  expect(await restarted.pending()).toHaveLength(2);

  const { calls } = Notifications.scheduleNotificationAsync.mock;
  expect(calls.map(([{ trigger }]) => trigger.date)).toEqual(
    Platform.OS === "android" ? [later.getTime()] : [],
  );
});
