import { onceEach } from "../../search/once-each";
import { Boards, departureBoardsOf } from "../boards";
import { FORWARD, type Direction } from "../direction";
import type { LiveState } from "../live/live-state";
import { entryOf } from "../map-entry";
import type { ServiceDay } from "../service-day";
import type { Timetable } from "../timetable";
import { Changes } from "./changes";
import { Courses } from "./courses";
import { LiveTables } from "./live-tables";
import { LowerBounds } from "./lower-bounds";
import { onwardChanges, quickestChanges } from "./onward-changes";
import { QuickestHops } from "./quickest-hops";
import { throughTripsOn } from "./through-trips";
import { Walking } from "./walking";
import type { Workspace } from "./workspace";

function remembered<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => entryOf(made, key, () => make(key));
}

/**
 * The tables that searches need, each made when it is first asked for. Those of a service day or
 * a live state go when it goes, so no run of requests can make them pile up.
 */
export function deriveNetwork(timetable: Timetable) {
  const hops = remembered((direction: Direction) => new QuickestHops(timetable, direction));
  const courses = remembered((direction: Direction) => new Courses(timetable, direction));
  const walking = remembered((stepFree: boolean) => new Walking(timetable, stepFree));
  const changes = remembered((stepFree: boolean) => new Changes(timetable, walking(stepFree)));
  const live = onceEach((state: LiveState) => new LiveTables(timetable, state));

  const facing = remembered((direction: Direction) => ({
    boards: direction === FORWARD ? departureBoardsOf(timetable) : new Boards(timetable, direction),
    throughTripsOn: onceEach((day: ServiceDay) => throughTripsOn(timetable, day, direction)),
    graphs: remembered((stepFree: boolean) => {
      const onward = onwardChanges(changes(stepFree), direction);
      const quickest = quickestChanges(changes(stepFree), direction);
      const lowerBoundsIn = onceEach(
        (_workspace: Workspace) => new LowerBounds(hops(direction).graph, quickest),
      );
      return { onward, lowerBoundsIn };
    }),
  }));

  return { walking, changes, hops, courses, live, facing };
}
