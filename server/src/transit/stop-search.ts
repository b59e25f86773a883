import { searchWords } from "@orloj/common";
import type { StopGroup } from "./timetable-data";

/** Finds stops by the beginnings of their words, in any order and without diacritics. */
export class StopSearch {
  readonly #entries;

  constructor(groups: StopGroup[]) {
    this.#entries = groups
      .toSorted((a, b) => b.callCount - a.callCount)
      .map((group) => {
        const words = searchWords(group.name);
        const joined = words.join("");
        // The joined form lets "ip" find "I. P. Pavlova".
        return { group, joined, text: ` ${[...words, joined].join(" ")}` };
      });
  }

  /** The very name first, then the busiest. */
  find(typed: string, limit: number): StopGroup[] {
    const words = searchWords(typed);
    if (words.length === 0) return [];
    const starts = words.map((word) => ` ${word}`);
    const whole = words.join("");
    return this.#entries
      .filter(({ text }) => starts.every((start) => text.includes(start)))
      .sort((a, b) => Number(b.joined === whole) - Number(a.joined === whole))
      .slice(0, limit)
      .map(({ group }) => group);
  }
}
