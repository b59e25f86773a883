import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import type { MapEngine } from "@/lib/map/map-engine";
import { MapboxSource } from "./mapbox-source";
import { MapboxView } from "./mapbox-view";

export function createMapboxEngine(accessToken: string): MapEngine {
  // In this order: to reach the telemetry setting, Android builds a map, which needs the token.
  void setAccessToken(accessToken);
  setTelemetryEnabled(false);
  return { View: MapboxView, Source: MapboxSource };
}
