import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useClockOffset } from "@/lib/server-clock";
import { useRuntime } from "./use-runtime";

/** The server's time in epoch milliseconds. Each tick renders the caller, so call it in a leaf. */
export function useNow(tickMs: number): number {
  const { clock } = useRuntime();
  const [now, setNow] = useState(() => clock.now().getTime());

  useEffect(() => {
    const tick = () => setNow(clock.now().getTime());
    const timer = setInterval(tick, tickMs);
    const stopFollowingOffset = useClockOffset.subscribe(tick);
    const waking = AppState.addEventListener("change", tick);
    return () => {
      clearInterval(timer);
      stopFollowingOffset();
      waking.remove();
    };
  }, [clock, tickMs]);

  return now;
}
