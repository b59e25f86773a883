import type { Sql } from "../db/database";
import type { StoredTimetable } from "../transit/stored-timetable";

const SLICE_BYTES = 32 * 1024;

export class TimetableRepository {
  /** Reads in slices: one value would pass through the driver at five times its size. */
  async get(sql: Sql): Promise<StoredTimetable> {
    const slices = await sql.rows<StoredTimetable>(
      `select format, substring(content from start for $1) as content
       from timetable, generate_series(1, length(content), $1::int) as start order by start`,
      [SLICE_BYTES],
    );
    const [first] = slices;
    if (!first) throw new Error("No timetable is stored");
    return { format: first.format, content: Buffer.concat(slices.map(({ content }) => content)) };
  }

  async replace(sql: Sql, { format, content }: StoredTimetable): Promise<void> {
    await sql.run(
      `insert into timetable (format, content) values ($1, $2)
       on conflict (only_row) do update set format = excluded.format, content = excluded.content`,
      [format, content],
    );
  }
}
