import type { House, ListedPlace, PlaceList } from "../../search/place-list";
import { readSpreadsheet } from "./spreadsheet";

const COLUMNS = {
  required: ["name", "kind", "lat", "lon"],
  optional: ["name_en", "district", "min_zoom"],
} as const;

const ADDRESS = /^(.+) (\d+(?:\/\d+)?[a-z]?)$/i;

/** Reads the spreadsheet of places, and gathers its addresses by street. */
export function readPlaces(text: string): PlaceList & { addressCount: number } {
  const rows = readSpreadsheet(text, COLUMNS, (row): ListedPlace => ({
    name: row.requiredText("name"),
    nameEn: row.text("name_en") ?? null,
    kind: row.requiredText("kind").toLowerCase(),
    ...row.position("lat", "lon"),
    district: row.text("district") ?? null,
    minZoom: row.wholeNumber("min_zoom", { min: 0, max: 24 }) ?? null,
  }));

  const places: ListedPlace[] = [];
  const streets = new Map<string, { street: string; district: string | null; houses: House[] }>();
  for (const row of rows) {
    const { name, kind, district, lat, lon } = row;
    const [, street, numbers] = (kind === "address" ? ADDRESS.exec(name) : null) ?? [];
    if (street && numbers) {
      const key = `${street}\n${district ?? ""}`;
      const addresses = streets.get(key) ?? { street, district, houses: [] };
      addresses.houses.push([numbers.toLowerCase(), lat, lon]);
      streets.set(key, addresses);
    } else {
      places.push(row);
    }
  }

  return {
    places,
    streets: [...streets.values()].map((each) => ({
      ...each,
      houses: JSON.stringify(each.houses),
    })),
    addressCount: rows.length - places.length,
  };
}
