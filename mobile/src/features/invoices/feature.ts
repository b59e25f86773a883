import type { Feature } from "@/lib/navigation";
import { InvoicesPage } from "./pages/invoices-page";
import { PackPage } from "./pages/pack-page";

declare module "@/lib/navigation" {
  interface Pages {
    Invoices: { sessionId: string } | undefined;
    InvoicePack: undefined;
  }
}

export const invoicesFeature: Feature = {
  pages: { Invoices: InvoicesPage, InvoicePack: PackPage },
};
