import { errorMessages, type ErrorBody, type ErrorCode } from "@orloj/common";

type Particulars = Partial<Pick<ErrorBody, "message" | "field" | "details">>;

/** A refusal meant for the caller. Any other error is logged and answered with a bare 500. */
export abstract class AppError extends Error {
  abstract readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, { message = errorMessages[code], ...rest }: Particulars = {}) {
    super(message);
    this.body = { status: "error", code, message, ...rest };
  }
}

const refusal = (status: number, usualCode: ErrorCode) =>
  class extends AppError {
    readonly status = status;

    constructor(code = usualCode, particulars?: Particulars) {
      super(code, particulars);
    }
  };

export class InvalidInput extends refusal(400, "INVALID_INPUT") {}
export class Unauthenticated extends refusal(401, "SIGN_IN_REQUIRED") {}
export class Missing extends refusal(404, "NOT_FOUND") {}
export class RuleViolation extends refusal(409, "INVALID_INPUT") {}
export class TooLarge extends refusal(413, "TOO_LARGE") {}
export class Unprocessable extends refusal(422, "INVALID_INPUT") {}
export class TooManyRequests extends refusal(429, "TOO_MANY_REQUESTS") {}
export class Unexpected extends refusal(500, "INTERNAL") {}
export class Unavailable extends refusal(503, "UNAVAILABLE") {}
