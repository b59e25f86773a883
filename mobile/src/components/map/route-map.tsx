import type { Bbox } from "@orloj/common";
import type { FeatureCollection, Geometry } from "geojson";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { MapSource } from "./map-source";
import { MapView } from "./map-view";
import { themedLayers } from "./themed-layers";

const SHARE_OF_SCREEN = 0.3;

interface RouteStop {
  stopId: string;
  name: string;
  colour: string;
}

interface Props {
  label: string;
  bounds: Bbox;
  routes: FeatureCollection<Geometry, { colour: string }>;
  stops: FeatureCollection<Geometry, RouteStop>;
  onPressStop?: (stop: RouteStop) => void;
  children?: ReactNode;
}

/** Routes in their lines' colours with their stops, at the top of a page. */
export function RouteMap({ label, bounds, routes, stops, onPressStop, children }: Props) {
  const { height } = useWindowDimensions();
  return (
    <MapView label={label} camera={{ bounds }} style={{ height: height * SHARE_OF_SCREEN }}>
      <MapSource id="line-route" level="routes" data={routes} layers={useRouteLayers()} />
      <MapSource
        id="line-stops"
        level="stops"
        data={stops}
        layers={useStopLayers()}
        onPress={onPressStop}
      />
      {children}
    </MapView>
  );
}

const rounded = { "line-cap": "round", "line-join": "round" };

const useRouteLayers = themedLayers((colours) => [
  {
    id: "line-casing",
    type: "line",
    layout: rounded,
    paint: { "line-color": colours.onPin, "line-width": 6 },
  },
  {
    id: "line-route",
    type: "line",
    layout: rounded,
    paint: { "line-color": ["get", "colour"], "line-width": 4 },
  },
]);

const useStopLayers = themedLayers((colours, palette) => [
  {
    id: "line-stops",
    type: "circle",
    paint: {
      "circle-color": colours.onPin,
      "circle-radius": ["interpolate", ["linear"], ["zoom"], 10, 1.5, 14, 5],
      "circle-stroke-color": ["get", "colour"],
      "circle-stroke-width": 1.5,
    },
  },
  {
    id: "line-stop-names",
    type: "symbol",
    minzoom: 12.5,
    layout: {
      "text-field": ["get", "name"],
      "text-size": 12,
      "text-anchor": "top",
      "text-offset": [0, 0.7],
    },
    paint: { "text-color": palette.text, "text-halo-color": colours.halo, "text-halo-width": 1.5 },
  },
]);
