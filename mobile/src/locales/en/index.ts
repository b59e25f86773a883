import { errorMessages } from "@orloj/common";
import { account } from "./account";
import { alerts } from "./alerts";
import { auth } from "./auth";
import { cards } from "./cards";
import { general } from "./general";
import { invoices } from "./invoices";
import { journeys } from "./journeys";
import { map } from "./map";
import { mobility } from "./mobility";
import { parking } from "./parking";
import { search } from "./search";
import { transport } from "./transport";
import { vehicles } from "./vehicles";
import { zones } from "./zones";

export const en = {
  account,
  alerts,
  auth,
  cards,
  errors: errorMessages,
  general,
  invoices,
  journeys,
  map,
  mobility,
  parking,
  search,
  transport,
  vehicles,
  zones,
};
