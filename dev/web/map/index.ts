import "maplibre-gl/dist/maplibre-gl.css";
import { setWorkerUrl } from "maplibre-gl";
import { createElement } from "react";
import type { MapEngine } from "@/lib/map/map-engine";
import { BrowserSource } from "./browser-source";
import { BrowserView } from "./browser-view";

/** Stands in for Mapbox, whose React Native library draws no layers in a browser. */
export function createBrowserMap(serverUrl: string): MapEngine {
  setWorkerUrl("/maplibre-gl-worker.mjs");
  return {
    View: (props) => createElement(BrowserView, { ...props, serverUrl }),
    Source: BrowserSource,
  };
}
