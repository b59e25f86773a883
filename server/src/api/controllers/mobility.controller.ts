import { jsonListWriter } from "../../json/byte-writer";
import type { MobilityService } from "../../services/mobility.service";
import { JsonText, type Handler } from "../route";

const writePlaces = jsonListWriter();

export class MobilityController {
  readonly #mobility;

  constructor({ mobilityService }: { mobilityService: MobilityService }) {
    this.#mobility = mobilityService;
  }

  sharedVehicles: Handler<"GET /shared"> = ({ query }) =>
    new JsonText(writePlaces(this.#mobility.sharedVehicles(query)));

  chargers: Handler<"GET /chargers"> = ({ query }) =>
    new JsonText(writePlaces(this.#mobility.chargers(query)));
}
