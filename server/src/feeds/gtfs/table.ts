import { OperatorError } from "../../error/operator.error";
import { dayNumberOf } from "../../transit/service-day";
import type { DayNumber, ServiceTime } from "../../transit/timetable-data";
import { parseDate, parseNumber, parseTime } from "./values";

/** How one file of a feed is read. */
export interface Table {
  file: string;
  required?: boolean;
  /** Those that the header must have. */
  columns: string[];
  maxLines?: number;
  read(row: Row): void;
}

export const faultAt = (file: string, line: number, problem: string): OperatorError =>
  new OperatorError(`${file}, line ${line}: ${problem}`);

const MAX_INT32 = 2 ** 31 - 1;

const isVisible = (code: number): boolean => code > 32 && code < 127;

/** Reads the fields of a file's current line by column name, and refuses what is malformed. */
export class Row {
  line = 0;
  fields: string[] = [];
  readonly #file;
  readonly #columns;

  constructor(file: string, header: string[]) {
    this.#file = file;
    this.#columns = Object.fromEntries(header.map((column, place) => [column, place]));
  }

  fault(problem: string): OperatorError {
    return faultAt(this.#file, this.line, problem);
  }

  invalid(column: string, problem: string): OperatorError {
    return this.fault(`${column} ${JSON.stringify(this.text(column).slice(0, 60))} ${problem}`);
  }

  /** Empty where the field or its whole column is absent. */
  text(column: string): string {
    const place = this.#columns[column];
    if (place === undefined || place >= this.fields.length) return "";
    const field = this.fields[place]!;
    if (field === "") return field;
    const isTrimmed =
      isVisible(field.charCodeAt(0)) && isVisible(field.charCodeAt(field.length - 1));
    return isTrimmed ? field : field.trim();
  }

  has(column: string): boolean {
    return this.text(column) !== "";
  }

  required(column: string): string {
    const text = this.text(column);
    if (text === "") throw this.fault(`${column} is missing`);
    return text;
  }

  /** Text that passengers will read. */
  label(column: string): string {
    const text = this.text(column);
    if (text === "") return text;
    if (text.includes("\uFFFD")) throw this.invalid(column, "is garbled: save the file as UTF-8");
    return text
      .normalize()
      .replace(/\p{Cc}+/gu, " ")
      .trim();
  }

  /** An id that no earlier line has used. */
  newId(column: string, known: ReadonlyMap<string, unknown>): string {
    const id = this.required(column);
    if (known.has(id)) throw this.invalid(column, "is used twice");
    return id;
  }

  reference<Target>(column: string, known: ReadonlyMap<string, Target>, file: string): Target {
    const target = known.get(this.required(column));
    if (target === undefined) throw this.invalid(column, `is not in ${file}`);
    return target;
  }

  number(column: string, min: number, max: number): number {
    const text = this.required(column);
    const value = parseNumber(text);
    if (value >= min && value <= max) return value;
    throw this.invalid(column, `must be a number from ${min} to ${max}`);
  }

  integer(column: string, min = 0, max = MAX_INT32): number {
    const value = this.number(column, min, max);
    if (!Number.isInteger(value)) throw this.invalid(column, "must be a whole number");
    return value;
  }

  /** One of GTFS's numbered options, of which an empty field means 0. */
  option(column: string, max: number): number {
    const option = parseNumber(this.text(column));
    if (option >= 0 && option <= max && Number.isInteger(option)) return option;
    throw this.invalid(column, `must be a whole number from 0 to ${max}`);
  }

  time(column: string): ServiceTime {
    const time = parseTime(this.required(column));
    if (time === undefined) throw this.invalid(column, "must be a time as HH:MM:SS");
    return time;
  }

  day(column: string): DayNumber {
    const date = parseDate(this.required(column));
    if (date === undefined) throw this.invalid(column, "must be a date as YYYYMMDD");
    return dayNumberOf(date);
  }
}
