import { phoneServices } from "@/device/phone-services";
import { startDevApp } from "../stand-ins/device/dev-app";

startDevApp(phoneServices());
