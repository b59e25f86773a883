import type { PaymentCard } from "@orloj/common";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useRuntime } from "@/hooks/use-runtime";
import { useSignedIn } from "@/hooks/use-signed-in";
import { isRefusal } from "@/lib/api/errors";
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

/** Shows a change that the server has confirmed without waiting for the list to load again. */
function useChangeCards() {
  const queryClient = useQueryClient();
  return (change: (cards: PaymentCard[]) => PaymentCard[]) => {
    queryClient.setQueryData<PaymentCard[]>(CARDS, (cards) => cards && change(cards));
    void queryClient.invalidateQueries({ queryKey: CARDS });
  };
}

export function useListSavedCard() {
  const changeCards = useChangeCards();
  return (saved: PaymentCard) =>
    changeCards((cards) =>
      cards.some(({ id }) => id === saved.id)
        ? cards.map((card) => (card.id === saved.id ? saved : card))
        : [...cards, saved],
    );
}

export function useDeleteCard() {
  const { api } = useRuntime();
  const changeCards = useChangeCards();
  return useMutation({
    mutationFn: (id: string) =>
      api.callAsUser("DELETE /cards/:id", { params: { id } }).catch((error: unknown) => {
        // Another phone, or a try whose answer was lost, has deleted it already.
        if (!isRefusal(error, "NOT_FOUND")) throw error;
      }),
    onSuccess: (_, id) => changeCards((cards) => cards.filter((card) => card.id !== id)),
  });
}
