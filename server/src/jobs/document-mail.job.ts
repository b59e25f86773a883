import { SECOND_MS } from "@orloj/common";
import type { InvoiceMailService } from "../services/invoice-mail.service";
import type { PackMailService } from "../services/pack-mail.service";
import type { Ticker } from "./ticker";

interface Dependencies {
  ticker: Ticker;
  invoiceMailService: InvoiceMailService;
  packMailService: PackMailService;
}

export function documentMailJob({
  ticker,
  invoiceMailService,
  packMailService,
}: Dependencies): void {
  ticker.every(SECOND_MS, "invoice mail", (stopping) => invoiceMailService.sendDue(stopping));
  ticker.every(SECOND_MS, "pack mail", (stopping) => packMailService.sendDue(stopping));
}
