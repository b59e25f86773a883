import { isInBbox, MINOR_PER_CROWN, type LatLon } from "@orloj/common";
import { OperatorError } from "../../error/operator.error";
import { AROUND_PRAGUE, MAX_TEXT_LENGTH, tidy } from "./city-file";

const CURRENCY_MARKS = /^(Kč|CZK)|([.,][-–])?(Kč|CZK)?$/gi;

/** One row of a spreadsheet, whose cells are read by column. An empty cell gives undefined. */
export class SheetRow<Column extends string> {
  readonly number;
  readonly #cells;
  readonly #positions;

  constructor(number: number, cells: string[], positions: Map<Column, number>) {
    this.number = number;
    this.#cells = cells;
    this.#positions = positions;
  }

  fault(problem: string): OperatorError {
    return new OperatorError(`Row ${this.number}: ${problem}`);
  }

  unlike(column: Column, expectation: string): OperatorError {
    return this.fault(`${column} is "${this.text(column) ?? ""}", but must be ${expectation}`);
  }

  text(column: Column): string | undefined {
    const text = tidy(this.#cells[this.#positions.get(column) ?? -1] ?? "");
    if (text.length > MAX_TEXT_LENGTH) {
      throw this.fault(`${column} is longer than ${MAX_TEXT_LENGTH} characters`);
    }
    return text === "" ? undefined : text;
  }

  requiredText(column: Column): string {
    const text = this.text(column);
    if (text === undefined) throw this.fault(`${column} is empty`);
    return text;
  }

  wholeNumber(column: Column, { min, max }: { min: number; max: number }): number | undefined {
    const text = this.#unspaced(column);
    if (text === undefined) return undefined;
    const value = decimal(text);
    if (Number.isInteger(value) && value >= min && value <= max) return value;
    throw this.unlike(column, `a whole number from ${min} to ${max}, in digits only`);
  }

  /** An amount in crowns, returned in minor units. */
  money(column: Column, { max }: { max: number }): number | undefined {
    const text = this.#unspaced(column);
    if (text === undefined) return undefined;
    const crowns = decimal(text.replace(CURRENCY_MARKS, ""));
    if (crowns <= max) return Math.round(crowns * MINOR_PER_CROWN);
    throw this.unlike(column, `crowns from 0 to ${max}, written as 1200 or 49.50`);
  }

  position(latColumn: Column, lonColumn: Column): LatLon {
    const degrees = (column: Column) => Number(this.requiredText(column).replace(",", "."));
    const position = { lat: degrees(latColumn), lon: degrees(lonColumn) };
    if (isInBbox(position, AROUND_PRAGUE)) return position;
    const typed = `"${this.requiredText(latColumn)}" and "${this.requiredText(lonColumn)}"`;
    throw this.fault(
      `${latColumn} and ${lonColumn} are ${typed}, but must be degrees near Prague, such as 50.087 and 14.421`,
    );
  }

  #unspaced(column: Column): string | undefined {
    return this.text(column)?.replaceAll(" ", "");
  }
}

// At most two decimals: in 1,440 or 1.440 the mark could be either kind, so that is refused.
const decimal = (text: string): number =>
  /^\d+([.,]\d\d?)?$/.test(text) ? Number(text.replace(",", ".")) : NaN;
