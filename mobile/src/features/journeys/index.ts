export { journeysQuery, useLoadJourneysAhead } from "./api/journey-queries";
export { DriveButton } from "./components/drive-button";
export { JourneyCard } from "./components/journey-card";
export { JourneyOptions } from "./components/journey-options";
export { ParkAndRide } from "./components/park-and-ride";
export { journeysFeature } from "./feature";
