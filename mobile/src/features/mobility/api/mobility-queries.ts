import { MINUTE_MS, type Bbox } from "@orloj/common";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useRuntime } from "@/hooks/use-runtime";

// While another area loads, the last one's pins stay.
const polled = { placeholderData: keepPreviousData, refetchInterval: MINUTE_MS };

export function useSharedVehicles(bbox: Bbox, enabled: boolean) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ["shared vehicles", bbox],
    queryFn: ({ signal }) => api.call("GET /shared", { query: { bbox }, signal }),
    enabled,
    ...polled,
  });
}

export function useChargers(bbox: Bbox, enabled: boolean) {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ["chargers", bbox],
    queryFn: ({ signal }) => api.call("GET /chargers", { query: { bbox }, signal }),
    enabled,
    ...polled,
  });
}
