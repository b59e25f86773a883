import { SECOND_MS } from "@orloj/common";
import type { JourneyService } from "../services/journey.service";
import type { Ticker } from "./ticker";

interface Dependencies {
  ticker: Ticker;
  journeyService: JourneyService;
}

export function plannerJob({ ticker, journeyService }: Dependencies): void {
  ticker.every(2 * SECOND_MS, "journey planner", (stopping) => journeyService.prepare(stopping));
}
