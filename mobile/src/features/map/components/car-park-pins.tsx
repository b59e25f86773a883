import type { LatLon, ZoneFeature } from "@orloj/common";
import { useMemo } from "react";
import { MapSource } from "@/components/map/map-source";
import { themedLayers } from "@/components/map/themed-layers";
import { featureCollection } from "@/lib/map/features";
import { mapIcon } from "@/lib/map/layers";
import { clusterLayers, IS_PIN, pinPaint } from "@/lib/map/pins";

export const PARK_AND_RIDE_SIGN = "P+R";
export const SHOPPING_ICON = "bag-handle";

interface Props {
  carParks: ZoneFeature[];
  onPress: (at: LatLon) => void;
}

export function CarParkPins({ carParks, onPress }: Props) {
  return (
    <MapSource
      id="car-parks"
      level="landmarks"
      clustered
      data={useMemo(() => featureCollection(carParks), [carParks])}
      layers={useLayers()}
      onPress={(_carPark, at) => onPress(at)}
    />
  );
}

const useLayers = themedLayers((colours) => [
  ...clusterLayers("car-park-cluster", colours.carPark, colours),
  {
    id: "car-park-pins",
    type: "circle",
    filter: IS_PIN,
    paint: pinPaint(
      ["case", ["==", ["get", "priced"], true], colours.carPark, colours.unavailable],
      colours,
    ),
  },
  {
    id: "park-and-ride-signs",
    type: "symbol",
    filter: ["==", ["get", "type"], "pr"],
    layout: { "text-field": PARK_AND_RIDE_SIGN, "text-size": 10.5, "text-allow-overlap": true },
    paint: { "text-color": colours.onPin },
  },
  {
    id: "shopping-centre-signs",
    type: "symbol",
    filter: ["==", ["get", "type"], "mall"],
    layout: { "icon-image": mapIcon(SHOPPING_ICON), "icon-allow-overlap": true },
  },
]);
