import { searchWords, type LatLon, type Place } from "@orloj/common";
import { readingsOf } from "./other-names";
import type { PlaceSource } from "./place-source";
import { Ranking } from "./ranking";

/** What follows the street in a whole postal address: ", 120 00 Praha 2, Czechia". */
const POSTAL_ENDING = /(?:,| (?:1\d\d ?\d\d )?(?:praha|prague)\b).*$/i;
const DISTRICT = /\b(?:praha|prague) (\d{1,2})\b/i;

interface Request {
  typed: string;
  near: LatLon;
  limit: number;
}

/** The best places for what someone has typed so far. */
export function suggest(sources: PlaceSource[], { typed, near, limit }: Request): Place[] {
  const whole = typed.replace(/\s+/g, " ").trim();
  const [, districtNumber] = DISTRICT.exec(whole) ?? [];
  const district = districtNumber && `praha ${districtNumber}`;

  for (const text of new Set([whole, whole.replace(POSTAL_ENDING, "")])) {
    const ranking = new Ranking({ near, district, limit });
    for (const reading of readingsOf(text)) {
      const query = { text: reading, words: searchWords(reading) };
      for (const source of sources) source(query, ranking);
    }
    if (ranking.places.length > 0) return ranking.places;
  }
  return [];
}
