import type { LatLon } from "@orloj/common";
import type { GeoJSONSource, LayerSpecification, LngLat, MapMouseEvent } from "maplibre-gl";
import { createContext } from "react";
import { mapColours } from "@/constants/map-colours";
import { TOUCH_SIZE } from "@/constants/metrics";
import type { Scheme } from "@/constants/palette";
import { BOUNDS_PADDING, ZOOM, type MapCamera } from "@/lib/map/camera";
import { toPosition } from "@/lib/map/features";
import { ceilingOf, MAP_LEVELS, type MapLayer } from "@/lib/map/layers";
import type { EngineSourceProps, EngineViewProps } from "@/lib/map/map-engine";
import { BASEMAP, basemapLayers, basemapStyle, BOLD_FONT } from "./basemap-style";
import { addIcon } from "./icons";
import { PacedMap } from "./paced-map";

const BASEMAP_RETRY_MS = 5000;

interface Options extends Pick<EngineViewProps, "label" | "scheme"> {
  container: HTMLElement;
  basemapUrl: string;
  camera: MapCamera;
  onReady: (surface: MapSurface) => void;
  onViewportChange: EngineViewProps["onViewportChange"];
  onPress: (at: LatLon) => void;
}

const fromLngLat = ({ lat, lng }: LngLat): LatLon => ({ lat, lon: lng });

const toClusterOptions = (cluster: EngineSourceProps["cluster"]) =>
  cluster && { cluster: true, clusterRadius: cluster.radius, clusterMaxZoom: cluster.maxZoom };

function toSpecification(layer: MapLayer, source: string): LayerSpecification {
  const font = layer.type === "symbol" && { "text-font": BOLD_FONT };
  return { ...layer, source, layout: { ...layer.layout, ...font } } as LayerSpecification;
}

/** One MapLibre map, in the terms of the app's engine. */
export class MapSurface {
  readonly #map;
  readonly #options;
  readonly #resizing;
  readonly #sources = new Map<string, EngineSourceProps>();
  #basemapRetry?: number;

  constructor(options: Options) {
    const { container, basemapUrl, scheme, label, camera, onReady } = options;
    const map = new PacedMap({
      container,
      style: basemapStyle(basemapUrl, mapColours[scheme]),
      locale: { "Map.Title": label },
      minZoom: ZOOM.min,
      maxZoom: ZOOM.max,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      renderWorldCopies: false,
      // Fading labels would draw some twenty frames after every change.
      fadeDuration: 0,
      trackResize: false,
    });
    this.#map = map;
    this.#options = options;
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.setMissingStyleImageResolver((id) => addIcon(map, id));
    map.on("style.load", () => onReady(this));
    map.on("moveend", () => this.#reportViewport());
    map.on("click", (event) => this.#press(event));
    map.on("error", (event) => {
      if ("sourceId" in event && event.sourceId === BASEMAP) this.#retryBasemap();
      else console.error(event.error);
    });
    this.moveTo(camera, 0);

    // A covered page has no size, which MapLibre's own tracking would take for a new viewport.
    this.#resizing = new ResizeObserver(() => {
      const { clientWidth, clientHeight } = map.getCanvas();
      if (container.clientWidth !== clientWidth || container.clientHeight !== clientHeight)
        map.resize();
    });
    this.#resizing.observe(container);

    // Browser tests read the map through its element.
    Object.assign(container, { maplibre: map });
  }

  moveTo(camera: MapCamera, duration: number): void {
    if ("bounds" in camera)
      this.#map.fitBounds(camera.bounds, { padding: BOUNDS_PADDING, linear: true, duration });
    else this.#map.easeTo({ center: toPosition(camera.centre), zoom: camera.zoom, duration });
  }

  setLabel(label: string): void {
    this.#map.getCanvas().ariaLabel = label;
  }

  setScheme(scheme: Scheme): void {
    for (const { id, paint = {} } of basemapLayers(mapColours[scheme]))
      for (const [name, value] of Object.entries(paint))
        this.#map.setPaintProperty(id, name as keyof typeof paint, value as never);
  }

  /** Adds a source, or changes only what differs from its last props. */
  putSource(source: EngineSourceProps): void {
    const { id, level, data, layers, cluster } = source;
    const before = this.#sources.get(id);
    this.#sources.set(id, source);

    if (!before) this.#map.addSource(id, { type: "geojson", data, ...toClusterOptions(cluster) });
    else if (data !== before.data) void this.#map.getSource<GeoJSONSource>(id)?.setData(data);

    if (layers === before?.layers) return;
    for (const layer of before?.layers ?? []) this.#map.removeLayer(layer.id);
    for (const layer of layers) this.#map.addLayer(toSpecification(layer, id), ceilingOf(level));
  }

  removeSource(id: string): void {
    const source = this.#sources.get(id);
    if (!source) return;
    this.#sources.delete(id);
    for (const layer of source.layers) this.#map.removeLayer(layer.id);
    this.#map.removeSource(id);
  }

  remove(): void {
    clearTimeout(this.#basemapRetry);
    this.#resizing.disconnect();
    this.#sources.clear();
    this.#map.remove();
  }

  #reportViewport(): void {
    const bounds = this.#map.getBounds();
    this.#options.onViewportChange({
      centre: fromLngLat(this.#map.getCenter()),
      zoom: this.#map.getZoom(),
      bbox: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
    });
  }

  /** Follows Mapbox on the phone: a box the size of a thumb, in which the top source wins. */
  #press({ point: { x, y }, lngLat }: MapMouseEvent): void {
    const reach = TOUCH_SIZE / 2;
    const topFirst = [...this.#sources.values()].sort(
      (a, b) => MAP_LEVELS.indexOf(b.level) - MAP_LEVELS.indexOf(a.level),
    );
    for (const { layers, onPress } of topFirst) {
      if (!onPress) continue;
      const features = this.#map.queryRenderedFeatures(
        [
          [x - reach, y - reach],
          [x + reach, y + reach],
        ],
        { layers: layers.map(({ id }) => id) },
      );
      if (features.length > 0) return onPress(features, fromLngLat(lngLat));
    }
    this.#options.onPress(fromLngLat(lngLat));
  }

  #retryBasemap(): void {
    clearTimeout(this.#basemapRetry);
    this.#basemapRetry = window.setTimeout(
      () => void this.#map.getSource<GeoJSONSource>(BASEMAP)?.setData(this.#options.basemapUrl),
      BASEMAP_RETRY_MS,
    );
  }
}

/** Undefined until the map can take sources. */
export const SurfaceContext = createContext<MapSurface | undefined>(undefined);
