import type { Feature } from "@/lib/navigation";
import { LinesPrefetch } from "./components/lines-prefetch";
import { LinePage } from "./pages/line-page";
import { StopPage } from "./pages/stop-page";

declare module "@/lib/navigation" {
  interface Pages {
    /** `name` titles the page while it loads, and `lineId` narrows it to one line. */
    Stop: { stopId: string; name?: string; lineId?: string };
    Line: { lineId: string; headsign?: string };
  }
}

export const transportFeature: Feature = {
  pages: { Line: LinePage, Stop: StopPage },
  Background: LinesPrefetch,
};
