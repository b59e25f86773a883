import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "@/features/auth";
import { useFormat } from "@/hooks/use-format";
import { useRuntime } from "@/hooks/use-runtime";
import { useSignedIn } from "@/hooks/use-signed-in";
import { afterPaint } from "@/lib/after-paint";
import { useIdentity } from "@/lib/identity";
import { onForeground } from "@/lib/on-foreground";
import { useClockOffset } from "@/lib/server-clock";
import { usePermission } from "../api/permissions";
import { useArrival } from "../lib/arrival-state";
import { reconcileAlerts } from "../lib/reconcile";
import { planSessionAlerts, type ParkingFacts } from "../lib/session-plan";

/** Keeps the phone's scheduled alerts in step with the server's rows. */
export function useSessionAlerts(facts: ParkingFacts): void {
  const { t } = useTranslation("alerts");
  const { push, clock, reportError } = useRuntime();
  const { offsetMs } = useClockOffset();
  const { permission } = usePermission("alerts");
  const preferences = useMe().data;
  const format = useFormat();
  const isKnown = !useSignedIn() || facts.sessions !== undefined;

  // Each step reads the gateway's list before it writes, so steps take turns.
  const lastStep = useRef(Promise.resolve());
  const inTurn = useEffectEvent((step: () => Promise<void>) => {
    lastStep.current = lastStep.current.then(step).catch(reportError);
  });
  const reconcile = useEffectEvent(() => {
    if (!isKnown || !permission) return;
    // iOS refuses to schedule without leave.
    const wanted =
      permission === "granted" ? planSessionAlerts(facts, { preferences, t, format }) : [];
    inTurn(() => reconcileAlerts(push, wanted, { now: clock.now().getTime(), offsetMs }));
  });

  const fingerprint = JSON.stringify([facts, preferences, format.locale]);
  useEffect(() => afterPaint(() => reconcile()), [fingerprint, isKnown, offsetMs, permission]);

  useEffect(() => {
    const stopWaking = onForeground(() => reconcile());
    const stopFollowingIdentity = useIdentity.subscribe(({ userId }, before) => {
      if (before.userId !== null && before.userId !== userId) inTurn(() => push.forgetAll());
    });
    return () => {
      stopWaking();
      stopFollowingIdentity();
    };
  }, [push]);

  const lastEnd = Math.max(0, ...(facts.sessions ?? []).map(({ endAt }) => Date.parse(endAt)));
  useEffect(() => {
    if (!isKnown) return;
    // The end of the last session is remembered, so that driving off isn't taken for arriving.
    useArrival.setState(({ parkedUntil }) => ({
      parkedUntil: lastEnd || Math.min(parkedUntil, clock.now().getTime()),
    }));
  }, [isKnown, lastEnd, clock]);
}
