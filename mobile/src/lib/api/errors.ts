import type { ErrorBody, ErrorCode } from "@orloj/common";

/** The server answered, and said no. */
export class Refusal extends Error {
  readonly status: number;
  /** An `ErrorBody`, or for a declined payment its `reason`. */
  readonly body: Partial<Omit<ErrorBody, "status">> & { reason?: string };

  constructor(status: number, body: Refusal["body"]) {
    super(`The server answered ${status} ${body.code ?? ""}`);
    this.status = status;
    this.body = body;
  }
}

/** No answer came, so the request may or may not have taken effect. */
export class Unreachable extends Error {}

export const isRefusal = (error: unknown, code?: ErrorCode): error is Refusal =>
  error instanceof Refusal && (code === undefined || error.body.code === code);
