import type { PlaceService } from "../../services/place.service";
import type { Handler } from "../route";

export class PlaceController {
  readonly #places;

  constructor({ placeService }: { placeService: PlaceService }) {
    this.#places = placeService;
  }

  suggest: Handler<"GET /places"> = ({ query }) => this.#places.suggest(query);
}
