export { cardsFeature } from "./feature";
