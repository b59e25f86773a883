import { bboxOf, type Line, type LineDirection, type LineStop } from "@orloj/common";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { MapSource } from "@/components/map/map-source";
import { MapView } from "@/components/map/map-view";
import { themedLayers } from "@/components/map/themed-layers";
import { corner } from "@/constants/metrics";
import { themed } from "@/hooks/use-theme";
import { featureCollection, lineFeature, pointFeature, toLatLon } from "@/lib/map/features";
import { LiveVehicles } from "./live-vehicles";

const SHARE_OF_SCREEN = 0.3;

interface Props {
  line: Line;
  direction: LineDirection;
  onOpenStop: (stop: Pick<LineStop, "stopId" | "name">) => void;
}

export function LineMap({ line: { id, code, colour }, direction, onOpenStop }: Props) {
  const { t } = useTranslation("transport");
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { route, stops, bounds } = useMemo(() => {
    const path = direction.shape.map(toLatLon);
    return {
      route: featureCollection([lineFeature(path, { colour })]),
      stops: featureCollection(
        direction.stops.map((stop) =>
          pointFeature(stop, { stopId: stop.stopId, name: stop.name, colour }),
        ),
      ),
      bounds: bboxOf([...path, ...direction.stops]),
    };
  }, [direction, colour]);

  return (
    <MapView
      label={t("line.map", { code })}
      camera={{ bounds, padding: 24 }}
      style={[styles.map, { height: height * SHARE_OF_SCREEN }]}
    >
      <MapSource id="line-route" level="routes" data={route} layers={useRouteLayers()} />
      <MapSource
        id="line-stops"
        level="stops"
        data={stops}
        layers={useStopLayers()}
        onPress={onOpenStop}
      />
      <LiveVehicles lineId={id} />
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

const useStyles = themed((palette) =>
  StyleSheet.create({
    map: { borderRadius: corner.xl, borderWidth: 1, borderColor: palette.border },
  }),
);
