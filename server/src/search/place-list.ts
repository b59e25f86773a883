import type { LatLon } from "@orloj/common";

export interface ListedPlace extends LatLon {
  name: string;
  nameEn: string | null;
  kind: string;
  district: string | null;
  /** The zoom from which a map would show it, so lower is more prominent. */
  minZoom: number | null;
}

/** A Czech house has a land-register number and, in towns, a street number: `1409/12`. */
export type House = [numbers: string, lat: number, lon: number];

export interface StreetAddresses {
  street: string;
  district: string | null;
  /** `House[]` as JSON, which takes a fraction of the memory and is parsed only when searched. */
  houses: string;
}

export interface PlaceList {
  places: ListedPlace[];
  streets: StreetAddresses[];
}
