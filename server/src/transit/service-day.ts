import { DAY_MS, HOUR_MS, type CalendarDate } from "@orloj/common";
import moment from "moment-timezone";
import type { DayNumber, Service, TimetableData } from "./timetable-data";

export interface ServiceDay {
  date: CalendarDate;
  /** The instant of `ServiceTime` 0, which is not midnight when the clocks change. */
  startMs: number;
  /** 1 for each service that runs. */
  services: Uint8Array;
}

export const dayNumberOf = (date: CalendarDate): DayNumber => Date.parse(date) / DAY_MS;

export const dateOfDay = (day: DayNumber): CalendarDate =>
  new Date(day * DAY_MS).toISOString().slice(0, 10);

// Day 0 was a Thursday.
const weekdayBit = (day: DayNumber): number => 1 << ((day + 3) % 7);

function runsOn({ weekdays, from, until, added, removed }: Service, day: DayNumber): boolean {
  if (added.includes(day)) return true;
  return day >= from && day <= until && (weekdays & weekdayBit(day)) > 0 && !removed.includes(day);
}

export function workOutServiceDay(data: TimetableData, day: DayNumber): ServiceDay {
  const date = dateOfDay(day);
  // Rail calendars outlast the feed by months, and trains alone would pass for the whole service.
  // The eve of the first day counts for the sake of its night trips.
  const isKnown = day >= data.firstDay - 1 && day <= data.lastDay;
  return {
    date,
    startMs: moment.tz(`${date}T12:00`, data.timeZone).valueOf() - 12 * HOUR_MS,
    services: Uint8Array.from(data.services, (service) => Number(isKnown && runsOn(service, day))),
  };
}
