import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from "maplibre-gl";
import type { MapColours } from "@/constants/map-colours";
import { ceilingOf, MAP_LEVELS } from "@/lib/map/layers";

export const BASEMAP = "basemap";

const byZoom = (...stops: number[]) =>
  ["interpolate", ["exponential", 1.7], ["zoom"], ...stops] as ExpressionSpecification;

const streetWidth = (edge = 0) => byZoom(12, 0.4 + edge, 16, 8 + edge, 19, 56 + edge);
const roadWidth = (edge = 0) => byZoom(9, 0.6 + edge, 13, 2.6 + edge, 16, 12 + edge, 19, 72 + edge);

const ROUNDED = { "line-cap": "round", "line-join": "round" } as const;
// With no glyph server, MapLibre draws text in the fonts of the system.
const FONT = ["Inter", "Roboto", "Helvetica Neue", "Arial"];
export const BOLD_FONT = ["Inter Bold", ...FONT];

function drawing(layer: string, ...kinds: string[]) {
  const isLayer: ExpressionSpecification = ["==", ["get", "layer"], layer];
  const filter: ExpressionSpecification =
    kinds.length > 0 ? ["all", isLayer, ["in", ["get", "kind"], ["literal", kinds]]] : isLayer;
  return { source: BASEMAP, filter };
}

const ground = (colours: MapColours): LayerSpecification[] => [
  { id: "base-land", type: "background", paint: { "background-color": colours.land } },
  {
    id: "base-green",
    type: "fill",
    ...drawing("green"),
    paint: { "fill-color": colours.green, "fill-antialias": false },
  },
  { id: "base-water", type: "fill", ...drawing("water"), paint: { "fill-color": colours.water } },
  {
    id: "base-buildings",
    type: "fill",
    ...drawing("building"),
    minzoom: 13,
    paint: { "fill-color": colours.building, "fill-outline-color": colours.buildingEdge },
  },
];

const ways = (colours: MapColours): LayerSpecification[] => [
  ...[
    { id: "street-edges", of: "street", from: 15, ink: colours.streetEdge, width: streetWidth(2) },
    { id: "road-edges", of: "road", from: 0, ink: colours.streetEdge, width: roadWidth(2) },
    { id: "streets", of: "street", from: 12, ink: colours.street, width: streetWidth() },
    { id: "roads", of: "road", from: 0, ink: colours.road, width: roadWidth() },
  ].map(({ id, of, from, ink, width }): LayerSpecification => ({
    id: `base-${id}`,
    type: "line",
    ...drawing(of),
    minzoom: from,
    layout: ROUNDED,
    paint: { "line-color": ink, "line-width": width },
  })),
  {
    id: "base-squares",
    type: "fill",
    ...drawing("square"),
    paint: { "fill-color": colours.street },
  },
  {
    id: "base-rails",
    type: "line",
    ...drawing("rail", "rail", "tram"),
    minzoom: 12,
    paint: { "line-color": colours.rail, "line-width": byZoom(12, 0.5, 16, 1, 19, 2.5) },
  },
];

const lettering = (ink: string, { halo }: MapColours) => ({
  "text-color": ink,
  "text-halo-color": halo,
  "text-halo-width": 1.4,
});

const names = (colours: MapColours): LayerSpecification[] => [
  {
    id: "base-street-names",
    type: "symbol",
    ...drawing("street"),
    minzoom: 14.5,
    layout: {
      "symbol-placement": "line",
      "text-field": ["get", "name"],
      "text-font": FONT,
      "text-size": byZoom(14, 10, 16, 11, 19, 14),
      "text-max-angle": 30,
    },
    paint: lettering(colours.streetName, colours),
  },
  {
    id: "base-landmark-names",
    type: "symbol",
    ...drawing("landmark"),
    minzoom: 14,
    layout: {
      "text-field": ["get", "name"],
      "text-font": BOLD_FONT,
      "text-size": byZoom(14, 10.5, 16, 12),
      "text-max-width": 7,
    },
    paint: lettering(colours.districtName, colours),
  },
  {
    id: "base-district-names",
    type: "symbol",
    ...drawing("label"),
    minzoom: 10,
    maxzoom: 15,
    layout: {
      "symbol-sort-key": ["match", ["get", "kind"], "macrohood", 0, "neighbourhood", 1, 2],
      "text-field": ["get", "name"],
      "text-font": FONT,
      "text-size": byZoom(10, 10, 15, 13),
      "text-transform": "uppercase",
      "text-letter-spacing": 0.08,
      "text-padding": 16,
    },
    paint: lettering(colours.districtName, colours),
  },
];

export const basemapLayers = (colours: MapColours): LayerSpecification[] =>
  [ground, ways, names].flatMap((part) => part(colours));

export const basemapStyle = (url: string, colours: MapColours): StyleSpecification => ({
  version: 8,
  transition: { duration: 0 },
  sources: { [BASEMAP]: { type: "geojson", data: url, maxzoom: 16 } },
  layers: [
    ...ground(colours),
    ...ways(colours),
    ...MAP_LEVELS.flatMap((level): LayerSpecification[] => [
      { id: ceilingOf(level), type: "background", layout: { visibility: "none" } },
      // Above the zones, so that a code steps aside for a street's name.
      ...(level === "areas" ? names(colours) : []),
    ]),
  ],
});
