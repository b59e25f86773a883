import { SERVER_TIME_HEADER, splitRouteKey, type Clock, type Method } from "@orloj/common";
import { Router } from "express";
import type { AccessTokenService } from "../services/access-token.service";
import { KeptAnswers } from "./kept-answers";
import { bearerToken } from "./middleware/bearer-token";
import { bodyReader } from "./middleware/read-body";
import { validateRequest } from "./middleware/validate-request";
import { RequestGroups } from "./request-groups";
import type { Route } from "./route";
import { sendAnswer } from "./send-answer";

export interface MountDependencies {
  clock: Clock;
  accessTokenService: AccessTokenService;
}

const isOpenRead = ({ key, signedIn }: Route): boolean => key.startsWith("GET") && !signedIn;

/** Gives every route the same steps: identify the caller, validate, handle, answer. */
export function mountRoutes(
  routes: Route[],
  { clock, accessTokenService }: MountDependencies,
): Router {
  const router = Router();
  const reads = new RequestGroups();
  // Express tries routes one by one, and most calls by far are guests' reads of the city.
  for (const route of routes.toSorted((a, b) => Number(isOpenRead(b)) - Number(isOpenRead(a)))) {
    const { method, path } = splitRouteKey(route.key);
    const readBody = route.body && bodyReader(route.maxBodySize);
    const kept = route.madeFrom && new KeptAnswers(route.madeFrom);
    router[method.toLowerCase() as Lowercase<Method>](path, async (request, response) => {
      if (isOpenRead(route)) await reads.join();
      const caller = route.signedIn && (await accessTokenService.identify(bearerToken(request)));
      // Only now, so that a stranger can't have a large body parsed.
      if (readBody) await readBody(request, response);
      response.status(route.status ?? 200);
      const handle = () =>
        route.handle({ ...validateRequest(route, request), ...caller }, { request, response });
      const answer = await (kept ? kept.answer(request, handle) : handle());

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
