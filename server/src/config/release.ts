import { readFile } from "node:fs/promises";

/** What the server finds beside itself. The build and the dev entry lay these out differently. */
export interface Release {
  migrations: URL;
  /** The operator's command, which the daily timetable import runs as a process of its own. */
  cli: URL;
  pdfWorker: URL;
  /** The JSON Schema of the `Routes` type. */
  readContractSchema(): Promise<unknown>;
}

/** The layout that `npm run build` writes around the given bundle. */
export const builtRelease = (bundleUrl: string): Release => ({
  migrations: new URL("migrations", bundleUrl),
  cli: new URL("cli.js", bundleUrl),
  pdfWorker: new URL("pdf.worker.js", bundleUrl),
  readContractSchema: async () =>
    JSON.parse(await readFile(new URL("contract.schema.json", bundleUrl), "utf8")) as unknown,
});
