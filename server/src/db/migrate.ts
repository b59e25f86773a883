import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import type pg from "pg";
import { codeOf, messageOf, OperatorError } from "../error/operator.error";

export async function migrate(pool: pg.Pool, migrations: URL): Promise<void> {
  const client = await pool.connect().catch((error: unknown) => {
    const reason = messageOf(error) || codeOf(error);
    throw new OperatorError(`Can't use the database at DATABASE_URL: ${reason ?? "no answer"}`);
  });
  try {
    await runner({
      dbClient: client,
      dir: fileURLToPath(migrations),
      direction: "up",
      migrationsTable: "migrations",
      singleTransaction: true,
      // Processes that start together take turns.
      advisoryLockMode: "wait",
      log: () => undefined,
    });
  } finally {
    client.release();
  }
}
