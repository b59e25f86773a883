import { SECOND_MS, type Invoice } from "@orloj/common";
import { infiniteQueryOptions, useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { usePrefetch } from "@/hooks/use-prefetch";
import { useRuntime } from "@/hooks/use-runtime";
import { useSignedIn, useUserId } from "@/hooks/use-signed-in";
import type { Api } from "@/lib/api/api";
import { joinPages, PERSONAL } from "@/lib/query-cache";
import { useOutcomeToasts } from "../hooks/use-outcome-toasts";

const PAGE_SIZE = 40;
const UNSENT_POLL_MS = 5 * SECOND_MS;

const invoicesQuery = (api: Api, sessionId?: string) =>
  infiniteQueryOptions({
    queryKey: [PERSONAL, "invoices", { sessionId }],
    queryFn: ({ pageParam: before, signal }) =>
      api.callAsUser("GET /invoices", { query: { sessionId, before, limit: PAGE_SIZE }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page[PAGE_SIZE - 1]?.id,
  });

/** Gets the list ready from a page that leads to it and loads nothing of its own. */
export function usePrefetchInvoices(): void {
  const { api } = useRuntime();
  const userId = useUserId();
  usePrefetch(
    [userId],
    (client) => (userId ? client.infiniteQuery(invoicesQuery(api)) : undefined),
    0,
  );
}

/** Newest first, all of them or those of one session. */
export function useInvoices(sessionId?: string) {
  return useInfiniteQuery({
    ...invoicesQuery(useRuntime().api, sessionId),
    select: joinPages<Invoice>,
    enabled: useSignedIn(),
    // Any payment adds a document, and any edit of a card may change where a resend goes.
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.pages[0]?.[0]?.sentAt === null && UNSENT_POLL_MS,
  });
}

export function useOpenInvoice(id: string) {
  const { api, files } = useRuntime();
  return useMutation({
    ...useOutcomeToasts().download,
    mutationFn: async () =>
      files.share(await api.callAsUser("GET /invoices/:id/pdf", { params: { id } })),
  });
}

export function useResendInvoice(id: string) {
  const { api } = useRuntime();
  return useMutation({
    ...useOutcomeToasts().mailing,
    mutationFn: () => api.callAsUser("POST /invoices/:id/resend", { params: { id } }),
  });
}
