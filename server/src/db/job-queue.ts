import type pg from "pg";
import PgBoss from "pg-boss";
import type { Logger } from "../config/logger";
import { FinalFailure } from "../error/final.error";
import type { Database, Sql } from "./database";

/** Names a queue and the data that its jobs carry. */
export interface JobKind<Data extends object> {
  name: string;
  /** After this long a job counts as lost with its process, and runs again. */
  timeLimitSec: number;
  retries: number;
  retryDelaySec: number;
  /** How many run at once, where the usual number would take too much memory. */
  batchSize?: number;
  /** Never set: it ties the kind to the type of its data. */
  data?: Data;
}

const BATCH_SIZE = 20;

/** Durable jobs in PostgreSQL. A job runs at least once, on any one server process. */
export class JobQueue {
  readonly #boss: PgBoss;
  readonly #db: Database;
  readonly #logger: Logger;

  constructor({ pool, db, logger }: { pool: pg.Pool; db: Database; logger: Logger }) {
    this.#db = db;
    this.#logger = logger;
    this.#boss = new PgBoss({
      db: { executeSql: (text, values) => pool.query(text, values) },
      maintenanceIntervalSeconds: 10,
      // A finished job may name an e-mail address, so it isn't kept for long.
      archiveCompletedAfterSeconds: 3600,
      deleteAfterHours: 1,
    });
    this.#boss.on("error", (err) => logger.warn({ err }, "The job queue failed to poll"));
  }

  async open(kinds: JobKind<object>[]): Promise<void> {
    // Processes that create the same queues at once deadlock, so they take turns.
    await this.#db.slowTransaction(async (tx) => {
      await tx.run("select pg_advisory_xact_lock(hashtext('open queues'))");
      await this.#boss.start();
      for (const { name } of kinds) await this.#boss.createQueue(name);
    });
  }

  async close(): Promise<void> {
    await this.#boss.stop({ timeout: 10_000 });
  }

  /** The job exists only if the transaction that `sql` belongs to commits. */
  async enqueue<Data extends object>(sql: Sql, kind: JobKind<Data>, data: Data): Promise<void> {
    const id = await this.#boss.send(kind.name, data, {
      ...sendOptions(kind),
      db: { executeSql: async (text, values) => ({ rows: await sql.rows(text, values) }) },
    });
    if (id === null) throw new Error(`The queue ${kind.name} was never opened`);
  }

  /** Enqueues the job whenever the cron expression matches in the time zone. */
  async schedule(kind: JobKind<object>, cron: string, timeZone: string): Promise<void> {
    await this.#boss.schedule(kind.name, cron, {}, { ...sendOptions(kind), tz: timeZone });
  }

  /** Runs the jobs that are due until none is left. Each succeeds or fails on its own. */
  async drain<Data extends object>(
    kind: JobKind<Data>,
    stopping: AbortSignal,
    handle: (data: Data) => Promise<void>,
  ): Promise<void> {
    while (!stopping.aborted) {
      const jobs = await this.#boss.fetch<Data>(kind.name, {
        batchSize: kind.batchSize ?? BATCH_SIZE,
      });
      if (jobs.length === 0) return;
      await Promise.all(jobs.map((job) => this.#run(job, handle)));
    }
  }

  async #run<Data>(job: PgBoss.Job<Data>, handle: (data: Data) => Promise<void>): Promise<void> {
    try {
      await handle(job.data);
    } catch (err) {
      this.#logger.warn({ err, job: job.name }, "A job failed");
      if (!(err instanceof FinalFailure)) return this.#boss.fail(job.name, job.id);
    }
    await this.#boss.complete(job.name, job.id);
  }
}

const sendOptions = (kind: JobKind<object>): PgBoss.SendOptions => ({
  expireInSeconds: kind.timeLimitSec,
  retryLimit: kind.retries,
  retryDelay: kind.retryDelaySec,
});
