// Stands in for native code that Jest can't run. Everything above it is the app's own.
process.env.EXPO_PUBLIC_API_URL = "https://orloj.example";
process.env.EXPO_PUBLIC_MAPBOX_TOKEN = "pk.token";
process.env.EXPO_PUBLIC_SENTRY_DSN = "https://key@sentry.example/1";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-linking", () => ({ createURL: (path) => `orloj://${path}` }));
jest.mock("expo-task-manager", () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: async () => false,
}));

jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

jest.mock("expo-secure-store", () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

jest.mock("expo-notifications", () => {
  const scheduled = new Map();
  const granted = async () => ({ status: "granted" });
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    getPermissionsAsync: jest.fn(granted),
    requestPermissionsAsync: granted,
    scheduleNotificationAsync: jest.fn(
      async (request) => void scheduled.set(request.identifier, request),
    ),
    cancelScheduledNotificationAsync: async (id) => void scheduled.delete(id),
    cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
    getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
    dismissNotificationAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
  };
});

// Unmeasured, a list would try to draw all of its rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(50),
  };
});

// Mapbox's own Jest set-up lacks this event, which its native side has.
require("react-native").NativeModules.RNMBXModule.EventTypes.CameraChanged = "camerachanged";
