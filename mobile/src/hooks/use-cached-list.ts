import { useQueryClient, type QueryKey } from "@tanstack/react-query";

/** Shows a change that the server has confirmed, without waiting for the list to load again. */
export function useCachedList<Item extends { id: string }>(queryKey: QueryKey) {
  const client = useQueryClient();
  const change = (update: (list: Item[]) => Item[]) =>
    void client.setQueryData<Item[]>(queryKey, (list) => list && update(list));

  return {
    put: (saved: Item) =>
      change((list) =>
        list.some(({ id }) => id === saved.id)
          ? list.map((item) => (item.id === saved.id ? saved : item))
          : [...list, saved],
      ),
    drop: (id: string) => change((list) => list.filter((item) => item.id !== id)),
    /** Due after a failure too, since only the answer may have been lost. */
    refetch: () => void client.invalidateQueries({ queryKey }),
  };
}
