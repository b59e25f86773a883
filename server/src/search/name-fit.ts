const SHORTEST_WORD_WITH_TYPO = 4;
// The words of a name that are taken are kept as the bits of one integer.
const MOST_WORDS = 30;

const POINTS = { lettersTyped: 3, wordsComplete: 1.5, sameStart: 1.5, everyWord: 1, typo: -3.5 };

/** How well the typed words, each the start of a different word of a name, fit that name. */
export function fitOf(typed: string[], name: string[]): number | undefined {
  let taken = 0;
  let typos = 0;
  let letters = 0;
  let complete = 0;
  for (const word of typed) {
    let position = findFree(name, taken, word, equals) ?? findFree(name, taken, word, startsWith);
    if (position === undefined && typos++ === 0) {
      position = findFree(name, taken, word, startsWithOneTypo);
    }
    if (position === undefined) return undefined;
    const { length } = name[position]!;
    taken |= 1 << position;
    letters += Math.min(word.length, length);
    // "U" or "na" is far more often the start of a word than the preposition.
    if (word === name[position] && (length > 2 || typed.length > 1)) complete++;
  }

  return (
    (POINTS.lettersTyped * letters) / name.reduce((sum, word) => sum + word.length, 0) +
    (POINTS.wordsComplete * complete) / typed.length +
    POINTS.sameStart * (taken & 1) +
    POINTS.everyWord * Number(typed.length === name.length) +
    POINTS.typo * typos
  );
}

type Comparison = (word: string, typed: string) => boolean;

const equals: Comparison = (word, typed) => word === typed;
const startsWith: Comparison = (word, typed) => word.startsWith(typed);

function findFree(name: string[], taken: number, typed: string, matches: Comparison) {
  for (let position = 0; position < name.length && position < MOST_WORDS; position++) {
    if ((taken & (1 << position)) === 0 && matches(name[position]!, typed)) return position;
  }
  return undefined;
}

/** A short word or a number must be right. */
export const mayHoldTypo = (typed: string): boolean =>
  typed.length >= SHORTEST_WORD_WITH_TYPO && !/\d/.test(typed);

/** Allows one wrong, extra or missing letter, or two swapped. */
function startsWithOneTypo(word: string, typed: string): boolean {
  let slip = 0;
  while (slip < typed.length && typed[slip] === word[slip]) slip++;
  if (slip === typed.length) return true;

  const isSwap = typed[slip] === word[slip + 1] && typed[slip + 1] === word[slip];
  const isOneOff =
    agreeFrom(word, slip + 1, typed, slip + 1) ||
    agreeFrom(word, slip, typed, slip + 1) ||
    agreeFrom(word, slip + 1, typed, slip) ||
    (isSwap && agreeFrom(word, slip + 2, typed, slip + 2));
  return isOneOff && mayHoldTypo(typed);
}

function agreeFrom(word: string, inWord: number, typed: string, inTyped: number): boolean {
  while (inTyped < typed.length) {
    if (inWord >= word.length || word.charCodeAt(inWord++) !== typed.charCodeAt(inTyped++)) {
      return false;
    }
  }
  return true;
}
