import type { LatLon } from "@orloj/common";
import { createContext } from "react";

interface EnclosingMap {
  inFront: boolean;
  zoomInOn: (centre: LatLon) => void;
}

export const MapContext = createContext<EnclosingMap | undefined>(undefined);
