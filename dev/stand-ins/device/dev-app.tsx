import { registerRootComponent } from "expo";
import { App } from "@/app/app";
import { remindOnArrival } from "@/features/alerts";
import type { Services } from "@/lib/services";
import { createFakePush } from "./fake-push";
import { FiredAlerts } from "./fired-alerts";

/** Starts the app with the fake push gateway, whose alerts are drawn above it. */
export function startDevApp(device: Omit<Services, "push">): void {
  const services = { ...device, push: createFakePush() };
  remindOnArrival(services);
  registerRootComponent(() => (
    <>
      <App services={services} />
      <FiredAlerts />
    </>
  ));
}
