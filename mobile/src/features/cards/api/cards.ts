import type { PaymentCard } from "@orloj/common";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { toast } from "@/components/toast";
import { useDeletion } from "@/components/use-deletion";
import { useCachedList } from "@/hooks/use-cached-list";
import { useRuntime } from "@/hooks/use-runtime";
import { useSignedIn } from "@/hooks/use-signed-in";
import { keptOnPhone, PERSONAL } from "@/lib/query-cache";

const CARDS = [PERSONAL, "cards"];

/** Oldest first. */
export function useCards() {
  const { api } = useRuntime();
  return useQuery({
    queryKey: CARDS,
    queryFn: ({ signal }) => api.callAsUser("GET /cards", { signal }),
    enabled: useSignedIn(),
    ...keptOnPhone,
  });
}

export const useCardList = () => useCachedList<PaymentCard>(CARDS);

export function useShowSavedCard(): (card: PaymentCard) => void {
  const { t } = useTranslation("cards");
  const list = useCardList();
  return (card) => {
    list.put(card);
    toast({ tone: "success", title: t("saved") });
  };
}

export function useCardDeletion() {
  const { t } = useTranslation("cards");
  const { api } = useRuntime();
  return useDeletion({
    listKey: CARDS,
    send: (id) => api.callAsUser("DELETE /cards/:id", { params: { id } }),
    effect: t("deletion.effect"),
    failureTitle: t("deletion.failed"),
  });
}
