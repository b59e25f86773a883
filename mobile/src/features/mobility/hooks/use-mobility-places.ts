import { currentSharedVehicles, MINUTE_MS, withCurrentCounts, type Bbox } from "@orloj/common";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "@/components/toast";
import { useNow } from "@/hooks/use-now";
import { isRefusal } from "@/lib/api/errors";
import { useChargers, useSharedVehicles } from "../api/mobility-queries";
import type { MobilityPlace } from "../lib/pins";

export interface MobilityView {
  bbox: Bbox;
  bikes: boolean;
  cars: boolean;
  chargers: boolean;
}

/** The places of the chosen kinds. Counts go stale here too, as when the phone is offline. */
export function useMobilityPlaces({ bbox, bikes, cars, chargers }: MobilityView): MobilityPlace[] {
  const { t } = useTranslation("mobility");
  const isInFront = useIsFocused();
  const now = useNow(MINUTE_MS / 2);
  const shared = useSharedVehicles(bbox, isInFront && (bikes || cars));
  const stations = useChargers(bbox, isInFront && chargers);

  // The map has a notice of its own for being offline.
  const hasFailed = isRefusal(shared.error) || isRefusal(stations.error);
  useEffect(() => {
    if (hasFailed) toast({ tone: "warning", title: t("failed"), message: t("failedHint") });
  }, [hasFailed, t]);

  return useMemo(() => {
    const isShown = { bike: bikes, car: cars, charger: chargers };
    const places: MobilityPlace[] = [
      ...currentSharedVehicles(shared.data ?? [], now),
      ...withCurrentCounts(stations.data ?? [], now).map((charger) => ({
        ...charger,
        kind: "charger" as const,
      })),
    ];
    return places.filter(({ kind }) => isShown[kind]);
  }, [shared.data, stations.data, bikes, cars, chargers, now]);
}
