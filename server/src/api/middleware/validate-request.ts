import { REQUEST_PARTS, type RequestPart } from "@orloj/common";
import type { Request } from "express";
import { AppError, InvalidInput, Missing } from "../../error/app.error";
import type { Route } from "../route";

/** Returns the request's parts as their validators converted them. */
export function validateRequest(
  route: Route,
  request: Request,
): Partial<Record<RequestPart, unknown>> {
  const input: Partial<Record<RequestPart, unknown>> = {};
  for (const part of REQUEST_PARTS) {
    // Express leaves a missing body undefined, which Joi would let through.
    const result = route[part]?.validate(request[part] ?? {});
    if (result?.error) {
      // A validator may name its own refusal with `.error()`.
      if (result.error instanceof AppError) throw result.error;
      if (part === "params") throw new Missing();
      const field = result.error.details[0]?.path.join(".");
      throw new InvalidInput("INVALID_INPUT", {
        message: result.error.message,
        field: field === "" ? undefined : field,
      });
    }
    input[part] = result?.value;
  }
  return input;
}
