import { API_BASE_PATH, SERVER_TIME_HEADER } from "@orloj/common";
import compression from "compression";
import cors from "cors";
import express, { type Express } from "express";
import { apiDocs } from "./api/api-docs";
import { answerError } from "./api/middleware/answer-error";
import { limitRate } from "./api/middleware/limit-rate";
import { logRequests } from "./api/middleware/log-requests";
import { dataHeaders, documentHeaders } from "./api/middleware/security-headers";
import { mountRoutes } from "./api/mount";
import type { Container } from "./container";
import { Missing } from "./error/app.error";

export function createApp({ cradle, routes }: Container): Express {
  const { settings, logger, release } = cradle;
  const app = express();
  app.set("trust proxy", settings.TRUSTED_PROXIES);
  // Answers are either never stored or kept for a stated time, so hashing each one buys nothing.
  app.set("etag", false);

  app.use(logRequests(logger));
  app.use(dataHeaders);
  if (settings.CORS_ORIGINS.length > 0) {
    const exposedHeaders = [SERVER_TIME_HEADER, "Content-Disposition"];
    app.use(cors({ origin: settings.CORS_ORIGINS, exposedHeaders, maxAge: 3600 }));
  }
  app.use(limitRate(settings.REQUESTS_PER_MINUTE));

  app.use(API_BASE_PATH, mountRoutes(routes, cradle));
  app.use("/api-docs", documentHeaders, compression(), apiDocs(routes, release));
  app.use(() => {
    throw new Missing();
  });
  app.use(answerError(logger));
  return app;
}
