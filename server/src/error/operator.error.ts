/** A fault in settings, a command or an input file. Its message alone tells the operator what to mend. */
export class OperatorError extends Error {}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** The SQLSTATE or system error code, such as "23505" or "ECONNREFUSED". */
export const codeOf = (error: unknown): string | undefined =>
  error instanceof Error && "code" in error ? String(error.code) : undefined;

/** Ends a command-line program: with the bare message where that says it all, else with the stack. */
export function exitWith(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
