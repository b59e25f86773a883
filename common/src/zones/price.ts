import { addMinutes, MINUTE_MS, type When } from "../prague-time";
import type { CarParkTariff, StreetTariff, Tariff, TariffClause } from "./contract";
import { isPublicHoliday } from "./holidays";
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, wholeStepsMin } from "./stay";
import { stretchesOf } from "./stretches";

/** Sixtieths of a minor unit, in which a minute at any hourly rate costs a whole number. */
type Sixtieths = number;

interface Stay {
  startAt: When;
  endAt: When;
}

const minutesBetween = (start: When, end: When): number =>
  (new Date(end).getTime() - new Date(start).getTime()) / MINUTE_MS;

const capped = (cost: Sixtieths, capMinor = Infinity): Sixtieths =>
  Math.min(cost, capMinor * MINUTES_PER_HOUR);

/** What a stay costs in minor units. Every amount that Orloj charges or refunds comes from here. */
export function price(tariff: Tariff, start: When, end: When): number {
  const minutes = Math.ceil(minutesBetween(start, end));
  if (Number.isNaN(minutes)) throw new RangeError("A stay needs a valid start and end");
  const cost =
    tariff.kind === "street" ? streetCost(tariff, start, minutes) : carParkCost(tariff, minutes);
  return Math.ceil(cost / MINUTES_PER_HOUR);
}

/** What the longer stay costs beyond the present one, so caps and free minutes carry over. */
export const extensionPrice = (tariff: Tariff, { startAt, endAt }: Stay, minutes: number): number =>
  price(tariff, startAt, addMinutes(endAt, minutes)) - price(tariff, startAt, endAt);

/** What comes back when a stay is ended at `now`: the price of its whole unused steps. */
export function refundAmount(tariff: Tariff, { startAt, endAt }: Stay, now: When): number {
  const unusedMin = wholeStepsMin(minutesBetween(now, endAt));
  return price(tariff, startAt, endAt) - price(tariff, startAt, addMinutes(endAt, -unusedMin));
}

/** The highest hourly rate, or 0 where parking is sold by the day. */
export function headlineRate(tariff: Tariff): number {
  if (tariff.kind === "street") {
    return Math.max(...tariff.clauses.map((clause) => clause.ratePerHourMinor));
  }
  const { priceMinor, blockMin = MINUTES_PER_HOUR } = tariff;
  return blockMin >= MINUTES_PER_DAY ? 0 : Math.ceil((priceMinor * MINUTES_PER_HOUR) / blockMin);
}

function streetCost(tariff: StreetTariff, start: When, totalMinutes: number): Sixtieths {
  const runs: { clause: TariffClause | undefined; onHoliday: boolean; minutes: number }[] = [];
  for (const { clause, day, minutes } of stretchesOf(tariff.clauses, start, totalMinutes)) {
    const onHoliday = tariff.holidayCapMinor !== undefined && isPublicHoliday(day);
    const run = runs[runs.length - 1];
    if (run && run.clause === clause && run.onHoliday === onHoliday) run.minutes += minutes;
    else runs.push({ clause, onHoliday, minutes });
  }

  let ordinary = 0;
  let holiday = 0;
  for (const { clause, onHoliday, minutes } of runs) {
    const cost = clause ? capped(clause.ratePerHourMinor * minutes, clause.capMinor) : 0;
    if (onHoliday) holiday += cost;
    else ordinary += cost;
  }
  return ordinary + capped(holiday, tariff.holidayCapMinor);
}

function carParkCost(tariff: CarParkTariff, totalMinutes: number): Sixtieths {
  const { priceMinor, blockMin, freeMin, dayCapMinor } = tariff;
  const uncapped = (minutes: number): Sixtieths => {
    const charged = Math.max(0, minutes - freeMin);
    return priceMinor * (blockMin ? Math.ceil(charged / blockMin) * MINUTES_PER_HOUR : charged);
  };

  let cost = 0;
  for (let dayStart = 0; dayStart < totalMinutes; dayStart += MINUTES_PER_DAY) {
    const dayEnd = Math.min(dayStart + MINUTES_PER_DAY, totalMinutes);
    cost += capped(uncapped(dayEnd) - uncapped(dayStart), dayCapMinor);
  }
  return cost;
}
