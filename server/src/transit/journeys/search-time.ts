import type { Seconds } from "../timetable-data";

/** Seconds from the instant that was asked for, in the search's direction. Less is sooner. */
export type SearchTime = number;

/** Stands for infinity among 32-bit integers, and leaves room to add two of them. */
export const NEVER = 2 ** 28;

/** Nothing that ends later than this is looked for. */
export const HORIZON: Seconds = 24 * 3600;
