export { vehiclesFeature } from "./feature";
export { useVehicles } from "./api/vehicles";
