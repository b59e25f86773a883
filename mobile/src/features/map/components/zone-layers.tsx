import type { ZoneFeature } from "@orloj/common";
import { useMemo } from "react";
import { MapSource } from "@/components/map/map-source";
import { themedLayers } from "@/components/map/themed-layers";
import type { MapColours } from "@/constants/map-colours";
import { useOpenZoneCode } from "@/features/parking";
import { featureCollection } from "@/lib/map/features";
import type { Expression } from "@/lib/map/layers";

/** Further out, a strip is thinner than a hair and the city has too many to draw. */
export const ZONES_MIN_ZOOM = 14;
const CODES_MIN_ZOOM = 15.5;

export function ZoneLayers({ zones }: { zones: ZoneFeature[] }) {
  const openCode = useOpenZoneCode();
  const all = useMemo(() => featureCollection(zones), [zones]);
  const openZone = zones.find(({ properties }) => properties.code === openCode);
  const open = useMemo(() => featureCollection(openZone ? [openZone] : []), [openZone]);
  return (
    <>
      <MapSource id="zones" level="areas" data={all} layers={useZoneLayers()} />
      <MapSource id="open-zone" level="highlight" data={open} layers={useOpenZoneLayers()} />
    </>
  );
}

const byType = (
  colours: Pick<MapColours, "zoneBlue" | "zonePurple" | "zoneOrange">,
): Expression => [
  "match",
  ["get", "type"],
  ...["mixed", colours.zonePurple],
  ...["visitor", colours.zoneOrange],
  colours.zoneBlue,
];

const IS_PRICED: Expression = ["==", ["get", "priced"], true];

const useZoneLayers = themedLayers((colours, palette) => [
  {
    id: "zone-fills",
    type: "fill",
    minzoom: ZONES_MIN_ZOOM,
    paint: {
      "fill-color": byType(colours),
      "fill-opacity": ["case", IS_PRICED, 0.22, 0.05],
      "fill-antialias": false,
    },
  },
  {
    id: "zone-edges",
    type: "line",
    minzoom: ZONES_MIN_ZOOM,
    filter: IS_PRICED,
    layout: { "line-join": "round" },
    paint: {
      "line-color": byType(colours),
      "line-width": 1,
      "line-opacity": [
        "interpolate",
        ["linear"],
        ["zoom"],
        ZONES_MIN_ZOOM,
        0.3,
        CODES_MIN_ZOOM,
        0.75,
      ],
    },
  },
  {
    id: "unpriced-zone-edges",
    type: "line",
    minzoom: ZONES_MIN_ZOOM,
    filter: ["!", IS_PRICED],
    paint: { "line-color": byType(colours), "line-width": 1.25, "line-dasharray": [2, 2] },
  },
  {
    id: "zone-codes",
    type: "symbol",
    minzoom: CODES_MIN_ZOOM,
    layout: {
      "text-field": ["get", "code"],
      "text-size": 11,
      // Leaves room for a street's name, and for the code of its other side.
      "text-variable-anchor": ["center", "top", "bottom", "left", "right"],
      "text-radial-offset": 1.1,
    },
    paint: {
      "text-color": byType(palette),
      "text-halo-color": colours.halo,
      "text-halo-width": 2,
    },
  },
]);

const useOpenZoneLayers = themedLayers((colours, palette) => [
  {
    id: "open-zone-edge",
    type: "line",
    layout: { "line-join": "round" },
    paint: { "line-color": palette.text, "line-width": 5 },
  },
  { id: "open-zone-fill", type: "fill", paint: { "fill-color": byType(colours) } },
]);
