import { CardController } from "../api/controllers/card.controller";
import { cardRouter } from "../api/routers/card.router";
import { cardJob } from "../jobs/card.job";
import { CardRepository } from "../repositories/card.repository";
import { CardEntryService } from "../services/card-entry.service";
import { CardService, REVOKE_CARD } from "../services/card.service";

export const cards = {
  classes: {
    cardRepository: CardRepository,
    cardService: CardService,
    cardEntryService: CardEntryService,
    cardController: CardController,
  },
  routers: [cardRouter],
  queues: [REVOKE_CARD],
  jobs: [cardJob],
};
