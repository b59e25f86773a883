import { distanceM } from "@orloj/common";
import { entryOf } from "../../transit/map-entry";
import { roundDegrees } from "../../transit/shape";
import type { GroupIndex, Pattern, StopGroup, StopIndex } from "../../transit/timetable-data";
import type { Location } from "./locations";

const SAME_PLACE_M = 500;

const rootOf = (location: Location): Location =>
  location.parent ? rootOf(location.parent) : location;

/**
 * Prague's street stops have no station. One junction may hold two names, and one name may recur in
 * distant villages, so both must match. Without junction numbers, nearness stands in for them.
 */
function gather(served: Location[]): StopIndex[][] {
  const namesakes = new Map<string, StopIndex[][]>();
  served.forEach((location, stop) => {
    const root = rootOf(location);
    const places = entryOf(namesakes, `${location.node} ${root.name}`, () => []);
    const place = places.find(
      ([first]) => location.node !== "" || distanceM(rootOf(served[first!]!), root) <= SAME_PLACE_M,
    );
    if (place) place.push(stop);
    else places.push([stop]);
  });
  return [...namesakes.values()].flat();
}

function describe(stops: StopIndex[], served: Location[]): StopGroup {
  const members = stops.map((stop) => served[stop]!);
  const middle = (axis: "lat" | "lon") =>
    roundDegrees(members.reduce((sum, member) => sum + member[axis], 0) / members.length);
  // Favourites keep this id. Ids of passing stops carry a suffix, so the shortest lasts longest.
  const [{ id, name }] = members
    .map(rootOf)
    .sort((a, b) => a.id.length - b.id.length || (a.id < b.id ? -1 : 1)) as [Location];
  return { id, name, lat: middle("lat"), lon: middle("lon"), stops, lines: [], callCount: 0 };
}

/** `served` holds the location of each `StopIndex`. */
export function groupStops(locations: Location[], served: Location[], patterns: Pattern[]) {
  const groups = gather(served).map((stops) => describe(stops, served));
  const groupOfStop = new Array<GroupIndex>(served.length);
  groups.forEach(({ stops }, group) => stops.forEach((stop) => (groupOfStop[stop] = group)));

  for (const { stops, line, tripCount } of patterns) {
    for (const stop of stops) {
      const group = groups[groupOfStop[stop]!]!;
      group.callCount += tripCount;
      if (!group.lines.includes(line)) group.lines.push(line);
    }
  }
  for (const { lines } of groups) lines.sort((a, b) => a - b);

  const placeOf = (location: Location) =>
    location.node ? `${location.node} ${rootOf(location).name}` : rootOf(location);
  const groupOfPlace = new Map<string | Location, StopGroup>();
  served.forEach((location, stop) => {
    const group = groups[groupOfStop[stop]!]!;
    groupOfPlace.set(placeOf(location), group).set(rootOf(location), group);
  });

  const isServed = new Set(served);
  const groupsOfOtherIds = new Map<string, StopGroup>();
  for (const location of locations.filter((candidate) => !isServed.has(candidate))) {
    const { id, name, lat, lon } = rootOf(location);
    const group = groupOfPlace.get(rootOf(location)) ?? groupOfPlace.get(placeOf(location));
    const withoutService = { id, name, lat, lon, stops: [], lines: [], callCount: 0 };
    groupsOfOtherIds.set(location.id, group ?? withoutService);
  }
  return { groups, groupOfStop, groupsOfOtherIds };
}
