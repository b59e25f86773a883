import type { Sql } from "../db/database";
import type { ZoneRecord } from "../feeds/city/zone-record";

export class ZoneRepository {
  inDataset(sql: Sql, dataset: string): Promise<ZoneRecord[]> {
    return sql.rows(
      `select code, type, name, lat, lon, tariff, max_stay_min as "maxStayMin", spaces,
              operator_id as "operatorId", polygon
       from zones where dataset = $1 order by code collate "C"`,
      [dataset],
    );
  }

  /** Returns the codes that were stored, which leaves out any that another dataset holds. */
  async replace(tx: Sql, { dataset, zones }: { dataset: string; zones: ZoneRecord[] }) {
    await tx.run("delete from zones where dataset = $1", [dataset]);
    const stored = await tx.rows<{ code: string }>(
      `insert into zones
         (dataset, code, type, name, polygon, lat, lon, tariff, max_stay_min, spaces, operator_id)
       select $1, zone.* from json_to_recordset($2) as zone (
         code text, type text, name text, polygon json, lat float8, lon float8, tariff json,
         "maxStayMin" int, spaces int, "operatorId" text)
       on conflict do nothing returning code`,
      [dataset, JSON.stringify(zones)],
    );
    return new Set(stored.map(({ code }) => code));
  }
}
