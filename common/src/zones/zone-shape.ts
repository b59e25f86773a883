import {
  bboxOf,
  distanceM,
  METRES_PER_DEGREE_LAT,
  metresPerDegreeLon,
  type Bbox,
  type LatLon,
} from "../geo";
import type { LonLat, ZoneShape } from "./contract";

const toLatLon = ([lon, lat]: LonLat): LatLon => ({ lat, lon });

export const zoneBbox = (shape: ZoneShape): Bbox =>
  bboxOf((shape.type === "Point" ? [shape.coordinates] : shape.coordinates.flat(2)).map(toLatLon));

/** Metres from a point to a zone's nearest edge, or 0 inside it. */
export function distanceToZoneM(point: LatLon, shape: ZoneShape): number {
  if (shape.type === "Point") return distanceM(point, toLatLon(shape.coordinates));
  let nearest = Infinity;
  for (const rings of shape.coordinates) nearest = Math.min(nearest, toPolygonM(point, rings));
  return nearest;
}

/** Works in metres east (x) and north (y) of the point, along each edge from a to b. */
function toPolygonM({ lat, lon }: LatLon, rings: LonLat[][]): number {
  const eastScale = metresPerDegreeLon(lat);
  let isInside = false;
  let nearestSquared = Infinity;
  for (const ring of rings) {
    let ax: number | undefined;
    let ay = 0;
    for (const corner of ring) {
      const bx = (corner[0] - lon) * eastScale;
      const by = (corner[1] - lat) * METRES_PER_DEGREE_LAT;
      if (ax !== undefined) {
        const dx = bx - ax;
        const dy = by - ay;
        // From inside, a ray to the east crosses an odd number of edges.
        if (ay > 0 !== by > 0 && ax - (ay * dx) / dy > 0) isInside = !isInside;
        const along = Math.max(0, Math.min(1, -(ax * dx + ay * dy) / (dx * dx + dy * dy || 1)));
        nearestSquared = Math.min(nearestSquared, (ax + along * dx) ** 2 + (ay + along * dy) ** 2);
      }
      ax = bx;
      ay = by;
    }
  }
  return isInside ? 0 : Math.sqrt(nearestSquared);
}
