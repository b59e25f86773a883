import { FORWARD } from "../direction";
import type { CallIndex } from "../timetable-data";
import { ON_FOOT, type Boardings } from "./boardings";
import type { Finish } from "./finish-line";
import type { SearchTime } from "./search-time";
import type { Run, Traffic } from "./traffic";

/** A part of one trip, in the order of travel whichever way it was found. */
export interface Ride extends Run {
  from: CallIndex;
  to: CallIndex;
  /** It goes on from the ride before in the same vehicle. */
  staysAboard: boolean;
}

/** A journey as the search finds it. Backward, it starts at the destination. */
export interface Itinerary {
  start: SearchTime;
  end: SearchTime;
  transfers: number;
  /** None for a walk all the way. */
  rides: Ride[];
}

export function ridesUpTo(
  finish: Finish,
  boardings: Boardings,
  { days, direction }: Traffic,
): Ride[] {
  const rides: Ride[] = [];
  let leftAt = finish.exit;
  let ranThrough = false;
  for (let { boarding } = finish; boarding !== ON_FOOT; boarding = boardings.before(boarding)) {
    const day = days[boardings.dayIndex(boarding)]!;
    const trip = boardings.trip(boarding);
    const call = boardings.call(boarding);
    const staysAboard = boardings.staysAboard(boarding);
    if (direction === FORWARD) rides.unshift({ day, trip, from: call, to: leftAt, staysAboard });
    else rides.push({ day, trip, from: leftAt, to: call, staysAboard: ranThrough });
    leftAt = boardings.leftAt(boarding);
    ranThrough = staysAboard;
  }
  return rides;
}
