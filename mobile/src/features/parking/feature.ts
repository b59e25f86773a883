import type { Feature } from "@/lib/navigation";

declare module "@/lib/navigation" {
  interface Pages {
    Session: { sessionId: string; extend?: boolean };
  }
}

export const parkingFeature: Feature = {};
