import type { Instant } from "../contract";
import type { AreaQuery, LatLon } from "../geo";

export const ZONE_TYPES = ["residential", "mixed", "visitor", "pr", "mall"] as const;
export type ZoneType = (typeof ZONE_TYPES)[number];

/** Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

interface RatedHours {
  /** Minutes after Prague's midnight. */
  fromMin: number;
  /** The first minute that is no longer covered, up to 1440. */
  untilMin: number;
  ratePerHourMinor: number;
  /** The most that one unbroken stay in these hours costs. */
  capMinor?: number;
}

/** Hours that end before they begin cover both the evening and the early morning of each day. */
export interface TariffClause extends RatedHours {
  weekdays: Weekday[];
}

/** A stretch of one day in which parking must be paid for. */
export interface PaidPeriod extends RatedHours {
  weekday: Weekday;
}

export interface StreetTariff {
  kind: "street";
  /** Where two overlap, the first counts. Time outside them all is free. */
  clauses: TariffClause[];
  /** The most that a stay's time on public holidays costs. */
  holidayCapMinor?: number;
}

export interface CarParkTariff {
  kind: "carPark";
  priceMinor: number;
  /** The price is for each started block this long. Without it, for an hour, by the minute. */
  blockMin?: number;
  freeMin: number;
  /** The most that each 24 hours of a stay cost. */
  dayCapMinor?: number;
}

export type Tariff = StreetTariff | CarParkTariff;

export type LonLat = [lon: number, lat: number];

/** GeoJSON: a street zone is an area, and a car park a point. */
export type ZoneShape =
  { type: "MultiPolygon"; coordinates: LonLat[][][] } | { type: "Point"; coordinates: LonLat };

/** Its `lat` and `lon` are a point inside it. */
export interface ZoneSummary extends LatLon {
  code: string;
  type: ZoneType;
  /** The street, or the car park's name. */
  name: string;
  /** Null where the price is unknown, which never means free. Such a zone can't be paid. */
  tariff: Tariff | null;
  maxStayMin: number;
  spaces: number | null;
}

export interface Zone extends ZoneSummary {
  polygon: ZoneShape;
  /** The headline rate: 0 where parking is sold by the day, null where the price is unknown. */
  tariffPerHourMinor: number | null;
  currency: "CZK";
  hours: PaidPeriod[];
  operatorId: string;
}

export type PricedZone = Zone & { tariff: Tariff };

export interface NearbyZone extends ZoneSummary {
  /** To the zone's edge, and 0 only inside it. */
  distanceM: number;
  /** The headline rate: 0 where parking is sold by the day, null where the price is unknown. */
  pricePerHourMinor: number | null;
}

export interface ZoneFeature {
  type: "Feature";
  geometry: ZoneShape;
  properties: { code: string; type: ZoneType; name: string; priced: boolean };
}

export interface ZoneCollection {
  type: "FeatureCollection";
  features: ZoneFeature[];
}

export interface ZonesQuery extends AreaQuery {
  only?: "carParks";
}

export interface ByZoneCode {
  code: string;
}

export interface QuoteQuery {
  minutes: number;
  startAt?: Instant;
}

export interface Quote {
  amountMinor: number;
  endAt: Instant;
  /** The stay would start outside the paid hours, so it can't be bought. */
  freeNow: boolean;
  freeUntil: Instant | null;
}

export const NEARBY_RADIUS_M = 1000;

export interface NearbyQuery extends LatLon {
  radiusM?: number;
  limit?: number;
}

export interface ZoneRoutes {
  "GET /zones": { query: ZonesQuery; response: ZoneCollection };
  "GET /zones/:code": { params: ByZoneCode; response: Zone };
  "GET /zones/:code/quote": { params: ByZoneCode; query: QuoteQuery; response: Quote };
  "GET /parking/nearby": { query: NearbyQuery; response: NearbyZone[] };
}

export const zoneErrors = {
  ZONE_NOT_FOUND: "There is no zone with that code. Check the street sign.",
  ZONE_UNPRICED: "We don't know the price here, so it can't be paid in Orloj. Follow the sign.",
  OVER_MAX_STAY: "That is longer than this zone's max stay.",
};
