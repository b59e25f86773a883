import { MINUTE_MS, type Bbox, type NearbyQuery } from "@orloj/common";
import { queryOptions, skipToken, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useRuntime } from "@/hooks/use-runtime";
import type { Api } from "@/lib/api/api";
import { keptOnPhone } from "@/lib/query-cache";

const OUTLINES_FRESH_MS = 5 * MINUTE_MS;

const zoneQueries = (api: Api) => ({
  zone: (code: string) =>
    queryOptions({
      queryKey: ["zone", code],
      queryFn: () => api.call("GET /zones/:code", { params: { code } }),
      ...keptOnPhone,
    }),

  inArea: (bbox: Bbox) =>
    queryOptions({
      queryKey: ["zones", bbox],
      queryFn: () => api.call("GET /zones", { query: { bbox } }),
      staleTime: OUTLINES_FRESH_MS,
    }),

  carParks: () =>
    queryOptions({
      queryKey: ["car parks"],
      queryFn: () => api.call("GET /zones", { query: { only: "carParks" } }),
      staleTime: OUTLINES_FRESH_MS,
      ...keptOnPhone,
    }),

  /** Waits while there is no point to look around. */
  nearby: (query: NearbyQuery | undefined) =>
    queryOptions({
      queryKey: ["nearby zones", query],
      queryFn: query ? () => api.call("GET /parking/nearby", { query }) : skipToken,
    }),
});

export function useZoneQueries() {
  const { api } = useRuntime();
  return useMemo(() => zoneQueries(api), [api]);
}

export const useZone = (code: string) => useQuery(useZoneQueries().zone(code));

export const useNearbyZones = (query: NearbyQuery | undefined) =>
  useQuery(useZoneQueries().nearby(query));
