import type { LatLon } from "@orloj/common";
import { entryOf } from "../../transit/map-entry";
import type { Shape } from "../../transit/timetable-data";
import { fitShape } from "./fit-shape";
import type { Location } from "./locations";
import { RowStore } from "./row-store";
import type { Table } from "./table";

const UNITS_PER_DEGREE = 1e7;

export function shapesReader() {
  const store = new RowStore(3);
  const indexes = new Map<string, number>();
  const fitted = new Map<string, Shape>();
  const nextIndex = () => indexes.size;

  const table: Table = {
    file: "shapes.txt",
    columns: ["shape_id", "shape_pt_lat", "shape_pt_lon", "shape_pt_sequence"],
    maxLines: 25_000_000,
    read(row) {
      store.add(entryOf(indexes, row.required("shape_id"), nextIndex), [
        row.integer("shape_pt_sequence"),
        Math.round(row.number("shape_pt_lat", -90, 90) * UNITS_PER_DEGREE),
        Math.round(row.number("shape_pt_lon", -180, 180) * UNITS_PER_DEGREE),
      ]);
    },
  };

  const pointsOf = (shapeId: string): LatLon[] =>
    store.rowsOf(indexes.get(shapeId) ?? -1).map((row) => ({
      lat: store.get(row, 1) / UNITS_PER_DEGREE,
      lon: store.get(row, 2) / UNITS_PER_DEGREE,
    }));

  function shapeOf(shapeId: string, stops: Location[]): Shape {
    const key = `${shapeId} ${stops.map(({ index }) => index).join()}`;
    return entryOf(fitted, key, () => fitShape(pointsOf(shapeId), stops));
  }

  return { table, shapeOf };
}
