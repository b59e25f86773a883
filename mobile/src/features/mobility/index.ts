export { MobilityPins } from "./components/mobility-pins";
export { MOBILITY_ICONS } from "./lib/pins";
