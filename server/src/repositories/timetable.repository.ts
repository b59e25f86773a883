import type { Sql } from "../db/database";
import type { StoredTimetable } from "../transit/stored-timetable";

export class TimetableRepository {
  get(sql: Sql): Promise<StoredTimetable> {
    return sql.one("select format, content from timetable");
  }

  async replace(sql: Sql, { format, content }: StoredTimetable): Promise<void> {
    await sql.run(
      `insert into timetable (format, content) values ($1, $2)
       on conflict (only_row) do update set format = excluded.format, content = excluded.content`,
      [format, content],
    );
  }
}
