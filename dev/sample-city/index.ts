import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { cachedFolder } from "../cache";
import { sampleMobilityFiles } from "./mobility";
import { sampleParkingFiles } from "./parking";
import { samplePlaceFiles } from "./places";
import { sampleTransitFiles } from "./transit";

/** Writes a small, made-up Prague in the formats of the real one, and returns its folder. */
export async function sampleCityFolder(): Promise<string> {
  const names = await readdir(import.meta.dirname, { recursive: true });
  const sources = await Promise.all(
    names
      .filter((name) => name.endsWith(".ts"))
      .sort()
      .map((name) => readFile(join(import.meta.dirname, name))),
  );

  return cachedFolder("sample-city", sources, async (folder) => {
    const files = {
      ...sampleParkingFiles(),
      ...sampleTransitFiles(),
      ...samplePlaceFiles(),
      ...sampleMobilityFiles(),
    };
    for (const [name, content] of Object.entries(files)) {
      await mkdir(dirname(join(folder, name)), { recursive: true });
      await writeFile(join(folder, name), content);
    }
  });
}
