export { invoicesFeature } from "./feature";
