import Holidays from "date-holidays";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { addMinutes, DAY_MS, inPrague } from "../prague-time";
import { WEEKDAYS } from "./contract";
import { isPublicHoliday } from "./holidays";
import { extensionPrice, headlineRate, price, refundAmount } from "./price";

const calendar = new Holidays("CZ", { types: ["public"] });
const holidaysOf = (year) => calendar.getHolidays(year).map(({ date }) => date.slice(0, 10));

test("public holidays agree with date-holidays until 2100", () => {
  for (let year = 2024; year <= 2100; year++) {
    const days = Array.from({ length: 365 }, (_, index) => Date.UTC(year, 0, index + 1));
    const ours = days.filter((day) => isPublicHoliday(day / DAY_MS));
    expect(ours.map((day) => new Date(day).toISOString().slice(0, 10))).toEqual(holidaysOf(year));
  }
});

describe("car parks", () => {
  const START = new Date("2027-01-11T10:00+01:00");
  const BY_THE_DAY = { kind: "carPark", priceMinor: 5000, blockMin: 1440, freeMin: 0 };
  const TWO_HOURS_FREE = { ...BY_THE_DAY, blockMin: 60, freeMin: 120 };
  const CAPPED = { ...TWO_HOURS_FREE, freeMin: 240, dayCapMinor: 20_000 };
  const HOURLY = { kind: "carPark", priceMinor: 1000, freeMin: 0 };

  test.each([
    ["a quarter-hour costs the started day", BY_THE_DAY, 15, 5000],
    ["ten hours cost the same day", BY_THE_DAY, 600, 5000],
    ["the free minutes cost nothing", TWO_HOURS_FREE, 120, 0],
    ["after them, a started hour counts whole", TWO_HOURS_FREE, 135, 5000],
    ["a day costs its cap", CAPPED, 720, 20_000],
    ["the cap starts afresh after 24 hours", CAPPED, 1500, 25_000],
    ["with no block, the hourly rate runs by the minute", HOURLY, 45, 750],
  ])("%s", (_rule, tariff, minutes, amountMinor) => {
    expect(price(tariff, START, addMinutes(START, minutes))).toBe(amountMinor);
  });

  test("leaving a per-day car park early refunds nothing", () => {
    const stay = { startAt: START, endAt: addMinutes(START, 600) };
    expect(refundAmount(BY_THE_DAY, stay, addMinutes(START, 1))).toBe(0);
  });

  test("a per-day car park has no hourly rate", () => {
    expect([BY_THE_DAY, TWO_HOURS_FREE, HOURLY].map(headlineRate)).toEqual([0, 5000, 1000]);
  });
});

describe("for any tariff", () => {
  const between = (min, max) => fc.integer({ min, max });
  const cap = fc.option(between(0, 30_000), { nil: undefined, freq: 2 });
  const clause = fc.record({
    weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
    fromMin: between(0, 1439),
    untilMin: between(1, 1440),
    ratePerHourMinor: between(0, 9999),
    capMinor: cap,
  });
  const streetTariff = fc.record({
    kind: fc.constant("street"),
    clauses: fc.array(clause, { minLength: 1, maxLength: 4 }),
    holidayCapMinor: cap,
  });
  const carParkTariff = fc.record({
    kind: fc.constant("carPark"),
    priceMinor: between(0, 9999),
    blockMin: fc.constantFrom(undefined, 20, 60, 1440),
    freeMin: between(0, 240),
    dayCapMinor: cap,
  });
  // Around Easter with its change of clocks, the autumn's holiday and change, and Christmas.
  const start = fc
    .tuple(
      fc.constantFrom("2027-03-25", "2027-10-27", "2027-12-22"),
      fc.noBias(between(0, 5 * DAY_MS)),
    )
    .map(([day, laterMs]) => new Date(Date.parse(day) + laterMs));
  const steps = between(1, 48).map((count) => count * 15);

  test("purchase plus extensions minus refund is the price of the time kept", () => {
    const tariffs = fc.oneof(streetTariff, carParkTariff);
    const purchases = fc.array(steps, { maxLength: 4 });
    const rule = (tariff, startAt, bought, extensions, usedPercent) => {
      let endAt = addMinutes(startAt, bought);
      const charges = [price(tariff, startAt, endAt)];
      for (const minutes of extensions) {
        charges.push(extensionPrice(tariff, { startAt, endAt }, minutes));
        endAt = addMinutes(endAt, minutes);
      }
      const usedMs = ((endAt - startAt) * usedPercent) / 100;
      const refund = refundAmount(tariff, { startAt, endAt }, startAt.getTime() + usedMs);
      const keptMin = Math.ceil(usedMs / 900_000) * 15;

      expect([...charges, refund].every((sum) => Number.isInteger(sum) && sum >= 0)).toBe(true);
      expect(charges.reduce((a, b) => a + b) - refund).toBe(
        price(tariff, startAt, addMinutes(startAt, keptMin)),
      );
    };
    fc.assert(fc.property(tariffs, start, steps, purchases, between(0, 100), rule), {
      seed: 1410,
      numRuns: 2000,
    });
  });

  const HOLIDAYS = new Set(holidaysOf(2027));

  function priceByTheMinute({ clauses, holidayCapMinor }, startAt, minutes) {
    const sixtieths = { ordinary: 0, holiday: 0 };
    let run = {};
    for (let elapsed = 0; elapsed < minutes; elapsed++) {
      const clock = inPrague(addMinutes(startAt, elapsed));
      const minute = clock.hour() * 60 + clock.minute();
      const inForce = clauses.find(
        ({ weekdays, fromMin, untilMin }) =>
          weekdays.includes(clock.isoWeekday()) &&
          (minute - fromMin + 1440) % 1440 <= (untilMin - 1 - fromMin + 1440) % 1440,
      );
      const isApart = holidayCapMinor !== undefined && HOLIDAYS.has(clock.format("YYYY-MM-DD"));
      const part = isApart ? "holiday" : "ordinary";
      if (run.inForce !== inForce || run.part !== part) {
        run = { inForce, part, left: (inForce?.capMinor ?? Infinity) * 60 };
      }
      const cost = Math.min(inForce?.ratePerHourMinor ?? 0, run.left);
      run.left -= cost;
      sixtieths[part] += cost;
    }
    const holiday = Math.min(sixtieths.holiday, (holidayCapMinor ?? 0) * 60);
    return Math.ceil((sixtieths.ordinary + holiday) / 60);
  }

  test("the price equals that of adding up every minute by Prague's clock", () => {
    const rule = (tariff, startAt, minutes) => {
      expect(price(tariff, startAt, addMinutes(startAt, minutes))).toBe(
        priceByTheMinute(tariff, startAt, minutes),
      );
    };
    fc.assert(fc.property(streetTariff, start, between(0, 2000), rule), {
      seed: 1410,
      numRuns: 150,
    });
  });
});
