import { useMemo } from "react";
import { MapSource } from "@/components/map/map-source";
import { themedLayers } from "@/components/map/themed-layers";
import { useFix } from "@/hooks/use-position";
import { metresPerPoint, ZOOM } from "@/lib/map/camera";
import { featureCollection, pointFeature } from "@/lib/map/features";
import type { Fix } from "@/lib/position";

export function UserPosition() {
  const fix = useFix();
  return fix ? <Dot {...fix} /> : null;
}

function Dot({ lat, lon, accuracyM }: Fix) {
  const data = useMemo(() => {
    const radiusAt = (zoom: number) => accuracyM / metresPerPoint(lat, zoom);
    const radii = { farRadius: radiusAt(ZOOM.min), nearRadius: radiusAt(ZOOM.max) };
    return featureCollection([pointFeature({ lat, lon }, radii)]);
  }, [lat, lon, accuracyM]);
  return <MapSource id="position" level="position" data={data} layers={useLayers()} />;
}

const useLayers = themedLayers((colours, palette) => [
  {
    id: "position-accuracy",
    type: "circle",
    paint: {
      "circle-radius": [
        "interpolate",
        ["exponential", 2],
        ["zoom"],
        ...[ZOOM.min, ["get", "farRadius"]],
        ...[ZOOM.max, ["get", "nearRadius"]],
      ],
      "circle-color": palette.accent,
      "circle-opacity": 0.12,
    },
  },
  {
    id: "position-glow",
    type: "circle",
    paint: { "circle-radius": 17, "circle-color": palette.accent, "circle-opacity": 0.22 },
  },
  {
    id: "position-dot",
    type: "circle",
    paint: {
      "circle-radius": 7,
      "circle-color": palette.accentFill,
      "circle-stroke-width": 3,
      "circle-stroke-color": colours.onPin,
    },
  },
]);
