import { SECOND_MS, type ParkingSession, type SessionQuery } from "@orloj/common";
import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from "@tanstack/react-query";
import { usePrefetch } from "@/hooks/use-prefetch";
import { useRuntime } from "@/hooks/use-runtime";
import { useSignedIn, useUserId } from "@/hooks/use-signed-in";
import { afterPaint } from "@/lib/after-paint";
import type { Api } from "@/lib/api/api";
import { joinPages, keptOnPhone, PERSONAL, refreshOwnData } from "@/lib/query-cache";
import { isLive, openPurchase } from "../lib/session-facts";

const HISTORY_PAGE_SIZE = 30;
const UNSETTLED_POLL_MS = 3 * SECOND_MS;
/** Notices what another phone did to a running session. */
const RUNNING_POLL_MS = 30 * SECOND_MS;

const LIVE_KEY = [PERSONAL, "sessions", "live"];
const HISTORY_KEY = [PERSONAL, "sessions", "past"];
const sessionKey = (id: string) => [PERSONAL, "sessions", "one", id];

export type HistoryFilter = Pick<SessionQuery, "plate" | "date">;

/** How soon any of these sessions may change with no action on this phone. */
function msUntilChange(sessions: ParkingSession[], now: Date): number | false {
  const waits = sessions.flatMap((session) => {
    if (openPurchase(session) || session.pendingRefundMinor > 0) return UNSETTLED_POLL_MS;
    const untilEnd = Math.max(UNSETTLED_POLL_MS, Date.parse(session.endAt) - now.getTime());
    return isLive(session) ? Math.min(untilEnd, RUNNING_POLL_MS) : [];
  });
  return waits.length > 0 && Math.min(...waits);
}

export const cachedLiveSessions = (client: QueryClient): ParkingSession[] =>
  client.getQueryData<ParkingSession[]>(LIVE_KEY) ?? [];

/** Pending and active sessions. */
export function useLiveSessions() {
  const { api, clock } = useRuntime();
  return useQuery({
    ...keptOnPhone,
    queryKey: LIVE_KEY,
    enabled: useSignedIn(),
    refetchOnWindowFocus: "always",
    refetchOnReconnect: "always",
    async queryFn({ client, signal }): Promise<ParkingSession[]> {
      const live = await api.callAsUser("GET /sessions", { query: { state: "live" }, signal });
      for (const session of live) client.setQueryData(sessionKey(session.id), session);
      for (const { id } of cachedLiveSessions(client)) {
        if (live.some((session) => session.id === id)) continue;
        void client.invalidateQueries({ queryKey: sessionKey(id) });
        void client.invalidateQueries({ queryKey: HISTORY_KEY });
      }
      return live;
    },
    refetchInterval: ({ state }) => msUntilChange(state.data ?? [], clock.now()),
  });
}

const historyQuery = (api: Api, filter: HistoryFilter) =>
  infiniteQueryOptions({
    ...(!filter.plate && !filter.date && keptOnPhone),
    queryKey: [...HISTORY_KEY, filter],
    queryFn: ({ pageParam, signal }) =>
      api.callAsUser("GET /sessions", {
        query: { ...filter, state: "past", limit: HISTORY_PAGE_SIZE, before: pageParam },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page[HISTORY_PAGE_SIZE - 1]?.id,
  });

/** Gets the history onto a phone that has none, before its tab is opened. */
export function usePrefetchHistory(): void {
  const { api } = useRuntime();
  const userId = useUserId();
  usePrefetch([userId], (client) =>
    userId ? client.infiniteQuery({ ...historyQuery(api, {}), staleTime: "static" }) : undefined,
  );
}

export function useHistory(filter: HistoryFilter) {
  const { api, clock } = useRuntime();
  return useInfiniteQuery({
    ...historyQuery(api, filter),
    select: joinPages<ParkingSession>,
    enabled: useSignedIn(),
    placeholderData: filter.plate || filter.date ? keepPreviousData : undefined,
    refetchInterval: ({ state }) => msUntilChange(state.data?.pages[0] ?? [], clock.now()),
  });
}

/** Shows at once from whichever list holds the session. */
export function useSession(id: string) {
  const { api, clock } = useRuntime();
  const client = useQueryClient();
  return useQuery({
    queryKey: sessionKey(id),
    queryFn: ({ signal }) => api.callAsUser("GET /sessions/:id", { params: { id }, signal }),
    enabled: useSignedIn(),
    initialData() {
      const past = client
        .getQueriesData<InfiniteData<ParkingSession[]>>({ queryKey: HISTORY_KEY })
        .flatMap(([, history]) => history?.pages.flat() ?? []);
      return [...cachedLiveSessions(client), ...past].find((session) => session.id === id);
    },
    // What a list holds may be old, whereas the answer to a payment needs no second asking.
    initialDataUpdatedAt: 0,
    staleTime: SECOND_MS,
    refetchInterval: ({ state }) => state.data && msUntilChange([state.data], clock.now()),
  });
}

/** Shows the server's answer at once, wherever the session appears. */
export function noteSession(client: QueryClient, session: ParkingSession): void {
  // A list that is already on its way is older than this answer, and mustn't overwrite it.
  for (const queryKey of [LIVE_KEY, sessionKey(session.id)])
    void client.cancelQueries({ queryKey });
  client.setQueryData(sessionKey(session.id), session);
  client.setQueryData<ParkingSession[]>(LIVE_KEY, (live) => {
    if (!live) return undefined;
    const all = live.some(({ id }) => id === session.id) ? live : [session, ...live];
    return all.map((each) => (each.id === session.id ? session : each)).filter(isLive);
  });
  afterPaint(() => void refreshOwnData(client));
}

export function useEndSession() {
  const { api } = useRuntime();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.callAsUser("POST /sessions/:id/end", { params: { id } }),
    onSuccess: (session) => noteSession(client, session),
    // Only the reply may have been lost.
    onError: () => void client.invalidateQueries({ queryKey: LIVE_KEY }),
  });
}

export function useSaveNote(id: string) {
  const { api } = useRuntime();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (note: string) =>
      api.callAsUser("PATCH /sessions/:id", { params: { id }, body: { note } }),
    onSuccess: (session) => noteSession(client, session),
  });
}

export function useShareProof(id: string) {
  const { api, files } = useRuntime();
  return useMutation({
    mutationFn: async () =>
      files.share(await api.callAsUser("GET /sessions/:id/proof", { params: { id } })),
  });
}
