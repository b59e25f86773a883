import type { LineDirection, LineStop } from "@orloj/common";
import { entryOf } from "./map-entry";
import type { ServiceDay } from "./service-day";
import { pathBetween } from "./shape";
import type { Timetable } from "./timetable";
import { OFF_ROUTE, ON_REQUEST, type LineIndex, type TripIndex } from "./timetable-data";

// Many trips turn back early, so a longer route stands for the line if it is at least this common.
const MIN_SHARE_OF_COMMONEST = 0.25;

/** A trip from the middle of the day on the route that best stands for all the given trips. */
function typicalTrip(timetable: Timetable, trips: TripIndex[]): TripIndex {
  const routeOfPattern = new Map<unknown, string>();
  const byRoute = new Map<string, TripIndex[]>();
  for (const trip of trips) {
    const pattern = timetable.patternOf(trip);
    const groups = () => pattern.stops.map((stop) => timetable.stops[stop]!.group).join();
    entryOf(byRoute, entryOf(routeOfPattern, pattern, groups), () => []).push(trip);
  }

  const routes = [...byRoute.values()].sort((a, b) => b.length - a.length);
  const callCount = ([trip]: TripIndex[]) => timetable.patternOf(trip!).stops.length;
  const [chosen] = routes
    .filter((route) => route.length >= routes[0]!.length * MIN_SHARE_OF_COMMONEST)
    .sort((a, b) => callCount(b) - callCount(a)) as [TripIndex[]];
  chosen.sort((a, b) => timetable.departure(a, 0) - timetable.departure(b, 0));
  return chosen[chosen.length >> 1]!;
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

/** The line as it runs on the day, diversions included, or as it usually does if it rests then. */
export function lineDirections(
  timetable: Timetable,
  line: LineIndex,
  day: ServiceDay,
): LineDirection[] {
  const byDirection: TripIndex[][] = [[], []];
  for (const pattern of timetable.patterns) {
    if (pattern.line !== line) continue;
    const { direction, firstTrip, tripCount } = pattern;
    for (let place = 0; place < tripCount; place++) byDirection[direction]!.push(firstTrip + place);
  }
  return byDirection
    .filter((trips) => trips.length > 0)
    .map((trips) => preferring(trips, (trip) => !(timetable.trips.flags[trip]! & OFF_ROUTE)))
    .map((trips) => preferring(trips, (trip) => timetable.runs(trip, day)))
    .map((trips) => describe(timetable, typicalTrip(timetable, trips)));
}
