import { bboxOf, type Line, type LineDirection, type LineStop } from "@orloj/common";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { RouteMap } from "@/components/map/route-map";
import { featureCollection, lineFeature, pointFeature, toLatLon } from "@/lib/map/features";
import { LiveVehicles } from "./live-vehicles";

interface Props {
  line: Line;
  direction: LineDirection;
  onOpenStop: (stop: Pick<LineStop, "stopId" | "name">) => void;
}

export function LineMap({ line: { id, code, colour }, direction, onOpenStop }: Props) {
  const { t } = useTranslation("transport");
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
