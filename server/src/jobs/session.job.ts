import { SECOND_MS } from "@orloj/common";
import type { SessionAdvanceService } from "../services/session-advance.service";
import type { Ticker } from "./ticker";

interface Dependencies {
  ticker: Ticker;
  sessionAdvanceService: SessionAdvanceService;
}

export function sessionJob({ ticker, sessionAdvanceService }: Dependencies): void {
  ticker.every(SECOND_MS, "session sweeper", (stopping) => sessionAdvanceService.sweep(stopping));
}
