import { bboxAround, distanceM, WALKING_METRES_PER_SECOND, type LatLon } from "@orloj/common";
import Flatbush from "flatbush";
import { entryOf } from "../map-entry";
import type { Timetable } from "../timetable";
import type { Seconds, StopIndex, WalkTime } from "../timetable-data";

const END_WALK_M = 1000;
const CHANGE_WALK_M = 400;
/** A place further than this from every stop lies outside the network. */
const REMOTEST_STOP_M = 10_000;

/** Where a journey starts or ends. */
export interface Terminus extends LatLon {
  name: string;
  /** When it is a stop, its platforms, any of which counts as being there. */
  platforms?: StopIndex[];
}

/** The way on foot between a terminus and a stop. */
export interface Approach {
  stop: StopIndex;
  sec: Seconds;
}

export const walkingSec = (metres: number): Seconds =>
  Math.ceil(metres / WALKING_METRES_PER_SECOND);

/** Times on foot, for everyone or for those who can't take steps. No way takes Infinity. */
export class Walking {
  readonly #stops;
  readonly #stepFree;
  readonly #index;
  readonly #stationWalks = new Map<StopIndex, Map<StopIndex, WalkTime>>();

  constructor({ stops, stationWalks }: Timetable, stepFree: boolean) {
    this.#stops = stops;
    this.#stepFree = stepFree;
    this.#index = new Flatbush(stops.length);
    for (const { lat, lon } of stops) this.#index.add(lon, lat);
    this.#index.finish();
    for (const walk of stationWalks) {
      entryOf(this.#stationWalks, walk.from, () => new Map()).set(walk.to, walk);
    }
  }

  isServed(place: LatLon): boolean {
    return this.#stopsServing(place).length > 0;
  }

  approaches(terminus: Terminus, way: "fromStreet" | "toStreet"): Approach[] {
    const { platforms = [] } = terminus;
    return [...new Set([...platforms, ...this.#stopsServing(terminus)])]
      .filter((stop) => this.#isUsable(stop))
      .map((stop) => {
        const metres = platforms.includes(stop) ? 0 : distanceM(terminus, this.#stops[stop]!);
        return { stop, sec: walkingSec(metres) + this.#secOf(this.#stops[stop]![way]) };
      })
      .filter(({ sec }) => sec < Infinity);
  }

  /** The stops that one may walk to for a change, this one among them. */
  neighbours(stop: StopIndex): StopIndex[] {
    const near = this.#stopsWithin(this.#stops[stop]!, CHANGE_WALK_M);
    const inStation = this.#stationWalks.get(stop);
    return inStation ? [...new Set([...near, ...inStation.keys()])] : near;
  }

  betweenStopsSec(from: StopIndex, to: StopIndex): Seconds {
    if (!this.#isUsable(from) || !this.#isUsable(to)) return Infinity;
    if (from === to) return 0;

    const pathway = this.#stationWalks.get(from)?.get(to);
    if (pathway && this.#secOf(pathway) < Infinity) return this.#secOf(pathway);

    const here = this.#stops[from]!;
    const there = this.#stops[to]!;
    const sec = this.#secOf(here.toStreet) + walkingSec(distanceM(here, there));
    // In a station that the feed doesn't map, one flight of escalators is a fair guess.
    const staysInside = !pathway && here.stationId && here.stationId === there.stationId;
    return staysInside ? sec : sec + this.#secOf(there.fromStreet);
  }

  #stopsServing(place: LatLon): StopIndex[] {
    const near = this.#stopsWithin(place, END_WALK_M);
    if (near.length > 0) return near;
    const metresTo = (stop: StopIndex) => distanceM(place, this.#stops[stop]!);
    const remote = this.#stopsWithin(place, REMOTEST_STOP_M);
    const nearestM = Math.min(...remote.map(metresTo));
    // The nearest pole alone would serve only one direction.
    return remote.filter((stop) => metresTo(stop) <= nearestM + CHANGE_WALK_M);
  }

  #stopsWithin(place: LatLon, radiusM: number): StopIndex[] {
    const isNear = (stop: StopIndex) => distanceM(place, this.#stops[stop]!) <= radiusM;
    return this.#index.search(...bboxAround(place, radiusM), isNear);
  }

  // Prague says nothing of three quarters of its stops, so only a stated "no" rules one out.
  #isUsable(stop: StopIndex): boolean {
    return !this.#stepFree || this.#stops[stop]!.wheelchair !== "no";
  }

  #secOf({ sec, stepFreeSec }: WalkTime): Seconds {
    return Math.ceil(this.#stepFree ? stepFreeSec : sec);
  }
}
