import { OperatorError } from "../../error/operator.error";
import type { Stop, TimetableData, WalkTime } from "../../transit/timetable-data";
import { calendarReader } from "./calendar";
import { linesReader } from "./lines";
import { locationsReader } from "./locations";
import { pathwaysReader } from "./pathways";
import { buildPatterns } from "./patterns";
import { shapesReader } from "./shapes";
import { groupStops } from "./stop-groups";
import { stopTimesReader } from "./stop-times";
import type { Table } from "./table";
import { transfersReader } from "./transfers";
import { tripsReader } from "./trips";

const AT_THE_KERB: WalkTime = { sec: 0, stepFreeSec: 0 };
const UNDERGROUND: WalkTime = { sec: 120, stepFreeSec: 120 };

/** Give each table its rows, in the order of the tables, then build. */
export function timetableBuilder(): { tables: Table[]; build: () => TimetableData } {
  const calendar = calendarReader();
  const routes = linesReader();
  const places = locationsReader();
  const feedTrips = tripsReader(routes.byId, calendar.serviceIndexes);
  const stopTimes = stopTimesReader(feedTrips.byId, places.byId);
  const shapes = shapesReader();
  const pathways = pathwaysReader(places.byId);
  const transfers = transfersReader(places.byId);

  function build(): TimetableData {
    const locations = places.build();
    const lines = routes.sorted();
    const lineIndexes = new Map(lines.map(({ id }, line) => [id, line]));
    const { patterns, trips, stopIndexes } = buildPatterns({
      trips: [...feedTrips.byId.values()],
      lineIndexes,
      callsOf: (trip) => stopTimes.callsOf(trip, locations),
      shapeOf: shapes.shapeOf,
    });
    if (patterns.length === 0) throw new OperatorError("No trip in trips.txt carries passengers");

    const served = [...stopIndexes.keys()];
    const { groups, groupOfStop, groupsOfOtherIds } = groupStops(locations, served, patterns);
    const { fromStreet, toStreet, stationWalks } = pathways.build(stopIndexes);
    const metroStops = new Set(
      patterns.flatMap(({ line, stops }) => (lines[line]!.mode === "metro" ? [...stops] : [])),
    );
    const stops = served.map((location, stop): Stop => {
      const usualWalk = metroStops.has(stop) ? UNDERGROUND : AT_THE_KERB;
      return {
        id: location.id,
        name: location.name,
        lat: location.lat,
        lon: location.lon,
        platform: location.platform || undefined,
        group: groupOfStop[stop]!,
        stationId: location.parent?.id,
        wheelchair: location.wheelchair,
        fromStreet: fromStreet.get(location) ?? usualWalk,
        toStreet: toStreet.get(location) ?? usualWalk,
      };
    });

    return {
      ...calendar.build(),
      ...transfers.build({ tripIds: trips.ids, stopIndexes, lineIndexes }),
      lines,
      stops,
      groups,
      groupsOfOtherIds,
      patterns,
      trips,
      stationWalks,
    };
  }

  // The two huge files come last, so that a fault in a small one is reported at once.
  const tables = [
    ...calendar.tables,
    routes.table,
    places.table,
    pathways.table,
    transfers.table,
    ...feedTrips.tables,
    stopTimes.table,
    shapes.table,
  ];
  return { tables, build };
}
