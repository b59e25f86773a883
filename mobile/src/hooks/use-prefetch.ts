import { hashKey, useQueryClient, type QueryClient, type QueryKey } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

// What is on screen gets the connection first.
const HEAD_START_MS = 400;

type Load<Args extends unknown[] = []> = (client: QueryClient, ...args: Args) => unknown;

/** Gives a page's data a head start, as from `onPressIn`. The page that shows it reports failures. */
export function useLoadAhead<Args extends unknown[]>(load: Load<Args>): (...args: Args) => void {
  const client = useQueryClient();
  return (...args) => void Promise.resolve(load(client, ...args)).catch(() => undefined);
}

/** Loads what a next tap will show, anew when `key` changes. */
export function usePrefetch(key: QueryKey, load: Load, afterMs = HEAD_START_MS): void {
  const start = useEffectEvent(useLoadAhead(load));
  const hash = hashKey(key);
  useEffect(() => {
    const timer = setTimeout(() => start(), afterMs);
    return () => clearTimeout(timer);
  }, [hash, afterMs]);
}
