import { MINUTES_PER_DAY, STAY_STEP_MIN, type Zone, type ZoneSummary } from "@orloj/common";

/** A zone as it is imported and stored. The rest of `Zone` follows from its tariff. */
export type ZoneRecord = ZoneSummary & Pick<Zone, "polygon" | "operatorId">;

export const MAX_STAY_RANGE = { min: STAY_STEP_MIN, max: 31 * MINUTES_PER_DAY };
export const SPACES_RANGE = { min: 0, max: 100_000 };
export const CROWNS_RANGE = { min: 0, max: 9999 };

/** TSK, the city's road company. */
export const CITY_OPERATOR = "tsk";
