import { isCarPark, normaliseZoneCode, type Place, type Zone } from "@orloj/common";
import type { Timetable } from "../transit/timetable";
import { englishNameOf } from "./other-names";
import type { PlaceList } from "./place-list";
import { byName, type PlaceSource } from "./place-source";

const CAR_PARK_PROMINENCE = 1.5;
const ZONE_CODE_POINTS = 20;
const CHARACTERS_PER_HOUSE = 30;

// A map names a quarter from far out, yet whoever types "Palmovka" means its metro station.
const mostProminence = (kind: string): number => (kind === "macrohood" ? 3.4 : 4.9);

export function listedSource({ places, streets }: PlaceList): PlaceSource {
  const houseCounts = new Map<string, number>();
  for (const { street, houses } of streets) {
    houseCounts.set(street, (houseCounts.get(street) ?? 0) + houses.length / CHARACTERS_PER_HOUSE);
  }

  return byName(
    places.map(({ name, nameEn, kind, lat, lon, district, minZoom }) => ({
      place: {
        name,
        nameEn: nameEn ?? englishNameOf(name),
        kind,
        lat,
        lon,
        district: district ?? undefined,
      },
      // Streets come with no zoom, so the longer ones count for more.
      prominence:
        minZoom === null
          ? 1.6 + 0.7 * Math.log10(1 + (houseCounts.get(name) ?? 0))
          : Math.min(0.7 * (18 - minZoom), mostProminence(kind)),
    })),
  );
}

export const stopSource = ({ groups, lineMarks }: Timetable): PlaceSource =>
  byName(
    groups.map(({ id, name, lat, lon, lines, callCount }) => {
      const lineCodes = [...new Set(lines.map((line) => lineMarks[line]!.lineCode))];
      return {
        place: { name, kind: "stop", lat, lon, stopId: id, lineCodes },
        prominence: 0.6 + Math.log10(1 + callCount),
      };
    }),
  );

/** Street zones by the code on their sign, and car parks by name. */
export function zoneSource(zones: readonly Zone[]): PlaceSource {
  const streetZones = zones.filter(({ type }) => !isCarPark(type));
  const carParks = byName(
    zones
      // A shopping centre is a place already. Its car park adds nothing unless it can be paid.
      .filter(({ type, tariff }) => type === "pr" || (type === "mall" && tariff))
      .map((zone) => ({ place: placeOf(zone), prominence: CAR_PARK_PROMINENCE })),
  );

  return (query, ranking) => {
    carParks(query, ranking);
    const begun = normaliseZoneCode(query.text)
      .toUpperCase()
      .replace(/^P ?(\d+)[ -]+/, "P$1-");
    // Never by likeness: a neighbouring code is another street, where paying protects nobody.
    if (!/^\S*\d/.test(begun)) return;
    for (const zone of streetZones) {
      if (zone.code.startsWith(begun)) ranking.offer(placeOf(zone), ZONE_CODE_POINTS);
    }
  };
}

const placeOf = ({ code, type, name, lat, lon }: Zone): Place => ({
  name: isCarPark(type) ? name : code,
  kind: "zone",
  lat,
  lon,
  zone: { code, type, name },
});
