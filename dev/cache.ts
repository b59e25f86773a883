import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const CACHE_FOLDER = fileURLToPath(new URL("../.cache", import.meta.url));

/** A folder that `fill` writes once for each set of inputs. Processes may race to make it. */
export async function cachedFolder(
  name: string,
  inputs: (string | Buffer)[],
  fill: (folder: string) => Promise<void>,
): Promise<string> {
  const hash = inputs.reduce((sum, input) => sum.update(input), createHash("sha256"));
  const folder = join(CACHE_FOLDER, `${name}-${hash.digest("hex").slice(0, 12)}`);
  if (existsSync(folder)) return folder;

  await mkdir(CACHE_FOLDER, { recursive: true });
  const draft = await mkdtemp(`${folder}-draft-`);
  try {
    await fill(draft);
    await rename(draft, folder);
  } catch (error) {
    await rm(draft, { recursive: true });
    if (!existsSync(folder)) throw error;
  }
  return folder;
}
