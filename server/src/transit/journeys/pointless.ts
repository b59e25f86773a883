import type { Seconds } from "../timetable-data";
import type { Itinerary } from "./itinerary";
import type { Traffic } from "./traffic";

/** What each further change must save, in leaving later, arriving sooner and walking less. */
const LEAST_WORTH_OF_CHANGE_SEC: Seconds = 3 * 60;
/** What saving a change may cost, in a longer journey and more walking together. */
const MOST_WORTH_OF_CHANGE_SEC: Seconds = 25 * 60;
/** Arriving sooner may make a journey longer by this, and by twice the time gained. */
const MOST_DRAGGING_SEC: Seconds = 40 * 60;

export const durationOf = ({ start, end }: Itinerary): Seconds => end - start;

/** Those that are best by some measure, yet that nobody would take who saw the rest. */
export function findPointless(itineraries: Itinerary[], traffic: Traffic): Set<Itinerary> {
  const walkedSecs = itineraries.map((itinerary) => walkedAtEnds(itinerary, traffic));
  return new Set(
    itineraries.filter((one, index) =>
      itineraries.some((other, otherIndex) =>
        isPointlessBeside(one, other, walkedSecs[index]! - walkedSecs[otherIndex]!),
      ),
    ),
  );
}

function isPointlessBeside(one: Itinerary, other: Itinerary, moreWalkingSec: Seconds): boolean {
  const soonerSec = Math.max(0, other.end - one.end);
  const laterSec = Math.max(0, one.start - other.start);
  const moreChanges = one.transfers - other.transfers;
  const savedSec = soonerSec + laterSec + Math.max(0, -moreWalkingSec);
  if (savedSec < moreChanges * LEAST_WORTH_OF_CHANGE_SEC) return true;
  if (laterSec > 0) return false;

  const longerSec = durationOf(one) - durationOf(other);
  if (soonerSec > 0 || moreChanges >= 0) return longerSec > MOST_DRAGGING_SEC + 2 * soonerSec;
  return longerSec + moreWalkingSec > -moreChanges * MOST_WORTH_OF_CHANGE_SEC;
}

function walkedAtEnds(itinerary: Itinerary, traffic: Traffic): Seconds {
  const [first, last] = [itinerary.rides[0]!, itinerary.rides.at(-1)!];
  return (
    durationOf(itinerary) - traffic.arrival(last, last.to) + traffic.departure(first, first.from)
  );
}
