import { DAY_MS } from "../prague-time";

/** As month × 100 + day. */
const FIXED_HOLIDAYS = new Set([101, 501, 508, 705, 706, 928, 1028, 1117, 1224, 1225, 1226]);
const GOOD_FRIDAY = -2;
const EASTER_MONDAY = 1;

/** Whether a day, counted from 1 January 1970, is a Czech public holiday. */
export function isPublicHoliday(day: number): boolean {
  const date = new Date(day * DAY_MS);
  if (FIXED_HOLIDAYS.has((date.getUTCMonth() + 1) * 100 + date.getUTCDate())) return true;
  const sinceEaster = day - easterSunday(date.getUTCFullYear());
  return sinceEaster === GOOD_FRIDAY || sinceEaster === EASTER_MONDAY;
}

/** The first Sunday after the Gregorian calendar's spring full moon. */
function easterSunday(year: number): number {
  const lunarYear = year % 19;
  const century = Math.floor(year / 100);
  const drift = Math.floor((3 * century + 3) / 4) - Math.floor((8 * century + 13) / 25);
  const moonAge = (19 * lunarYear + 15 + drift) % 30;
  const afterEquinox = moonAge - Math.floor((moonAge + Math.floor(lunarYear / 11)) / 29);
  const fullMoon = new Date(Date.UTC(year, 2, 21 + afterEquinox));
  return fullMoon.getTime() / DAY_MS + 7 - fullMoon.getUTCDay();
}
