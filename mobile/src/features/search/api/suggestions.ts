import { MINUTE_MS, type LatLon } from "@orloj/common";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useRuntime } from "@/hooks/use-runtime";

// To about 100 m: enough for ranking, and a few steps don't ask again.
const roughly = (degrees: number) => Number(degrees.toFixed(3));

export function useSuggestions(q: string, position: LatLon | undefined) {
  const { api } = useRuntime();
  const near = position && { lat: roughly(position.lat), lon: roughly(position.lon) };
  return useQuery({
    queryKey: ["places", q, near],
    queryFn: () => api.call("GET /places", { query: { q, ...near } }),
    enabled: q !== "",
    placeholderData: q.length > 1 ? keepPreviousData : undefined,
    staleTime: 10 * MINUTE_MS,
  });
}
