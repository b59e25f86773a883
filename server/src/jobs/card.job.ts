import { HOUR_MS, SECOND_MS } from "@orloj/common";
import type { CardEntryService } from "../services/card-entry.service";
import type { CardService } from "../services/card.service";
import type { Ticker } from "./ticker";

interface Dependencies {
  ticker: Ticker;
  cardService: CardService;
  cardEntryService: CardEntryService;
}

export function cardJob({ ticker, cardService, cardEntryService }: Dependencies): void {
  ticker.every(5 * SECOND_MS, "card revocations", (stopping) => cardService.revokeDue(stopping));
  ticker.every(HOUR_MS, "abandoned card entries", () => cardEntryService.forgetAbandoned());
}
