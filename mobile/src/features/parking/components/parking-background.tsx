import { MINUTE_MS, type ParkingSession } from "@orloj/common";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAlertTaps, useSessionAlerts } from "@/features/alerts";
import { useMe } from "@/features/auth";
import { usePosition } from "@/hooks/use-position";
import { useRuntime } from "@/hooks/use-runtime";
import { replanRidesBack } from "../api/rides-back";
import { useLiveSessions, usePrefetchHistory } from "../api/sessions";
import { usePaymentFollowUp } from "../hooks/use-payment-follow-up";
import { useStillRunning } from "../hooks/use-running-sessions";
import { useWaysBack } from "../hooks/use-ways-back";
import { isUndecided, useAttempts } from "../lib/attempts";
import { updateCarSpots, useCarSpots } from "../lib/car-spots";
import { canExtend } from "../lib/session-facts";
import { openZoneSheet } from "../lib/zone-draft";

export function ParkingBackground() {
  const { clock } = useRuntime();
  const live = useLiveSessions().data;
  const running = useStillRunning(live);
  const position = usePosition();
  useEffect(() => {
    if (running) updateCarSpots(running, position, clock.now().getTime());
  }, [running, position, clock]);

  const client = useQueryClient();
  const lastSeen = useCarSpots(({ driverLastSeen }) => driverLastSeen);
  const leaveAt = useEarlyDepartures(running ?? []);
  useEffect(() => replanRidesBack(client), [client, lastSeen]);

  usePrefetchHistory();
  usePaymentFollowUp();
  useAlertTaps(openZoneSheet);
  useSessionAlerts({
    sessions: live,
    unconfirmed: useAttempts().attempts.filter(isUndecided),
    leaveAt,
    canExtend,
  });
  return null;
}

/** When to set off, for each car that is too far away for the expiry alert to come in time. */
function useEarlyDepartures(sessions: ParkingSession[]): Record<string, number> {
  const leadMin = useMe().data?.expiryLeadMin ?? Infinity;
  const ways = useWaysBack(sessions);
  return Object.fromEntries(
    sessions.flatMap(({ id, endAt }, index) => {
      const leaveAt = ways[index]?.leaveAt ?? Infinity;
      return leaveAt < Date.parse(endAt) - leadMin * MINUTE_MS ? [[id, leaveAt]] : [];
    }),
  );
}
