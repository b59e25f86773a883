import type { Timetable } from "../timetable";
import type { JourneyRequest } from "./planner";

const JOURNEYS = 20;

type Ends = Pick<JourneyRequest, "origin" | "destination">;

/** Journeys from all over a timetable. Going by its trips favours busy places, as passengers do. */
export function rehearsalsOn(timetable: Timetable): Ends[] {
  const tripCount = timetable.trips.ids.length;
  const places = [];
  for (let trip = 0; trip < tripCount; trip += Math.ceil(tripCount / JOURNEYS))
    places.push(timetable.stops[timetable.patternOf(trip).stops[0]!]!);
  return places.map((origin, index, all) => ({ origin, destination: all.at(index - 1)! }));
}
