import { createStoredState } from "@/lib/stored-state";

/** The card that last paid for each vehicle, so that the company's car gets the company's card. */
export const useUsualCards = createStoredState<Record<string, string | undefined>>(
  "usual-cards",
  {},
  { personal: true },
);
