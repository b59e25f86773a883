import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SECOND_MS } from "@orloj/common";
import { createHttpServer } from "./api/http-server";
import { createApp } from "./app";
import type { Surroundings } from "./container";
import { messageOf, OperatorError } from "./error/operator.error";
import { close, open, startWork } from "./lifecycle";

// Work that is cut short is safe: payments and jobs resume from their rows.
const SHUTDOWN_LIMIT_MS = 25 * SECOND_MS;
// Longer than a proxy's usual minute, so the proxy never reuses a connection as we close it.
const KEEP_ALIVE_MS = 65 * SECOND_MS;

/** Serves until told to stop, then finishes the requests in hand and ends the process. */
export async function serve(surroundings: Surroundings): Promise<never> {
  const { settings, logger } = surroundings;
  const container = await open(surroundings);
  await startWork(container);

  const server = createHttpServer(createApp(container)).listen(settings.PORT, settings.HOST);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server, "listening").catch((error: unknown) => {
    throw new OperatorError(`Can't listen at HOST and PORT: ${messageOf(error)}`);
  });
  const stopped = Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  const { port } = server.address() as AddressInfo;
  logger.info({ host: settings.HOST, port }, "Orloj is listening");

  await stopped;
  logger.info("Shutting down");
  setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS).unref();
  // A connection that was busy at the signal would otherwise be kept alive after its answer.
  setInterval(() => server.closeIdleConnections(), 100).unref();
  await once(server.close(), "close");
  await close(container);
  process.exit(0);
}
