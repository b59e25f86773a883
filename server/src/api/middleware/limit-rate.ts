import type { RequestHandler } from "express";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { spendOrRefuse } from "../../services/attempt.service";
import { fromClient } from "./client-address";

/** A ceiling for each client address, counted in this process so that it costs no query. */
export function limitRate(requestsPerMinute: number): RequestHandler {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async (request, _response, next) => {
    await spendOrRefuse(limiter, fromClient(request).clientAddress);
    next();
  };
}
