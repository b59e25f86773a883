import type { ParkingSession } from "@orloj/common";
import { useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { useRuntime } from "@/hooks/use-runtime";
import { useClockOffset } from "@/lib/server-clock";
import { useLiveSessions } from "../api/sessions";
import { isRunning } from "../lib/session-facts";

/** Those of `sessions` that cover a car now. It renders when one runs out, and not at each tick. */
export function useStillRunning(sessions: ParkingSession[] | undefined) {
  const { clock } = useRuntime();
  const [now, setNow] = useState(() => clock.now().getTime());
  const running = useMemo(() => sessions?.filter((each) => isRunning(each, now)), [sessions, now]);
  const firstEnd = Math.min(...(running ?? []).map(({ endAt }) => Date.parse(endAt)));

  useEffect(() => {
    const look = () => setNow(clock.now().getTime());
    const timer =
      firstEnd < Infinity ? setTimeout(look, firstEnd - clock.now().getTime() + 1) : undefined;
    const stopFollowingOffset = useClockOffset.subscribe(look);
    const waking = AppState.addEventListener("change", look);
    return () => {
      clearTimeout(timer);
      stopFollowingOffset();
      waking.remove();
    };
  }, [clock, firstEnd, now]);

  return running;
}

/** Undefined until they are known. */
export const useRunningSessions = () => useStillRunning(useLiveSessions().data);
