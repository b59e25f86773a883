import { searchWords } from "@orloj/common";
import { fitOf, mayHoldTypo } from "./name-fit";

const FIRST_CHARACTER = "\u0000";
const LAST_CHARACTER = "\uffff";

interface Spelling<Item> {
  item: Item;
  words: string[];
}

/** Finds items by the beginnings of the words in their names, in any order, despite one typo. */
export class NameIndex<Item> {
  readonly #vocabulary: string[];
  /** For each word of the vocabulary, the spellings that hold it. */
  readonly #spellings: Spelling<Item>[][];

  constructor(items: readonly Item[], namesOf: (item: Item) => (string | undefined)[]) {
    const byWord = new Map<string, Spelling<Item>[]>();
    for (const item of items) {
      for (const words of namesOf(item).flatMap(spellingsOf)) {
        const spelling = { item, words };
        for (const word of words) {
          const holders = byWord.get(word);
          if (holders) holders.push(spelling);
          else byWord.set(word, [spelling]);
        }
      }
    }
    this.#vocabulary = [...byWord.keys()].sort();
    this.#spellings = this.#vocabulary.map((word) => byWord.get(word)!);
  }

  /** An item with several matching names or words is reported more than once. */
  forEachMatch(words: string[], report: (item: Item, fit: number) => void): void {
    const longest = words.reduce((a, b) => (b.length > a.length ? b : a), "");
    if (longest === "") return;

    let position = 0;
    for (const start of this.#startsMeantBy(longest).sort()) {
      position = Math.max(position, this.#firstFrom(start));
      for (; this.#vocabulary[position]?.startsWith(start); position++) {
        for (const spelling of this.#spellings[position]!) {
          const fit = fitOf(words, spelling.words);
          if (fit !== undefined) report(spelling.item, fit);
        }
      }
    }
  }

  /** The text itself, and whatever one slip of the finger could have turned into it. */
  #startsMeantBy(typed: string): string[] {
    const starts = [typed];
    if (!mayHoldTypo(typed)) return starts;
    for (let slip = 0; slip < typed.length; slip++) {
      const [before, slipped, after] = [typed.slice(0, slip), typed[slip]!, typed.slice(slip + 1)];
      starts.push(before + after, before + after.slice(0, 1) + slipped + after.slice(1));
      for (const letter of this.#lettersAfter(before)) {
        starts.push(before + letter + after, before + letter + slipped + after);
      }
    }
    return starts;
  }

  #lettersAfter(start: string): string[] {
    const letters = [];
    let word = this.#vocabulary[this.#firstFrom(start + FIRST_CHARACTER)];
    while (word?.startsWith(start)) {
      const letter = word[start.length]!;
      letters.push(letter);
      word = this.#vocabulary[this.#firstFrom(start + letter + LAST_CHARACTER)];
    }
    return letters;
  }

  #firstFrom(word: string): number {
    let low = 0;
    let high = this.#vocabulary.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.#vocabulary[middle]! < word) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

/** Initials are also typed as one word, as in "ip pavlova" and "pr zlicin". */
function spellingsOf(name: string | undefined): string[][] {
  if (!name) return [];
  const words = searchWords(name);
  const spaced = words.join(" ");
  const joined = spaced.replace(/\b([a-z]) (?=[a-z]\b)/g, "$1");
  return joined === spaced ? [words] : [words, joined.split(" ")];
}
