import { bboxAround, distanceM, isInBbox, searchWords, type LatLon } from "@orloj/common";
import { entryOf } from "./map-entry";
import type { StopGroup } from "./timetable-data";

const NEAR_M = 1000;
const NEAREST_STOPS = 5;

interface Entry {
  group: StopGroup;
  joined: string;
  /** Each word follows a space. */
  text: string;
}

/** Finds stops by the beginnings of their words, in any order and without diacritics. */
export class StopSearch {
  /** By the first letter, and the first two, of each word. The busiest come first. */
  readonly #byInitials = new Map<string, Entry[]>();

  constructor(groups: StopGroup[]) {
    for (const group of groups.toSorted((a, b) => b.callCount - a.callCount)) {
      const words = searchWords(group.name);
      const joined = words.join("");
      // The joined form lets "ip" find "I. P. Pavlova".
      words.push(joined);
      const entry = { group, joined, text: ` ${words.join(" ")}` };
      for (const initials of new Set(words.flatMap((word) => [word.slice(0, 1), word.slice(0, 2)])))
        entryOf(this.#byInitials, initials, () => []).push(entry);
    }
  }

  /** The very name first, then the busiest. */
  find(typed: string, limit: number): StopGroup[] {
    const words = searchWords(typed);
    if (words.length === 0) return [];
    const starts = words.map((word) => ` ${word}`);
    const whole = words.join("");
    return (this.#byInitials.get(words[0]!.slice(0, 2)) ?? [])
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
