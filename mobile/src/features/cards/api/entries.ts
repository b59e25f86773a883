import type { CardDetails, CardEntry, PaymentCard } from "@orloj/common";
import type { Api } from "@/lib/api/api";
import { isRefusal } from "@/lib/api/errors";
import { createStoredState } from "@/lib/stored-state";
import { gatewayReturnUrl } from "../lib/gateway-page";

/** The gateway's pages on which a card may yet be entered. They can outlive the form and the app. */
const useOpenEntries = createStoredState<{ ids: string[] }>(
  "card-entries",
  { ids: [] },
  { personal: true },
);

export const openEntryIds = (): string[] => useOpenEntries.getState().ids;

export async function beginEntry(api: Api, details: CardDetails): Promise<CardEntry> {
  const body = { ...details, returnUrl: gatewayReturnUrl() };
  const entry = await api.callAsUser("POST /cards/entries", { body });
  useOpenEntries.setState(({ ids }) => ({ ids: [...ids, entry.id] }));
  return entry;
}

/** Gives the card that was entered, which takes its entry's id. */
export async function finishEntry(api: Api, id: string): Promise<PaymentCard> {
  const forget = () =>
    useOpenEntries.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  try {
    const card = await api.callAsUser("POST /cards/entries/:id/finish", { params: { id } });
    forget();
    return card;
  } catch (error) {
    // The server gives up on an entry after a day.
    if (isRefusal(error, "NOT_FOUND")) forget();
    throw error;
  }
}
