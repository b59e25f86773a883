import type { Sql } from "../db/database";

export interface FeedPoll {
  name: string;
  polledAt: Date;
  succeededAt: Date | null;
  failure: string | null;
}

export class FeedPollRepository {
  all(sql: Sql): Promise<FeedPoll[]> {
    return sql.rows(
      `select name, polled_at as "polledAt", succeeded_at as "succeededAt", failure
       from feed_polls order by name`,
    );
  }

  async record(
    sql: Sql,
    { name, polledAt, failure }: Omit<FeedPoll, "succeededAt">,
  ): Promise<void> {
    await sql.run(
      `insert into feed_polls (name, polled_at, succeeded_at, failure) values ($1, $2, $3, $4)
       on conflict (name) do update
         set polled_at = $2, succeeded_at = coalesce($3, feed_polls.succeeded_at), failure = $4`,
      [name, polledAt, failure === null ? polledAt : null, failure],
    );
  }
}
