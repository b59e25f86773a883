import { paidPeriods, WEEKDAYS, type PaidPeriod, type Tariff, type Weekday } from "@orloj/common";

interface WeekRow {
  firstDay: Weekday;
  lastDay: Weekday;
  periods: Omit<PaidPeriod, "weekday">[];
}

/** The week's paid hours, with days in a row that are alike as one row. */
export function weekRows(tariff: Tariff): WeekRow[] {
  const week = paidPeriods(tariff);
  const rows: WeekRow[] = [];
  for (const day of WEEKDAYS) {
    const periods = week.flatMap(({ weekday, ...period }) => (weekday === day ? period : []));
    const previous = rows[rows.length - 1];
    if (previous && JSON.stringify(previous.periods) === JSON.stringify(periods)) {
      previous.lastDay = day;
    } else {
      rows.push({ firstDay: day, lastDay: day, periods });
    }
  }
  return rows;
}
