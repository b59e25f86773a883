import {
  MINOR_PER_CROWN,
  MINUTES_PER_HOUR,
  WEEKDAYS,
  type TariffClause,
  type Weekday,
} from "@orloj/common";
import { tidy } from "./city-file";

const DAY_NAMES = ["po", "út", "st", "čt", "pá", "so", "ne"];

const DAY = `(${DAY_NAMES.join("|")})`;
const TIME = "((?:[01]?\\d|2[0-3]):[0-5]\\d)";
const CROWNS = "(\\d{1,4}(?:[.,]\\d\\d?)?) ?kč";
const DASH = " ?[-–] ?";
const CLAUSE = new RegExp(
  `^${DAY}(?:${DASH}${DAY})? ${TIME}${DASH}${TIME} ${CROWNS}/hod\\.?(?: \\(max\\.? ?${CROWNS}\\))?$`,
);

/**
 * Reads the city's wording, such as `Po-Pá 08:00-19:59 40Kč/hod (max. 90 Kč)`. One unreadable
 * clause makes the whole tariff unknown, because the others alone would call its hours free.
 */
export function parseTariffText(text: string): TariffClause[] | undefined {
  const clauses = text
    .toLowerCase()
    .split(/<br\s*\/?>|\n/)
    .map(tidy)
    .filter((line) => line !== "")
    .map(parseClause);
  const isReadable = clauses.every((clause) => clause !== undefined);
  return isReadable && clauses.length > 0 ? clauses : undefined;
}

function parseClause(line: string): TariffClause | undefined {
  const [, firstDay, lastDay, from, lastMinute, rate, cap] = CLAUSE.exec(line) ?? [];
  if (!firstDay || !from || !lastMinute || !rate) return undefined;
  return {
    weekdays: weekdaysBetween(firstDay, lastDay ?? firstDay),
    fromMin: minuteOfDay(from),
    untilMin: minuteOfDay(lastMinute) + 1,
    ratePerHourMinor: minorUnits(rate),
    ...(cap && { capMinor: minorUnits(cap) }),
  };
}

function weekdaysBetween(firstName: string, lastName: string): Weekday[] {
  const first = DAY_NAMES.indexOf(firstName) + 1;
  const last = DAY_NAMES.indexOf(lastName) + 1;
  return WEEKDAYS.filter((day) =>
    first <= last ? day >= first && day <= last : day >= first || day <= last,
  );
}

const minuteOfDay = (time: string): number =>
  Number(time.slice(0, -3)) * MINUTES_PER_HOUR + Number(time.slice(-2));

const minorUnits = (crowns: string): number =>
  Math.round(Number(crowns.replace(",", ".")) * MINOR_PER_CROWN);
