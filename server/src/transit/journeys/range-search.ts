import type { CallIndex, Seconds, StopIndex } from "../timetable-data";
import { PATIENCE_SEC } from "./finish-line";
import type { Itinerary } from "./itinerary";
import { Rounds } from "./rounds";
import type { SearchSpace } from "./search-space";
import { HORIZON, NEVER, type SearchTime } from "./search-time";
import type { Steps } from "../steps";
import type { Run } from "./traffic";

/** By day, waiting seldom adds more than this to a journey's best case. */
const USUAL_WAITING_SEC: Seconds = 20 * 60;
/** Nearly every search in the city looks no further ahead than this. */
const USUAL_SPAN_SEC: Seconds = 3 * 3600;

interface FirstDeparture extends Run {
  stop: StopIndex;
  call: CallIndex;
  /** Another that one must set out for in the same second. */
  next: FirstDeparture | undefined;
}

interface Range {
  /** By their start. */
  itineraries: Itinerary[];
  /** The soonest that anything which starts after the range ends, or `NEVER`. */
  laterEnd: SearchTime;
}

/**
 * The journeys that start from `from` to `until` and that no other beats. One beats another when
 * it starts no sooner and ends no later, by `PATIENCE_SEC` at least if it has more transfers.
 */
export function* searchRange(
  space: SearchSpace,
  from: SearchTime,
  until: SearchTime,
): Steps<Range> {
  const { rounds, laterEnd } = yield* searchLater(space, until + 1);
  const departures = firstDepartures(space, rounds, from, until);
  const itineraries: Itinerary[] = [];

  for (let start = until; start >= from; start--) {
    let first = departures[start - from];
    if (!first) continue;
    for (; first; first = first.next) {
      const time = start + space.workspace.startSecs[first.stop]!;
      if (time < rounds.tooLateAt(first.stop)) rounds.boardFirst(first.day, first.trip, first.call);
    }
    itineraries.push(...(yield* rounds.run(start)));
  }
  return { itineraries: itineraries.reverse(), laterEnd };
}

/**
 * Sets the times to beat by what starts after the range. With nothing to beat yet, this search
 * would flood the whole region, so it is given a guess that is widened until it proves enough.
 */
function* searchLater(space: SearchSpace, start: SearchTime) {
  for (let spareSec = USUAL_WAITING_SEC + PATIENCE_SEC; ;) {
    const bestCase = bestCaseEnd(space, start, spareSec);
    const limit = Math.min(HORIZON, bestCase + spareSec);
    const rounds = new Rounds(space, limit);
    for (const { stop, sec } of space.starts) {
      space.traffic.forEachDeparture(stop, start + sec, rounds.tooLateAt(stop), (day, trip, call) =>
        rounds.boardFirst(day, trip, call),
      );
    }
    const itineraries = yield* rounds.run(start);
    const laterEnd = Math.min(NEVER, ...itineraries.map(({ end }) => end));
    if (limit === HORIZON || laterEnd + PATIENCE_SEC <= limit) return { rounds, laterEnd };
    spareSec = laterEnd === NEVER ? 2 * spareSec : laterEnd + PATIENCE_SEC - bestCase;
  }
}

/** Bounds are tighter over a few hours than over a day, so they are measured again if need be. */
function bestCaseEnd(space: SearchSpace, start: SearchTime, spareSec: Seconds): SearchTime {
  const { traffic, hops, lowerBounds, workspace, goals } = space;
  for (const until of [USUAL_SPAN_SEC, HORIZON]) {
    if (workspace.boundedUntil < until) {
      lowerBounds.measure(hops.until(until, traffic), workspace.startSecs, goals);
      workspace.boundedUntil = until;
    }
    if (start + lowerBounds.journeySec + spareSec <= until) break;
  }
  return start + lowerBounds.journeySec;
}

/** What leaves the stops around the start, listed under the second at which one must set out. */
function firstDepartures(
  { traffic, starts }: SearchSpace,
  rounds: Rounds,
  from: SearchTime,
  until: SearchTime,
): (FirstDeparture | undefined)[] {
  const bySecond = Array<FirstDeparture | undefined>(until - from + 1);
  for (const { stop, sec } of starts) {
    const tooLate = Math.min(until + 1 + sec, rounds.tooLateAt(stop));
    traffic.forEachDeparture(stop, from + sec, tooLate, (day, trip, call, time) => {
      const second = time - sec - from;
      bySecond[second] = { day, trip, stop, call, next: bySecond[second] };
    });
  }
  return bySecond;
}
