import type { RequestHandler } from "express";
import type { Logger } from "../../config/logger";

/** Logs the route's pattern and never the address, whose query may hold a position or a plate. */
export const logRequests =
  (logger: Logger): RequestHandler =>
  (request, response, next) => {
    const startedAt = performance.now();
    response.on("finish", () => {
      const isRoutine = request.method === "GET" && response.statusCode < 400;
      logger[isRoutine ? "debug" : "info"]({
        method: request.method,
        route: (request.route as { path: string } | undefined)?.path,
        status: response.statusCode,
        ms: Math.round(performance.now() - startedAt),
      });
    });
    next();
  };
