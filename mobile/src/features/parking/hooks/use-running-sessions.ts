import type { ParkingSession } from "@orloj/common";
import { useMemo } from "react";
import { useByClock } from "@/hooks/use-now";
import { useLiveSessions } from "../api/sessions";
import { isRunning } from "../lib/session-facts";

/** Those of `sessions` that cover a car now. It renders when one runs out, and not at each tick. */
export function useStillRunning(sessions: ParkingSession[] | undefined) {
  const ends = sessions?.map(({ endAt }) => Date.parse(endAt)) ?? [];
  const lastEnd = useByClock((now) => Math.max(0, ...ends.filter((end) => end <= now)));
  return useMemo(() => sessions?.filter((each) => isRunning(each, lastEnd)), [sessions, lastEnd]);
}

/** Undefined until they are known. */
export const useRunningSessions = () => useStillRunning(useLiveSessions().data);
