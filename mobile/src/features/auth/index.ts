export { authFeature } from "./feature";
