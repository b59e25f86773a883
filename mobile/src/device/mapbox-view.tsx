import {
  BackgroundLayer,
  Camera,
  MapView,
  StyleURL,
  type CameraStop,
  type MapState,
} from "@rnmapbox/maps";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/constants/metrics";
import { BOUNDS_PADDING, ZOOM, type MapCamera } from "@/lib/map/camera";
import { toLatLon, toPosition } from "@/lib/map/features";
import { ceilingOf, MAP_LEVELS } from "@/lib/map/layers";
import type { EngineViewProps, Viewport } from "@/lib/map/map-engine";
import { MapboxIcons } from "./mapbox-icons";

const AT_REST_AFTER_MS = 120;
const LOGO_POSITION = { bottom: space.xs, left: space.lg };
const ATTRIBUTION_POSITION = { bottom: space.xs, right: space.sm };
const UNSEEN = { visibility: "none" } as const;

function toStop(camera: MapCamera): CameraStop {
  if ("centre" in camera)
    return { centerCoordinate: toPosition(camera.centre), zoomLevel: camera.zoom };
  const [west, south, east, north] = camera.bounds;
  const { top, right, bottom, left } = BOUNDS_PADDING;
  return {
    bounds: { sw: [west, south], ne: [east, north] },
    padding: { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
  };
}

function toViewport({ properties: { center, zoom, bounds } }: MapState): Viewport {
  const [southWest, northEast] = [toLatLon(bounds.sw), toLatLon(bounds.ne)];
  return {
    centre: toLatLon(center),
    zoom,
    bbox: [southWest.lon, southWest.lat, northEast.lon, northEast.lat],
  };
}

export function MapboxView({
  ref,
  label,
  scheme,
  initialCamera,
  onViewportChange,
  onPress,
  children,
}: EngineViewProps) {
  const camera = useRef<Camera>(null);
  const [firstStop, setFirstStop] = useState(() => toStop(initialCamera));

  useImperativeHandle(ref, () => ({
    moveTo(to, animationDuration) {
      const animationMode = animationDuration > 0 ? "easeTo" : "none";
      // The camera mounts only once the map has been laid out.
      if (!camera.current) setFirstStop(toStop(to));
      else camera.current.setCamera({ ...toStop(to), animationMode, animationDuration });
    },
  }));

  // The idle event alone comes late, as it waits for every tile of the base map.
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  const lastSeen = useRef("");
  useEffect(() => () => clearTimeout(resting.current), []);
  function noteCamera(state: MapState) {
    const viewport = toViewport(state);
    if (viewport.bbox.join() === lastSeen.current) return;
    lastSeen.current = viewport.bbox.join();
    clearTimeout(resting.current);
    resting.current = setTimeout(() => onViewportChange(viewport), AT_REST_AFTER_MS);
  }

  return (
    <MapView
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      styleURL={scheme === "dark" ? StyleURL.Dark : StyleURL.Light}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={LOGO_POSITION}
      attributionPosition={ATTRIBUTION_POSITION}
      // Android's surface view ignores rounded corners and page transitions.
      surfaceView={false}
      // Otherwise a page that scrolls takes a drag away from the map on Android.
      requestDisallowInterceptTouchEvent
      onCameraChanged={noteCamera}
      onMapIdle={noteCamera}
      onPress={({ geometry }) => onPress?.(toLatLon(geometry.coordinates))}
    >
      <Camera
        ref={camera}
        defaultSettings={firstStop}
        minZoomLevel={ZOOM.min}
        maxZoomLevel={ZOOM.max}
      />
      <MapboxIcons />
      {MAP_LEVELS.map((level) => (
        <BackgroundLayer key={level} id={ceilingOf(level)} style={UNSEEN} />
      ))}
      {children}
    </MapView>
  );
}
