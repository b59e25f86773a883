export { RunningSessionPill } from "./components/running-session-pill";
export { ZoneSheet } from "./components/zone-sheet";
export { parkingFeature } from "./feature";
export { openZoneSheet, useOpenZoneCode } from "./lib/zone-draft";
export { ParkingPage } from "./pages/parking-page";
