import type { Seconds, StopIndex } from "../timetable-data";
import type { Graph } from "./graph";
import { HORIZON, NEVER } from "./search-time";
import type { Approach } from "./walking";

/** Few journeys stray this much further from their goal than they began, so bounds stop there. */
const DETOUR_SEC: Seconds = 300;
const NONE = 0;

// A stop has two nodes: one for those who ride in, and one for those who are about to ride out.
const ABOARD = 0;
const BOARDING = 1;
export const aboardNode = (stop: StopIndex): number => (stop << 1) | ABOARD;
export const boardingNode = (stop: StopIndex): number => (stop << 1) | BOARDING;

/**
 * The least time in which the goal could be reached from each node if nobody ever waited.
 * It is Dijkstra's algorithm with a bucket for each second, which beats a heap several times over.
 */
export class LowerBounds {
  readonly secs;
  /** The least that the whole journey could take, or `NEVER`. */
  journeySec: Seconds = NEVER;

  readonly #changes;
  // Each bucket is a linked list of entries, which are numbered from 1.
  readonly #buckets = new Int32Array(HORIZON);
  readonly #entryNodes;
  readonly #nextEntries;
  #entryCount = 0;
  #lastBucket = 0;

  /** The edges of both graphs point against the search, as distances spread from its goal. */
  constructor(hops: Graph, changes: Graph) {
    this.#changes = changes;
    this.secs = new Int32Array(2 * hops.firstEdges.length);
    this.#entryNodes = new Int32Array(
      this.secs.length + hops.targets.length + changes.targets.length,
    );
    this.#nextEntries = new Int32Array(this.#entryNodes.length);
  }

  /** `startSecs` is by stop. */
  measure(hops: Graph, startSecs: Int32Array, goals: Approach[]): void {
    const { secs } = this;
    const buckets = this.#buckets;
    this.#entryCount = this.#lastBucket = 0;
    secs.fill(HORIZON);
    for (const { stop, sec } of goals) this.#reach(aboardNode(stop), sec);

    let journeySec = NEVER;
    let radius = 0;
    for (; radius <= this.#lastBucket && radius < journeySec + DETOUR_SEC; radius++) {
      for (let entry = buckets[radius]!; entry !== NONE; entry = buckets[radius]!) {
        buckets[radius] = this.#nextEntries[entry]!;
        const node = this.#entryNodes[entry]!;
        if (secs[node] !== radius) continue;
        const stop = node >> 1;
        if (node === aboardNode(stop)) this.#spread(hops, stop, radius, BOARDING);
        else {
          journeySec = Math.min(journeySec, startSecs[stop]! + radius);
          // Whoever is aboard already needs no time to change.
          this.#reach(aboardNode(stop), radius);
          this.#spread(this.#changes, stop, radius, ABOARD);
        }
      }
    }

    if (radius <= this.#lastBucket) {
      // Of the nodes that weren't settled, only this much is known.
      for (let node = 0; node < secs.length; node++) secs[node] = Math.min(secs[node]!, radius);
      buckets.fill(NONE, radius, this.#lastBucket + 1);
    }
    this.journeySec = journeySec;
  }

  #spread({ firstEdges, targets, secs }: Graph, from: StopIndex, sec: Seconds, kind: number): void {
    const end = firstEdges[from + 1]!;
    for (let edge = firstEdges[from]!; edge < end; edge++) {
      this.#reach((targets[edge]! << 1) | kind, sec + secs[edge]!);
    }
  }

  #reach(node: number, sec: Seconds): void {
    if (sec >= this.secs[node]!) return;
    this.secs[node] = sec;
    const entry = ++this.#entryCount;
    this.#entryNodes[entry] = node;
    this.#nextEntries[entry] = this.#buckets[sec]!;
    this.#buckets[sec] = entry;
    if (sec > this.#lastBucket) this.#lastBucket = sec;
  }
}
