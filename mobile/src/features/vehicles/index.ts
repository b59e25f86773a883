export { vehiclesFeature } from "./feature";
export { useVehicles } from "./api/vehicles";
export { VehiclePicture } from "./components/vehicle-picture";
