import {
  MINUTES_PER_DAY,
  normaliseZoneCode,
  searchWords,
  zoneCodeKey,
  type CarParkTariff,
} from "@orloj/common";
import { fieldKey } from "./city-file";
import type { SheetRow } from "./sheet-row";
import { readSpreadsheet } from "./spreadsheet";
import {
  CITY_OPERATOR,
  CROWNS_RANGE,
  MAX_STAY_RANGE,
  SPACES_RANGE,
  type ZoneRecord,
} from "./zone-record";

// Every price column must be there: with a misspelt per_minutes, a day would be sold as an hour.
const PRICE_COLUMNS = ["price_czk", "per_minutes", "free_minutes", "day_cap_czk"] as const;
const COLUMNS = {
  required: ["code", "type", "lat", "lon", ...PRICE_COLUMNS],
  optional: ["name", "capacity", "operator", "max_stay_min"],
} as const;

type Row = SheetRow<(typeof COLUMNS)[keyof typeof COLUMNS][number]>;

/** Reads the operator's spreadsheet of P+R and shopping-centre car parks. */
export function readCarParks(text: string): ZoneRecord[] {
  const rowsByCode = new Map<string, number>();
  return readSpreadsheet(text, COLUMNS, (row: Row) => {
    const carPark = toCarPark(row);
    const earlier = rowsByCode.get(zoneCodeKey(carPark.code));
    if (earlier) throw row.fault(`row ${earlier} has the same code, ${carPark.code}`);
    rowsByCode.set(zoneCodeKey(carPark.code), row.number);
    return carPark;
  });
}

function toCarPark(row: Row): ZoneRecord {
  const code = normaliseZoneCode(row.requiredText("code"));
  const type = fieldKey(row.requiredText("type"));
  if (type !== "pr" && type !== "mall") throw row.unlike("type", "pr or mall");
  const { lat, lon } = row.position("lat", "lon");
  return {
    code,
    type,
    name: row.text("name") ?? code,
    lat,
    lon,
    polygon: { type: "Point", coordinates: [lon, lat] },
    tariff: tariffOf(row),
    maxStayMin: row.wholeNumber("max_stay_min", MAX_STAY_RANGE) ?? MINUTES_PER_DAY,
    spaces: row.wholeNumber("capacity", SPACES_RANGE) ?? null,
    operatorId:
      row.text("operator") ?? (type === "pr" ? CITY_OPERATOR : searchWords(code).join("-")),
  };
}

function tariffOf(row: Row): CarParkTariff | null {
  const { max } = MAX_STAY_RANGE;
  const priceMinor = row.money("price_czk", CROWNS_RANGE);
  const terms = {
    blockMin: row.wholeNumber("per_minutes", { min: 1, max }),
    freeMin: row.wholeNumber("free_minutes", { min: 0, max }) ?? 0,
    dayCapMinor: row.money("day_cap_czk", CROWNS_RANGE),
  };
  // Someone who writes 0 for "no cap" would make the car park free.
  if (priceMinor && terms.dayCapMinor === 0) throw row.unlike("day_cap_czk", "empty or above 0");
  return priceMinor === undefined ? null : { kind: "carPark", priceMinor, ...terms };
}
