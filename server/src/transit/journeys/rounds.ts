import { FORWARD, signed } from "../direction";
import type { CallIndex, StopIndex, TripIndex } from "../timetable-data";
import { ON_FOOT, type Boarding } from "./boardings";
import { FinishLine } from "./finish-line";
import { ridesUpTo, type Itinerary } from "./itinerary";
import { aboardNode, boardingNode } from "./lower-bounds";
import type { RuledChange } from "./onward-changes";
import type { SearchSpace } from "./search-space";
import { NEVER, type SearchTime } from "./search-time";
import type { Steps } from "../steps";
import { liveRowOf, type TrafficDay } from "./traffic";

/** A round with fewer vehicles than this is over in microseconds. */
const WORTH_A_PAUSE = 20;

/**
 * RAPTOR's rounds: follow the vehicles that were boarded, walk on from the stops that they reach
 * sooner than before, and board what has newly come within reach. Whatever couldn't beat the best
 * journey so far, even if it never waited again, is dropped at each step.
 *
 * Labels outlive a run, so each run must start sooner than the one before, and does only new work.
 */
export class Rounds {
  readonly #traffic;
  readonly #changes;
  readonly #courses;
  readonly #onward;
  readonly #remaining;
  readonly #workspace;
  readonly #finishLine;
  readonly #boardings;

  constructor(space: SearchSpace, limit: SearchTime) {
    const { traffic, workspace } = space;
    this.#traffic = traffic;
    this.#changes = space.changes;
    this.#courses = space.courses;
    this.#onward = space.onward;
    this.#remaining = space.lowerBounds.secs;
    this.#workspace = workspace;
    this.#boardings = workspace.boardings;
    this.#finishLine = new FinishLine(limit, space.tighten);
    workspace.clearLabels(traffic.days.length * traffic.timetable.trips.ids.length);
  }

  /** From when on a first vehicle that leaves the stop is of no use. */
  tooLateAt(stop: StopIndex): SearchTime {
    return this.#finishLine.toBeat[0]! - this.#remaining[boardingNode(stop)]!;
  }

  boardFirst(day: TrafficDay, trip: TripIndex, call: CallIndex): void {
    this.#enqueue(0, day, trip, call, ON_FOOT, 0);
  }

