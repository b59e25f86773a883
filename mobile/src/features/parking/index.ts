export { parkingFeature } from "./feature";
export { ParkingPage } from "./pages/parking-page";
