import { systemClock } from "@orloj/common";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { enableScreens } from "react-native-screens";
import { startDevApp } from "../stand-ins/device/dev-app";
import { BrowserDateTimePicker } from "./browser-date-time-picker";
import { createBrowserGeofences } from "./browser-geofences";
import { BrowserList } from "./browser-list";
import { browserFiles, browserSecrets } from "./browser-storage";
import { createBrowserMap } from "./map";

async function start(): Promise<void> {
  const serverUrl = (await (await fetch("/server-address.json")).json()) as string;
  // As on a phone, a tab that isn't in front is then neither laid out nor painted.
  enableScreens();
  startDevApp({
    serverUrl,
    deviceClock: systemClock,
    secrets: browserSecrets,
    files: browserFiles,
    map: createBrowserMap(serverUrl),
    geofences: createBrowserGeofences(),
    openSettings: () =>
      alert("In a browser, permissions are in the site settings beside the address."),
    DateTimePicker: BrowserDateTimePicker,
    RecyclingList: BrowserList,
    reportError: console.error,
  });
}

// The gateway's pages return to this address in a pop-up, which only has to report back.
const isReturningPopUp = window.opener !== null && maybeCompleteAuthSession().type === "success";
if (!isReturningPopUp) void start();
