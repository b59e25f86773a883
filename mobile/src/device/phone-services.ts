import { systemClock } from "@orloj/common";
import { FlashList } from "@shopify/flash-list";
import { openSettings } from "expo-linking";
import { Linking, Platform } from "react-native";
import type { Services } from "@/lib/services";
import { startCrashReports } from "./crash-reports";
import { DateTimePicker } from "./date-time-picker";
import { deviceGeofences } from "./geofencing";
import { createMapboxEngine } from "./mapbox-engine";
import { createPushGateway } from "./notifications";
import { secureStore } from "./secure-store";
import { readPhoneSettings } from "./settings";
import { sharedFiles } from "./shared-files";

const ANDROID_14 = 34;

// Where a phone's maker has left that page out, the app's own settings hold the same switch.
const openAlarmSettings = () =>
  void Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM").catch(openSettings);

export function phoneServices(): Services {
  const { serverUrl, mapboxToken, sentryDsn } = readPhoneSettings();
  return {
    reportError: startCrashReports(sentryDsn),
    serverUrl,
    deviceClock: systemClock,
    secrets: secureStore,
    files: sharedFiles,
    map: createMapboxEngine(mapboxToken),
    push: createPushGateway(),
    geofences: deviceGeofences,
    openSettings: () => void openSettings(),
    ...(Platform.OS === "android" && Platform.Version >= ANDROID_14 && { openAlarmSettings }),
    DateTimePicker,
    RecyclingList: FlashList,
  };
}
