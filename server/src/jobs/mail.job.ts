import { SECOND_MS } from "@orloj/common";
import type { MailService } from "../services/mail.service";
import type { Ticker } from "./ticker";

export function mailJob({
  ticker,
  mailService,
}: {
  ticker: Ticker;
  mailService: MailService;
}): void {
  ticker.every(SECOND_MS, "mail", (stopping) => mailService.sendDue(stopping));
}
