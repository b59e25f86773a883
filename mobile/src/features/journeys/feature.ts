import type { Journey } from "@orloj/common";
import type { Feature } from "@/lib/navigation";
import type { JourneyEnds } from "./lib/journey-ends";
import { JourneyPage } from "./pages/journey-page";

declare module "@/lib/navigation" {
  interface Pages {
    Journey: JourneyEnds & { journey: Journey };
  }
}

export const journeysFeature: Feature = { pages: { Journey: JourneyPage } };
