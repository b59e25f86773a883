import type { LatLon, LonLat } from "@orloj/common";

/**
 * A point within a zone's largest part. The centre of a bent strip lies outside it, so this is the
 * middle of the widest cut that a parallel makes halfway up. A shape with no area has none.
 */
export function insidePoint(polygons: LonLat[][][]): LatLon | undefined {
  const [rings = []] = polygons.toSorted((a, b) => areaOf(b[0]) - areaOf(a[0]));
  const lats = rings.flatMap((ring) => ring.map(([, lat]) => lat)).sort((a, b) => a - b);
  const lat = ((lats[0] ?? NaN) + (lats.at(-1) ?? NaN)) / 2;

  const crossings = rings
    .flatMap(edgesOf)
    .filter(([a, b]) => a[1] > lat !== b[1] > lat)
    .map(([a, b]) => a[0] + ((lat - a[1]) * (b[0] - a[0])) / (b[1] - a[1]))
    .sort((a, b) => a - b);
  const [widest] = edgesOf(crossings)
    .filter((_cut, index) => index % 2 === 0)
    .sort((a, b) => b[1] - b[0] - (a[1] - a[0]));
  return widest && { lat: toCentimetre(lat), lon: toCentimetre((widest[0] + widest[1]) / 2) };
}

const toCentimetre = (degrees: number): number => Number(degrees.toFixed(7));

const edgesOf = <Corner>(corners: Corner[]): [Corner, Corner][] =>
  corners.slice(1).map((corner, index) => [corners[index] ?? corner, corner]);

const areaOf = (ring: LonLat[] = []): number =>
  Math.abs(edgesOf(ring).reduce((sum, [a, b]) => sum + (b[0] - a[0]) * (b[1] + a[1]), 0)) / 2;
