import { setImmediate as letOthersRun } from "node:timers/promises";
import type Joi from "joi";
import { OperatorError } from "../error/operator.error";

// Providers add fields of their own, and write null or "" where they mean to leave one out.
const LENIENT: Joi.ValidationOptions = { allowUnknown: true };
const withoutBlanks = (_key: string, value: unknown) =>
  value === null || value === "" ? undefined : value;

const RECORDS_PER_TURN = 100;

export function parseJson(bytes: Uint8Array, name: string): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes), withoutBlanks);
  } catch {
    throw new OperatorError(`${name} isn't JSON`);
  }
}

export function readShape<Shape>(
  value: unknown,
  schema: Joi.AnySchema<Shape>,
  name: string,
): Shape {
  const result = schema.required().validate(value, LENIENT);
  if (result.error) throw new OperatorError(`${name}: ${result.error.message}`);
  return result.value;
}

/** A broken record costs only itself. Where every one is broken, the feed is at fault. */
export async function readRecords<Shape>(
  values: unknown[],
  schema: Joi.ObjectSchema<Shape>,
  name: string,
): Promise<Shape[]> {
  const rule = schema.required().prefs(LENIENT);
  const records: Shape[] = [];
  let firstFault: string | undefined;
  for (const [index, value] of values.entries()) {
    if (index % RECORDS_PER_TURN === 0) await letOthersRun();
    const result = rule.validate(value);
    if (result.error) firstFault ??= result.error.message;
    else records.push(result.value);
  }
  if (firstFault && records.length === 0)
    throw new OperatorError(`${name} has no usable record. In the first, ${firstFault}`);
  return records;
}
