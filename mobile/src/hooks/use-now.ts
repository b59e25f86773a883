import { SECOND_MS } from "@orloj/common";
import { useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useClockOffset } from "@/lib/server-clock";
import { useRuntime } from "./use-runtime";

/** Also ticks when the time jumps: as the app wakes, and as the server corrects the clock. */
function followClock(tick: () => void, tickMs: number): () => void {
  const timer = setInterval(tick, tickMs);
  const stopFollowingOffset = useClockOffset.subscribe(tick);
  const waking = AppState.addEventListener("change", tick);
  return () => {
    clearInterval(timer);
    stopFollowingOffset();
    waking.remove();
  };
}

/** The server's time in epoch milliseconds. Each tick renders the caller, so call it in a leaf. */
export function useNow(tickMs: number): number {
  const { clock } = useRuntime();
  const [now, setNow] = useState(() => clock.now().getTime());
  useEffect(() => followClock(() => setNow(clock.now().getTime()), tickMs), [clock, tickMs]);
  return now;
}

const readers = new Set<() => void>();
let stopSeconds: (() => void) | undefined;

/** One timer serves all readers, since each row of a board is one. */
function followSeconds(reader: () => void): () => void {
  if (readers.size === 0)
    stopSeconds = followClock(() => readers.forEach((tick) => tick()), SECOND_MS);
  readers.add(reader);
  return () => {
    readers.delete(reader);
    if (readers.size === 0) stopSeconds?.();
  };
}

/** What `read` makes of the server's time. It looks every second, and renders only on a change. */
export function useByClock<Value extends number | boolean>(read: (now: number) => Value): Value {
  const { clock } = useRuntime();
  return useSyncExternalStore(followSeconds, () => read(clock.now().getTime()));
}
