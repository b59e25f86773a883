import type { Seconds } from "../timetable-data";

export type AddEdge = (from: number, to: number, sec: Seconds) => void;

/** The edges of node `n` are numbered from `firstEdges[n]` up to `firstEdges[n + 1]`. */
export interface Graph {
  firstEdges: Int32Array;
  targets: Int32Array;
  secs: Int32Array;
}

/** Calls `listEdges` twice, to count the edges and then to place them. */
export function buildGraph(nodeCount: number, listEdges: (add: AddEdge) => void): Graph {
  const firstEdges = new Int32Array(nodeCount + 1);
  listEdges((from) => firstEdges[from + 1]!++);
  for (let node = 0; node < nodeCount; node++) firstEdges[node + 1]! += firstEdges[node]!;

  const targets = new Int32Array(firstEdges[nodeCount]!);
  const secs = new Int32Array(targets.length);
  const freeEdges = firstEdges.slice();
  listEdges((from, to, sec) => {
    const edge = freeEdges[from]!++;
    targets[edge] = to;
    secs[edge] = sec;
  });
  return { firstEdges, targets, secs };
}

export function forEachEdge({ firstEdges, targets, secs }: Graph, visit: AddEdge): void {
  for (let from = 0; from + 1 < firstEdges.length; from++) {
    for (let edge = firstEdges[from]!; edge < firstEdges[from + 1]!; edge++) {
      visit(from, targets[edge]!, secs[edge]!);
    }
  }
}

/** The edge's number, or -1. */
export function findEdge({ firstEdges, targets }: Graph, from: number, to: number): number {
  for (let edge = firstEdges[from]!; edge < firstEdges[from + 1]!; edge++) {
    if (targets[edge] === to) return edge;
  }
  return -1;
}
