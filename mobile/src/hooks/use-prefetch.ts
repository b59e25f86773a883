import { hashKey, useQueryClient, type QueryClient, type QueryKey } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

// What is on screen gets the connection first.
const HEAD_START_MS = 400;

/** Loads what a next tap will show, anew when `key` changes. The page that shows it reports failures. */
export function usePrefetch(
  key: QueryKey,
  load: (client: QueryClient) => Promise<unknown> | undefined,
): void {
  const client = useQueryClient();
  const start = useEffectEvent(() => void load(client)?.catch(() => undefined));
  const hash = hashKey(key);
  useEffect(() => {
    const timer = setTimeout(() => start(), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [hash]);
}
