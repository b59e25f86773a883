import {
  bboxAround,
  distanceToZoneM,
  isCarPark,
  zoneBbox,
  zoneCodeKey,
  type Bbox,
  type LatLon,
  type Zone,
} from "@orloj/common";
import Flatbush from "flatbush";

export interface ZoneAtDistance {
  zone: Zone;
  distanceM: number;
}

/** Finds zones by code, by area and by distance. */
export class ZoneIndex {
  readonly zones;
  readonly carParks;
  readonly #byCode;
  readonly #boxes;

  constructor(zones: readonly Zone[]) {
    this.zones = zones;
    this.carParks = zones.filter(({ type }) => isCarPark(type));
    this.#byCode = new Map(zones.map((zone) => [zoneCodeKey(zone.code), zone]));
    // Flatbush refuses to index nothing.
    this.#boxes = zones.length > 0 ? new Flatbush(zones.length) : undefined;
    for (const zone of zones) this.#boxes?.add(...zoneBbox(zone.polygon));
    this.#boxes?.finish();
  }

  byCode(code: string): Zone | undefined {
    return this.#byCode.get(zoneCodeKey(code));
  }

  inArea(bbox: Bbox): Zone[] {
    return this.#boxes?.search(...bbox).map((position) => this.zones[position]!) ?? [];
  }

  /** Nearest first. Distances are rounded up, so that only a zone holding the point is at 0. */
  around(point: LatLon, radiusM: number): ZoneAtDistance[] {
    return this.inArea(bboxAround(point, radiusM))
      .map((zone) => ({ zone, distanceM: Math.ceil(distanceToZoneM(point, zone.polygon)) }))
      .filter(({ distanceM }) => distanceM <= radiusM)
      .sort((a, b) => a.distanceM - b.distanceM);
  }
}
