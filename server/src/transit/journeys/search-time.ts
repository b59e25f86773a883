import type { Seconds } from "../timetable-data";

/**
 * "Depart at" searches forward from the origin. "Arrive by" is the same search in a mirror: it
 * starts at the destination, time runs backward, and vehicles are boarded where they set down.
 * As a number, it is the sign of time and the step from one call to the next.
 */
export type Direction = typeof FORWARD | typeof BACKWARD;
export const FORWARD = 1;
export const BACKWARD = -1;

/** A plain product can be minus zero, which would turn the search's integers into floats. */
export const signed = (direction: Direction, value: number): number => Math.imul(direction, value);

/** Seconds from the instant that was asked for, in the search's direction. Less is sooner. */
export type SearchTime = number;

/** Stands for infinity among 32-bit integers, and leaves room to add two of them. */
export const NEVER = 2 ** 28;

/** Nothing that ends later than this is looked for. */
export const HORIZON: Seconds = 24 * 3600;
