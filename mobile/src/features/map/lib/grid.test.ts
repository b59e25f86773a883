import { bboxAround, isInBbox } from "@orloj/common";
import fc from "fast-check";
import { expect, test } from "vitest";
import { cellsOf, snappedToGrid } from "./grid";

test("a small pan asks for the same cells", () => {
  const before = [14.421, 50.082, 14.425, 50.089];
  const after = [14.423, 50.083, 14.427, 50.09];
  expect(cellsOf(before)).toEqual([
    [14.42, 50.08125, 14.43, 50.0875],
    [14.42, 50.0875, 14.43, 50.09375],
  ]);
  expect(cellsOf(after)).toEqual(cellsOf(before));
  expect(snappedToGrid(after)).toEqual([14.42, 50.08125, 14.43, 50.09375]);
});

test("the cells of an area cover each of its corners", () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(between(49.9, 50.2), between(14.2, 14.7), between(0, 2000), (lat, lon, radiusM) => {
      const area = bboxAround({ lat, lon }, radiusM);
      const [west, south, east, north] = bboxAround({ lat, lon }, radiusM * 0.999);
      const corners = [
        { lat: south, lon: west },
        { lat: north, lon: east },
      ];
      return corners.every((corner) => cellsOf(area).some((cell) => isInBbox(corner, cell)));
    }),
    { seed: 1 },
  );
});
