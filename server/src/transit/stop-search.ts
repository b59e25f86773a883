import { bboxAround, distanceM, isInBbox, searchWords, type LatLon } from "@orloj/common";
import { entryOf } from "./map-entry";
import type { StopGroup } from "./timetable-data";

const NEAR_M = 1000;
const NEAREST_STOPS = 5;
const INDEXED_LENGTHS = [1, 2, 3];

const beginningsOf = (word: string) => INDEXED_LENGTHS.map((length) => word.slice(0, length));

interface Entry {
  group: StopGroup;
  joined: string;
  /** Each word follows a space. */
  text: string;
}

/** Finds stops by the beginnings of their words, in any order and without diacritics. */
export class StopSearch {
  /** By the first few letters of each word. The busiest come first. */
  readonly #byBeginning = new Map<string, Entry[]>();

  constructor(groups: StopGroup[]) {
    for (const group of groups.toSorted((a, b) => b.callCount - a.callCount)) {
      const words = searchWords(group.name);
      const joined = words.join("");
      // The joined form lets "ip" find "I. P. Pavlova".
      words.push(joined);
      const entry = { group, joined, text: ` ${words.join(" ")}` };
      for (const beginning of new Set(words.flatMap(beginningsOf)))
        entryOf(this.#byBeginning, beginning, () => []).push(entry);
    }
  }

  /** The very name first, then the busiest. */
  find(typed: string, limit: number): StopGroup[] {
    const words = searchWords(typed);
    if (words.length === 0) return [];
    const starts = words.map((word) => ` ${word}`);
    const whole = words.join("");
    return words
      .flatMap(beginningsOf)
      .map((beginning) => this.#byBeginning.get(beginning) ?? [])
      .reduce((fewest, entries) => (entries.length < fewest.length ? entries : fewest))
      .filter(({ text }) => starts.every((start) => text.includes(start)))
      .sort((a, b) => Number(b.joined === whole) - Number(a.joined === whole))
      .slice(0, limit)
      .map(({ group }) => group);
  }
}

/** The few stops to which one would walk from a place, the nearest first. */
export function stopsNear(groups: StopGroup[], place: LatLon): StopGroup[] {
  const area = bboxAround(place, NEAR_M);
  return groups
    .filter((group) => isInBbox(group, area))
    .sort((a, b) => distanceM(place, a) - distanceM(place, b))
    .slice(0, NEAREST_STOPS);
}
