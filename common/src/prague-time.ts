import moment from "moment-timezone";
import type { CalendarDate, Instant } from "./contract";

export const PRAGUE_TIME_ZONE = "Europe/Prague";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  now(): Date;
}

/** An instant in any of its forms: a Date, ISO 8601 text or epoch milliseconds. */
export type When = Date | Instant | number;

export const inPrague = (when: When): moment.Moment => moment(new Date(when)).tz(PRAGUE_TIME_ZONE);

let lastAsked = { minute: NaN, date: "" };

/** It is mostly asked about the present, so the last answer is kept: moment is slow. */
export function pragueDate(when: When): CalendarDate {
  const minute = Math.floor(new Date(when).getTime() / MINUTE_MS);
  if (minute !== lastAsked.minute)
    lastAsked = { minute, date: inPrague(when).format("YYYY-MM-DD") };
  return lastAsked.date;
}

/** The instant at which Prague's clocks show `time` (HH:mm) on `date`. */
export const pragueInstant = (date: CalendarDate, time = "00:00"): Date =>
  moment.tz(`${date} ${time}`, "YYYY-MM-DD HH:mm", PRAGUE_TIME_ZONE).toDate();

export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const addMinutes = (when: When, minutes: number): Date =>
  new Date(new Date(when).getTime() + minutes * MINUTE_MS);

// eslint-disable-next-line no-restricted-syntax -- the one place that reads the machine's time
export const systemClock: Clock = { now: () => new Date() };
