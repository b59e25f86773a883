export { mapFeature } from "./feature";
export { MapPage } from "./pages/map-page";
