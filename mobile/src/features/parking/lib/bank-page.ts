import { openGatewayPage } from "@/features/cards";

/** Polling hears of the result. If the page fails to open, the driver has a button for it. */
export const openBankPage = (approvalUrl: string): void =>
  void openGatewayPage(approvalUrl).catch(() => undefined);
