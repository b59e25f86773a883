import { Boardings, type Boarding } from "./boardings";
import { RoundLabels } from "./round-labels";
import { NEVER, type SearchTime } from "./search-time";
import type { CallIndex, StopIndex } from "../timetable-data";
import type { Approach } from "./walking";

/** The stops that got a better time in this round, each with the vehicle that was left for it. */
class ImprovedStops {
  readonly stops;
  count = 0;
  /** By a stop's place in `stops`, as is the next. */
  readonly boardings;
  readonly exits;
  readonly #places;

  constructor(stopCount: number) {
    this.stops = new Int32Array(stopCount);
    this.boardings = new Int32Array(stopCount);
    this.exits = new Int32Array(stopCount);
    this.#places = new Int32Array(stopCount);
  }

  /** Tells whether the stop is new in this round. */
  note(stop: StopIndex, boarding: Boarding, exit: CallIndex): boolean {
    let place = this.#places[stop]!;
    const isNew = place >= this.count || this.stops[place] !== stop;
    if (isNew) {
      place = this.#places[stop] = this.count++;
      this.stops[place] = stop;
    }
    this.boardings[place] = boarding;
    this.exits[place] = exit;
    return isNew;
  }
}

/** The memory of a search. It is handed on from one search to the next, so few allocate it. */
export class Workspace {
  /** By stop: when one can step off a vehicle there. */
  readonly arrivals;
  /** By stop: when one can be ready for the next vehicle there. */
  readonly readiness;
  /** By run: the first call, counted in the search's direction, at which it has been boarded. */
  boarded = new RoundLabels(0);
  readonly boardings = new Boardings();

  readonly arrivedAt;
  readonly readyAt;
  /** By stop: the readiness before this round, from which on all has been boarded already. */
  readonly wasReady;
  /** By stop: the walk from the start and to the goal, or `NEVER`. */
  readonly startSecs;
  readonly goalSecs;
  /** The lower bounds hold for journeys that end by this time. */
  boundedUntil: SearchTime = 0;

  constructor(stopCount: number) {
    this.arrivals = new RoundLabels(stopCount);
    this.readiness = new RoundLabels(stopCount);
    this.arrivedAt = new ImprovedStops(stopCount);
    this.readyAt = new ImprovedStops(stopCount);
    this.wasReady = new Int32Array(stopCount);
    this.startSecs = new Int32Array(stopCount);
    this.goalSecs = new Int32Array(stopCount);
  }

  placeEnds(starts: Approach[], goals: Approach[]): void {
    this.boundedUntil = 0;
    this.startSecs.fill(NEVER);
    this.goalSecs.fill(NEVER);
    for (const { stop, sec } of starts) this.startSecs[stop] = sec;
    for (const { stop, sec } of goals) this.goalSecs[stop] = sec;
  }

  clearLabels(runCount: number): void {
    if (this.boarded.keyCount < runCount) this.boarded = new RoundLabels(runCount);
    for (const labels of [this.arrivals, this.readiness, this.boarded]) labels.clear();
  }
}
