import type { Sql } from "../db/database";

export interface DatasetRecord {
  kind: string;
  version: number;
  checksum: string;
  importedAt: Date;
}

export class DatasetRepository {
  all(sql: Sql): Promise<DatasetRecord[]> {
    return sql.rows(
      `select kind, version, checksum, imported_at as "importedAt" from datasets order by kind`,
    );
  }

  /** Makes two imports of one kind take turns, until the transaction ends. */
  async lock(tx: Sql, kind: string): Promise<void> {
    await tx.run("select pg_advisory_xact_lock(hashtext('dataset ' || $1))", [kind]);
  }

  async raiseVersion(tx: Sql, dataset: Omit<DatasetRecord, "version">): Promise<void> {
    await tx.run(
      `insert into datasets (kind, version, checksum, imported_at) values ($1, 1, $2, $3)
       on conflict (kind) do update
         set version = datasets.version + 1, checksum = $2, imported_at = $3`,
      [dataset.kind, dataset.checksum, dataset.importedAt],
    );
  }
}
