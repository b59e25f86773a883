import type { MapColours } from "@/constants/map-colours";
import type { Expression, MapLayer } from "./layers";

export const PIN_RADIUS = 14;

const IS_CLUSTER: Expression = ["has", "point_count"];
export const IS_PIN: Expression = ["!", IS_CLUSTER];

/** The paint of a round pin, on which a white icon or text then stands. */
export const pinPaint = (fill: string | Expression, colours: MapColours, radius = PIN_RADIUS) => ({
  "circle-radius": radius,
  "circle-color": fill,
  "circle-stroke-width": 2,
  "circle-stroke-color": colours.halo,
});

/** Draws the clusters of a source as `<id>s`, each with its count. */
export const clusterLayers = (id: string, fill: string, colours: MapColours): MapLayer[] => [
  {
    id: `${id}s`,
    type: "circle",
    filter: IS_CLUSTER,
    paint: {
      "circle-radius": ["step", ["get", "point_count"], 13, 10, 15, 100, 18],
      "circle-color": fill,
      "circle-stroke-width": 4,
      "circle-stroke-color": fill,
      "circle-stroke-opacity": 0.3,
    },
  },
  {
    id: `${id}-counts`,
    type: "symbol",
    filter: IS_CLUSTER,
    layout: {
      "text-field": ["get", "point_count_abbreviated"],
      "text-size": 12,
      "text-allow-overlap": true,
    },
    paint: { "text-color": colours.onPin },
  },
];
