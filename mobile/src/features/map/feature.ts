import type { Feature } from "@/lib/navigation";

declare module "@/lib/navigation" {
  interface Pages {
    DataCredits: undefined;
  }
}

export const mapFeature: Feature = {};
