import { NEARBY_RADIUS_M, type Place } from "@orloj/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/empty-state";
import { QueryView } from "@/components/query-view";
import { ParkAndRide } from "@/features/journeys";
import { openZoneSheet } from "@/features/parking";
import { useNearbyZones } from "@/features/zones";
import type { StayChoice } from "../lib/parking-options";
import { NearbyParking } from "./nearby-parking";
import { StayChips } from "./stay-chips";

export function ByCar({ origin, destination }: { origin: Place; destination: Place }) {
  const { t } = useTranslation("search");
  const [choice, setChoice] = useState<StayChoice>({ stayMin: undefined, order: "nearest" });
  const { lat, lon } = destination;
  const nearby = useNearbyZones({ lat, lon, radiusM: NEARBY_RADIUS_M });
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
