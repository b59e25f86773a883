import { pragueInstant } from "@orloj/common";
import { createInstance } from "i18next";
import { expect, test } from "vitest";
import { createFormat } from "@/lib/format";
import { general } from "@/locales/en/general";
import { zones } from "@/locales/en/zones";
import { weekRows } from "./week-rows";
import { createZoneWording } from "./zone-wording";

const NIGHT = pragueInstant("2027-01-11", "23:00");
const i18n = createInstance();
await i18n.init({ lng: "en", resources: { en: { general, zones } } });
const wording = createZoneWording(
  i18n.getFixedT("en", "zones"),
  createFormat("en", i18n.getFixedT("en", "general"), { now: () => NIGHT }),
);

const weekdays = [1, 2, 3, 4, 5];
const day = { weekdays, fromMin: 480, untilMin: 1200, ratePerHourMinor: 4000 };
const night = { weekdays, fromMin: 1200, untilMin: 360, ratePerHourMinor: 500, capMinor: 2000 };
const street = (...clauses) => ({ kind: "street", clauses });
const carPark = (terms) => ({ kind: "carPark", priceMinor: 5000, freeMin: 0, ...terms });

test.each([
  ["40 Kč / h; Free until tomorrow 08:00", street(day)],
  [
    "5–40 Kč / h; Charged until tomorrow 06:00; At most 20 Kč for 20:00–06:00; At most 40 Kč on public holidays",
    { ...street(day, night), holidayCapMinor: 4000 },
  ],
  [
    "50 Kč / day; Open at all hours; Each started day is charged in full",
    carPark({ blockMin: 1440 }),
  ],
  [
    "50 Kč / h; Open at all hours; First 2 h free; At most 200 Kč for 24 hours",
    carPark({ freeMin: 120, dayCapMinor: 20_000 }),
  ],
  ["Free; Open at all hours", carPark({ priceMinor: 0, blockMin: 1440 })],
  ["Price unknown; Follow the sign", null],
])("a tariff reads: %s", (text, tariff) => {
  const lines = [wording.rate(tariff), wording.status(tariff, NIGHT), ...wording.terms(tariff)];
  expect(lines.join("; ").replaceAll("\u00a0", " ")).toBe(text);
});

test("days with the same hours share a row", () => {
  expect(weekRows(street(day))).toMatchObject([
    { firstDay: 1, lastDay: 5, periods: [{ fromMin: 480, untilMin: 1200 }] },
    { firstDay: 6, lastDay: 7, periods: [] },
  ]);
});
