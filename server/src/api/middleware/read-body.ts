import { promisify } from "node:util";
import express, { type Request, type Response } from "express";

const USUAL_MAX_SIZE = "16kb";

/** Reads JSON whatever its Content-Type says, since a body that is skipped passes for an empty one. */
export const bodyReader = (maxSize = USUAL_MAX_SIZE) =>
  promisify<Request, Response>(express.json({ type: () => true, limit: maxSize }));
