import type { CalendarDate } from "@orloj/common";
import type { ServiceTime } from "../../transit/timetable-data";

const TIME = /^\d?\d:[0-5]\d(?::[0-5]\d)?$/;
const DATE = /^(\d{4})-?(\d\d)-?(\d\d)$/;

const digitAt = (text: string, at: number): number =>
  at >= 0 && at < text.length ? text.charCodeAt(at) - 48 : 0;

const pairAt = (text: string, at: number): number => digitAt(text, at) * 10 + digitAt(text, at + 1);

/** Takes a decimal comma too. Reading plain digits here saves a second on the Prague feed. */
export function parseNumber(text: string): number {
  let digits = 0;
  let divisor = 0;
  for (let at = 0; at < text.length; at++) {
    const digit = text.charCodeAt(at) - 48;
    if (digit >= 0 && digit <= 9) {
      digits = digits * 10 + digit;
      divisor *= 10;
    } else if (text[at] === "." && divisor === 0 && at > 0) {
      divisor = 1;
    } else {
      return Number(text.replace(",", "."));
    }
  }
  return digits / (divisor || 1);
}

/** Reads by character, as a feed has millions of times. */
export function parseTime(text: string): ServiceTime | undefined {
  if (!TIME.test(text)) return undefined;
  const colon = text[1] === ":" ? 1 : 2;
  return pairAt(text, colon - 2) * 3600 + pairAt(text, colon + 1) * 60 + pairAt(text, colon + 4);
}

export function parseDate(text: string): CalendarDate | undefined {
  const date = text.replace(DATE, "$1-$2-$3");
  // The 30th of February is read as a day in March.
  const exists = DATE.test(text) && new Date(date).getUTCDate() === Number(date.slice(-2));
  return exists ? date : undefined;
}
