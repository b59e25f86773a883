import { registerRootComponent } from "expo";
import { App } from "@/app/app";
import { phoneServices } from "@/device/phone-services";
import { remindOnArrival } from "@/features/alerts";

const services = phoneServices();
remindOnArrival(services);
registerRootComponent(() => <App services={services} />);
