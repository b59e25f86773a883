export { exportWebApp as default } from "../../dev/expo";
