import type { ErrorRequestHandler } from "express";
import type { Logger } from "../../config/logger";
import { isDatabaseOutage } from "../../db/pool";
import { AppError, InvalidInput, TooLarge, Unavailable, Unexpected } from "../../error/app.error";

export const answerError =
  (logger: Logger): ErrorRequestHandler =>
  (err: unknown, _request, response, next) => {
    if (response.headersSent) return next(err);
    const { status, body } = asAppError(err);
    if (status >= 500) logger.error({ err }, "A request failed");
    if (body.details?.retryAfterSec) response.setHeader("Retry-After", body.details.retryAfterSec);
    response.status(status).setHeader("Cache-Control", "no-store").json(body);
  };

function asAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (isDatabaseOutage(error)) return new Unavailable();

  // Express and its body parser put a status on what they refuse.
  const status = error instanceof Error && "status" in error ? Number(error.status) : 500;
  if (status === 413) return new TooLarge();
  if (status < 500) {
    return new InvalidInput("INVALID_INPUT", { message: "The address or JSON body is malformed." });
  }
  return new Unexpected();
}
