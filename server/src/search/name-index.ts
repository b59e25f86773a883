import { searchWords } from "@orloj/common";
import { fitOf, mayHoldTypo } from "./name-fit";
import { WordTree } from "./word-tree";

interface Spelling<Item> {
  item: Item;
  words: string[];
}

/** Finds items by the beginnings of the words in their names, in any order, despite one typo. */
export class NameIndex<Item> {
  readonly #vocabulary;
  /** For each word of the vocabulary in order, the spellings that hold it. */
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
    const sortedWords = [...byWord.keys()].sort();
    this.#vocabulary = new WordTree(sortedWords);
    this.#spellings = sortedWords.map((word) => byWord.get(word)!);
  }

  /** An item with several matching names or words is reported more than once. */
  forEachMatch(words: string[], report: (item: Item, fit: number) => void): void {
    const longest = words.reduce((a, b) => (b.length > a.length ? b : a), "");
    if (longest === "") return;

    const ranges = mayHoldTypo(longest)
      ? this.#vocabulary.startingNearlyWith(longest)
      : this.#vocabulary.startingWith(longest);
    let position = 0;
    for (const [from, until] of ranges) {
      for (position = Math.max(position, from); position < until; position++) {
        for (const spelling of this.#spellings[position]!) {
          const fit = fitOf(words, spelling.words);
          if (fit !== undefined) report(spelling.item, fit);
        }
      }
    }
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
