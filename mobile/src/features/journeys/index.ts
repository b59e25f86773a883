export { journeysFeature } from "./feature";
