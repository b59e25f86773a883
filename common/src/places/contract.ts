import type { LatLon } from "../geo";
import type { ZoneSummary } from "../zones/contract";

export interface Place extends LatLon {
  name: string;
  nameEn?: string;
  /** `stop`, `zone`, `street`, `address`, or any other kind in the imported list, such as `park`. */
  kind: string;
  district?: string;
  stopId?: string;
  /** The lines that call at a stop. */
  lineCodes?: string[];
  zone?: Pick<ZoneSummary, "code" | "type" | "name">;
}

export const PLACE_QUERY_MAX_LENGTH = 200;

/** With `lat` and `lon`, places near there rank higher; otherwise those near the city centre. */
export interface PlaceQuery extends Partial<LatLon> {
  q: string;
  limit?: number;
}

export interface PlaceRoutes {
  "GET /places": { query: PlaceQuery; response: Place[] };
}

export const placeErrors = {
  PLACE_NOT_FOUND: "We couldn't find that place. Try a stop, street or address.",
};
