import type { Release } from "../server/src/config/release";

/** The server as it lies in the source tree, unbuilt. */
export const sourceRelease: Release = {
  migrations: new URL("../server/migrations", import.meta.url),
  cli: new URL("programs/cli.js", import.meta.url),
  pdfWorker: new URL("programs/pdf.worker.js", import.meta.url),
  // Loaded on demand, as it brings a TypeScript compiler with it.
  readContractSchema: async () =>
    (await import("../server/build/contract-schema")).generateContractSchema(),
};
