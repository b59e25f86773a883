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
  let buffer = new Float64Array();
  let current = { id: "", index: 0 };

  const table: Table = {
    file: "shapes.txt",
    columns: ["shape_id", "shape_pt_lat", "shape_pt_lon", "shape_pt_sequence"],
    maxLines: 25_000_000,
    read(row) {
      const id = row.required("shape_id");
      // A shape's rows nearly always come together, and comparing is quicker than looking up.
      if (id !== current.id) current = { id, index: entryOf(indexes, id, () => indexes.size) };
      store.add(current.index, [
        row.integer("shape_pt_sequence"),
        Math.round(row.number("shape_pt_lat", -90, 90) * UNITS_PER_DEGREE),
        Math.round(row.number("shape_pt_lon", -180, 180) * UNITS_PER_DEGREE),
      ]);
    },
  };

  /** Good until the next call: a buffer for each shape would add 100 MB to an import's peak. */
  function outlineOf(shapeId: string): Float64Array {
    const rows = store.rowsOf(indexes.get(shapeId) ?? indexes.size);
    if (buffer.length < 2 * rows.length) buffer = new Float64Array(2 * rows.length);
    const outline = buffer.subarray(0, 2 * rows.length);
    rows.forEach((row, point) => {
      outline[2 * point] = store.get(row, 2) / UNITS_PER_DEGREE;
      outline[2 * point + 1] = store.get(row, 1) / UNITS_PER_DEGREE;
    });
    return outline;
  }

  function shapeOf(shapeId: string, stops: Location[]): Shape {
    const key = `${shapeId} ${stops.map(({ index }) => index).join()}`;
    return entryOf(fitted, key, () => fitShape(outlineOf(shapeId), stops));
  }

  return { table, shapeOf };
}
