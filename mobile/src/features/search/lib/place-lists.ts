import { searchWords, type Place } from "@orloj/common";

const MOST_KNOWN_FIRST = 3;

export const placeKey = ({ zone, stopId, name, lat, lon }: Place): string =>
  zone?.code ?? stopId ?? [name, lat, lon].join();

export function distinctPlaces(places: Place[]): Place[] {
  const keys = places.map(placeKey);
  return places.filter((place, index) => keys.indexOf(placeKey(place)) === index);
}

/** Puts the user's own places that match the text ahead of the server's suggestions. */
export function knownFirst(text: string, known: Place[], suggested: Place[] = []): Place[] {
  const typed = searchWords(text);
  const matching = known.filter(({ name, nameEn = "" }) => {
    const words = searchWords(`${name} ${nameEn}`);
    return typed.every((start) => words.some((word) => begins(word, start)));
  });
  return distinctPlaces([...distinctPlaces(matching).slice(0, MOST_KNOWN_FIRST), ...suggested]);
}

// A number must be whole, or yesterday's P10-0314 would head the list for P1-0314.
const begins = (word: string, start: string): boolean =>
  /\d/.test(start) ? word === start : word.startsWith(start);
