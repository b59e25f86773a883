import {
  addMinutes,
  extensionPrice,
  freeUntil,
  isFreeNow,
  paidHoursEnd,
  paidPeriods,
  pragueInstant,
  price,
  refundAmount,
} from "@orloj/common";
import { describe, expect, test } from "vitest";
import { parseTariffText } from "./tariff-text";

const tariff = (...clauses) => ({
  kind: "street",
  clauses: parseTariffText(clauses.join("<br/>")),
});
const at = (time) => pragueInstant(...`2027-${time}`.split(" "));

const DAYTIME = tariff("Po-Pá 08:00-19:59 40Kč/hod");
const OVERNIGHT = tariff("Po-Pá 08:00-05:59 40Kč/hod");
const ALWAYS = tariff("Po-Ne 00:00-23:59 40Kč/hod");
const HOLIDAY_CAP = { ...DAYTIME, holidayCapMinor: 4000 };
const NIGHT_CAP = tariff(
  "Po-Pá 08:00-19:59 50Kč/hod (max. 650 Kč)",
  "Po-Pá 20:00-05:59 50Kč/hod (max. 50 Kč)",
);
const DAY_CAP = tariff(
  ...["Po-Pá 00:00-05:59", "Po-Čt 08:00-23:59", "Pá 08:00-16:59", "Ne 17:00-23:59"].map(
    (hours) => `${hours} 15Kč/hod (max. 90 Kč)`,
  ),
);
const CHEAP_WEEKEND = tariff("Pá 00:00-16:59 30Kč/hod", "Pá 17:00-23:59 5Kč/hod");
const OVERLAPPING = tariff("Po-Ne 08:00-23:59 60Kč/hod", "Čt-So 15:00-23:59 60Kč/hod");

describe("prices under the city's tariff texts", () => {
  test.each([
    ["one rate is charged by the minute", OVERNIGHT, "01-11 10:00", 90, 6000],
    ["overnight hours cover the named day's early morning", OVERNIGHT, "01-11 01:00", 60, 4000],
    ["overnight hours don't reach into Saturday", OVERNIGHT, "01-09 01:00", 60, 0],
    ["a gap in the hours is free", OVERNIGHT, "01-12 05:30", 180, 4000],
    ["19:59 means until 20:00", DAYTIME, "01-11 19:30", 120, 2000],
    ["the total is rounded up once", DAYTIME, "01-11 19:29", 60, 2067],
    ["a night costs its cap", NIGHT_CAP, "01-12 20:00", 180, 5000],
    ["a capped night runs through midnight", NIGHT_CAP, "01-12 19:00", 840, 15_000],
    ["a day costs its cap", DAY_CAP, "01-12 08:00", 600, 9000],
    ["a holiday costs its cap", HOLIDAY_CAP, "09-28 09:00", 240, 4000],
    ["a holiday's cap doesn't cover the next day", HOLIDAY_CAP, "09-28 19:45", 1440, 48_000],
    ["a holiday with no cap is an ordinary day", DAYTIME, "09-28 09:00", 240, 16_000],
    ["the rate may change during a stay", CHEAP_WEEKEND, "01-15 16:00", 120, 3500],
    ["overlapping clauses count once", OVERLAPPING, "01-14 16:00", 60, 6000],
    ["31 minutes at 60 Kč are exactly 31 Kč", OVERLAPPING, "01-14 23:29", 60, 3100],
    ["the hour that spring skips isn't charged", ALWAYS, "03-28 01:30", 120, 8000],
    [
      "the hour that autumn repeats is",
      tariff("Ne 02:00-02:59 40Kč/hod"),
      "10-31 01:00",
      240,
      8000,
    ],
  ])("%s", (_rule, terms, start, minutes, amountMinor) => {
    expect(price(terms, at(start), addMinutes(at(start), minutes))).toBe(amountMinor);
  });

  test("a refund covers whole unused quarter-hours only", () => {
    const stay = { startAt: at("01-11 10:00"), endAt: at("01-11 11:00") };
    const refundAt = (time) => refundAmount(DAYTIME, stay, at(`01-11 ${time}`));
    expect(["10:20", "10:45", "10:46", "11:30"].map(refundAt)).toEqual([2000, 1000, 0, 0]);
  });

  test("under a cap, extending is free and a refund keeps the price of the time used", () => {
    const stay = { startAt: at("01-12 08:00"), endAt: at("01-12 18:00") };
    expect(extensionPrice(DAY_CAP, stay, 60)).toBe(0);
    expect(refundAmount(DAY_CAP, stay, at("01-12 09:00"))).toBe(7500);
  });
});

describe("paid hours", () => {
  test("outside them it is free until they next begin", () => {
    expect(freeUntil(DAYTIME, at("01-11 23:00"))).toEqual(at("01-12 08:00"));
    expect(freeUntil(DAY_CAP, at("01-09 10:00"))).toEqual(at("01-10 17:00"));
    expect(freeUntil(OVERNIGHT, at("01-09 01:00"))).toEqual(at("01-11 00:00"));
    expect(freeUntil(DAYTIME, at("03-27 12:00"))).toEqual(new Date("2027-03-29T08:00+02:00"));
  });

  test("within them, their end is known unless they have none", () => {
    expect(freeUntil(NIGHT_CAP, at("01-11 10:00"))).toBeNull();
    expect(paidHoursEnd(NIGHT_CAP, at("01-11 10:00"))).toEqual(at("01-12 06:00"));
    expect(paidHoursEnd(ALWAYS, at("01-11 10:00"))).toBeNull();
  });

  test("a clause at 0 Kč is still within them", () => {
    expect(isFreeNow(tariff("Po-Pá 18:00-23:59 0Kč/hod"), at("01-11 19:00"))).toBe(false);
  });

  test("the week lists overnight hours as two periods of one day", () => {
    const friday = paidPeriods(OVERNIGHT).filter(({ weekday }) => weekday >= 5);
    expect(friday).toMatchObject([
      { weekday: 5, fromMin: 0, untilMin: 360 },
      { weekday: 5, fromMin: 480, untilMin: 1440 },
    ]);
  });
});

describe("reading a tariff text", () => {
  test("letter case, spaces, dashes and the form of the line break don't matter", () => {
    expect(
      parseTariffText(" PÁ 0:00 – 16:59  30 Kč/hod.<BR>pá 17:00-23:59 5,00Kč/hod<br />"),
    ).toEqual(CHEAP_WEEKEND.clauses);
  });

  test("a range of days may cross Sunday", () => {
    expect(parseTariffText("So-Po 08:00-09:59 5Kč/hod")[0].weekdays).toEqual([1, 6, 7]);
  });

  test.each([
    "",
    "zdarma",
    "Po-Pá 08:00-25:59 40Kč/hod",
    "Po-Pá 08:00-19:59 40Kč/den",
    "Po-Pá 08:00-19:59 20Kč/hod<br/>Ne 17:00-23:59 20Kč/hod (ma",
  ])("%j is no tariff, not even in part", (text) => {
    expect(parseTariffText(text)).toBeUndefined();
  });
});
