import type { Database, Sql } from "../db/database";
import { readGtfs } from "../feeds/gtfs/read-gtfs";
import type { TimetableRepository } from "../repositories/timetable.repository";
import { dateOfDay } from "../transit/service-day";
import { packTimetable, unpackTimetable } from "../transit/stored-timetable";
import { EMPTY_TIMETABLE, Timetable } from "../transit/timetable";
import type { Dataset, Report } from "./dataset.service";

interface Dependencies {
  db: Database;
  timetableRepository: TimetableRepository;
}

export class TimetableService implements Dataset {
  readonly kind = "timetable";
  readonly maxBytes = 300e6;
  /** Replaced whole, so read it once for each answer and cache by its identity. */
  current = EMPTY_TIMETABLE;
  readonly #db;
  readonly #timetables;

  constructor({ db, timetableRepository }: Dependencies) {
    this.#db = db;
    this.#timetables = timetableRepository;
  }

  async store(tx: Sql, { path, report }: { path: string; report: Report }): Promise<void> {
    const data = await readGtfs(path, report);
    await this.#timetables.replace(tx, await packTimetable(data));
    const { lines, groups, trips, firstDay, lastDay } = data;
    const size = `${lines.length} lines, ${groups.length} stops and ${trips.ids.length} trips`;
    report(`Imported ${size}, for ${dateOfDay(firstDay)} to ${dateOfDay(lastDay)}`);
  }

  async load(): Promise<void> {
    this.current = new Timetable(await unpackTimetable(await this.#timetables.get(this.#db)));
  }
}
