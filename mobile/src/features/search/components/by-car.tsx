import { NEARBY_RADIUS_M, type LatLon, type Place } from "@orloj/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/empty-state";
import { QueryView } from "@/components/query-view";
import { ParkAndRide } from "@/features/journeys";
import { openZoneSheet } from "@/features/parking";
import { useNearbyZones, useZoneQueries } from "@/features/zones";
import { usePrefetch } from "@/hooks/use-prefetch";
import type { StayChoice } from "../lib/parking-options";
import { NearbyParking } from "./nearby-parking";
import { StayChips } from "./stay-chips";

const around = ({ lat, lon }: LatLon) => ({ lat, lon, radiusM: NEARBY_RADIUS_M });

/** Fetches the zones at a destination while its journeys are being read. */
export function usePrefetchParking(destination: LatLon): void {
  const nearby = useZoneQueries().nearby(around(destination));
  usePrefetch(nearby.queryKey, (client) => client.query(nearby));
}

export function ByCar({ origin, destination }: { origin: Place; destination: Place }) {
  const { t } = useTranslation("search");
  const [choice, setChoice] = useState<StayChoice>({ stayMin: undefined, order: "nearest" });
  const nearby = useNearbyZones(around(destination));
  const openZone = (zoneCode: string) => openZoneSheet({ zoneCode, minutes: choice.stayMin });
  // Park and ride would only repeat the same complaint.
  if (nearby.isLoadingError) return <QueryView query={nearby} />;

  return (
    <>
      <QueryView query={nearby}>
        {(zones) =>
          zones.length === 0 ? (
            <EmptyState icon="car-outline" title={t("car.none")} hint={t("car.noneHint")} />
          ) : (
            <NearbyParking
              destination={destination}
              zones={zones}
              choice={choice}
              onOpenZone={openZone}
            >
              <StayChips choice={choice} onChange={setChoice} />
            </NearbyParking>
          )
        }
      </QueryView>
      <ParkAndRide
        origin={origin}
        destination={destination}
        stayMin={choice.stayMin}
        onOpenZone={openZone}
      />
    </>
  );
}
