import {
  addMinutes,
  buyableMin,
  MINUTES_PER_HOUR,
  price,
  refundAmount,
  STAY_STEP_MIN,
  type Tariff,
} from "@orloj/common";

const USUAL_STAY_MIN = MINUTES_PER_HOUR;
const PRESETS_MIN = [15, 30, 60, 120, 240];
const MOST_PRESETS = 4;

/** An hour, or in a car park all the time that the price of that hour buys. */
export function suggestedStayMin(tariff: Tariff, maxStayMin: number, now: number): number {
  const most = buyableMin(maxStayMin);
  const priceOf = (minutes: number) => price(tariff, now, addMinutes(now, minutes));
  let minutes = Math.min(USUAL_STAY_MIN, most);
  if (tariff.kind === "street") return minutes;
  const usualPrice = priceOf(minutes);
  while (minutes < most && priceOf(minutes + STAY_STEP_MIN) === usualPrice) {
    minutes += STAY_STEP_MIN;
  }
  return minutes;
}

/** Round durations that can be bought, ending with the longest possible. */
export const presetsUpTo = (mostMin: number): number[] =>
  [...PRESETS_MIN.filter((minutes) => minutes < mostMin), mostMin].slice(-MOST_PRESETS);

/** True of a car park whose whole price is due as soon as the stay begins. */
export function refundsNothing(tariff: Tariff, now: number, minutes: number): boolean {
  if (tariff.kind !== "carPark" || tariff.blockMin === undefined) return false;
  const stay = { startAt: now, endAt: addMinutes(now, minutes) };
  return price(tariff, now, stay.endAt) > 0 && refundAmount(tariff, stay, addMinutes(now, 1)) === 0;
}
