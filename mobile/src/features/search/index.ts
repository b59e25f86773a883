export { searchFeature } from "./feature";
