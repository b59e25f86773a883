import { pino, type DestinationStream, type Logger } from "pino";
import { codeOf } from "../error/operator.error";

export type { Logger };

const EMAIL_ADDRESS = /[\w.+-]+@[\w-]+(\.[\w-]+)+/g;

// PostgreSQL's errors carry row values in `detail` and SMTP's name the recipient, so an error is
// reduced to its code and stack, with addresses masked.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    code: codeOf(error),
    stack: error.stack?.replace(EMAIL_ADDRESS, "[address]"),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export const createLogger = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, serializers: { err: describeError } }, destination);
