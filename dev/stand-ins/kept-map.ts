import type { Sql } from "../../server/src/db/database";

/** A stand-in's memory. It is written through to a schema of its own, and so survives a restart. */
export class KeptMap<Value> {
  readonly #sql;
  readonly #collection;
  readonly #values;
  #lastWrite: Promise<unknown> = Promise.resolve();

  private constructor(sql: Sql, collection: string, values: Map<string, Value>) {
    this.#sql = sql;
    this.#collection = collection;
    this.#values = values;
  }

  static async open<Value>(sql: Sql, collection: string): Promise<KeptMap<Value>> {
    await sql.run("create schema if not exists stand_ins");
    await sql.run(`create table if not exists stand_ins.kept (
      collection text, key text, value jsonb not null, position bigserial,
      primary key (collection, key))`);
    const rows = await sql.rows<{ key: string; value: Value }>(
      "select key, value from stand_ins.kept where collection = $1 order by position",
      [collection],
    );
    return new KeptMap(sql, collection, new Map(rows.map(({ key, value }) => [key, value])));
  }

  get(key: string): Value | undefined {
    return this.#values.get(key);
  }

  /** Oldest first. */
  values(): Value[] {
    return [...this.#values.values()];
  }

  /** The value can be read at once, so a check and a set with no `await` between can't race. */
  async set(key: string, value: Value): Promise<void> {
    this.#values.set(key, value);
    const write = () =>
      this.#sql.run(
        `insert into stand_ins.kept (collection, key, value) values ($1, $2, $3)
         on conflict (collection, key) do update set value = $3`,
        [this.#collection, key, JSON.stringify(value)],
      );
    await (this.#lastWrite = this.#lastWrite.then(write, write));
  }
}
