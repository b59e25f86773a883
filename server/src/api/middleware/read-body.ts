import { promisify } from "node:util";
import express from "express";

const USUAL_MAX_SIZE = "16kb";

/** Reads JSON whatever its Content-Type says, since a body that is skipped passes for an empty one. */
export const bodyReader = (maxSize = USUAL_MAX_SIZE) =>
  promisify(express.json({ type: () => true, limit: maxSize }));
