import type { Line } from "@orloj/common";
import {
  OFF_ROUTE,
  TAKES_NO_WHEELCHAIRS,
  TAKES_WHEELCHAIRS,
  type ServiceTime,
} from "../../transit/timetable-data";
import type { Table } from "./table";

const MAX_RUNS = 1_000_000;
const WHEELCHAIR_FLAGS = [0, TAKES_WHEELCHAIRS, TAKES_NO_WHEELCHAIRS];

/** A row of trips.txt. */
export interface FeedTrip {
  id: string;
  /** Its place among the rows. */
  index: number;
  fileLine: number;
  line: Line;
  service: number;
  direction: number;
  headsign: string;
  blockId: string;
  shapeId: string;
  flags: number;
  /** When each run sets out, for a trip that frequencies.txt repeats. */
  starts?: ServiceTime[];
}

export function tripsReader(lines: Map<string, Line>, services: Map<string, number>) {
  const byId = new Map<string, FeedTrip>();
  let runCount = 0;

  const tables: Table[] = [
    {
      file: "trips.txt",
      required: true,
      columns: ["route_id", "service_id", "trip_id"],
      read(row) {
        const id = row.newId("trip_id", byId);
        byId.set(id, {
          id,
          index: byId.size,
          fileLine: row.line,
          line: row.reference("route_id", lines, "routes.txt"),
          service: row.reference("service_id", services, "calendar.txt or calendar_dates.txt"),
          direction: row.option("direction_id", 1),
          headsign: row.label("trip_headsign"),
          blockId: row.text("block_id"),
          shapeId: row.text("shape_id"),
          flags:
            WHEELCHAIR_FLAGS[row.option("wheelchair_accessible", 2)]! |
            (row.text("exceptional") === "1" ? OFF_ROUTE : 0),
        });
      },
    },
    {
      file: "frequencies.txt",
      columns: ["trip_id", "start_time", "end_time", "headway_secs"],
      read(row) {
        const starts = (row.reference("trip_id", byId, "trips.txt").starts ??= []);
        const headway = row.integer("headway_secs", 1);
        const end = row.time("end_time");
        for (let start = row.time("start_time"); start < end; start += headway) {
          if (++runCount > MAX_RUNS) throw row.fault(`the limit is ${MAX_RUNS} runs`);
          starts.push(start);
        }
      },
    },
  ];
  return { tables, byId };
}
