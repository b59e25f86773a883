import { registerRootComponent } from "expo";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { App } from "@/app/app";
import type { Services } from "@/lib/services";
import { BrowserDateTimePicker } from "./browser-date-time-picker";
import { browserFiles, browserSecrets } from "./browser-storage";
import { createBrowserMap } from "./map";

async function start(): Promise<void> {
  const serverUrl = (await (await fetch("/server-address.json")).json()) as string;
  const services: Services = {
    serverUrl,
    deviceClock: { now: () => new Date() },
    secrets: browserSecrets,
    files: browserFiles,
    map: createBrowserMap(`${serverUrl}/basemap.geojson`),
    DateTimePicker: BrowserDateTimePicker,
    reportError: console.error,
  };
  registerRootComponent(() => <App services={services} />);
}

// The gateway's pages return to this address in a pop-up, which only has to report back.
const isReturningPopUp = window.opener !== null && maybeCompleteAuthSession().type === "success";
if (!isReturningPopUp) void start();
