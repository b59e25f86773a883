import { useQuery } from "@tanstack/react-query";
import { useRuntime } from "@/hooks/use-runtime";
import { useSignedIn } from "@/hooks/use-signed-in";
import { keptOnPhone, PERSONAL } from "@/lib/query-cache";

const VEHICLES = [PERSONAL, "vehicles"];

/** The one used last comes first. */
export function useVehicles() {
  const { api } = useRuntime();
  return useQuery({
    queryKey: VEHICLES,
    queryFn: ({ signal }) => api.callAsUser("GET /vehicles", { signal }),
    enabled: useSignedIn(),
    ...keptOnPhone,
  });
}
