import {
  addDays,
  formatMoney,
  inPrague,
  MINUTE_MS,
  pragueDate,
  pragueInstant,
  type CalendarDate,
  type Clock,
  type Locale,
  type When,
} from "@orloj/common";
import type { TFunction } from "i18next";

const NBSP = "\u00a0";

export type Format = ReturnType<typeof createFormat>;

/** Times are Prague's on any phone. Names come from the catalogue, as Hermes' own vary by system. */
export function createFormat(locale: Locale, t: TFunction, clock: Clock) {
  const tenths = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const names = {
    weekdays: t("time.weekdays").split("_"),
    months: t("time.months").split("_"),
    shortMonths: t("time.shortMonths").split("_"),
  };
  const nameFrom = (list: keyof typeof names, index: number) => names[list][index] ?? "";

  /** Monday is 1. */
  const weekday = (isoWeekday: number) => nameFrom("weekdays", isoWeekday - 1);
  const clockTime = (when: When) => inPrague(when).format("HH:mm");

  /** "Mon 11 Jan", with the year where it isn't this one. */
  function date(when: When): string {
    const day = inPrague(when);
    const dayOfMonth = t("time.dayOfMonth", {
      day: day.date(),
      month: nameFrom("shortMonths", day.month()),
    });
    const year = day.year() === inPrague(clock.now()).year() ? "" : ` ${day.year()}`;
    return `${weekday(day.isoWeekday())} ${dayOfMonth}${year}`.replaceAll(" ", NBSP);
  }

  function nearDay(day: CalendarDate) {
    const today = pragueDate(clock.now());
    if (day === today) return "today";
    if (day === addDays(today, 1)) return "tomorrow";
    return day === addDays(today, -1) ? "yesterday" : undefined;
  }

  return {
    locale,
    weekday,
    clockTime,
    date,
    money: (minor: number) => formatMoney(minor, locale),

    month(when: When): string {
      const day = inPrague(when);
      return `${nameFrom("months", day.month())} ${day.year()}`;
    },

    /** "Today", "Tomorrow" or the date. */
    day(day: CalendarDate): string {
      const near = nearDay(day);
      return near ? t(`time.${near}`) : date(pragueInstant(day));
    },

    /** "14:30", naming the day where it isn't today. */
    time(when: When): string {
      const near = nearDay(pragueDate(when));
      const time = clockTime(when);
      if (near === "today") return time;
      return near ? t(`time.${near}At`, { time }) : `${date(when)} ${time}`;
    },

    /** "45 min", "2 h" or "1 h 30 min". */
    duration(minutes: number): string {
      const hours = Math.floor(minutes / 60);
      const rest = `${minutes % 60}${NBSP}min`;
      if (hours === 0) return rest;
      return minutes % 60 === 0 ? `${hours}${NBSP}h` : `${hours}${NBSP}h ${rest}`;
    },

    distance(metres: number): string {
      if (metres < 995)
        return `${metres < 100 ? Math.round(metres) : Math.round(metres / 10) * 10}${NBSP}m`;
      return `${tenths.format(metres / 1000)}${NBSP}km`;
    },

    /** "just now" or "5 min ago". */
    age(elapsedMs: number): string {
      const minutes = Math.floor(elapsedMs / MINUTE_MS);
      if (minutes < 1) return t("time.justNow");
      if (minutes < 60) return t("time.minutesAgo", { count: minutes });
      const hours = Math.floor(minutes / 60);
      return hours < 24
        ? t("time.hoursAgo", { count: hours })
        : t("time.daysAgo", { count: Math.floor(hours / 24) });
    },
  };
}
