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
