import type { Feature } from "@/lib/navigation";
import { DataCreditsPage } from "./pages/data-credits-page";

declare module "@/lib/navigation" {
  interface Pages {
    DataCredits: undefined;
  }
}

export const mapFeature: Feature = { pages: { DataCredits: DataCreditsPage } };
