import type { LatLon } from "@orloj/common";
import { createContext, use } from "react";

interface EnclosingMap {
  inFront: boolean;
  /** As it was when the camera last came to rest. */
  zoom: number;
  zoomInOn: (centre: LatLon) => void;
}

export const MapContext = createContext<EnclosingMap | undefined>(undefined);

export function useEnclosingMap(): EnclosingMap {
  const map = use(MapContext);
  if (!map) throw new Error("A map's layer was rendered outside <MapView>");
  return map;
}
