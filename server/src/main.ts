import { once } from "node:events";
import { SECOND_MS } from "@orloj/common";
import { config as readDotenv } from "dotenv";
import { createApp } from "./app";
import { builtRelease } from "./config/release";
import { readSettings } from "./config/settings";
import { exitWith } from "./error/operator.error";
import { close, open, startWork, surroundingsFor } from "./lifecycle";

// Work that is cut short is safe: payments and jobs resume from their rows.
const SHUTDOWN_LIMIT_MS = 25 * SECOND_MS;
// Longer than a proxy's usual minute, so the proxy never reuses a connection as we close it.
const KEEP_ALIVE_MS = 65 * SECOND_MS;

async function serve(): Promise<void> {
  readDotenv({ quiet: true });
  const settings = readSettings(process.env);
  const container = await open(surroundingsFor(settings, builtRelease(import.meta.url)));
  const { logger } = container.cradle;
  await startWork(container);

  const server = createApp(container).listen(settings.PORT, settings.HOST);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server, "listening");
  logger.info({ host: settings.HOST, port: settings.PORT }, "Orloj is listening");

  await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  logger.info("Shutting down");
  setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS).unref();
  // A connection that was busy at the signal would otherwise be kept alive after its answer.
  setInterval(() => server.closeIdleConnections(), 100).unref();
  await once(server.close(), "close");
  await close(container);
}

await serve().catch(exitWith);
process.exit(0);
