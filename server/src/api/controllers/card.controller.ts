import type { CardEntryService } from "../../services/card-entry.service";
import type { CardService } from "../../services/card.service";
import type { Handler } from "../route";

interface Dependencies {
  cardService: CardService;
  cardEntryService: CardEntryService;
}

export class CardController {
  readonly #cards;
  readonly #entries;

  constructor({ cardService, cardEntryService }: Dependencies) {
    this.#cards = cardService;
    this.#entries = cardEntryService;
  }

  list: Handler<"GET /cards"> = ({ userId }) => this.#cards.list({ userId });

  addFleetCard: Handler<"POST /cards"> = ({ userId, body }) =>
    this.#entries.addFleetCard({ userId, card: body });

  beginEntry: Handler<"POST /cards/entries"> = ({ userId, body }) =>
    this.#entries.begin({ userId, entry: body });

  finishEntry: Handler<"POST /cards/entries/:id/finish"> = ({ userId, params }) =>
    this.#entries.finish({ userId, entryId: params.id });

  edit: Handler<"PATCH /cards/:id"> = ({ userId, params, body }) =>
    this.#cards.edit({ userId, cardId: params.id, changes: body });

  remove: Handler<"DELETE /cards/:id"> = async ({ userId, params }) => {
    await this.#cards.remove({ userId, cardId: params.id });
  };
}
