import { FORWARD, type Direction } from "../direction";
import type { CallIndex } from "../timetable-data";
import type { SearchTime } from "./search-time";
import type { Run } from "./traffic";

/** A vehicle that the search has got onto, linked back to how it came there. */
export interface Boarding extends Run {
  call: CallIndex;
  /** Counted in the search's direction: from here on, the run has been followed already. */
  knownFrom: number;
  before: Boarding | undefined;
  /** Where the vehicle before was left. */
  leftAt: CallIndex;
  staysAboard: boolean;
}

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

export function ridesUpTo(last: Boarding, exit: CallIndex, direction: Direction): Ride[] {
  const rides: Ride[] = [];
  let leftAt = exit;
  let ranThrough = false;
  for (let boarding: Boarding | undefined = last; boarding; boarding = boarding.before) {
    const { day, trip, call, staysAboard } = boarding;
    if (direction === FORWARD) rides.unshift({ day, trip, from: call, to: leftAt, staysAboard });
    else rides.push({ day, trip, from: leftAt, to: call, staysAboard: ranThrough });
    leftAt = boarding.leftAt;
    ranThrough = staysAboard;
  }
  return rides;
}
