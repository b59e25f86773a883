import type { LatLon } from "@orloj/common";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import type { EngineViewProps, Viewport } from "@/lib/map/map-engine";
import { BasemapCredit } from "./basemap-credit";
import { MapSurface, SurfaceContext } from "./map-surface";

const FILL = { position: "absolute", inset: 0 } as const;

export function BrowserView({
  ref,
  initialCamera,
  inFront,
  onViewportChange,
  onPress,
  children,
  scheme,
  label,
  serverUrl,
}: EngineViewProps & { serverUrl: string }) {
  const element = useRef<HTMLDivElement>(null);
  const camera = useRef(initialCamera);
  const surface = useRef<MapSurface>(undefined);
  const [readySurface, setReadySurface] = useState<MapSurface>();

  // A map that opens under another page costs nothing until it is first seen.
  const [wasSeen, setSeen] = useState(inFront);
  if (inFront && !wasSeen) setSeen(true);

  const reportViewport = useEffectEvent((viewport: Viewport) => onViewportChange(viewport));
  const reportPress = useEffectEvent((at: LatLon) => onPress?.(at));
  const openSurface = useEffectEvent(
    (container: HTMLElement) =>
      new MapSurface({
        scheme,
        label,
        basemapUrl: `${serverUrl}/basemap.geojson`,
        container,
        camera: camera.current,
        onReady: setReadySurface,
        onViewportChange: (viewport) => reportViewport(viewport),
        onPress: (at) => reportPress(at),
      }),
  );

  useEffect(() => {
    if (!wasSeen || !element.current) return;
    const opened = openSurface(element.current);
    surface.current = opened;
    return () => opened.remove();
  }, [wasSeen]);

  useEffect(() => readySurface?.setScheme(scheme), [readySurface, scheme]);
  useEffect(() => readySurface?.setLabel(label), [readySurface, label]);

  useImperativeHandle(ref, () => ({
    moveTo(to, durationMs) {
      camera.current = to;
      surface.current?.moveTo(to, durationMs);
    },
  }));

  return (
    <>
      <div ref={element} data-testid={inFront ? "map" : undefined} style={FILL} />
      <BasemapCredit serverUrl={serverUrl} />
      <SurfaceContext value={readySurface}>{children}</SurfaceContext>
    </>
  );
}
