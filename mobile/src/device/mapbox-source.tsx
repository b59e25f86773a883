import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from "@rnmapbox/maps";
import { memo, type ComponentType } from "react";
import { ceilingOf, type Expression, type MapLayer } from "@/lib/map/layers";
import type { EngineSourceProps } from "@/lib/map/map-engine";

interface LayerProps {
  id: string;
  belowLayerID: string;
  minZoomLevel?: number;
  maxZoomLevel?: number;
  filter?: Expression;
  style: object;
}

const LAYERS = { fill: FillLayer, line: LineLayer, circle: CircleLayer, symbol: SymbolLayer };

/** The library takes layout and paint as one object, with `fill-color` as `fillColor`. */
const toStyle = ({ layout, paint }: MapLayer): object =>
  Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([name, value]) => [
      name.replace(/-(.)/g, (_dash, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );

// Each render of a ShapeSource turns all of its data into text.
export const MapboxSource = memo(function MapboxSource(props: EngineSourceProps) {
  const { id, level, data, layers, cluster, onPress } = props;
  return (
    <ShapeSource
      id={id}
      shape={data}
      cluster={cluster !== undefined}
      clusterRadius={cluster?.radius}
      clusterMaxZoomLevel={cluster?.maxZoom}
      onPress={
        onPress &&
        (({ features, coordinates }) =>
          onPress(features, { lat: coordinates.latitude, lon: coordinates.longitude }))
      }
    >
      {layers.map((layer) => {
        const Layer = LAYERS[layer.type] as ComponentType<LayerProps>;
        return (
          <Layer
            key={layer.id}
            id={layer.id}
            belowLayerID={ceilingOf(level)}
            minZoomLevel={layer.minzoom}
            maxZoomLevel={layer.maxzoom}
            filter={layer.filter}
            style={toStyle(layer)}
          />
        );
      })}
    </ShapeSource>
  );
});
