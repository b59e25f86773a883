import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { mkdtemp, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { MINUTE_MS, type Clock } from "@orloj/common";
import type { FeedSource } from "../config/feed.settings";
import type { Database, Sql } from "../db/database";
import { OperatorError } from "../error/operator.error";
import type { FeedGateway } from "../gateways/feed.gateway";
import type { DatasetRecord, DatasetRepository } from "../repositories/dataset.repository";

/** Tells the operator how a command is going, a line at a time. */
export type Report = (line: string) => void;

/** City data that is imported from a file, kept in PostgreSQL and served from memory. */
export interface Dataset {
  /** Its name in the import command. */
  readonly kind: string;
  readonly maxBytes: number;
  /** Replaces the stored data with the file's. An `OperatorError` refuses the whole file. */
  store(tx: Sql, file: { path: string; report: Report }): Promise<void>;
  /** Replaces what this process holds in memory with the stored data. */
  load(): Promise<void>;
}

interface Import {
  dataset: Dataset;
  report: Report;
}

interface Dependencies {
  db: Database;
  clock: Clock;
  feedGateway: FeedGateway;
  datasetRepository: DatasetRepository;
}

const DOWNLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

export class DatasetService {
  readonly #db;
  readonly #clock;
  readonly #feeds;
  readonly #datasets;
  readonly #loadedVersions = new Map<string, number>();

  constructor({ db, clock, feedGateway, datasetRepository }: Dependencies) {
    this.#db = db;
    this.#clock = clock;
    this.#feeds = feedGateway;
    this.#datasets = datasetRepository;
  }

  list(): Promise<DatasetRecord[]> {
    return this.#datasets.all(this.#db);
  }

  /** All or nothing: after a refused file, the last good data is still stored. */
  async importFile({ dataset, path, report }: Import & { path: string }): Promise<void> {
    const { kind, maxBytes } = dataset;
    const file = await stat(path).catch(() => undefined);
    if (!file?.isFile()) throw new OperatorError(`There is no file at ${path}`);
    if (file.size > maxBytes) {
      throw new OperatorError(`${path} is over the limit of ${maxBytes / 1e6} MB for ${kind}`);
    }

    const checksum = await checksumOf(path);
    await this.#db.slowTransaction(async (tx) => {
      await this.#datasets.lock(tx, kind);
      const stored = await this.#datasets.all(tx);
      if (stored.some((record) => record.kind === kind && record.checksum === checksum)) {
        report(`Unchanged since the last import: ${kind}`);
        return;
      }
      await dataset.store(tx, { path, report });
      await this.#datasets.raiseVersion(tx, { kind, checksum, importedAt: this.#clock.now() });
    });
  }

  async importFeed({ dataset, source, report }: Import & { source: FeedSource }): Promise<void> {
    const folder = await mkdtemp(join(tmpdir(), "orloj-import-"));
    try {
      const path = join(folder, dataset.kind);
      report(`Downloading ${dataset.kind}`);
      const limits = { maxBytes: dataset.maxBytes, timeoutMs: DOWNLOAD_TIMEOUT_MS };
      await this.#feeds.download(source, limits, path);
      await this.importFile({ dataset, path, report });
    } finally {
      await rm(folder, { recursive: true, force: true });
    }
  }

  /** Loads whatever was imported, by any process, since this one last looked. */
  async loadChanged(datasets: Dataset[]): Promise<void> {
    const stored = await this.list();
    for (const dataset of datasets) {
      const version = stored.find(({ kind }) => kind === dataset.kind)?.version;
      if (version === undefined || version === this.#loadedVersions.get(dataset.kind)) continue;
      await dataset.load();
      this.#loadedVersions.set(dataset.kind, version);
    }
  }
}

async function checksumOf(path: string): Promise<string> {
  const hash = createHash("sha256");
  await pipeline(createReadStream(path), hash);
  return hash.digest("hex");
}
