import { decode } from "@googlemaps/polyline-codec";
import { bboxOf, isRide, type Journey, type RideSection } from "@orloj/common";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { MapSource } from "@/components/map/map-source";
import { RouteMap } from "@/components/map/route-map";
import { themedLayers } from "@/components/map/themed-layers";
import { featureCollection, lineFeature, pointFeature } from "@/lib/map/features";
import { mapIcon } from "@/lib/map/layers";
import { pinPaint } from "@/lib/map/pins";

const pathOf = (ride: RideSection) => decode(ride.path).map(([lat, lon]) => ({ lat, lon }));

/** Give it the journey as planned, which stays the same object while its delays change. */
export const JourneyMap = memo(function JourneyMap({
  journey: { sections },
}: {
  journey: Journey;
}) {
  const { t } = useTranslation("journeys");
  const rides = sections.filter(isRide).map((ride) => ({ ...ride, points: pathOf(ride) }));
  const walks = sections.filter((section) => !isRide(section));
  const routes = rides.map(({ points, colour }) => lineFeature(points, { colour }));
  const stops = rides.flatMap(({ from, to, colour }) =>
    [from, to].map((stop) => pointFeature(stop, { stopId: stop.stopId, name: stop.name, colour })),
  );
  const ends = [
    ...sections.slice(0, 1).map(({ from }) => pointFeature(from, { icon: mapIcon("walk") })),
    ...sections.slice(-1).map(({ to }) => pointFeature(to, { icon: mapIcon("flag") })),
  ];

  return (
    <RouteMap
      label={t("map")}
      bounds={bboxOf([
        ...rides.flatMap(({ points }) => points),
        ...walks.flatMap(({ from, to }) => [from, to]),
      ])}
      routes={featureCollection(routes)}
      stops={featureCollection(stops)}
    >
      <MapSource
        id="journey-walks"
        level="highlight"
        data={featureCollection(walks.map(({ from, to }) => lineFeature([from, to], null)))}
        layers={useWalkLayers()}
      />
      <MapSource
        id="journey-ends"
        level="pins"
        data={featureCollection(ends)}
        layers={useEndLayers()}
      />
    </RouteMap>
  );
});

const useWalkLayers = themedLayers((_, palette) => [
  {
    id: "journey-walks",
    type: "line",
    layout: { "line-cap": "round" },
    paint: { "line-color": palette.accent, "line-width": 3.5, "line-dasharray": [0.1, 1.8] },
  },
]);

const useEndLayers = themedLayers((colours, palette) => [
  {
    id: "journey-ends",
    type: "circle",
    paint: pinPaint(palette.accentFill, colours, 10),
  },
  {
    id: "journey-end-icons",
    type: "symbol",
    layout: { "icon-image": ["get", "icon"], "icon-size": 0.8, "icon-allow-overlap": true },
  },
]);
