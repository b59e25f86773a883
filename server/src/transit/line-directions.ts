import type { LineDirection, LineStop } from "@orloj/common";
import { onceEach } from "../search/once-each";
import { entryOf } from "./map-entry";
import type { ServiceDay } from "./service-day";
import { pathBetween } from "./shape";
import type { Timetable } from "./timetable";
import {
  OFF_ROUTE,
  ON_REQUEST,
  type GroupIndex,
  type LineIndex,
  type Pattern,
  type TripIndex,
} from "./timetable-data";

// Many trips turn back early. A stop belongs to the line if at least this share of them calls there.
const REGULAR_SHARE = 0.15;

/** A trip from the middle of the day that serves the most regular stops and the fewest others. */
function typicalTrip(timetable: Timetable, trips: TripIndex[]): TripIndex {
  const byPattern = new Map<Pattern, TripIndex[]>();
  for (const trip of trips) entryOf(byPattern, timetable.patternOf(trip), () => []).push(trip);
  const routes = [...byPattern].map(([{ stops }, runs]) => ({
    runs,
    groups: [...new Set(stops.map((stop) => timetable.stops[stop]!.group))],
  }));

  const visits = new Map<GroupIndex, number>();
  for (const { runs, groups } of routes) {
    for (const group of groups) visits.set(group, (visits.get(group) ?? 0) + runs.length);
  }
  const fit = (groups: GroupIndex[]) =>
    groups.reduce((sum, group) => sum + visits.get(group)! / trips.length - REGULAR_SHARE, 0);
  routes.sort((a, b) => fit(b.groups) - fit(a.groups) || b.runs.length - a.runs.length);
  const { runs } = routes[0]!;
  return runs[runs.length >> 1]!;
}

function describe(timetable: Timetable, trip: TripIndex): LineDirection {
  const { line, stops, rules, headsigns, shape } = timetable.patternOf(trip);
  const start = timetable.departure(trip, 0);
  return {
    headsign: headsigns.at(-2)!,
    shape: pathBetween(shape, 0, stops.length - 1),
    stops: Array.from(stops, (index, call): LineStop => {
      const { id, name, lat, lon, platform, wheelchair, group } = timetable.stops[index]!;
      return {
        stopId: id,
        name,
        lat,
        lon,
        platform,
        onRequest: (rules[call]! & ON_REQUEST) > 0,
        stepFree: wheelchair === "yes",
        minutes: Math.max(0, Math.round((timetable.arrival(trip, call) - start) / 60)),
        metro: timetable.groups[group]!.lines.filter(
          (other) => other !== line && timetable.lines[other]!.mode === "metro",
        ).map((other) => timetable.lineMarks[other]!),
      };
    }),
  };
}

function preferring<Item>(items: Item[], isPreferred: (item: Item) => boolean): Item[] {
  const preferred = items.filter(isPreferred);
  return preferred.length > 0 ? preferred : items;
}

const patternsByLine = onceEach(({ lines, patterns }: Timetable) => {
  const byLine = lines.map((): Pattern[] => []);
  for (const pattern of patterns) byLine[pattern.line]!.push(pattern);
  return byLine;
});

/** The line as it runs on the day, diversions included, or as it usually does if it rests then. */
export function lineDirections(
  timetable: Timetable,
  line: LineIndex,
  day: ServiceDay,
): LineDirection[] {
  const byDirection: TripIndex[][] = [[], []];
  for (const { direction, firstTrip, tripCount } of patternsByLine(timetable)[line]!) {
    for (let place = 0; place < tripCount; place++) byDirection[direction]!.push(firstTrip + place);
  }
  return byDirection
    .filter((trips) => trips.length > 0)
    .map((trips) => preferring(trips, (trip) => !(timetable.trips.flags[trip]! & OFF_ROUTE)))
    .map((trips) => preferring(trips, (trip) => timetable.runs(trip, day)))
    .map((trips) => describe(timetable, typicalTrip(timetable, trips)));
}
