import type { Feature } from "@/lib/navigation";

declare module "@/lib/navigation" {
  interface Pages {
    Invoices: undefined;
  }
}

export const invoicesFeature: Feature = {};
