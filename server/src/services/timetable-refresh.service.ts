import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { PRAGUE_TIME_ZONE, pragueDate, SECOND_MS, type Clock } from "@orloj/common";
import type { FeedSource } from "../config/feed.settings";
import type { Release } from "../config/release";
import type { Settings } from "../config/settings";
import type { Database } from "../db/database";
import type { JobKind, JobQueue } from "../db/job-queue";
import { OperatorError } from "../error/operator.error";
import type { DatasetService, Report } from "./dataset.service";
import type { FeedHealthService } from "./feed-health.service";
import type { TimetableService } from "./timetable.service";

export const REFRESH_TIMETABLE: JobKind<object> = {
  name: "refresh-timetable",
  timeLimitSec: 20 * 60,
  retries: 4,
  retryDelaySec: 30 * 60,
  // Each process that starts without a timetable asks for one, and an import takes much memory.
  batchSize: 1,
};

// Prague's daily feed lacks the trips of the night before it, so this waits for them to end.
const EVERY_MORNING = "45 5 * * *";

interface Dependencies {
  db: Database;
  clock: Clock;
  settings: Settings;
  release: Release;
  jobQueue: JobQueue;
  datasetService: DatasetService;
  feedHealthService: FeedHealthService;
  timetableService: TimetableService;
}

const asSetting = ({ url, headers = {} }: FeedSource): string =>
  [url, ...Object.entries(headers).map((header) => header.join(": "))].join(" | ");

/** Keeps the timetable up to date from `TIMETABLE_FEED`. */
export class TimetableRefreshService {
  readonly #db;
  readonly #clock;
  readonly #settings;
  readonly #release;
  readonly #jobs;
  readonly #datasets;
  readonly #health;
  readonly #timetables;

  constructor({
    db,
    clock,
    settings,
    release,
    jobQueue,
    datasetService,
    feedHealthService,
    timetableService,
  }: Dependencies) {
    this.#db = db;
    this.#clock = clock;
    this.#settings = settings;
    this.#release = release;
    this.#jobs = jobQueue;
    this.#datasets = datasetService;
    this.#health = feedHealthService;
    this.#timetables = timetableService;
  }

  /** Plans an import for every morning, and one now if there is no timetable for today. */
  async plan(): Promise<void> {
    await this.#jobs.schedule(REFRESH_TIMETABLE, EVERY_MORNING, PRAGUE_TIME_ZONE);
    if (this.#timetables.current.covers(pragueDate(this.#clock.now()))) return;
    await this.#jobs.enqueue(this.#db, REFRESH_TIMETABLE, {});
  }

  runDue(stopping: AbortSignal): Promise<void> {
    return this.#jobs.drain(REFRESH_TIMETABLE, stopping, () =>
      this.#health.track("timetable feed", () => this.#refreshInChildProcess(stopping)),
    );
  }

  refresh({ report }: { report: Report }): Promise<void> {
    return this.#datasets.importFeed({ dataset: this.#timetables, source: this.#source(), report });
  }

  /** An import takes seconds of processor time and hundreds of megabytes, which a server can't spare. */
  #refreshInChildProcess(signal: AbortSignal): Promise<void> {
    const command = [fileURLToPath(this.#release.cli), REFRESH_TIMETABLE.name];
    // Anyone on the machine can read a command line, so keys go by the environment.
    const env = {
      ...process.env,
      DATABASE_URL: this.#settings.DATABASE_URL,
      TIMETABLE_FEED: asSetting(this.#source()),
    };
    const timeout = REFRESH_TIMETABLE.timeLimitSec * SECOND_MS;
    return new Promise((resolve, reject) => {
      execFile(process.execPath, command, { env, signal, timeout }, (error, _output, complaint) => {
        if (error) reject(new OperatorError(complaint.trim() || error.message));
        else resolve();
      });
    });
  }

  #source(): FeedSource {
    const source = this.#settings.TIMETABLE_FEED;
    if (!source) throw new OperatorError("Set TIMETABLE_FEED to the address of a GTFS zip.");
    return source;
  }
}
