import pg from "pg";

const statementNames = new Map<string, string>();

// A named statement is parsed and planned once per connection. SQL texts are constants, so the
// names are few.
function statementName(text: string): string {
  const name = statementNames.get(text) ?? `s${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

/** Runs SQL, on the pool or inside a transaction. Repositories take one as their first argument. */
export class Sql {
  readonly #connection: pg.Pool | pg.PoolClient;

  constructor(connection: pg.Pool | pg.PoolClient) {
    this.#connection = connection;
  }

  async rows<Row>(text: string, values: unknown[] = []): Promise<Row[]> {
    return (await this.#query(text, values)).rows as Row[];
  }

  async first<Row>(text: string, values: unknown[] = []): Promise<Row | undefined> {
    return (await this.rows<Row>(text, values))[0];
  }

  /** For statements that always yield a row, such as `insert … returning`. */
  async one<Row>(text: string, values: unknown[] = []): Promise<Row> {
    const row = await this.first<Row>(text, values);
    if (row === undefined) throw new Error(`No row came from: ${text}`);
    return row;
  }

  /** Returns the number of rows changed. */
  async run(text: string, values: unknown[] = []): Promise<number> {
    return (await this.#query(text, values)).rowCount ?? 0;
  }

  #query(text: string, values: unknown[]): Promise<pg.QueryResult> {
    return this.#connection.query({ name: statementName(text), text, values });
  }
}

// A server that freezes or loses power keeps its locks until TCP gives up, which takes hours. Every
// payment would wait that long for the next invoice number.
const BEGIN_WITH_IDLE_LIMIT = "begin; set local idle_in_transaction_session_timeout = '10s'";

export class Database extends Sql {
  readonly #pool: pg.Pool;

  constructor({ pool }: { pool: pg.Pool }) {
    super(pool);
    this.#pool = pool;
  }

  transaction<Result>(work: (tx: Sql) => Promise<Result>): Promise<Result> {
    return this.#transact(BEGIN_WITH_IDLE_LIMIT, work);
  }

  /** For work that takes long between statements, and so may lock nothing that a request needs. */
  slowTransaction<Result>(work: (tx: Sql) => Promise<Result>): Promise<Result> {
    return this.#transact("begin", work);
  }

  async #transact<Result>(begin: string, work: (tx: Sql) => Promise<Result>): Promise<Result> {
    const client = await this.#pool.connect();
    let broken = false;
    try {
      await client.query(begin);
      const result = await work(new Sql(client));
      await client.query("commit");
      return result;
    } catch (error) {
      await client.query("rollback").catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }
}

export const violates = (error: unknown, constraint: string): boolean =>
  error instanceof pg.DatabaseError && error.constraint === constraint;
