import { usePrefetch } from "@/hooks/use-prefetch";
import { useRuntime } from "@/hooks/use-runtime";
import { linesQuery } from "../api/transit";

/** Gets the lines onto a phone that has none, so that their tab opens at once, also with no signal. */
export function LinesPrefetch() {
  const lines = linesQuery(useRuntime().api);
  usePrefetch(lines.queryKey, (client) => client.query({ ...lines, staleTime: "static" }));
  return null;
}
