import Papa from "papaparse";
import { OperatorError } from "../../error/operator.error";
import { fieldKey } from "./city-file";
import { SheetRow } from "./sheet-row";

const SEPARATORS = [",", ";", "\t", "|"];
const ROWS_SEARCHED_FOR_HEADER = 30;

interface Columns<Column> {
  required: readonly Column[];
  optional: readonly Column[];
}

/** Reads CSV as spreadsheets save it: any usual separator, a title above the header, empty rows. */
export function readSpreadsheet<Column extends string, Parsed>(
  text: string,
  columns: Columns<Column>,
  readRow: (row: SheetRow<Column>) => Parsed,
): Parsed[] {
  const csv = text.replace(/\r\n?/g, "\n");
  const header = findHeader(csv, columns.required);
  const positions = positionsIn(header.keys, [...columns.required, ...columns.optional]);
  const repeatsHeader = (cells: string[]) =>
    cells.every((cell, position) => fieldKey(cell) === header.keys[position]);

  const records: Parsed[] = [];
  let number = 0;
  let wereAllFull = true;
  Papa.parse<string[]>(csv, {
    delimiter: header.separator,
    step({ data: cells, errors, meta }) {
      number++;
      if (number <= header.number || cells.every(isBlank) || repeatsHeader(cells)) return;
      const row = new SheetRow(number, cells, positions);
      if (errors.length > 0) throw row.fault("a quotation mark is not closed or not doubled");
      // Even an empty extra cell: an unquoted 49,50 pushes every later value one column on.
      if (cells.length > header.keys.length) {
        throw row.fault("it has more cells than the header. Quote any with a separator in them");
      }
      const isFull = cells.length === header.keys.length;
      const endsFile = meta.cursor === csv.length && !csv.endsWith("\n");
      if (endsFile && !isFull && wereAllFull && records.length > 0) {
        throw row.fault("the file seems cut off here, as only this row lacks cells");
      }
      wereAllFull &&= isFull;
      records.push(readRow(row));
    },
  });
  if (records.length === 0) throw new OperatorError("The file has no rows under its header");
  return records;
}

const isBlank = (cell: string): boolean => cell.trim() === "";

/** The header is the row that, under some separator, lacks the fewest required columns. */
function findHeader(csv: string, required: readonly string[]) {
  const [best] = SEPARATORS.flatMap((separator) =>
    Papa.parse<string[]>(csv, { delimiter: separator, preview: ROWS_SEARCHED_FOR_HEADER }).data.map(
      (cells, index) => {
        const keys = cells.map(fieldKey);
        const missing = required.filter((column) => !keys.includes(fieldKey(column)));
        return { separator, number: index + 1, keys, missing };
      },
    ),
  ).sort((a, b) => a.missing.length - b.missing.length);
  if (best?.missing.length === 0) return best;
  throw new OperatorError(`The header row lacks: ${(best?.missing ?? required).join(", ")}`);
}

function positionsIn<Column extends string>(keys: string[], columns: Column[]) {
  return new Map(
    columns.map((column) => {
      const position = keys.indexOf(fieldKey(column));
      if (position !== keys.lastIndexOf(fieldKey(column))) {
        throw new OperatorError(`The header row has two columns named ${column}`);
      }
      return [column, position];
    }),
  );
}
