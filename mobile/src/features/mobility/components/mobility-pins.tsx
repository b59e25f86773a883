import { useMemo, useState } from "react";
import { MapSource } from "@/components/map/map-source";
import { themedLayers } from "@/components/map/themed-layers";
import { featureCollection, pointFeature } from "@/lib/map/features";
import { mapIcon, type Expression } from "@/lib/map/layers";
import { clusterLayers, IS_PIN, pinPaint } from "@/lib/map/pins";
import { useMobilityPlaces, type MobilityView } from "../hooks/use-mobility-places";
import { MOBILITY_ICONS, pinOf, type MobilityPlace } from "../lib/pins";
import { ChargerSheet } from "./charger-sheet";
import { SharedVehicleSheet } from "./shared-vehicle-sheet";

/** A map's bikes, cars and chargers, with their sheets. They share clusters, which never overlap. */
export function MobilityPins(view: MobilityView) {
  return view.bikes || view.cars || view.chargers ? <Pins {...view} /> : null;
}

function Pins(view: MobilityView) {
  const places = useMobilityPlaces(view);
  const data = useMemo(
    () => featureCollection(places.map((place) => pointFeature(place, pinOf(place)))),
    [places],
  );

  const [tapped, setTapped] = useState<MobilityPlace>();
  const placeWith = (id: string) => places.find((place) => place.id === id);
  // Someone else may rent it while its sheet is open.
  const open = tapped && (placeWith(tapped.id) ?? { ...tapped, available: null });
  const close = () => setTapped(undefined);

  return (
    <>
      <MapSource
        id="mobility"
        level="pins"
        clustered
        data={data}
        layers={useLayers()}
        onPress={({ id }) => setTapped(placeWith(id))}
      />
      {open?.kind === "charger" && <ChargerSheet charger={open} onClose={close} />}
      {open && open.kind !== "charger" && <SharedVehicleSheet vehicle={open} onClose={close} />}
    </>
  );
}

const byKind = (valueOf: (kind: MobilityPlace["kind"]) => string): Expression => [
  "match",
  ["get", "kind"],
  ...["bike", valueOf("bike")],
  ...["car", valueOf("car")],
  valueOf("charger"),
];

const COUNT_OFFSET = [12, -12];

const useLayers = themedLayers((colours, palette) => [
  ...clusterLayers("mobility-cluster", colours.cluster, colours),
  {
    id: "mobility-pins",
    type: "circle",
    filter: IS_PIN,
    paint: pinPaint(
      [
        "case",
        ["==", ["get", "isGrey"], true],
        colours.unavailable,
        byKind((kind) => colours[kind]),
      ],
      colours,
    ),
  },
  {
    id: "mobility-icons",
    type: "symbol",
    filter: IS_PIN,
    layout: {
      "icon-image": byKind((kind) => mapIcon(MOBILITY_ICONS[kind])),
      "icon-allow-overlap": true,
    },
  },
  {
    id: "mobility-count-discs",
    type: "circle",
    filter: ["has", "count"],
    paint: { "circle-radius": 8, "circle-color": palette.text, "circle-translate": COUNT_OFFSET },
  },
  {
    id: "mobility-counts",
    type: "symbol",
    filter: ["has", "count"],
    layout: { "text-field": ["get", "count"], "text-size": 10.5, "text-allow-overlap": true },
    paint: { "text-color": palette.ground, "text-translate": COUNT_OFFSET },
  },
]);
