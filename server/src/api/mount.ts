import { SERVER_TIME_HEADER, splitRouteKey, type Clock, type Method } from "@orloj/common";
import { Router } from "express";
import type { AccessTokenService } from "../services/access-token.service";
import { bearerToken } from "./middleware/bearer-token";
import { bodyReader } from "./middleware/read-body";
import { validateRequest } from "./middleware/validate-request";
import type { Route } from "./route";
import { sendAnswer } from "./send-answer";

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
    const readBody = route.body && bodyReader(route.maxBodySize);
    router[method.toLowerCase() as Lowercase<Method>](path, async (request, response) => {
      const caller = route.signedIn && (await accessTokenService.identify(bearerToken(request)));
      // Only now, so that a stranger can't have a large body parsed.
      if (readBody) await readBody(request, response);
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
      await sendAnswer(response, answer);
    });
  }
  return router;
}
