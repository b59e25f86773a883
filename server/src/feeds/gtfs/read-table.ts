import type { Readable } from "node:stream";
import Papa from "papaparse";
import { faultAt, Row, type Table } from "./table";

const MAX_LINES = 1_000_000;
// The parser reads an unfinished line again with each chunk, so an endless one must be cut short.
const MAX_LINE_LENGTH = 200_000;
const MAX_LINES_ABOVE_HEADER = 10;

const isBlank = (field: string): boolean => field.trim() === "";

/** Finds the header among a file's lines, and hands those below it to the table. */
class LineReader {
  line = 0;
  rowCount = 0;
  readonly #table;
  #row?: Row;
  #width = 0;
  #previousWidth = 0;
  #missingColumns?: string[];

  constructor(table: Table) {
    this.#table = table;
  }

  take(fields: string[]): void {
    const { file, maxLines = MAX_LINES } = this.#table;
    if (++this.line > maxLines) throw faultAt(file, this.line, `the limit is ${maxLines} lines`);
    if (fields.every(isBlank)) return;
    const row = this.#row;
    if (!row) return this.#tryAsHeader(fields);

    this.#previousWidth = row.fields.length;
    row.line = this.line;
    row.fields = fields;
    if (fields.length > this.#width && !fields.slice(this.#width).every(isBlank)) {
      throw row.fault(`it has ${fields.length} fields, but the header has ${this.#width}`);
    }
    this.#table.read(row);
    this.rowCount++;
  }

  finish({ endsWithNewline }: { endsWithNewline: boolean }): void {
    const row = this.#row;
    if (!row) throw this.#headerFault();
    // Some feeds leave out empty fields at a line's end, so a short line alone proves nothing.
    if (!endsWithNewline && row.fields.length < this.#previousWidth) {
      throw row.fault("the file ends in the middle of this line");
    }
  }

  #tryAsHeader(fields: string[]): void {
    const { file, columns } = this.#table;
    if (fields.some((field) => field.trim().includes("\r"))) {
      throw faultAt(file, this.line, "lines must end with LF or CRLF, not with CR alone");
    }
    const header = fields.map((name) => name.trim().toLowerCase().replaceAll(" ", "_"));
    const missing = columns.filter((column) => !header.includes(column));
    if (missing.length > 0) {
      this.#missingColumns ??= missing;
      if (this.line > MAX_LINES_ABOVE_HEADER) throw this.#headerFault();
      return;
    }
    const repeated = header.find((name, place) => name && header.indexOf(name) < place);
    if (repeated) throw faultAt(file, this.line, `the header has ${repeated} twice`);
    this.#row = new Row(file, header);
    this.#width = header.length;
  }

  #headerFault(): Error {
    const missing = this.#missingColumns?.join(", ");
    return faultAt(
      this.#table.file,
      1,
      missing ? `the header lacks ${missing}` : "the file is empty",
    );
  }
}

/** Streams a CSV file into its table, and returns the number of rows. */
export async function readTable(table: Table, bytes: Readable): Promise<number> {
  const lines = new LineReader(table);
  let unfinishedLength = 0;
  let lastChunk = "";
  bytes.setEncoding("utf8").on("data", (chunk: string) => {
    unfinishedLength += chunk.length;
    lastChunk = chunk;
  });

  await new Promise((complete, error) => {
    Papa.parse<string[]>(bytes, {
      // A carriage return goes when its field is trimmed, so line endings may be mixed.
      newline: "\n",
      // Despite its name, that mode is the slower one on V8.
      fastMode: false,
      // Whatever follows the first column name, which in GTFS has an underscore.
      delimiter: (text) => /_[a-z]+"? *([,;\t|])/i.exec(text)?.[1] ?? ",",
      beforeFirstChunk: (text) => text.replace(/^\uFEFF/, ""),
      chunk({ data, errors }) {
        // An error in the line that the chunk cuts through may be gone once that line is whole.
        const misquoted = errors.find(({ row = Infinity }) => row < data.length)?.row;
        for (const fields of data.slice(0, misquoted)) lines.take(fields);
        if (data.length > 0) unfinishedLength = 0;
        if (misquoted !== undefined || unfinishedLength > MAX_LINE_LENGTH) {
          throw faultAt(
            table.file,
            lines.line + 1,
            "a quote is left open, or the line is too long",
          );
        }
      },
      complete,
      error,
    });
  });
  lines.finish({ endsWithNewline: lastChunk.endsWith("\n") });
  return lines.rowCount;
}
