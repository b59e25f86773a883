import type { Seconds } from "../timetable-data";
import type { Itinerary } from "./itinerary";
import { durationOf, findPointless } from "./pointless";
import { searchRange } from "./range-search";
import type { SearchSpace } from "./search-space";
import { HORIZON, NEVER } from "./search-time";
import type { Steps } from "../steps";
import type { Traffic } from "./traffic";

const LONGEST_WALK_SEC: Seconds = 50 * 60;
/** Nobody who can be there this soon on foot wants to hear of a ride hours away. */
const SHORT_WALK_SEC: Seconds = 20 * 60;
const LONG_WAIT_SEC: Seconds = 40 * 60;

export interface Breadth {
  /** All that is worth taking and starts within this time is listed. */
  windowSec: Seconds;
  /** The search looks further until it has this many. */
  atLeast: number;
}

/** The itineraries to offer, by their start. The one that ends soonest is always among them. */
export function* shortlist(
  space: SearchSpace,
  walkSec: Seconds,
  { windowSec, atLeast }: Breadth,
): Steps<Itinerary[]> {
  const onFootSec = walkSec <= LONGEST_WALK_SEC ? walkSec : Infinity;
  const walk: Itinerary = { start: 0, end: walkSec, transfers: 0, rides: [] };
  const found: Itinerary[] = [];

  for (let from = 0, until = windowSec; ; from = until + 1, until = Math.min(HORIZON, 2 * until)) {
    const { itineraries, laterEnd } = yield* searchRange(space, from, until);
    found.push(...itineraries.filter((itinerary) => durationOf(itinerary) < onFootSec));

    const soonestEnd = Math.min(onFootSec, laterEnd, ...found.map(({ end }) => end));
    const candidates = soonestEnd === onFootSec ? [walk, ...found] : found;
    const soonest = candidates.find(({ end }) => end === soonestEnd);
    const pointless = findPointless(found, space.traffic);
    const sensible = candidates.filter((one) => one === soonest || !pointless.has(one));

    const lastStart = Math.max(
      windowSec,
      soonest?.start ?? NEVER,
      sensible[atLeast - 1]?.start ?? NEVER,
    );
    const offered = sensible.filter(({ start }) => start <= lastStart);
    // A long wait on the way hints that setting out much later does nearly as well.
    const isSettled = (one: Itinerary) =>
      one.end <= until || longestWait(space.traffic, one) <= LONG_WAIT_SEC;
    const isEnough = lastStart <= until && offered.every(isSettled);
    const isShortWalk = soonest === walk && walkSec <= SHORT_WALK_SEC;
    if (isEnough || isShortWalk || laterEnd === NEVER) return offered;
  }
}

function longestWait(traffic: Traffic, { rides }: Itinerary): Seconds {
  const waits = rides.slice(1).map((ride, index) => {
    const before = rides[index]!;
    return traffic.departure(ride, ride.from) - traffic.arrival(before, before.to);
  });
  return Math.max(0, ...waits);
}
