import { addMinutes, distanceToZoneM, isFreeNow, pragueInstant, price } from "@orloj/common";
import { expect, test } from "vitest";
import { readCarParks } from "../../src/feeds/city/car-parks";
import { readText } from "../../src/feeds/city/city-file";
import { readStreetZones } from "../../src/feeds/city/street-zones";
import { ZoneIndex } from "../../src/search/zone-index";
import { cityFile } from "../support/real-data";

const layer = await readText(cityFile("zones.geojson"));
const { zones, coachBays } = readStreetZones(layer);
const carParks = readCarParks(await readText(cityFile("car-parks.csv")));
const index = new ZoneIndex([...zones, ...carParks]);
const pricedOf = (all) => all.filter(({ tariff }) => tariff).length;

test("5,500 zones are payable, 60 unpriced and 17 for coaches", () => {
  expect([pricedOf(zones), zones.length - pricedOf(zones), coachBays]).toEqual([5500, 60, 17]);
  expect([pricedOf(carParks), carParks.length]).toEqual([18, 61]);
});

test("every tariff but the one cut off, written out again, is the city's text", () => {
  const days = (weekdays) =>
    [...new Set([weekdays[0], weekdays.at(-1)])]
      .map((day) => "PoÚtStČtPáSoNe".slice(2 * day - 2, 2 * day))
      .join("-");
  const time = (minute) => addMinutes(0, minute).toISOString().slice(11, 16);
  const written = ({ weekdays, fromMin, untilMin, ratePerHourMinor, capMinor }) =>
    `${days(weekdays)} ${time(fromMin)}-${time(untilMin - 1)} ${ratePerHourMinor / 100}Kč/hod` +
    (capMinor ? ` (max. ${capMinor / 100} Kč)` : "");

  const differing = JSON.parse(layer).features.flatMap(({ properties: { code, tariftext } }) => {
    const zone = index.byCode(code);
    return !zone || (zone.tariff?.clauses ?? []).map(written).join("<br/>") === tariftext
      ? []
      : code;
  });
  expect(differing).toEqual(["P8-2300"]);
});

test.each([
  ["P10-0314", "01-11 10:00", 90, 60],
  ["P10-0314", "01-11 01:00", 60, 40],
  ["P10-0314", "01-09 01:00", 60, "free now"],
  ["P10-0314", "01-12 05:30", 180, 40],
  ["P4-0108", "01-11 19:30", 120, 20],
  ["P4-0108", "01-11 19:29", 60, 20.67],
  ["P6-1102", "01-12 20:00", 180, 50],
  ["P6-1102", "01-12 19:00", 840, 150],
  ["P3-0260", "01-12 08:00", 600, 90],
  ["P2-0135", "09-28 09:00", 240, 40],
  ["P2-0135", "09-28 19:45", 1440, 480],
  ["P9-0001", "01-15 16:00", 120, 35],
  ["P2-0234", "01-14 16:00", 60, 60],
  ["P2-0237", "03-28 01:30", 120, 80],
  ["P6-9001", "01-11 19:00", 60, 0],
  ["P+R Zličín 1", "01-11 10:00", 15, 50],
  ["P+R Zličín 1", "01-11 10:00", 600, 50],
  ["Arkády Pankrác", "01-11 10:00", 120, 0],
  ["Arkády Pankrác", "01-11 10:00", 135, 50],
  ["Westfield Černý Most", "01-11 10:00", 720, 200],
])("%s from 2027-%s for %i minutes costs %s", (code, time, minutes, crowns) => {
  const { tariff } = index.byCode(code);
  const start = pragueInstant(...`2027-${time}`.split(" "));
  const cost = price(tariff, start, addMinutes(start, minutes)) / 100;
  expect(isFreeNow(tariff, start) ? "free now" : cost).toBe(crowns);
});

test("every zone's position lies inside it", () => {
  const astray = zones.filter((zone) => distanceToZoneM(zone, zone.polygon) > 0);
  expect(astray.map(({ code }) => code)).toEqual([]);
});

test("the index finds in Vinohrady what measuring every zone finds", () => {
  const point = { lat: 50.0755, lon: 14.442 };
  const measured = index.zones.filter(({ polygon }) => distanceToZoneM(point, polygon) <= 1000);
  expect(measured.length).toBeGreaterThan(250);
  expect(new Set(index.around(point, 1000).map(({ zone }) => zone))).toEqual(new Set(measured));
});
