import { FORWARD, signed } from "../direction";
import type { CallIndex, StopIndex, TripIndex } from "../timetable-data";
import { FinishLine, type Finish } from "./finish-line";
import type { Boarding } from "./itinerary";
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
  #boardings: Boarding[] = [];

  constructor(space: SearchSpace, limit: SearchTime) {
    const { traffic, workspace } = space;
    this.#traffic = traffic;
    this.#changes = space.changes;
    this.#courses = space.courses;
    this.#onward = space.onward;
    this.#remaining = space.lowerBounds.secs;
    this.#workspace = workspace;
    this.#finishLine = new FinishLine(limit, space.tighten);
    workspace.clearLabels(traffic.days.length * traffic.timetable.trips.ids.length);
  }

  /** From when on a first vehicle that leaves the stop is of no use. */
  tooLateAt(stop: StopIndex): SearchTime {
    return this.#finishLine.toBeat[0]! - this.#remaining[boardingNode(stop)]!;
  }

  boardFirst(day: TrafficDay, trip: TripIndex, call: CallIndex): void {
    this.#enqueue(0, day, trip, call, undefined, 0);
  }

  /** Follows the first vehicles of journeys that leave at `start`, and returns any new bests. */
  *run(start: SearchTime): Steps<Finish[]> {
    for (let round = 0; this.#boardings.length > 0; round++) {
      const boardings = this.#boardings;
      this.#boardings = [];
      for (const boarding of boardings) this.#follow(boarding, round);
      this.#walkOn(round, start);
      this.#boardNext(round);
      if (boardings.length >= WORTH_A_PAUSE) yield;
    }
    return this.#finishLine.collect();
  }

  #enqueue(
    round: number,
    day: TrafficDay,
    trip: TripIndex,
    call: CallIndex,
    before: Boarding | undefined,
    leftAt: CallIndex,
  ): void {
    const knownFrom = this.#claim(round, day, trip, call);
    if (knownFrom === undefined) return;
    this.#boardings.push({ day, trip, call, knownFrom, before, leftAt, staysAboard: false });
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
    const { day, trip, knownFrom } = boarding;
    const { live, direction } = this.#traffic;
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

    for (let call = boarding.call; call !== last;) {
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
    if (knownFrom === NEVER) this.#stayAboard(boarding, terminus, round);
  }

  #stayAboard(before: Boarding, leftAt: CallIndex, round: number): void {
    const { timetable, direction } = this.#traffic;
    const { day } = before;
    for (const trip of day.throughTrips.get(before.trip) ?? []) {
      if (!this.#traffic.isUsable(day, trip)) continue;
      const call = direction === FORWARD ? 0 : timetable.patternOf(trip).stops.length - 1;
      const [first, second] = direction === FORWARD ? [before.trip, trip] : [trip, before.trip];
      if (!this.#traffic.endsInTimeFor(day, first, second)) continue;
      const knownFrom = this.#claim(round, day, trip, call);
      if (knownFrom === undefined) continue;
      this.#follow({ day, trip, call, knownFrom, before, leftAt, staysAboard: true }, round);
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
    const stop = this.#courses.stop(this.#courses.firstPoints[before.trip]! + leftAt);
    for (const { at, to, withinSec } of changes) {
      if (at !== stop) continue;
      const tooLate = this.#finishLine.toBeat[round + 1]! - this.#remaining[boardingNode(to)]!;
      const until = Math.min(time + withinSec, tooLate);
      this.#traffic.forEachDeparture(to, time, until, (day, trip, call, departure) => {
        const neededSec = this.#changes.secFor(
          this.#traffic.direction === FORWARD
            ? { from: at, fromTrip: before.trip, to, toTrip: trip }
            : { from: to, fromTrip: trip, to: at, toTrip: before.trip },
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
      this.#enqueue(round + 1, day, trip, call, readyAt.boardings[place], readyAt.exits[place]!);

    for (; place < readyAt.count; place++) {
      const stop = readyAt.stops[place]!;
      const until = Math.min(wasReady[stop]!, toBeat - this.#remaining[boardingNode(stop)]!);
      this.#traffic.forEachDeparture(stop, readiness.get(stop, round), until, board);
    }
    readyAt.count = 0;
  }
}
