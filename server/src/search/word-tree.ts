/** From one position in a sorted list of words until just before another. */
export type WordRange = [from: number, until: number];

const ROOT = 0;
const NOWHERE = -1;

/**
 * A trie of sorted words. Its nodes are numbered depth first, so a node's first child follows it,
 * and the words below a node are one range of the list.
 */
export class WordTree {
  readonly #letters;
  /** By node: the first node that isn't below it. */
  readonly #ends;
  readonly #firstWords;

  constructor(sortedWords: string[]) {
    const [letters, ends, firstWords] = [[0], [0], [0]];
    const path = [ROOT];
    sortedWords.forEach((word, position) => {
      let depth = 0;
      while (letters[path[depth + 1] ?? NOWHERE] === word.charCodeAt(depth)) depth++;
      for (const node of path.splice(depth + 1)) ends[node] = letters.length;
      for (; depth < word.length; depth++) {
        path.push(letters.length);
        letters.push(word.charCodeAt(depth));
        ends.push(0);
        firstWords.push(position);
      }
    });
    for (const node of path) ends[node] = letters.length;
    firstWords.push(sortedWords.length);

    this.#letters = new Uint16Array(letters);
    this.#ends = new Int32Array(ends);
    this.#firstWords = new Int32Array(firstWords);
  }

  startingWith(typed: string): WordRange[] {
    return this.#rangesBelow([this.#descend(ROOT, typed, 0)]);
  }

  /** Allows one wrong, extra or missing letter, or two swapped. The ranges may overlap. */
  startingNearlyWith(typed: string): WordRange[] {
    const reached: number[] = [];
    let node = ROOT;
    for (let slip = 0; slip < typed.length && node !== NOWHERE; slip++) {
      const swapped = this.#child(this.#child(node, typed, slip + 1), typed, slip);
      reached.push(this.#descend(node, typed, slip + 1), this.#descend(swapped, typed, slip + 2));
      for (let child = node + 1; child < this.#ends[node]!; child = this.#ends[child]!) {
        reached.push(this.#descend(child, typed, slip + 1), this.#descend(child, typed, slip));
      }
      node = this.#child(node, typed, slip);
    }
    return this.#rangesBelow(reached);
  }

  /** In the order of the words. */
  #rangesBelow(nodes: number[]): WordRange[] {
    return nodes
      .filter((node) => node !== NOWHERE)
      .sort((a, b) => a - b)
      .map((node) => [this.#firstWords[node]!, this.#firstWords[this.#ends[node]!]!]);
  }

  #descend(node: number, text: string, from: number): number {
    for (let at = from; at < text.length && node !== NOWHERE; at++)
      node = this.#child(node, text, at);
    return node;
  }

  #child(node: number, text: string, at: number): number {
    if (node === NOWHERE || at >= text.length) return NOWHERE;
    for (let child = node + 1; child < this.#ends[node]!; child = this.#ends[child]!) {
      if (this.#letters[child] === text.charCodeAt(at)) return child;
    }
    return NOWHERE;
  }
}
