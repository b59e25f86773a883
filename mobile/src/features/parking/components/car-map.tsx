import { bboxOf, distanceM, type LatLon } from "@orloj/common";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { MapSource } from "@/components/map/map-source";
import { MapView } from "@/components/map/map-view";
import { themedLayers } from "@/components/map/themed-layers";
import { usePosition, usePreciseFixes } from "@/hooks/use-position";
import { ZOOM, type MapCamera } from "@/lib/map/camera";
import { featureCollection, lineFeature, pointFeature } from "@/lib/map/features";
import { mapIcon } from "@/lib/map/layers";
import { pinPaint } from "@/lib/map/pins";

const FITS_STREET_ZOOM_M = 120;

/** Frames the car and where the driver was last seen, and follows the driver's steps within that. */
export function CarMap({ car, lastSeen }: { car: LatLon; lastSeen: LatLon | undefined }) {
  const { t } = useTranslation("parking");
  const driver = usePosition() ?? lastSeen;
  usePreciseFixes();
  const camera: MapCamera =
    lastSeen && distanceM(car, lastSeen) > FITS_STREET_ZOOM_M
      ? { bounds: bboxOf([car, lastSeen]) }
      : { centre: car, zoom: ZOOM.street };
  const data = useMemo(
    () =>
      featureCollection([
        pointFeature(car, { kind: "car" }),
        ...(driver
          ? [pointFeature(driver, { kind: "driver" }), lineFeature([driver, car], { kind: "way" })]
          : []),
      ]),
    [car, driver],
  );

  return (
    <MapView label={t("wayBack.map")} camera={camera} style={styles.map}>
      <MapSource id="way-back" level="landmarks" data={data} layers={useLayers()} />
    </MapView>
  );
}

const only = (kind: string) => ["==", ["get", "kind"], kind] as const;

const useLayers = themedLayers((colours, palette) => [
  {
    id: "way-to-car",
    type: "line",
    filter: only("way"),
    layout: { "line-cap": "round" },
    paint: { "line-color": palette.accent, "line-width": 3, "line-dasharray": [0.1, 2] },
  },
  {
    id: "driver",
    type: "circle",
    filter: only("driver"),
    paint: pinPaint(palette.info, colours, 7),
  },
  {
    id: "parked-car",
    type: "circle",
    filter: only("car"),
    paint: pinPaint(palette.accentFill, colours),
  },
  {
    id: "parked-car-icon",
    type: "symbol",
    filter: only("car"),
    layout: { "icon-image": mapIcon("car"), "icon-allow-overlap": true },
  },
]);

const styles = StyleSheet.create({ map: { flex: 1 } });
