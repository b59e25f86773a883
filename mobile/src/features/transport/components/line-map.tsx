import { bboxOf, type LineDetail, type LineDirection, type LineStop } from "@orloj/common";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { RouteMap } from "@/components/map/route-map";
import { featureCollection, lineFeature, pointFeature, toLatLon } from "@/lib/map/features";
import { LiveVehicles } from "./live-vehicles";

interface Props {
  line: LineDetail;
  direction: LineDirection;
  onOpenStop: (stop: Pick<LineStop, "stopId" | "name">) => void;
}

export function LineMap({ line: { id, code, colour, directions }, direction, onOpenStop }: Props) {
  const { t } = useTranslation("transport");
  // Around both directions, so that turning round leaves the map where it is.
  const bounds = useMemo(
    () => bboxOf(directions.flatMap(({ shape, stops }) => [...shape.map(toLatLon), ...stops])),
    [directions],
  );
  const { route, stops } = useMemo(
    () => ({
      route: featureCollection([lineFeature(direction.shape.map(toLatLon), { colour })]),
      stops: featureCollection(
        direction.stops.map((stop) =>
          pointFeature(stop, { stopId: stop.stopId, name: stop.name, colour }),
        ),
      ),
    }),
    [direction, colour],
  );

  return (
    <RouteMap
      label={t("line.map", { code })}
      bounds={bounds}
      routes={route}
      stops={stops}
      onPressStop={onOpenStop}
    >
      <LiveVehicles lineId={id} />
    </RouteMap>
  );
}
