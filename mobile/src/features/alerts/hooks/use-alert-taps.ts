import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "@/components/toast";
import { useFailureToast } from "@/components/use-failure-toast";
import { useZoneQueries } from "@/features/zones";
import { useQueryClient } from "@tanstack/react-query";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useRuntime } from "@/hooks/use-runtime";
import { useSignedIn } from "@/hooks/use-signed-in";
import type { OpenedAlert } from "@/lib/push-gateway";
import { useArrival } from "../lib/arrival-state";

/** Takes a tapped alert to its session, or to its zone by way of `openZone`. */
export function useAlertTaps(openZone: (zone: { zoneCode: string }) => void): void {
  const { t } = useTranslation("alerts");
  const { push } = useRuntime();
  const navigation = useAppNavigation();
  const signedIn = useSignedIn();
  const queryClient = useQueryClient();
  const zoneQueries = useZoneQueries();
  const showFailure = useFailureToast(t("settings.notSaved"));

  async function mute(zoneCode: string) {
    const last = useArrival.getState().lastReminder?.zone;
    const { code, name, lat, lon } =
      last?.code === zoneCode ? last : await queryClient.query(zoneQueries.zone(zoneCode));
    useArrival.setState(({ muted }) => ({
      muted: [...muted.filter((place) => place.code !== code), { code, name, lat, lon }],
    }));
    toast({ tone: "success", title: t("arrival.muted", { place: name || code }) });
  }

  const open = useEffectEvent(({ subjectId, kind, action }: OpenedAlert) => {
    if (action === "mute") {
      mute(subjectId).catch(showFailure);
    } else if (kind === "arrival" || kind === "paidHours") {
      navigation.navigate("Tabs", { screen: "Map" }, { pop: true });
      openZone({ zoneCode: subjectId });
    } else if (kind === "unconfirmed" || !signedIn) {
      // There may be no session to open.
      navigation.navigate("Tabs", { screen: "Parking" }, { pop: true });
    } else {
      navigation.navigate("Session", { sessionId: subjectId, extend: action === "extend" });
    }
  });
  useEffect(() => push.onOpen((alert) => open(alert)), [push]);
}
