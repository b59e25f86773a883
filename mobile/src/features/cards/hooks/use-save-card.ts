import {
  normaliseCardNumber,
  type CardDetails,
  type CardEntry,
  type PaymentCard,
} from "@orloj/common";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useRuntime } from "@/hooks/use-runtime";
import { isRefusal } from "@/lib/api/errors";
import { useCardList, useCards, useShowSavedCard } from "../api/cards";
import { beginEntry, finishEntry } from "../api/entries";
import { detailsOf, type CardFormValues } from "../lib/card-form";
import { openGatewayPage } from "../lib/gateway-page";

/** A bank card's entry that has had no verdict yet. The next try carries on from where it stopped. */
interface OpenEntry extends CardEntry {
  details: CardDetails;
  wasVisited?: boolean;
}

/** Not a react-query mutation, whose cache would keep a fleet card's number and PIN. */
export function useSaveCard(cardId: string | undefined) {
  const { t } = useTranslation("cards");
  const { api } = useRuntime();
  const list = useCardList();
  const showSaved = useShowSavedCard();
  const openEntry = useRef<OpenEntry>(undefined);
  const [givenUpIds, setGivenUpIds] = useState<string[]>([]);
  const lateCardId = useCards().data?.find(({ id }) => givenUpIds.includes(id))?.id;

  const update = (id: string, body: CardDetails) =>
    api.callAsUser("PATCH /cards/:id", { params: { id }, body });

  async function enterAtGateway(details: CardDetails): Promise<PaymentCard> {
    if (lateCardId) return update(lateCardId, details);
    openEntry.current ??= { ...(await beginEntry(api, details)), details };
    const entry = openEntry.current;
    if (!entry.wasVisited) await openGatewayPage(entry.url);
    entry.wasVisited = true;

    const card = await finishEntry(api, entry.id).catch((error: unknown) => {
      if (isRefusal(error) && error.status < 500) openEntry.current = undefined;
      setGivenUpIds((ids) => [...ids, entry.id]);
      throw error;
    });
    // The form may have changed since an earlier try opened the entry.
    return entry.details === details ? card : update(card.id, details);
  }

  function send(values: CardFormValues): Promise<PaymentCard> {
    const { kind, number, pin, purpose } = values;
    const details = detailsOf(values, t(`usualLabel.${kind}.${purpose}`));
    if (cardId) return update(cardId, details);
    if (kind === "card") return enterAtGateway(details);
    const body = { ...details, kind, number: normaliseCardNumber(number), pin };
    return api.callAsUser("POST /cards", { body });
  }

  return {
    save: (values: CardFormValues) => send(values).finally(list.refetch).then(showSaved),
    /** A page that this form opened has yielded a card after all. */
    hasLateCard: lateCardId !== undefined,
  };
}
