import { distanceM, NEARBY_RADIUS_M, type NearbyZone } from "@orloj/common";
import { Refusal, Unreachable } from "@/lib/api/errors";
import { MIN_RADIUS_M } from "@/lib/geofences";
import { i18n } from "@/lib/i18n";
import { createRuntime, type Runtime } from "@/lib/runtime";
import { useClockOffset } from "@/lib/server-clock";
import type { Services } from "@/lib/services";
import { storedStateRestored } from "@/lib/stored-state";
import { circlesAround, zoneToRemindOf } from "./arrival-rules";
import { useArrival } from "./arrival-state";
import { scheduleAlert } from "./reconcile";

const ZONES_CONSIDERED = 150;
const NEW_CIRCLES_PAST = 0.75;

/** Call it as the entry point loads. */
export function remindOnArrival(services: Services): void {
  const runtime = createRuntime(services);
  let check: Promise<void> | undefined;
  // Overlapping circles report together, and one look around answers them all.
  services.geofences.onCrossing(
    () => (check ??= lookAround(runtime).finally(() => (check = undefined))),
  );
}

/** Reminds if the phone has come to a paid zone, and moves the watched circles along with it. */
export async function lookAround(runtime: Runtime): Promise<void> {
  const { api, clock, geofences, reportError } = runtime;
  await storedStateRestored();
  try {
    const here = useArrival.getState().armed && (await geofences.locate());
    if (!here) return;
    const query = { ...here, radiusM: NEARBY_RADIUS_M, limit: ZONES_CONSIDERED };
    const zones = await api.call("GET /parking/nearby", { query }).catch((error: unknown) => {
      if (error instanceof Unreachable || error instanceof Refusal) return undefined;
      throw error;
    });

    const { armed, watched, ...memory } = useArrival.getState();
    if (!armed) return;
    const zone = zones && zoneToRemindOf(zones, memory, clock.now().getTime());
    if (zone) await remindOf(zone, runtime);

    // Registering circles reports a crossing at once, so doing it every time would never end.
    if (watched && distanceM(here, watched) < watched.radiusM * NEW_CIRCLES_PAST) return;
    // With no signal, one small circle makes sure of another try a little further on.
    const circles = zones ? circlesAround(here, zones) : [{ ...here, radiusM: 2 * MIN_RADIUS_M }];
    await geofences.watch(circles);
    useArrival.setState({ watched: circles[0] });
  } catch (error) {
    reportError(error);
  }
}

function remindOf({ code, name, lat, lon }: NearbyZone, { push, clock }: Runtime): Promise<void> {
  const t = i18n.getFixedT(null, "alerts");
  const now = clock.now().getTime();
  useArrival.setState({ lastReminder: { zone: { code, name, lat, lon }, at: now } });
  const content = {
    title: t("arrival.title"),
    body: t("arrival.body", { zone: code }),
    action: { id: "mute", label: t("arrival.mute") },
    dueAt: now,
  } as const;
  return scheduleAlert(
    push,
    { subjectId: code, kind: "arrival", content },
    useClockOffset.getState().offsetMs,
  );
}
