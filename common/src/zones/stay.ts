export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Parking is bought, extended and refunded in steps this long. One step is the shortest stay. */
export const STAY_STEP_MIN = 15;

/** Rounds down to whole steps. */
export const wholeStepsMin = (minutes: number): number =>
  Math.max(0, Math.floor(minutes / STAY_STEP_MIN) * STAY_STEP_MIN);

/** The most that can still be bought, which is 0 once the max stay is reached. */
export const buyableMin = (maxStayMin: number, boughtMin = 0): number =>
  wholeStepsMin(maxStayMin - boughtMin);
