import {
  areaOf,
  beside,
  closed,
  crossing,
  edgesOf,
  encloses,
  lengthOf,
  shifted,
  type Edge,
  type Point,
} from "./plane";

/** From the middle of a street to the houses. */
export const HALF_STREET_M = 9;
const HOUSE_DEPTH_M = 20;
const LONGEST_LANE_M = 1000;

interface Junction {
  at: Point;
  neighbours: Set<Junction>;
  walkedTo: Set<Junction>;
}

/** Fills the ground that the lines enclose, open spaces aside, with side streets and houses. */
export function layOutBlocks(lines: Point[][], openSpaces: Point[][]) {
  const edges = [...lines, ...openSpaces.map(closed)].flatMap(edgesOf);
  const sideStreets = openSpaces.flatMap((space) => lanesFrom(space, edges));

  function divide(plot: Point[]): Point[][] {
    const cut = areaOf(plot) > largestBlockAt(plot) ? bestCut(plot) : undefined;
    if (!cut) return [plot];
    sideStreets.push(cut.street);
    return cut.halves.flatMap(divide);
  }

  const isOpen = (plot: Point[]) =>
    edgesOf(plot.slice(0, 2)).some((edge) =>
      openSpaces.some((space) => encloses(space, beside(edge, 0.5, 0.1))),
    );

  const blocks = plotsBetween([...edges, ...sideStreets])
    .filter((plot) => isWide(plot, HALF_STREET_M) && !isOpen(plot))
    .flatMap(divide)
    .flatMap((plot) => {
      const outline = setBack(plot, HALF_STREET_M);
      return outline ? { outline, courtyard: setBack(plot, HALF_STREET_M + HOUSE_DEPTH_M) } : [];
    });
  return { sideStreets, blocks };
}

/** Ties a park to the streets west and east of it. As an island in a plot, it would be built over. */
function lanesFrom(space: Point[], edges: Edge[]): Edge[] {
  return [-1, 1].flatMap((direction): Edge[] => {
    const tip = space.reduce((far, next) => (direction * (next[0] - far[0]) > 0 ? next : far));
    const ray: Edge = [tip, [tip[0] + direction * LONGEST_LANE_M, tip[1]]];
    const shares = edges
      .flatMap((edge) => crossing(ray, edge) ?? [])
      .filter((share) => share > 1e-6);
    return shares.length > 0 ? [[tip, beside(ray, Math.min(...shares))]] : [];
  });
}

/** Blocks are smallest in the Old Town. */
const largestBlockAt = ([corner = [0, 0]]: Point[]): number =>
  Math.min(26_000, 13_000 + 6 * Math.hypot(...corner));

const isWide = (plot: Point[], marginM: number): boolean =>
  areaOf(plot) >
  (6 + marginM / 2) * edgesOf(closed(plot)).reduce((sum, edge) => sum + lengthOf(edge), 0);

/** The outline that far inside a plot, if there is room for one. */
function setBack(plot: Point[], marginM: number): Point[] | undefined {
  if (!isWide(plot, marginM)) return undefined;
  const corners = edgesOf(closed(plot))
    .filter((edge) => lengthOf(edge) > 1.5 * marginM)
    .map(([from]) => from);
  const inner = shifted([...corners.slice(-1), ...closed(corners)], marginM).slice(1, -1);
  return areaOf(inner) > 0 && inner.every((corner) => encloses(plot, corner)) ? inner : undefined;
}

/** Of the streets that could leave a side at a right angle, the shortest that halves the plot well. */
function bestCut(plot: Point[]) {
  const cuts = edgesOf(closed(plot)).flatMap((side, index) => {
    const ray: Edge = [beside(side, 0.5), beside(side, 0.5, 10_000)];
    const corners = [...plot.slice(index + 1), ...plot.slice(0, index + 1)];
    const shares = edgesOf(corners).map((edge) => crossing(ray, edge) ?? Infinity);
    const nearest = Math.min(...shares);
    if (nearest === Infinity) return [];

    const [from, to] = [ray[0], beside(ray, nearest)];
    const passed = shares.indexOf(nearest) + 1;
    const halves = [
      [from, ...corners.slice(0, passed), to],
      [to, ...corners.slice(passed), from],
    ];
    const street: Edge = [from, to];
    return { street, halves, merit: Math.min(...halves.map(areaOf)) / lengthOf(street) };
  });
  return cuts.filter(({ merit }) => merit > HALF_STREET_M).sort((a, b) => b.merit - a.merit)[0];
}

/** Walks round each enclosed plot by taking the leftmost turn at every junction. */
function plotsBetween(edges: Edge[]): Point[][] {
  return junctionsOf(edges).flatMap((start) =>
    [...start.neighbours].map((first) => {
      const plot: Point[] = [];
      for (let [from, to] = [start, first]; !from.walkedTo.has(to);) {
        from.walkedTo.add(to);
        plot.push(from.at);
        [from, to] = [to, leftmostTurn(from, to)];
      }
      return plot;
    }),
  );
}

function leftmostTurn(from: Junction, { at, neighbours }: Junction): Junction {
  const bearing = (other: Junction) => Math.atan2(other.at[1] - at[1], other.at[0] - at[0]);
  const around = [...neighbours].sort((a, b) => bearing(a) - bearing(b));
  return around.at(around.indexOf(from) - 1) ?? from;
}

function junctionsOf(edges: Edge[]): Junction[] {
  const junctions = new Map<string, Junction>();
  function junctionAt(at: Point): Junction {
    const key = at.map(Math.round).join();
    const junction = junctions.get(key) ?? { at, neighbours: new Set(), walkedTo: new Set() };
    junctions.set(key, junction);
    return junction;
  }

  for (const edge of edges) {
    const shares = [1, ...edges.flatMap((other) => crossing(edge, other) ?? [])];
    let previous = junctionAt(edge[0]);
    for (const share of shares.sort((a, b) => a - b)) {
      const next = junctionAt(beside(edge, share));
      if (next === previous) continue;
      previous.neighbours.add(next);
      next.neighbours.add(previous);
      previous = next;
    }
  }
  junctions.forEach(dropDeadEnd);
  return [...junctions.values()];
}

function dropDeadEnd(junction: Junction): void {
  const [only, another] = junction.neighbours;
  if (!only || another) return;
  junction.neighbours.clear();
  only.neighbours.delete(junction);
  dropDeadEnd(only);
}
