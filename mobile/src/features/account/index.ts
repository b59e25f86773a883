export { accountFeature } from "./feature";
export { AccountPage } from "./pages/account-page";
