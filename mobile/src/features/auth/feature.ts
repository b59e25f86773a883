import type { Feature } from "@/lib/navigation";

declare module "@/lib/navigation" {
  interface Pages {
    SignIn: undefined;
  }
}

export const authFeature: Feature = {};
