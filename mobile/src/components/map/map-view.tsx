import { isInBbox, type LatLon } from "@orloj/common";
import { useIsFocused } from "@react-navigation/native";
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from "react";
import { StyleSheet, View, type LayoutChangeEvent, type ViewStyle } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { mapColours } from "@/constants/map-colours";
import { corner } from "@/constants/metrics";
import { useHasPainted } from "@/hooks/use-has-painted";
import { useRuntime } from "@/hooks/use-runtime";
import { themed, useScheme } from "@/hooks/use-theme";
import { afterPaint } from "@/lib/after-paint";
import { ZOOM, type MapCamera } from "@/lib/map/camera";
import type { EngineHandle, MapHandle, Viewport } from "@/lib/map/map-engine";
import { MapContext } from "./map-context";

const FLIGHT_MS = 500;
const ZOOM_STEP = 2;

interface Props {
  ref?: Ref<MapHandle>;
  /** Read out in place of the picture. */
  label: string;
  /** The map opens here and flies here whenever the value changes. A new size fits bounds again. */
  camera: MapCamera;
  onViewportChange?: (viewport: Viewport) => void;
  /** A press that no source took. */
  onPress?: (at: LatLon) => void;
  /** Makes the map a card of the size that it gives. Without it, the map fills its parent. */
  style?: ViewStyle;
  children?: ReactNode;
}

export function MapView({ ref, camera, onViewportChange, style, ...props }: Props) {
  const { map: Engine } = useRuntime();
  const styles = useStyles();
  // A map is slow to restyle, so it and its layers follow a new theme just after the pages do.
  const scheme = useDeferredValue(useScheme());
  const inFront = useIsFocused();
  const flightMs = useReducedMotion() ? 0 : FLIGHT_MS;
  const engine = useRef<EngineHandle>(null);
  const inView = useRef<Viewport>(undefined);
  const [zoom, setZoom] = useState<number>(ZOOM.street);
  const [initialCamera, setInitialCamera] = useState(camera);
  // An engine is slow to start, and the page around it shouldn't wait for that.
  const hasEngine = useHasPainted();

  const flyTo = useCallback(
    (to: MapCamera) => {
      // A flight to somewhere out of view is a blur that loads every street on the way.
      const isFar =
        !inView.current || ("centre" in to && !isInBbox(to.centre, inView.current.bbox));
      if (engine.current) engine.current.moveTo(to, isFar ? 0 : flightMs);
      else setInitialCamera(to);
    },
    [flightMs],
  );
  useImperativeHandle(ref, () => ({ flyTo }), [flyTo]);

  const followed = useRef(camera);
  useEffect(() => {
    if (JSON.stringify(camera) !== JSON.stringify(followed.current)) flyTo(camera);
    followed.current = camera;
  }, [camera, flyTo]);

  const fittedSize = useRef<string>(undefined);
  function refit({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A covered page may have no size, and comes back with its map as the user left it.
    if (layout.width === 0) return;
    const size = [layout.width, layout.height].map(Math.round).join();
    // The engine has its new size only once this layout is on the screen.
    if (fittedSize.current && fittedSize.current !== size)
      afterPaint(() => engine.current?.moveTo(followed.current, 0));
    fittedSize.current = size;
  }

  const context = useMemo(
    () => ({
      inFront,
      zoom,
      zoomInOn: (centre: LatLon) => flyTo({ centre, zoom: zoom + ZOOM_STEP }),
    }),
    [inFront, zoom, flyTo],
  );

  return (
    <View
      onLayout={"bounds" in camera ? refit : undefined}
      style={[
        style ? [styles.card, style] : StyleSheet.absoluteFill,
        { backgroundColor: mapColours[scheme].land },
      ]}
    >
      <MapContext value={context}>
        {hasEngine && (
          <Engine.View
            ref={engine}
            scheme={scheme}
            initialCamera={initialCamera}
            inFront={inFront}
            onViewportChange={(viewport) => {
              inView.current = viewport;
              setZoom(viewport.zoom);
              onViewportChange?.(viewport);
            }}
            {...props}
          />
        )}
      </MapContext>
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    card: {
      overflow: "hidden",
      borderRadius: corner.xl,
      borderWidth: 1,
      borderColor: palette.border,
    },
  }),
);
