import { onceEach } from "../../search/once-each";
import type { MobilityService } from "../../services/mobility.service";
import { JsonText, type Handler } from "../route";

// A place changes once in a poll, and is asked for many times in between.
const placeJson = onceEach((place: object) => JSON.stringify(place));
const listOf = (places: object[]) => new JsonText(`[${places.map(placeJson).join()}]`);

export class MobilityController {
  readonly #mobility;

  constructor({ mobilityService }: { mobilityService: MobilityService }) {
    this.#mobility = mobilityService;
  }

  sharedVehicles: Handler<"GET /shared"> = ({ query }) =>
    listOf(this.#mobility.sharedVehicles(query));

  chargers: Handler<"GET /chargers"> = ({ query }) => listOf(this.#mobility.chargers(query));
}
