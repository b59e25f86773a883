import type { Place } from "@orloj/common";
import { NameIndex } from "./name-index";
import type { Ranking } from "./ranking";

interface TypedQuery {
  text: string;
  words: string[];
}

/** Offers its matches to the ranking, each with points for its fit and its prominence. */
export type PlaceSource = (query: TypedQuery, ranking: Ranking) => void;

/** Prominence runs from about 1 for a café to 5 for a main station. */
export function byName(entries: { place: Place; prominence: number }[]): PlaceSource {
  const index = new NameIndex(entries, ({ place }) => [place.name, place.nameEn]);
  return ({ words }, ranking) =>
    index.forEachMatch(words, ({ place, prominence }, fit) =>
      ranking.offer(place, fit + prominence),
    );
}
