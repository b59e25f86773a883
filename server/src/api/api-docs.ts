import { Router } from "express";
import swaggerUi from "swagger-ui-express";
import type { Release } from "../config/release";
import { describeApi } from "./openapi";
import type { Route } from "./route";

export function apiDocs(routes: Route[], release: Release): Router {
  let document: object | undefined;
  const swaggerOptions = { url: "openapi.json", validatorUrl: null };
  return Router()
    .get("/openapi.json", async (_request, response) => {
      document ??= describeApi(routes, await release.readContractSchema());
      response.json(document);
    })
    .use(swaggerUi.serve, swaggerUi.setup(null, { customSiteTitle: "Orloj API", swaggerOptions }));
}
