export { transportFeature } from "./feature";
export { TransportPage } from "./pages/transport-page";
export { DelayLabel } from "./components/delay-label";
export { LineBadge, ModeIcon, useLineName } from "./components/line-badge";
export { LiveVehicles } from "./components/live-vehicles";
export { WheelchairMark } from "./components/wheelchair-mark";
