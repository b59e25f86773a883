import { distanceM, SECOND_MS, type Journey, type LatLon } from "@orloj/common";
import { BACKWARD, FORWARD, type Direction } from "../direction";
import type { LiveState } from "../live/live-state";
import type { Timetable } from "../timetable";
import { easeChanges } from "./ease-changes";
import { JourneyWriter } from "./journey-writer";
import { deriveNetwork } from "./network";
import { byPossibleEnds } from "./possible-ends";
import type { SearchSpace } from "./search-space";
import { HORIZON } from "./search-time";
import { shortlist, type Breadth } from "./shortlist";
import type { Steps } from "../steps";
import { Traffic } from "./traffic";
import { walkingSec, type Terminus } from "./walking";
import { Workspace } from "./workspace";

const USUAL_BREADTH: Breadth = { windowSec: 3600, atLeast: 3 };
const BOARDS_PER_STEP = 200;

export interface JourneyRequest {
  origin: Terminus;
  destination: Terminus;
  /** When to leave or, with `arriveBy`, when to be there. */
  atMs: number;
  arriveBy?: boolean;
  stepFree?: boolean;
  live: LiveState;
}

const directionOf = ({ arriveBy }: JourneyRequest): Direction => (arriveBy ? BACKWARD : FORWARD);

/** Plans door-to-door journeys over one timetable, which must have stops. */
export class Planner {
  readonly #network;
  readonly #idleWorkspaces: Workspace[] = [];
  readonly #preparation = this.#prepare();

  constructor(readonly timetable: Timetable) {
    this.#network = deriveNetwork(timetable);
  }

  /** The journeys worth taking, by departure. */
  *plan(request: JourneyRequest, breadth = USUAL_BREADTH): Steps<Journey[]> {
    const { origin, destination, arriveBy, stepFree = false } = request;
    yield* this.#makeTables(directionOf(request), stepFree);
    yield void this.#network.live(request.live);
    const workspace = this.#idleWorkspaces.pop() ?? new Workspace(this.timetable.stops.length);
    const space = this.searchSpace(request, workspace);
    const itineraries = yield* shortlist(
      space,
      walkingSec(distanceM(origin, destination)),
      breadth,
    );
    this.#idleWorkspaces.push(workspace);
    if (arriveBy) itineraries.sort((a, b) => b.end - a.end || b.start - a.start);

    const writer = new JourneyWriter(space, origin, destination);
    return itineraries.map((one) => writer.write({ ...one, rides: easeChanges(one.rides, space) }));
  }

  /** It holds until the next one is made in the same workspace. */
  searchSpace(request: JourneyRequest, workspace: Workspace): SearchSpace {
    const { origin, destination, arriveBy = false, stepFree = false } = request;
    const { timetable } = this;
    const direction = directionOf(request);
    const atMs = (arriveBy ? Math.floor : Math.ceil)(request.atMs / SECOND_MS) * SECOND_MS;
    const walking = this.#network.walking(stepFree);
    const live = this.#network.live(request.live);
    const { onward, lowerBoundsIn } = this.#network.facing(direction).graphs(stepFree);
    const trafficFrom = (atMs: number, direction: Direction) => {
      const { boards, throughTripsOn } = this.#network.facing(direction);
      return new Traffic({ timetable, boards, live, throughTripsOn, direction, stepFree, atMs });
    };
    const horizonMs = atMs + direction * HORIZON * SECOND_MS;

    const entries = walking.approaches(origin, "fromStreet");
    const exits = walking.approaches(destination, "toStreet");
    const [starts, goals] = arriveBy ? [exits, entries] : [entries, exits];
    workspace.placeEnds(starts, goals);

    return {
      traffic: trafficFrom(atMs, direction),
      walking,
      changes: this.#network.changes(stepFree),
      courses: this.#network.courses(direction),
      onward,
      starts,
      goals,
      hops: this.#network.hops(direction),
      lowerBounds: lowerBoundsIn(workspace),
      tighten: byPossibleEnds(goals, () => trafficFrom(horizonMs, arriveBy ? FORWARD : BACKWARD)),
      workspace,
    };
  }

  serves(place: LatLon): boolean {
    return this.#network.walking(false).isServed(place);
  }

  /** Takes a short step in making the commonest search's tables, and tells whether more remain. */
  prepareFurther(): boolean {
    return !this.#preparation.next().done;
  }

  *#prepare(): Steps<void> {
    yield* this.#makeTables(FORWARD, false);
    const { boards } = this.#network.facing(FORWARD);
    for (let stop = 0; stop < this.timetable.stops.length; stop++) {
      boards.prepare(stop);
      if (stop % BOARDS_PER_STEP === 0) yield;
    }
  }

  /** Each is made only once, but then takes long enough for others to want a turn. */
  *#makeTables(direction: Direction, stepFree: boolean): Steps<void> {
    const { walking, changes, hops, courses, facing } = this.#network;
    yield void walking(stepFree);
    yield void changes(stepFree);
    yield void hops(direction);
    yield void courses(direction);
    yield void facing(direction).graphs(stepFree);
  }
}
