export { alertsFeature } from "./feature";
