import { SECOND_MS, systemClock } from "@orloj/common";
import { createLogger } from "./config/logger";
import type { Release } from "./config/release";
import type { Settings } from "./config/settings";
import { wire, type Container, type Surroundings } from "./container";
import { migrate } from "./db/migrate";
import { createPool } from "./db/pool";
import { createGateways } from "./gateways/gateways";

/** The system's clock and the real clients for the addresses in the settings. */
export function surroundingsFor(settings: Settings, release: Release): Surroundings {
  const logger = createLogger(settings.LOG_LEVEL);
  const pool = createPool(settings, logger);
  return { settings, release, logger, pool, clock: systemClock, ...createGateways(settings) };
}

/** Migrates the database and wires the services, which is all that a command needs. */
export async function open(surroundings: Surroundings): Promise<Container> {
  await migrate(surroundings.pool, surroundings.release.migrations);
  const container = wire(surroundings);
  await container.cradle.jobQueue.open(container.queues);
  return container;
}

/** Loads the stored city data and starts background work, as a server does before it listens. */
export async function startWork({ cradle, datasets, startJobs }: Container): Promise<void> {
  const loadChanged = () => cradle.datasetService.loadChanged(datasets);
  await loadChanged();
  cradle.ticker.every(2 * SECOND_MS, "city data", loadChanged);
  await startJobs();
}

export async function close({ cradle }: Container): Promise<void> {
  await cradle.ticker.stop();
  await cradle.jobQueue.close();
  await cradle.documentPress.close();
  cradle.mailGateway.close();
  await cradle.pool.end();
}
