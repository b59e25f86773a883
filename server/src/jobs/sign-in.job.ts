import { HOUR_MS, SECOND_MS } from "@orloj/common";
import type { LinkDeliveryService } from "../services/link-delivery.service";
import type { SignInService } from "../services/sign-in.service";
import type { Ticker } from "./ticker";

interface Dependencies {
  ticker: Ticker;
  linkDeliveryService: LinkDeliveryService;
  signInService: SignInService;
}

export function signInJob({ ticker, linkDeliveryService, signInService }: Dependencies): void {
  ticker.every(SECOND_MS, "sign-in links", (stopping) => linkDeliveryService.sendDue(stopping));
  ticker.every(HOUR_MS, "expired links", () => linkDeliveryService.removeExpired());
  ticker.every(HOUR_MS, "expired sign-ins", () => signInService.removeExpired());
}
