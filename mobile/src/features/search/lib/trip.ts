import type { Place } from "@orloj/common";

/** "here" is wherever the user is, or the city centre when that isn't known. */
export type TripEnd = Place | "here";

export interface Trip {
  origin: TripEnd;
  destination: TripEnd;
}
