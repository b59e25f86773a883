import type { LiveVehicle } from "@orloj/common";
import { memo, useMemo } from "react";
import { useEnclosingMap } from "@/components/map/map-context";
import { MapSource } from "@/components/map/map-source";
import { themedLayers } from "@/components/map/themed-layers";
import { readableOn } from "@/lib/contrast";
import { featureCollection, pointFeature } from "@/lib/map/features";
import type { Expression } from "@/lib/map/layers";
import { useGliding } from "../hooks/use-gliding";
import { looksAt, RADIUS, type VehicleLook } from "../lib/vehicle-looks";

interface Props {
  vehicles: LiveVehicle[];
  /** How they look where there is room. */
  look: VehicleLook;
  onChoose: (id: string) => void;
}

export const VehicleSource = memo(function VehicleSource({ vehicles, look, onChoose }: Props) {
  const { zoom } = useEnclosingMap();
  const drawn = useGliding(vehicles);
  const data = useMemo(() => {
    const looks = looksAt(zoom, drawn, look);
    return featureCollection(
      drawn.map(({ id, lat, lon, lineCode, mode, colour, bearing = -1 }, index) => {
        const icon = { look: looks[index], colour, ink: readableOn(colour), bearing };
        return pointFeature({ lat, lon }, { id, lineCode, mode, ...icon });
      }),
    );
  }, [drawn, zoom, look]);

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

const looks = (look: VehicleLook): Expression => ["==", ["get", "look"], look];
const HAS_BEARING: Expression = [">=", ["get", "bearing"], 0];
const ALWAYS_DRAWN = { "text-allow-overlap": true, "text-ignore-placement": true };
const POINTER = {
  ...ALWAYS_DRAWN,
  "text-field": "▲",
  "text-rotate": ["get", "bearing"],
  "text-rotation-alignment": "map",
};

const useLayers = themedLayers((colours) => [
  {
    id: "vehicle-bearings",
    type: "symbol",
    filter: ["all", looks("numbered"), HAS_BEARING],
    layout: { ...POINTER, "text-size": 20, "text-offset": [0, -0.85] },
    paint: {
      "text-color": ["get", "colour"],
      "text-halo-color": colours.onPin,
      "text-halo-width": 1.5,
    },
  },
  {
    id: "vehicle-icons",
    type: "circle",
    layout: { "circle-sort-key": ["case", looks("dot"), 0, 1] },
    paint: {
      "circle-color": ["get", "colour"],
      "circle-radius": ["match", ["get", "look"], ...Object.entries(RADIUS).flat(), 0],
      "circle-stroke-color": colours.onPin,
      "circle-stroke-width": ["case", looks("dot"), 0.75, 1.5],
    },
  },
  {
    id: "vehicle-arrows",
    type: "symbol",
    filter: ["all", looks("arrow"), HAS_BEARING],
    layout: { ...POINTER, "text-field": "↑", "text-size": 11 },
    paint: { "text-color": ["get", "ink"] },
  },
  {
    id: "vehicle-numbers",
    type: "symbol",
    filter: looks("numbered"),
    layout: {
      ...ALWAYS_DRAWN,
      "text-field": ["get", "lineCode"],
      "text-size": ["step", ["length", ["get", "lineCode"]], 12, 3, 11, 4, 8],
    },
    // A halo in the same colour makes the only font bold.
    paint: {
      "text-color": ["get", "ink"],
      "text-halo-color": ["get", "ink"],
      "text-halo-width": 0.25,
    },
  },
]);
