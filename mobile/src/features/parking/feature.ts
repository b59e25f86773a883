import type { Feature } from "@/lib/navigation";
import { ParkingBackground } from "./components/parking-background";
import { SessionNotePage } from "./pages/session-note-page";
import { SessionPage } from "./pages/session-page";
import { WayBackPage } from "./pages/way-back-page";

declare module "@/lib/navigation" {
  interface Pages {
    Session: { sessionId: string; extend?: boolean };
    SessionNote: { sessionId: string; note: string | undefined };
    WayBack: { sessionId: string };
  }
}

export const parkingFeature: Feature = {
  pages: { Session: SessionPage, SessionNote: SessionNotePage, WayBack: WayBackPage },
  Background: ParkingBackground,
};
