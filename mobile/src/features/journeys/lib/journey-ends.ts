import type { LatLon } from "@orloj/common";

export interface JourneyEnd extends LatLon {
  name: string;
  stopId?: string;
}

export interface JourneyEnds {
  origin: JourneyEnd;
  destination: JourneyEnd;
}

export const coordinatesOf = ({ lat, lon }: LatLon): string =>
  `${lat.toFixed(5)},${lon.toFixed(5)}`;
