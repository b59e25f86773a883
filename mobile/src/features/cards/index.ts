export { cardsFeature } from "./feature";
export { useCards } from "./api/cards";
export { CardIcon } from "./components/card-icon";
export { gatewayReturnUrl, openGatewayPage } from "./lib/gateway-page";
export { maskedNumber } from "./lib/masked-number";
