import { TRANSIT_MODES, type Line, type TransitMode } from "@orloj/common";
import { inNaturalOrder } from "../../transit/natural-order";
import type { Table } from "./table";

/** The basic route types, and the extended ones by their hundred. */
const ROUTE_TYPES: Record<TransitMode, number[]> = {
  metro: [1, 12, 400, 500, 600],
  tram: [0, 5, 900],
  bus: [3, 200, 700, 1500, 1700],
  trolleybus: [11, 800],
  train: [2, 100, 300],
  ferry: [4, 1000, 1200],
  funicular: [6, 7, 1300, 1400],
};

const USUAL_COLOURS: Record<TransitMode, string> = {
  metro: "#4A4A4A",
  tram: "#7A0603",
  bus: "#007DA8",
  trolleybus: "#80166F",
  train: "#251E62",
  ferry: "#00B3CB",
  funicular: "#6B7A00",
};

export function modeOfRouteType(type: number): TransitMode | undefined {
  const family = type < 100 ? type : type - (type % 100);
  return TRANSIT_MODES.find((mode) => ROUTE_TYPES[mode].includes(family));
}

export function linesReader() {
  const byId = new Map<string, Line>();
  const table: Table = {
    file: "routes.txt",
    required: true,
    columns: ["route_id", "route_type"],
    maxLines: 20_000,
    read(row) {
      const id = row.newId("route_id", byId);
      const mode = modeOfRouteType(row.integer("route_type"));
      if (!mode) throw row.invalid("route_type", "is not a known kind of public transport");
      const name = row.label("route_long_name");
      const colour = /^#?([\dA-F]{6})$/.exec(row.text("route_color").toUpperCase())?.[1];
      byId.set(id, {
        id,
        code: row.label("route_short_name") || name || id,
        name,
        mode,
        colour: colour ? `#${colour}` : USUAL_COLOURS[mode],
        night: row.text("is_night") === "1",
      });
    },
  };

  const rank = ({ mode }: Line) => TRANSIT_MODES.indexOf(mode);
  const sorted = (): Line[] =>
    [...byId.values()].sort((a, b) => rank(a) - rank(b) || inNaturalOrder(a.code, b.code));
  return { table, byId, sorted };
}
