import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll } from "vitest";
import { tinyFeedZip } from "./tiny-feed";

/** A city's folder, kept for the test file, with this timetable or with nothing at all. */
export async function tinyCity(feed) {
  const folder = await mkdtemp(join(tmpdir(), "orloj-city-"));
  afterAll(() => rm(folder, { recursive: true }));
  if (feed) await writeFile(join(folder, "gtfs.zip"), tinyFeedZip(feed));
  return folder;
}
