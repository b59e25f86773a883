import { MINUTE_MS, type When } from "../prague-time";
import {
  WEEKDAYS,
  type PaidPeriod,
  type Tariff,
  type TariffClause,
  type Weekday,
} from "./contract";
import { headlineRate } from "./price";
import { MINUTES_PER_DAY } from "./stay";
import { clauseAt, nextEdge, stretchesOf } from "./stretches";

// Hours repeat weekly, but the spring change of clocks can skip one week's.
const LOOK_AHEAD_MIN = 15 * MINUTES_PER_DAY;

/** Outside a street zone's paid hours, where no session can start. Car parks have no such hours. */
export function isFreeNow(tariff: Tariff, now: When): boolean {
  if (tariff.kind === "carPark") return false;
  const [present] = stretchesOf(tariff.clauses, now, 1);
  return !present?.clause;
}

/** When the paid hours next begin. Null within them. */
export const freeUntil = (tariff: Tariff, now: When): Date | null =>
  isFreeNow(tariff, now) ? firstMinute(tariff, now, { paid: true }) : null;

/** When the present paid hours end. Null outside them, and where they never end. */
export const paidHoursEnd = (tariff: Tariff, now: When): Date | null =>
  isFreeNow(tariff, now) ? null : firstMinute(tariff, now, { paid: false });

function firstMinute(tariff: Tariff, from: When, { paid }: { paid: boolean }): Date | null {
  if (tariff.kind === "carPark") return null;
  for (const { start, clause } of stretchesOf(tariff.clauses, from, LOOK_AHEAD_MIN)) {
    if ((clause !== undefined) === paid) return new Date(start * MINUTE_MS);
  }
  return null;
}

/** From a stay's first minute in paid hours to its last: the part that the max stay must cover. */
export function paidSpanMin(tariff: Tariff, start: When, minutes: number): number {
  if (tariff.kind === "carPark") return minutes;
  const paid = [...stretchesOf(tariff.clauses, start, minutes)].filter(({ clause }) => clause);
  const [first, last] = [paid[0], paid[paid.length - 1]];
  return first && last ? last.start + last.minutes - first.start : 0;
}

/** The week's paid hours in order, with overnight and overlapping clauses spelt out. */
export const paidPeriods = (tariff: Tariff): PaidPeriod[] =>
  WEEKDAYS.flatMap((weekday) =>
    tariff.kind === "street"
      ? periodsOn(tariff.clauses, weekday)
      : { weekday, fromMin: 0, untilMin: MINUTES_PER_DAY, ratePerHourMinor: headlineRate(tariff) },
  );

function periodsOn(clauses: TariffClause[], weekday: Weekday): PaidPeriod[] {
  const periods: PaidPeriod[] = [];
  let previous: TariffClause | undefined;
  for (let fromMin = 0; fromMin < MINUTES_PER_DAY; fromMin = nextEdge(clauses, fromMin)) {
    const clause = clauseAt(clauses, weekday, fromMin);
    const untilMin = nextEdge(clauses, fromMin);
    const last = periods[periods.length - 1];
    if (last && clause && previous && chargeAlike(clause, previous)) {
      last.untilMin = untilMin;
    } else if (clause) {
      const { ratePerHourMinor, capMinor } = clause;
      periods.push({ weekday, fromMin, untilMin, ratePerHourMinor, capMinor });
    }
    previous = clause;
  }
  return periods;
}

const chargeAlike = (a: TariffClause, b: TariffClause): boolean =>
  a === b ||
  (a.ratePerHourMinor === b.ratePerHourMinor && (a.capMinor ?? b.capMinor) === undefined);
