const PAGE_BITS = 10;
const PAGE_ROWS = 1 << PAGE_BITS;

/**
 * Millions of rows of whole numbers, kept off the heap. Each belongs to an owner, such as a trip,
 * whose rows may come in any order and mixed with others'. Field 0 gives the order.
 */
export class RowStore {
  readonly #pages: Int32Array[] = [];
  readonly #lastRows: number[] = [];
  readonly #width;
  #count = 0;

  constructor(fieldCount: number) {
    // One more field links a row to its owner's previous row.
    this.#width = fieldCount + 1;
  }

  add(owner: number, fields: number[]): void {
    const row = this.#count++;
    const page = (this.#pages[row >> PAGE_BITS] ??= new Int32Array(PAGE_ROWS * this.#width));
    let at = (row % PAGE_ROWS) * this.#width;
    for (const field of fields) page[at++] = field;
    page[at] = this.#lastRows[owner] ?? -1;
    this.#lastRows[owner] = row;
  }

  get(row: number, field: number): number {
    return this.#pages[row >> PAGE_BITS]![(row % PAGE_ROWS) * this.#width + field]!;
  }

  rowsOf(owner: number): number[] {
    const rows: number[] = [];
    let row = this.#lastRows[owner] ?? -1;
    for (; row >= 0; row = this.get(row, this.#width - 1)) rows.push(row);
    return rows.reverse().sort((a, b) => this.get(a, 0) - this.get(b, 0));
  }
}
