import { bboxAround, bboxOf, ZONE_TYPES, type LatLon } from "@orloj/common";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { MapSource } from "@/components/map/map-source";
import { MapView } from "@/components/map/map-view";
import { themedLayers } from "@/components/map/themed-layers";
import { ZONE_TONES } from "@/features/zones";
import { featureCollection, pointFeature, toLatLon } from "@/lib/map/features";
import { mapIcon, type Expression } from "@/lib/map/layers";
import { pinPaint } from "@/lib/map/pins";
import type { ParkingOption } from "../lib/parking-options";

const SIZE = { height: 220 };
const LEAST_RADIUS_M = 80;

interface Props {
  destination: LatLon;
  options: ParkingOption[];
  onOpenZone: (code: string) => void;
}

/** A numbered pin for each option, and a dot for each zone folded under one. */
export function OptionsMap({ destination, options, onOpenZone }: Props) {
  const { t } = useTranslation("search");

  const flag = useMemo(() => featureCollection([pointFeature(destination, {})]), [destination]);
  const pins = useMemo(
    () =>
      featureCollection(
        options.flatMap(({ zone, alike }, index) => [
          pointFeature(zone, { code: zone.code, type: zone.type, number: index + 1 }),
          ...alike.map((other) => pointFeature(other, { code: other.code, type: other.type })),
        ]),
      ),
    [options],
  );

  const [west, south, east, north] = bboxAround(destination, LEAST_RADIUS_M);
  const corners = [toLatLon([west, south]), toLatLon([east, north])];
  const bounds = bboxOf([...corners, ...options.map(({ zone }) => zone)]);

  return (
    <MapView label={t("car.map")} camera={{ bounds }} style={SIZE}>
      <MapSource
        id="parking-options"
        level="pins"
        data={pins}
        layers={usePinLayers()}
        onPress={({ code }) => onOpenZone(code)}
      />
      <MapSource id="destination" level="stops" data={flag} layers={useFlagLayers()} />
    </MapView>
  );
}

const usePinLayers = themedLayers((colours, palette) => {
  const byType = ZONE_TYPES.flatMap((type) => [type, palette[ZONE_TONES[type]]]);
  const colour: Expression = ["match", ["get", "type"], ...byType, palette.muted];
  return [
    {
      id: "option-dots",
      type: "circle",
      filter: ["!", ["has", "number"]],
      paint: pinPaint(colour, colours, 3.5),
    },
    {
      id: "option-pins",
      type: "circle",
      filter: ["has", "number"],
      layout: { "circle-sort-key": ["*", -1, ["get", "number"]] },
      paint: pinPaint(colour, colours, 11),
    },
    {
      id: "option-numbers",
      type: "symbol",
      filter: ["has", "number"],
      layout: {
        "text-field": ["to-string", ["get", "number"]],
        "text-size": 13,
        "text-padding": 2,
        "symbol-sort-key": ["get", "number"],
      },
      paint: { "text-color": palette.ground },
    },
  ];
});

const useFlagLayers = themedLayers((colours, palette) => [
  // Wider than a pin, so that it still shows under an option at the door.
  {
    id: "destination-glow",
    type: "circle",
    paint: { "circle-color": palette.dangerFill, "circle-radius": 24, "circle-opacity": 0.25 },
  },
  {
    id: "destination-pin",
    type: "circle",
    paint: pinPaint(palette.dangerFill, colours, 12),
  },
  {
    id: "destination-flag",
    type: "symbol",
    layout: {
      "icon-image": mapIcon("flag"),
      "icon-size": 0.8,
      "icon-allow-overlap": true,
      "icon-ignore-placement": true,
    },
  },
]);
