import {
  METRES_PER_DEGREE_LAT,
  SECOND_MS,
  VEHICLE_HIDES_AFTER_MS,
  type Bbox,
  type LiveQuery,
  type LiveVehicle,
} from "@orloj/common";
import { memo, useMemo, useState } from "react";
import { MapSource } from "@/components/map/map-source";
import { themedLayers } from "@/components/map/themed-layers";
import { useNow } from "@/hooks/use-now";
import { readableOn } from "@/lib/contrast";
import { featureCollection, pointFeature } from "@/lib/map/features";
import type { Expression } from "@/lib/map/layers";
import { useLiveVehicles } from "../api/transit";
import { useGliding } from "../hooks/use-gliding";
import { VehicleSheet } from "./vehicle-sheet";

// Beyond this many in a wide view, numbered icons would bury the map, so vehicles become dots.
const MOST_WITH_NUMBERS = 40;
const WIDE_VIEW_M = 5000;

const isWide = (bbox: Bbox | undefined) =>
  bbox !== undefined && (bbox[3] - bbox[1]) * METRES_PER_DEGREE_LAT > WIDE_VIEW_M;

/** The vehicles of an area or of one line, as a layer of the map around it. */
export function LiveVehicles({ bbox, lineId }: LiveQuery) {
  const { data } = useLiveVehicles({ bbox, lineId });
  const [chosenId, setChosenId] = useState<string>();

  const oldestShown = useNow(SECOND_MS) - VEHICLE_HIDES_AFTER_MS;
  const newestFirst = useMemo(
    () => [...(data ?? [])].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)),
    [data],
  );
  // Going through a count keeps the list the same object from tick to tick.
  const freshCount = newestFirst.filter(
    ({ updatedAt }) => Date.parse(updatedAt) > oldestShown,
  ).length;
  const vehicles = useMemo(() => newestFirst.slice(0, freshCount), [newestFirst, freshCount]);
  const chosen = vehicles.find(({ id }) => id === chosenId);
  if (chosenId && !chosen) setChosenId(undefined);

  return (
    <>
      <VehicleSource
        vehicles={vehicles}
        numbered={freshCount <= MOST_WITH_NUMBERS || !isWide(bbox)}
        onChoose={setChosenId}
      />
      {chosen && (
        <VehicleSheet
          vehicle={chosen}
          offersLine={!lineId}
          onClose={() => setChosenId(undefined)}
        />
      )}
    </>
  );
}

const VehicleSource = memo(function VehicleSource({
  vehicles,
  numbered,
  onChoose,
}: {
  vehicles: LiveVehicle[];
  numbered: boolean;
  onChoose: (id: string) => void;
}) {
  const drawn = useGliding(vehicles);
  const data = useMemo(() => {
    return featureCollection(
      drawn.map((vehicle) => {
        const { id, lineCode, mode, colour, bearing = -1 } = vehicle;
        return pointFeature(vehicle, {
          id,
          lineCode,
          mode,
          colour,
          bearing,
          numbered,
          ink: readableOn(colour),
        });
      }),
    );
  }, [drawn, numbered]);
  return (
    <MapSource
      id="vehicles"
      level="vehicles"
      data={data}
      layers={useLayers()}
      onPress={({ id }) => onChoose(id)}
    />
  );
});

const isNumbered: Expression = ["==", ["get", "numbered"], true];
const alwaysDrawn = { "text-allow-overlap": true, "text-ignore-placement": true };

const useLayers = themedLayers((colours, palette) => [
  {
    id: "vehicle-bearings",
    type: "symbol",
    filter: ["all", isNumbered, [">=", ["get", "bearing"], 0]],
    layout: {
      ...alwaysDrawn,
      "text-field": "▲",
      "text-size": 13,
      "text-offset": [0, -1.3],
      "text-rotate": ["get", "bearing"],
      "text-rotation-alignment": "map",
    },
    paint: { "text-color": palette.soft },
  },
  {
    id: "vehicle-icons",
    type: "circle",
    paint: {
      "circle-color": ["get", "colour"],
      "circle-radius": ["case", isNumbered, 12.5, 3.5],
      "circle-stroke-color": colours.onPin,
      "circle-stroke-width": ["case", isNumbered, 1.5, 0.75],
    },
  },
  {
    id: "vehicle-numbers",
    type: "symbol",
    filter: isNumbered,
    layout: { ...alwaysDrawn, "text-field": ["get", "lineCode"], "text-size": 12 },
    // A halo in the same colour makes the only font bold.
    paint: {
      "text-color": ["get", "ink"],
      "text-halo-color": ["get", "ink"],
      "text-halo-width": 0.25,
    },
  },
]);
