import type { Feature } from "@/lib/navigation";

declare module "@/lib/navigation" {
  interface Pages {
    AlertSettings: undefined;
  }
}

export const alertsFeature: Feature = {};
