import pg from "pg";
import type { Logger } from "../config/logger";
import type { DatabaseSettings } from "../config/settings";
import { codeOf, messageOf } from "../error/operator.error";

export function createPool(settings: DatabaseSettings, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  // As a Date, a calendar day would become midnight in the server's own time zone.
  types.setTypeParser(pg.types.builtins.DATE, String);

  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    application_name: "orloj",
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 10_000,
    // Kept open, as a payment on a new connection has to prepare each of its statements again.
    idleTimeoutMillis: 0,
    // Or a query would wait for ever on a machine that has vanished.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    types,
  });
  pool.on("error", (err) => logger.warn({ err }, "An idle database connection was lost"));
  // A client in use reports a lost connection through its query. Unheard, the event ends the process.
  pool.on("connect", (client) => client.on("error", () => undefined));
  return pool;
}

const OUTAGE_CODE =
  /^(08|25P03|57P|53300|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
const OUTAGE_MESSAGE = /^(Connection terminated|connect ENOENT|timeout exceeded)|not queryable/;

export const isDatabaseOutage = (error: unknown): boolean =>
  OUTAGE_CODE.test(codeOf(error) ?? "") || OUTAGE_MESSAGE.test(messageOf(error));
