import { systemClock } from "@orloj/common";
import { openSettings } from "expo-linking";
import type { Services } from "@/lib/services";
import { startCrashReports } from "./crash-reports";
import { DateTimePicker } from "./date-time-picker";
import { deviceGeofences } from "./geofencing";
import { createMapboxEngine } from "./mapbox-engine";
import { createPushGateway } from "./notifications";
import { secureStore } from "./secure-store";
import { readPhoneSettings } from "./settings";
import { sharedFiles } from "./shared-files";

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
    DateTimePicker,
  };
}
