import { cp, rm, writeFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";
import common from "../../common/package.json";
import server from "../package.json";
import { generateContractSchema } from "./contract-schema";

process.chdir(fileURLToPath(new URL("..", import.meta.url)));

const libraries = Object.keys({ ...server.dependencies, ...common.dependencies });

await rm("dist", { recursive: true, force: true });
await build({
  entryPoints: ["src/main.ts", "src/cli.ts", "src/**/*.worker.ts"],
  entryNames: "[name]",
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  sourcemap: true,
  // The common workspace is TypeScript source, so it alone is bundled in.
  external: libraries.filter((name) => name !== common.name),
});
await cp("migrations", "dist/migrations", { recursive: true });
await writeFile("dist/contract.schema.json", JSON.stringify(generateContractSchema()));
console.log("Built server/dist");