  /** Follows the first vehicles of journeys that leave at `start`, and returns any new bests. */
  *run(start: SearchTime): Steps<Itinerary[]> {
    const boardings = this.#boardings;
    for (let round = 0, first = 0; first < boardings.count; round++) {
      const end = boardings.count;
      for (let boarding = first; boarding < end; boarding++) {
        // Staying aboard is no change, so that trip was followed in the round before.
        if (!boardings.staysAboard(boarding)) this.#follow(boarding, round);
      }
      this.#walkOn(round, start);
      this.#boardNext(round);
      if (end - first >= WORTH_A_PAUSE) yield;
      first = end;
    }
    const itineraries = this.#finishLine.collect().map((finish) => ({
      start,
      end: finish.end,
      transfers: finish.round,
      rides: ridesUpTo(finish, boardings, this.#traffic),
    }));
    boardings.count = 0;
    return itineraries;
  }

  #enqueue(
    round: number,
    day: TrafficDay,
    trip: TripIndex,
    call: CallIndex,
    before: Boarding,
    leftAt: CallIndex,
  ): void {
    const knownFrom = this.#claim(round, day, trip, call);
    if (knownFrom === undefined) return;
    this.#boardings.add(day.index, trip, call, knownFrom, before, leftAt, false);
  }

  /** Marks the run as boarded at the call. Returns where it was before, if this is any sooner. */
  #claim(round: number, day: TrafficDay, trip: TripIndex, call: CallIndex): number | undefined {
    const { boarded } = this.#workspace;
    const progress = signed(this.#traffic.direction, call);
    const knownFrom = boarded.get(day.firstRun + trip, round);
    if (knownFrom <= progress) return undefined;
    boarded.lower(day.firstRun + trip, round, progress);
    return knownFrom;
  }

  #follow(boarding: Boarding, round: number): void {
    const { live, direction, days } = this.#traffic;
    const day = days[this.#boardings.dayIndex(boarding)]!;
    const trip = this.#boardings.trip(boarding);
    const knownFrom = this.#boardings.knownFrom(boarding);
    const courses = this.#courses;
    const { arrivals, arrivedAt, goalSecs } = this.#workspace;
    const { toBeat } = this.#finishLine;
    const remaining = this.#remaining;

    const isForward = direction === FORWARD;
    const delays = isForward ? live.arrivalDelays : live.departureDelays;
    const liveRow = liveRowOf(day, trip);
    const firstPoint = courses.firstPoints[trip]!;
    const start = day.shiftSec + courses.starts[trip]!;
    const terminus = isForward ? courses.lastCalls[trip]! : 0;
    const last = knownFrom === NEVER ? terminus : Math.abs(knownFrom);

    for (let call = this.#boardings.call(boarding); call !== last;) {
      call += direction;
      const point = firstPoint + call;
      const stop = courses.stop(point);
      const time = signed(direction, start + courses.afterSec(point) + delays[liveRow + call]!);
      const bestCase = time + remaining[aboardNode(stop)]!;
      if (bestCase >= toBeat[round]!) return;
      if (!courses.letsOff(point) || live.skipped[liveRow + call]) continue;

      const end = time + goalSecs[stop]!;
      if (end < toBeat[round]!) this.#finishLine.cross({ end, round, boarding, exit: call });
      if (bestCase >= toBeat[round + 1]!) continue;

      if (time < arrivals.get(stop, round)) {
        arrivals.lower(stop, round, time);
        arrivedAt.note(stop, boarding, call);
      }
      const ruledAtStop = this.#onward.ruledByStop[stop];
      if (!ruledAtStop) continue;
      this.#changeByRule(this.#onward.ruledByTrip.get(trip) ?? [], boarding, call, time, round);
      this.#changeByRule(ruledAtStop, boarding, call, time, round);
    }
    if (knownFrom === NEVER) this.#stayAboard(boarding, day, terminus, round);
  }

  #stayAboard(before: Boarding, day: TrafficDay, leftAt: CallIndex, round: number): void {
    const { timetable, direction } = this.#traffic;
    const ended = this.#boardings.trip(before);
    for (const trip of day.throughTrips.get(ended) ?? []) {
      if (!this.#traffic.isUsable(day, trip)) continue;
      const call = direction === FORWARD ? 0 : timetable.patternOf(trip).stops.length - 1;
      const [first, second] = direction === FORWARD ? [ended, trip] : [trip, ended];
      if (!this.#traffic.endsInTimeFor(day, first, second)) continue;
      const knownFrom = this.#claim(round, day, trip, call);
      if (knownFrom === undefined) continue;
      const boarding = this.#boardings.add(day.index, trip, call, knownFrom, before, leftAt, true);
      this.#follow(boarding, round);
    }
  }

  /** These depend on both trips, so they are tried whether or not the stop was reached sooner. */
  #changeByRule(
    changes: RuledChange[],
    before: Boarding,
    leftAt: CallIndex,
    time: SearchTime,
    round: number,
  ): void {
    const left = this.#boardings.trip(before);
    const stop = this.#courses.stop(this.#courses.firstPoints[left]! + leftAt);
    for (const { at, to, withinSec } of changes) {
      if (at !== stop) continue;
      const tooLate = this.#finishLine.toBeat[round + 1]! - this.#remaining[boardingNode(to)]!;
      const until = Math.min(time + withinSec, tooLate);
      this.#traffic.forEachDeparture(to, time, until, (day, trip, call, departure) => {
        const neededSec = this.#changes.secFor(
          this.#traffic.direction === FORWARD
            ? { from: at, fromTrip: left, to, toTrip: trip }
            : { from: to, fromTrip: trip, to: at, toTrip: left },
        );
        if (time + neededSec <= departure)
          this.#enqueue(round + 1, day, trip, call, before, leftAt);
      });
    }
  }

  #walkOn(round: number, start: SearchTime): void {
    const { arrivals, arrivedAt, readiness, readyAt, wasReady, startSecs } = this.#workspace;
    const { firstEdges, targets, secs } = this.#onward.common;
    const toBeat = this.#finishLine.toBeat[round + 1]!;
    const remaining = this.#remaining;

    for (let place = 0; place < arrivedAt.count; place++) {
      const from = arrivedAt.stops[place]!;
      const arrival = arrivals.get(from, round);
      const end = firstEdges[from + 1]!;
      for (let edge = firstEdges[from]!; edge < end; edge++) {
        const stop = targets[edge]!;
        const ready = arrival + secs[edge]!;
        if (ready + remaining[boardingNode(stop)]! >= toBeat) continue;
        const readyBefore = Math.min(readiness.get(stop, round), start + startSecs[stop]!);
        if (ready >= readyBefore) continue;
        readiness.lower(stop, round, ready);
        const isNew = readyAt.note(stop, arrivedAt.boardings[place]!, arrivedAt.exits[place]!);
        if (isNew) wasReady[stop] = readyBefore;
      }
    }
    arrivedAt.count = 0;
  }

  #boardNext(round: number): void {
    const { readiness, readyAt, wasReady } = this.#workspace;
    const toBeat = this.#finishLine.toBeat[round + 1]!;
    let place = 0;
    const board = (day: TrafficDay, trip: TripIndex, call: CallIndex) =>
      this.#enqueue(round + 1, day, trip, call, readyAt.boardings[place]!, readyAt.exits[place]!);

    for (; place < readyAt.count; place++) {
      const stop = readyAt.stops[place]!;
      const until = Math.min(wasReady[stop]!, toBeat - this.#remaining[boardingNode(stop)]!);
      this.#traffic.forEachDeparture(stop, readiness.get(stop, round), until, board);
    }
    readyAt.count = 0;
  }
}
