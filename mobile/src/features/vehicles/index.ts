export { vehiclesFeature } from "./feature";
