import { entryOf } from "../../transit/map-entry";
import type {
  LineIndex,
  SeatLink,
  Seconds,
  StopIndex,
  TransferRule,
  TripIndex,
} from "../../transit/timetable-data";
import type { Location } from "./locations";
import { faultAt, type Row, type Table } from "./table";

const KINDS = ["usual", "guaranteed", "minimumTime", "forbidden", "inSeat", "notInSeat"] as const;
const MAX_RULES = 1_000_000;

interface End {
  stopId: string;
  tripId: string;
  lineId: string;
}

interface FeedTransfer {
  kind: (typeof KINDS)[number];
  from: End;
  to: End;
  minimumSec: Seconds;
  fileLine: number;
}

interface Numbering {
  tripIds: string[];
  stopIndexes: Map<Location, StopIndex>;
  lineIndexes: Map<string, LineIndex>;
}

const endOf = (row: Row, side: "from" | "to"): End => ({
  stopId: row.text(`${side}_stop_id`),
  tripId: row.text(`${side}_trip_id`),
  lineId: row.text(`${side}_route_id`),
});

export function transfersReader(locations: Map<string, Location>) {
  const rows: FeedTransfer[] = [];

  const table: Table = {
    file: "transfers.txt",
    columns: ["transfer_type"],
    read(row) {
      rows.push({
        kind: KINDS[row.option("transfer_type", KINDS.length - 1)]!,
        from: endOf(row, "from"),
        to: endOf(row, "to"),
        minimumSec: row.has("min_transfer_time") ? row.integer("min_transfer_time") : 0,
        fileLine: row.line,
      });
    },
  };

  /** A rule about a stop, trip or line that has no service can never apply, so it is left out. */
  function build({ tripIds, stopIndexes, lineIndexes }: Numbering) {
    const runsById = new Map<string, TripIndex[]>();
    for (const { from, to } of rows) runsById.set(from.tripId, []).set(to.tripId, []);
    tripIds.forEach((id, trip) => runsById.get(id)?.push(trip));

    /** A station stands for all its platforms, and a repeated trip for all its runs. */
    function spellOut({ stopId, tripId, lineId }: End) {
      const location = locations.get(stopId);
      const line = lineIndexes.get(lineId);
      if (!location || (lineId && line === undefined)) return [];
      const trips = tripId ? (runsById.get(tripId) ?? []) : [undefined];
      return [location, ...location.children]
        .flatMap((platform) => stopIndexes.get(platform) ?? [])
        .flatMap((stop) => trips.map((trip) => ({ stop, trip, line })));
    }

    const transfers: TransferRule[] = [];
    const seatLinks = new Map<TripIndex, SeatLink[]>();
    for (const { kind, minimumSec, fileLine, ...ends } of rows) {
      if (kind === "usual") continue;
      if (kind === "inSeat" || kind === "notInSeat") {
        const [from, to] = [ends.from, ends.to].map(({ tripId }) => runsById.get(tripId)?.[0]);
        if (from === undefined || to === undefined) continue;
        entryOf(seatLinks, from, () => []).push({ to, allowed: kind === "inSeat" });
        continue;
      }
      for (const from of spellOut(ends.from)) {
        for (const to of spellOut(ends.to)) {
          const scope = {
            fromTrip: from.trip,
            toTrip: to.trip,
            fromLine: from.line,
            toLine: to.line,
          };
          transfers.push({ kind, from: from.stop, to: to.stop, minimumSec, ...scope });
        }
        if (transfers.length > MAX_RULES) {
          throw faultAt(table.file, fileLine, `the limit is ${MAX_RULES} transfers`);
        }
      }
    }
    return { transfers, seatLinks };
  }

  return { table, build };
}
