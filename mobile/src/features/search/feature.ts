import type { Feature } from "@/lib/navigation";

declare module "@/lib/navigation" {
  interface Pages {
    Search: undefined;
  }
}

export const searchFeature: Feature = {};
