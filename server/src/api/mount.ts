import { SERVER_TIME_HEADER, splitRouteKey, type Clock, type Method } from "@orloj/common";
import { Router, type Response } from "express";
import type { AccessTokenService } from "../services/access-token.service";
import { bearerToken } from "./middleware/bearer-token";
import { validateRequest } from "./middleware/validate-request";
import { FileReply, JsonText, type Route } from "./route";

export interface MountDependencies {
  clock: Clock;
  accessTokenService: AccessTokenService;
}

/** Gives every route the same steps: identify the caller, validate, handle, answer. */
export function mountRoutes(
  routes: Route[],
  { clock, accessTokenService }: MountDependencies,
): Router {
  const router = Router();
  for (const route of routes) {
    const { method, path } = splitRouteKey(route.key);
    router[method.toLowerCase() as Lowercase<Method>](path, async (request, response) => {
      const caller = route.signedIn && (await accessTokenService.identify(bearerToken(request)));
      const input = { ...validateRequest(route, request), ...caller };
      response.status(route.status ?? 200);
      const answer = await route.handle(input, { request, response });

      if (route.cacheSec) {
        response.setHeader("Cache-Control", `public, max-age=${route.cacheSec}`);
      } else {
        // Only here: an answer taken from a cache would set the phone's clock back.
        response.setHeader(SERVER_TIME_HEADER, clock.now().getTime());
        response.setHeader("Cache-Control", "no-store");
      }
      send(response, answer);
    });
  }
  return router;
}

function send(response: Response, answer: unknown): void {
  if (answer === undefined) {
    response.status(response.statusCode === 200 ? 204 : response.statusCode).end();
  } else if (answer instanceof FileReply) {
    const { contentType, content, filename } = answer.file;
    if (filename) response.attachment(filename);
    response.type(contentType).send(content);
  } else {
    response.type("json").send(answer instanceof JsonText ? answer.text : JSON.stringify(answer));
  }
}
