import type { Feature } from "@/lib/navigation";

declare module "@/lib/navigation" {
  interface Pages {
    Stop: { stopId: string };
    Line: { lineId: string };
  }
}

export const transportFeature: Feature = {};
