import type { LatLon } from "@orloj/common";
import type { Access } from "../../transit/timetable-data";
import { faultAt, type Table } from "./table";

const KINDS = ["platform", "station", "entrance", "node", "boardingArea"] as const;
const ACCESS: Access[] = ["unknown", "yes", "no"];

/** A row of stops.txt. */
export interface Location extends LatLon {
  id: string;
  /** Its place among the rows. */
  index: number;
  kind: (typeof KINDS)[number];
  name: string;
  platform: string;
  /** Prague's number for the junction that it is part of. */
  node: string;
  wheelchair: Access;
  parent?: Location;
  children: Location[];
}

export function locationsReader() {
  const byId = new Map<string, Location>();
  const links: { child: Location; parentId: string; line: number }[] = [];

  const table: Table = {
    file: "stops.txt",
    required: true,
    columns: ["stop_id", "stop_name", "stop_lat", "stop_lon"],
    maxLines: 200_000,
    read(row) {
      const kind = KINDS[row.option("location_type", KINDS.length - 1)]!;
      const isPlaced = row.has("stop_lat") || (kind !== "node" && kind !== "boardingArea");
      if (kind === "platform" || kind === "station") row.required("stop_name");
      const location: Location = {
        id: row.newId("stop_id", byId),
        index: byId.size,
        kind,
        name: row.label("stop_name"),
        lat: isPlaced ? row.number("stop_lat", -90, 90) : NaN,
        lon: isPlaced ? row.number("stop_lon", -180, 180) : NaN,
        platform: row.label("platform_code"),
        node: row.text("asw_node_id"),
        wheelchair: ACCESS[row.option("wheelchair_boarding", ACCESS.length - 1)]!,
        children: [],
      };
      byId.set(location.id, location);
      const parentId = row.text("parent_station");
      if (parentId) links.push({ child: location, parentId, line: row.line });
    },
  };

  /** Joins children to their parents, which may come later in the file. */
  function build(): Location[] {
    for (const { child, parentId, line } of links) {
      const parent = byId.get(parentId);
      const parentKind = child.kind === "boardingArea" ? "platform" : "station";
      if (parent?.kind !== parentKind || child.kind === "station") {
        throw faultAt(table.file, line, `parent_station "${parentId}" is not its ${parentKind}`);
      }
      child.parent = parent;
      parent.children.push(child);
      if (child.wheelchair === "unknown") child.wheelchair = parent.wheelchair;
      if (Number.isNaN(child.lat)) Object.assign(child, { lat: parent.lat, lon: parent.lon });
    }
    return [...byId.values()];
  }

  return { table, byId, build };
}
