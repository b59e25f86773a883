import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  type CalendarDate,
  type LiveQuery,
  type StopSummary,
} from "@orloj/common";
import { useIsFocused } from "@react-navigation/native";
import {
  keepPreviousData,
  notifyManager,
  queryOptions,
  useQuery,
  useQueryClient,
  type QueryClient,
} from "@tanstack/react-query";
import { useCallback, useMemo, useSyncExternalStore } from "react";
import { useLoadAhead } from "@/hooks/use-prefetch";
import { useRuntime } from "@/hooks/use-runtime";
import type { Api } from "@/lib/api/api";
import { keptOnPhone } from "@/lib/query-cache";
import { packTimetable, type PackedTimetable } from "../lib/packed-timetable";

export const LIVE_POLL_MS = 5 * SECOND_MS;
const BOARD_POLL_MS = 15 * SECOND_MS;
const FULL_BOARD = 200;

/** Enabled only while its page is in front, such a query catches up on returning to it. */
const polled = (everyMs: number) => ({
  refetchInterval: everyMs,
  staleTime: everyMs,
  gcTime: MINUTE_MS,
});

export const linesQuery = (api: Api) =>
  queryOptions({
    queryKey: ["lines"],
    queryFn: ({ signal }) => api.call("GET /lines", { signal }),
    staleTime: HOUR_MS,
    ...keptOnPhone,
  });

export const useLines = () => useQuery(linesQuery(useRuntime().api));

const lineQuery = (api: Api, id: string) =>
  queryOptions({
    queryKey: ["line", id],
    queryFn: ({ signal }) => api.call("GET /lines/:id", { params: { id }, signal }),
  });

export const useLine = (id: string) =>
  useQuery({ ...lineQuery(useRuntime().api, id), ...keptOnPhone });

/** A line that was only brushed while scrolling isn't kept on the phone. */
export function useLoadLineAhead(): (id: string) => void {
  const { api } = useRuntime();
  // Fetching a kept line with these options would take it off the phone, so its page refreshes it.
  return useLoadAhead((client, id) => client.query({ ...lineQuery(api, id), staleTime: "static" }));
}

export function useStopSearch(q: string) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ["stop search", q],
    queryFn: ({ signal }) => (q === "" ? [] : api.call("GET /stops", { query: { q }, signal })),
    placeholderData: keepPreviousData,
  });
}

const TIMETABLES = "stop timetable";

const savedTimetables = (queryClient: QueryClient): PackedTimetable[] =>
  queryClient
    .getQueriesData<PackedTimetable>({ queryKey: [TIMETABLES] })
    .flatMap(([, timetable]) => timetable ?? []);

/** Lists the stops whose timetables are on the phone, for a search with no signal. */
export function useSavedStops() {
  const queryClient = useQueryClient();
  return () => [
    ...new Map(savedTimetables(queryClient).map(({ stop }) => [stop.id, stop])).values(),
  ];
}

/** A stop goes by each of its platforms' ids, so its timetables may be saved under another. */
const savedTimetableOf = (queryClient: QueryClient, id: string) =>
  savedTimetables(queryClient).find(
    ({ stop, stopId, services }) =>
      id === stopId || id === stop.id || services.some((service) => service.stopId === id),
  );

export function useDayTimetable(id: string, date: CalendarDate, { enabled = true } = {}) {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  const savedId = useMemo(() => savedTimetableOf(queryClient, id)?.stopId ?? id, [queryClient, id]);
  return useQuery({
    queryKey: [TIMETABLES, savedId, date],
    queryFn: async ({ signal }) => {
      const request = { params: { id }, query: { date }, signal };
      return packTimetable({
        ...(await api.call("GET /stops/:id/timetable", request)),
        stopId: savedId,
      });
    },
    staleTime: HOUR_MS,
    enabled,
    ...keptOnPhone,
  });
}

const boardQuery = (api: Api, id: string, limit = FULL_BOARD) =>
  queryOptions({
    queryKey: ["next departures", id, limit],
    queryFn: ({ signal }) =>
      api.call("GET /stops/:id/departures", { params: { id }, query: { limit }, signal }),
    ...polled(BOARD_POLL_MS),
  });

export const useNextDepartures = (id: string, limit?: number) =>
  useQuery({ ...boardQuery(useRuntime().api, id, limit), enabled: useIsFocused() });

export function useLoadStopAhead(): (id: string) => void {
  const { api } = useRuntime();
  return useLoadAhead((client, id) => client.query(boardQuery(api, id)));
}

/** A stop's name and lines. They come with its board, or failing that with any timetable of it. */
export function useStop(id: string): StopSummary | undefined {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  // Only listens: the board does the polling.
  const { data } = useQuery({ ...boardQuery(api, id), select: ({ stop }) => stop, enabled: false });
  const followCache = useCallback(
    (onChange: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange)),
    [queryClient],
  );
  return useSyncExternalStore(followCache, () => data ?? savedTimetableOf(queryClient, id)?.stop);
}

export function useLiveVehicles(query: LiveQuery) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ["live", query],
    queryFn: ({ signal }) => api.call("GET /live", { query, signal }),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    ...polled(LIVE_POLL_MS),
  });
}
