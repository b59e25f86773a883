import { cp, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";
import common from "../../common/package.json";
import server from "../package.json";
import { generateContractSchema } from "./contract-schema";

const SERVER = join(import.meta.dirname, "..");
const libraries = Object.keys({ ...server.dependencies, ...common.dependencies });

/** Writes all that the production server needs, libraries aside, to the folder. */
export async function buildServer(outdir: string, otherEntries: string[] = []): Promise<void> {
  await rm(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: SERVER,
    entryPoints: [
      "src/main.ts",
      "src/cli.ts",
      "src/import.ts",
      "src/**/*.worker.ts",
      ...otherEntries,
    ],
    entryNames: "[name]",
    outdir,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    sourcemap: true,
    // The common workspace is TypeScript source, so it alone is bundled in.
    external: libraries.filter((name) => name !== common.name),
  });
  await cp(join(SERVER, "migrations"), join(outdir, "migrations"), { recursive: true });
  await writeFile(join(outdir, "contract.schema.json"), JSON.stringify(generateContractSchema()));
}
