import { resolve } from "node:path";

function fileIn(setting, names) {
  if (!process.env[setting]) throw new Error(`Set ${setting} to its folder: see docs/city-data.md`);
  return resolve(process.env[setting], ...names);
}

export const cityFile = (...names) => fileIn("CITY_DATA", names);
export const feedSample = (...names) => fileIn("FEED_SAMPLES", names);
