import { VEHICLE_HIDES_AFTER_MS, type LiveQuery } from "@orloj/common";
import { useMemo, useState } from "react";
import { useByClock } from "@/hooks/use-now";
import { useLiveVehicles } from "../api/transit";
import { VehicleSheet } from "./vehicle-sheet";
import { VehicleSource } from "./vehicle-source";

/** The vehicles of an area or of one line, as a layer of the map around it. */
export function LiveVehicles(query: LiveQuery) {
  const vehicles = useFreshVehicles(query);
  const [chosenId, setChosenId] = useState<string>();
  const chosen = vehicles.find(({ id }) => id === chosenId);
  if (chosenId && !chosen) setChosenId(undefined);

  return (
    <>
      <VehicleSource
        vehicles={vehicles}
        look={query.lineId ? "arrow" : "numbered"}
        onChoose={setChosenId}
      />
      {chosen && (
        <VehicleSheet
          vehicle={chosen}
          offersLine={!query.lineId}
          onClose={() => setChosenId(undefined)}
        />
      )}
    </>
  );
}

function useFreshVehicles(query: LiveQuery) {
  const { data } = useLiveVehicles(query);
  // Unlike the time itself, this changes only when a vehicle goes stale.
  const newestStale = useByClock((now) =>
    Math.max(
      ...(data ?? [])
        .map(({ updatedAt }) => Date.parse(updatedAt))
        .filter((at) => now - at >= VEHICLE_HIDES_AFTER_MS),
    ),
  );
  return useMemo(
    () => (data ?? []).filter(({ updatedAt }) => Date.parse(updatedAt) > newestStale),
    [data, newestStale],
  );
}
