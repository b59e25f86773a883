import type { LatLon } from "@orloj/common";
import type { Feature, FeatureCollection, Geometry } from "geojson";
import { useCallback, useDeferredValue, useEffect, useRef, useState } from "react";
import { useRuntime } from "@/hooks/use-runtime";
import { nearestFeature } from "@/lib/map/features";
import type { MapLayer, MapLevel } from "@/lib/map/layers";
import { useEnclosingMap } from "./map-context";

const CLUSTERING = { radius: 56, maxZoom: 14 };

interface Props<Properties> {
  id: string;
  level: MapLevel;
  /** Drawn anew whenever it is another object, so memoise it. Properties are flat values. */
  data: FeatureCollection<Geometry, Properties>;
  /** From the bottom up. Keep them the same object too, as `themedLayers` does. */
  layers: readonly MapLayer[];
  /** Merges close points below street zoom. A cluster has `point_count`, and a press zooms in. */
  clustered?: boolean;
  /** Gets the properties of the feature nearest to the press. */
  onPress?: (properties: Properties, at: LatLon) => void;
}

/** GeoJSON and the layers that draw it, anywhere inside a `MapView`. */
export function MapSource<Properties extends object | null>({
  data,
  layers,
  clustered,
  onPress,
  ...props
}: Props<Properties>) {
  const { map: Engine } = useRuntime();
  const { inFront, zoomInOn } = useEnclosingMap();

  // A covered map keeps what it has, and catches up when it comes to the front.
  const [shown, setShown] = useState(data);
  if (inFront && shown !== data) setShown(data);

  // A new handler alone must not render the engine's source, which would send all its data again.
  const latestOnPress = useRef(onPress);
  useEffect(() => {
    latestOnPress.current = onPress;
  });
  const handlePress = useCallback(
    (features: Feature[], at: LatLon) => {
      const properties = nearestFeature(features, at)?.properties;
      if (properties?.cluster) zoomInOn(at);
      else if (properties) latestOnPress.current?.(properties as Properties, at);
    },
    [zoomInOn],
  );

  return (
    <Engine.Source
      data={shown}
      layers={useDeferredValue(layers)}
      cluster={clustered ? CLUSTERING : undefined}
      onPress={onPress || clustered ? handlePress : undefined}
      {...props}
    />
  );
}
