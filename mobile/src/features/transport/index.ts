export { transportFeature } from "./feature";
export { TransportPage } from "./pages/transport-page";
