import type { Feature } from "@/lib/navigation";
import { useArrivalWatch } from "./hooks/use-arrival-watch";
import { AlertSettingsPage } from "./pages/alert-settings-page";

declare module "@/lib/navigation" {
  interface Pages {
    AlertSettings: undefined;
  }
}

export const alertsFeature: Feature = {
  pages: { AlertSettings: AlertSettingsPage },
  Background() {
    useArrivalWatch();
    return null;
  },
};
