import type { Sql } from "../db/database";
import type { ListedPlace, PlaceList, StreetAddresses } from "../search/place-list";

export class PlaceRepository {
  async all(sql: Sql): Promise<PlaceList> {
    const [places, streets] = await Promise.all([
      sql.rows<ListedPlace>(
        `select name, name_en as "nameEn", kind, lat, lon, district, min_zoom as "minZoom"
         from places`,
      ),
      sql.rows<StreetAddresses>("select street, district, houses::text from street_addresses"),
    ]);
    return { places, streets };
  }

  async replace(tx: Sql, { places, streets }: PlaceList): Promise<void> {
    await tx.run("delete from places");
    await tx.run("delete from street_addresses");
    await tx.run(
      `insert into places (name, name_en, kind, lat, lon, district, min_zoom)
       select * from json_to_recordset($1) as place (
         name text, "nameEn" text, kind text, lat float8, lon float8, district text, "minZoom" int)`,
      [JSON.stringify(places)],
    );
    await tx.run(
      `insert into street_addresses (street, district, houses)
       select street, district, houses::json
       from json_to_recordset($1) as addresses (street text, district text, houses text)`,
      [JSON.stringify(streets)],
    );
  }
}
