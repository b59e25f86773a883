import type { MobilityService } from "../../services/mobility.service";
import type { Handler } from "../route";

export class MobilityController {
  readonly #mobility;

  constructor({ mobilityService }: { mobilityService: MobilityService }) {
    this.#mobility = mobilityService;
  }

  sharedVehicles: Handler<"GET /shared"> = ({ query }) => this.#mobility.sharedVehicles(query);

  chargers: Handler<"GET /chargers"> = ({ query }) => this.#mobility.chargers(query);
}
