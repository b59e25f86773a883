import { distanceM, type LatLon, type Place } from "@orloj/common";

const POINTS_FOR_DISTRICT = 4;
const SAME_PLACE_M = 120;
const SAME_STATION_M = 600;
const STATION_KINDS = new Set(["stop", "station", "halt", "bus_station", "ferry_terminal"]);

interface Wanted {
  near: LatLon;
  limit: number;
  /** In lower case. */
  district?: string;
}

interface Scored {
  place: Place;
  score: number;
}

const bestFirst = (a: Scored, b: Scored): number => b.score - a.score;

/** The first kilometres tell two branches apart; beyond the city, villages must keep falling. */
const remotenessAt = (km: number): number => 0.8 * Math.log1p(km / 2) + 0.04 * km;

/** Keeps the best few of the places offered to it, and of two that are one place, the better. */
export class Ranking {
  readonly #wanted;
  #best: Scored[] = [];

  constructor(wanted: Wanted) {
    this.#wanted = wanted;
  }

  get places(): Place[] {
    return this.#best.map(({ place }) => place);
  }

  /** Whether a place with these points could get in, if it were right here. */
  couldTake(points: number, district?: string | null): boolean {
    return points + this.#districtPoints(district) > this.#scoreToBeat;
  }

  offer(place: Place, points: number): void {
    if (!this.couldTake(points, place.district)) return;
    const remoteness = remotenessAt(distanceM(this.#wanted.near, place) / 1000);
    const score = points + this.#districtPoints(place.district) - remoteness;
    if (score <= this.#scoreToBeat) return;

    const twins = this.#best.filter((kept) => areOnePlace(kept.place, place));
    const alike = [...twins, { place, score }].sort(bestFirst);
    const best = alike[0]!;
    // A stop stands for its station, because a journey can end at any of its platforms.
    const merged = { ...(alike.find((twin) => twin.place.stopId) ?? best), score: best.score };
    this.#best = [...this.#best.filter((kept) => !twins.includes(kept)), merged]
      .sort(bestFirst)
      .slice(0, this.#wanted.limit);
  }

  get #scoreToBeat(): number {
    return this.#best[this.#wanted.limit - 1]?.score ?? -Infinity;
  }

  #districtPoints(district?: string | null): number {
    const wanted = this.#wanted.district;
    return wanted && wanted === district?.toLowerCase() ? POINTS_FOR_DISTRICT : 0;
  }
}

function areOnePlace(a: Place, b: Place): boolean {
  if (a === b) return true;
  if ((a.zone ?? b.zone) || a.name.toLowerCase() !== b.name.toLowerCase()) return false;
  if (STATION_KINDS.has(a.kind) !== STATION_KINDS.has(b.kind)) return false;
  return distanceM(a, b) < (STATION_KINDS.has(a.kind) ? SAME_STATION_M : SAME_PLACE_M);
}
