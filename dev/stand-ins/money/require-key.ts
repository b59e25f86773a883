import type { RequestHandler } from "express";
import { STAND_IN_KEY } from "../../settings";

export const requireKey: RequestHandler = (request, response, next) => {
  if (request.headers.authorization === `Bearer ${STAND_IN_KEY}`) next();
  else response.sendStatus(401);
};
