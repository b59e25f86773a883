import type { Bbox, LatLon } from "@orloj/common";
import type { Feature, FeatureCollection } from "geojson";
import type { ComponentType, ReactNode, Ref } from "react";
import type { Scheme } from "@/constants/palette";
import type { MapCamera } from "./camera";
import type { MapLayer, MapLevel } from "./layers";

export interface Viewport {
  centre: LatLon;
  zoom: number;
  bbox: Bbox;
}

export interface MapHandle {
  flyTo(camera: MapCamera): void;
}

export interface EngineHandle {
  moveTo(camera: MapCamera, durationMs: number): void;
}

export interface EngineViewProps {
  ref: Ref<EngineHandle>;
  label: string;
  scheme: Scheme;
  initialCamera: MapCamera;
  /** False while another page or tab covers the map. */
  inFront: boolean;
  /** Called for the first view, and whenever the camera comes to rest. */
  onViewportChange: (viewport: Viewport) => void;
  /** A press that no source took. */
  onPress?: (at: LatLon) => void;
  children?: ReactNode;
}

export interface EngineSourceProps {
  id: string;
  level: MapLevel;
  data: FeatureCollection;
  layers: readonly MapLayer[];
  cluster?: { radius: number; maxZoom: number };
  /** Of the sources that have drawn something under the thumb, only the top one is called. */
  onPress?: (features: Feature[], at: LatLon) => void;
}

/** Draws maps. Screens use it through `MapView` and `MapSource`. */
export interface MapEngine {
  View: ComponentType<EngineViewProps>;
  Source: ComponentType<EngineSourceProps>;
}

/** An engine credits its base map along the foot. The licences ask that nothing covers it. */
export const CREDIT_STRIP_HEIGHT = 32;
