import fc from "fast-check";
import { expect, test } from "vitest";
import { WordTree } from "./word-tree";

const LETTERS = [..."abcd"];
const word = (minLength) =>
  fc.string({ unit: fc.constantFrom(...LETTERS), minLength, maxLength: 6 });
const sortedWords = fc
  .uniqueArray(word(1), { maxLength: 80, size: "max" })
  .map((all) => all.sort());

const wordsIn = (ranges, words) => [...new Set(ranges.flatMap((range) => words.slice(...range)))];

const slipsOf = (typed) =>
  [...typed].flatMap((slipped, at) => {
    const [before, after] = [typed.slice(0, at), typed.slice(at + 1)];
    return [
      before + after,
      before + after.slice(0, 1) + slipped + after.slice(1),
      ...LETTERS.flatMap((letter) => [before + letter + after, before + letter + slipped + after]),
    ];
  });

test("finds exactly the words that begin with a text, or with it but for one slip", () => {
  fc.assert(
    fc.property(sortedWords, word(2), (words, typed) => {
      const tree = new WordTree(words);
      const beginning = (starts) =>
        words.filter((one) => starts.some((start) => one.startsWith(start)));
      expect(wordsIn(tree.startingWith(typed), words)).toEqual(beginning([typed]));
      expect(wordsIn(tree.startingNearlyWith(typed), words)).toEqual(beginning(slipsOf(typed)));
    }),
    { seed: 1, numRuns: 300 },
  );
});
