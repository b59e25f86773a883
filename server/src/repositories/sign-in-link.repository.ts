import type { LinkRequest } from "@orloj/common";
import type { Sql } from "../db/database";

export type SignInLink = Required<LinkRequest>;

export class SignInLinkRepository {
  async insert(sql: Sql, link: SignInLink & { hash: Buffer; expiresAt: Date }): Promise<void> {
    await sql.run(
      `insert into sign_in_links (hash, email, purpose, locale, expires_at)
       values ($1, $2, $3, $4, $5)`,
      [link.hash, link.email, link.purpose, link.locale, link.expiresAt],
    );
  }

  find(sql: Sql, hash: Buffer, now: Date): Promise<SignInLink | undefined> {
    return sql.first(
      "select email, purpose, locale from sign_in_links where hash = $1 and expires_at > $2",
      [hash, now],
    );
  }

  /** Tells whether the link was still there to spend. */
  async spend(sql: Sql, hash: Buffer): Promise<boolean> {
    return (await sql.run("delete from sign_in_links where hash = $1", [hash])) > 0;
  }

  async removeAll(sql: Sql, email: string): Promise<void> {
    await sql.run("delete from sign_in_links where email = $1", [email]);
  }

  async removeExpired(sql: Sql, now: Date): Promise<void> {
    await sql.run("delete from sign_in_links where expires_at <= $1", [now]);
  }
}
