import { use, useEffect } from "react";
import type { EngineSourceProps } from "@/lib/map/map-engine";
import { SurfaceContext } from "./map-surface";

export function BrowserSource(source: EngineSourceProps) {
  const surface = use(SurfaceContext);
  useEffect(() => surface?.putSource(source), [surface, source]);
  useEffect(() => () => surface?.removeSource(source.id), [surface, source.id]);
  return null;
}
