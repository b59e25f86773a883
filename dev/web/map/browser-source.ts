import { memo, use, useEffect, useEffectEvent } from "react";
import type { EngineSourceProps } from "@/lib/map/map-engine";
import { SurfaceContext } from "./map-surface";

export const BrowserSource = memo(function BrowserSource(props: EngineSourceProps) {
  const { id, level, layers, cluster, data, onPress } = props;
  const surface = use(SurfaceContext);
  const content = useEffectEvent(() => ({ data, onPress }));

  useEffect(() => {
    surface?.addSource({ id, level, layers, cluster, ...content() });
    return () => surface?.removeSource(id);
  }, [surface, id, level, layers, cluster]);

  useEffect(() => surface?.updateSource(id, data, onPress), [surface, id, data, onPress]);

  return null;
});
