import type { Seconds } from "../timetable-data";
import { aboardNode, boardingNode } from "./best-case";
import type { Graph } from "./graph";
import { HORIZON, NEVER } from "./search-time";
import type { Approach } from "./walking";

/** Few journeys stray this much further from their goal than they began, so bounds stop there. */
const DETOUR_SEC: Seconds = 300;
const NONE = 0;

/**
 * The least time in which the goal could be reached from each node of the best-case graph.
 * It is Dijkstra's algorithm with a bucket for each second, which beats a heap several times over.
 */
export class LowerBounds {
  readonly secs;
  /** The least that the whole journey could take, or `NEVER`. */
  journeySec: Seconds = NEVER;

  readonly #startSecs;
  // Each bucket is a linked list of entries, which are numbered from 1.
  readonly #buckets = new Int32Array(HORIZON);
  readonly #entryNodes;
  readonly #nextEntries;

  constructor({ firstEdges, targets }: Graph) {
    const nodeCount = firstEdges.length - 1;
    this.secs = new Int32Array(nodeCount);
    this.#startSecs = new Int32Array(nodeCount).fill(NEVER);
    this.#entryNodes = new Int32Array(targets.length + nodeCount + 1);
    this.#nextEntries = new Int32Array(this.#entryNodes.length);
  }

  measure({ firstEdges, targets, secs: edgeSecs }: Graph, starts: Approach[], goals: Approach[]) {
    const { secs } = this;
    const startSecs = this.#startSecs;
    const buckets = this.#buckets;
    const entryNodes = this.#entryNodes;
    const nextEntries = this.#nextEntries;
    let entryCount = 0;
    let lastBucket = 0;

    const reach = (node: number, sec: Seconds) => {
      if (sec >= secs[node]!) return;
      secs[node] = sec;
      entryNodes[++entryCount] = node;
      nextEntries[entryCount] = buckets[sec]!;
      buckets[sec] = entryCount;
      if (sec > lastBucket) lastBucket = sec;
    };

    secs.fill(HORIZON);
    for (const { stop, sec } of goals) reach(aboardNode(stop), sec);
    for (const { stop, sec } of starts) startSecs[boardingNode(stop)] = sec;

    let journeySec = NEVER;
    let radius = 0;
    for (; radius <= lastBucket && radius < journeySec + DETOUR_SEC; radius++) {
      for (let entry = buckets[radius]!; entry !== NONE; entry = buckets[radius]!) {
        buckets[radius] = nextEntries[entry]!;
        const node = entryNodes[entry]!;
        if (secs[node] !== radius) continue;
        journeySec = Math.min(journeySec, startSecs[node]! + radius);
        const end = firstEdges[node + 1]!;
        for (let edge = firstEdges[node]!; edge < end; edge++) {
          reach(targets[edge]!, radius + edgeSecs[edge]!);
        }
      }
    }

    if (radius <= lastBucket) {
      // Of the nodes that weren't settled, only this much is known.
      for (let node = 0; node < secs.length; node++) secs[node] = Math.min(secs[node]!, radius);
      buckets.fill(NONE, radius, lastBucket + 1);
    }
    for (const { stop } of starts) startSecs[boardingNode(stop)] = NEVER;
    this.journeySec = journeySec;
  }
}
