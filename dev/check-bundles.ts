import assert from "node:assert/strict";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { CACHE_FOLDER } from "./cache";
import { runExpo } from "./expo";

const PLATFORMS = ["ios", "android"];
const output = join(CACHE_FOLDER, "phone-bundles");

await runExpo(join(import.meta.dirname, "../mobile"), [
  "export",
  ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  "--output-dir",
  output,
  // Hermes ships no compiler for Linux on Arm.
  ...(process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : []),
  "--source-maps",
]);

for (const platform of PLATFORMS) {
  const folder = join(output, "_expo/static/js", platform);
  const map = (await readdir(folder)).find((name) => name.endsWith(".map"));
  assert(map, `The ${platform} bundle has no source map`);
  const { sources } = JSON.parse(await readFile(join(folder, map), "utf8")) as {
    sources: string[];
  };
  assert(sources.includes("/mobile/src/app/app.tsx"), "The source paths are not as expected");
  assert.deepEqual(
    sources.filter((source) => /^\/dev\/|maplibre/.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
