import { systemClock } from "@orloj/common";
import { config as readDotenv } from "dotenv";
import { parseFeedSource } from "./config/feed.settings";
import { createLogger } from "./config/logger";
import { builtRelease } from "./config/release";
import { readDatabaseSettings } from "./config/settings";
import { wireImports } from "./container";
import { migrate } from "./db/migrate";
import { createPool } from "./db/pool";
import { exitWith, OperatorError } from "./error/operator.error";
import { UrlFeedGateway } from "./gateways/feed.gateway";

/** Replaces one kind of city data. Of the settings, it needs only the database's. */
async function importCityData([kind, path, ...surplus]: string[]): Promise<void> {
  const logger = createLogger("warn");
  const pool = createPool(readDatabaseSettings(process.env), logger);
  const feedGateway = new UrlFeedGateway();
  const { datasets, datasetService } = wireImports({
    clock: systemClock,
    logger,
    pool,
    feedGateway,
  });

  const dataset = datasets.find((candidate) => candidate.kind === kind);
  if (!dataset || !path || surplus.length > 0) {
    const kinds = datasets.map((known) => known.kind).join("|");
    throw new OperatorError(`Usage: npm run import -- <${kinds}> <file or URL>`);
  }

  await migrate(pool, builtRelease(import.meta.url).migrations);
  const source = parseFeedSource(path);
  await (source
    ? datasetService.importFeed({ dataset, source, report: console.log })
    : datasetService.importFile({ dataset, path, report: console.log }));
  await pool.end();
}

readDotenv({ quiet: true });
await importCityData(process.argv.slice(2)).catch(exitWith);
