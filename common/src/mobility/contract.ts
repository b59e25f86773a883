import type { Instant } from "../contract";
import type { AreaQuery, LatLon } from "../geo";

export type SharedKind = "bike" | "car";

/** A station with its vehicles of one kind, or one vehicle that stands alone in the street. */
export interface SharedVehicle extends LatLon {
  id: string;
  kind: SharedKind;
  operator: string;
  /** How many can be rented now. Null where the last count is too old to go by. */
  available: number | null;
  /** False for a station that lends nothing at present, whatever stands in it. */
  renting: boolean;
  stationName?: string;
  model?: string;
  rangeM?: number;
  /** The operator's web page for renting it. */
  rentalUrl?: string;
  updatedAt: Instant;
}

export interface Connector {
  /** Its everyday name, such as Type 2, CCS or CHAdeMO. */
  type: string;
  powerKW: number | null;
  count: number;
}

export interface Charger extends LatLon {
  id: string;
  title: string;
  address: string | null;
  operator: string | null;
  /** The fastest first. */
  connectors: Connector[];
  /** How many cars can charge at once. */
  points: number;
  /** How many points are free. Null where the operator doesn't say, or said so too long ago. */
  available: number | null;
  updatedAt: Instant;
}

export interface MobilityRoutes {
  "GET /shared": { query: AreaQuery; response: SharedVehicle[] };
  "GET /chargers": { query: AreaQuery; response: Charger[] };
}
