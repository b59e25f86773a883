import type { Bbox } from "@orloj/common";

// In Prague a cell is about 700 m each way, so a phone at street zoom sees four at most.
const COLUMNS_PER_DEGREE = 100;
const ROWS_PER_DEGREE = 160;

const toGridLines = ([west, south, east, north]: Bbox): Bbox => [
  Math.floor(west * COLUMNS_PER_DEGREE),
  Math.floor(south * ROWS_PER_DEGREE),
  Math.floor(east * COLUMNS_PER_DEGREE) + 1,
  Math.floor(north * ROWS_PER_DEGREE) + 1,
];

const toDegrees = ([west, south, east, north]: Bbox): Bbox => [
  west / COLUMNS_PER_DEGREE,
  south / ROWS_PER_DEGREE,
  east / COLUMNS_PER_DEGREE,
  north / ROWS_PER_DEGREE,
];

/** Grows an area to whole cells, so that a small pan asks for the same area again. */
export const snappedToGrid = (area: Bbox): Bbox => toDegrees(toGridLines(area));

/** The fixed cells that an area touches. Each is fetched once, whichever way the map is panned. */
export function cellsOf(area: Bbox): Bbox[] {
  const [west, south, east, north] = toGridLines(area);
  const cells: Bbox[] = [];
  for (let row = south; row < north; row++)
    for (let column = west; column < east; column++)
      cells.push(toDegrees([column, row, column + 1, row + 1]));
  return cells;
}
