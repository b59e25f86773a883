import type { Sql } from "../db/database";

interface IssuedToken {
  hash: Buffer;
  signInId: string;
  parentHash: Buffer | null;
  expiresAt: Date;
}

interface PresentedToken {
  signInId: string;
  userId: string;
  /** It is the token that was used last, or one that was issued in exchange for that. */
  isCurrent: boolean;
}

const BY_TOKEN = `
  select s.id as "signInId", s.user_id as "userId",
         s.last_used_hash is not distinct from t.hash
           or s.last_used_hash is not distinct from t.parent_hash as "isCurrent"
  from refresh_tokens t join sign_ins s on s.id = t.sign_in_id
  where t.hash = $1 and t.expires_at > $2`;

export class SignInRepository {
  async insert(sql: Sql, userId: string): Promise<string> {
    const { id } = await sql.one<{ id: string }>(
      "insert into sign_ins (user_id) values ($1) returning id",
      [userId],
    );
    return id;
  }

  async exists(sql: Sql, signInId: string): Promise<boolean> {
    return (await sql.run("select from sign_ins where id = $1", [signInId])) > 0;
  }

  async addToken(sql: Sql, { hash, signInId, parentHash, expiresAt }: IssuedToken): Promise<void> {
    await sql.run(
      `insert into refresh_tokens (hash, sign_in_id, parent_hash, expires_at)
       values ($1, $2, $3, $4)`,
      [hash, signInId, parentHash, expiresAt],
    );
  }

  findByToken(sql: Sql, hash: Buffer, now: Date): Promise<PresentedToken | undefined> {
    return sql.first(BY_TOKEN, [hash, now]);
  }

  lockByToken(tx: Sql, hash: Buffer, now: Date): Promise<PresentedToken | undefined> {
    return tx.first(`${BY_TOKEN} for update of s`, [hash, now]);
  }

  async noteUse(sql: Sql, signInId: string, hash: Buffer): Promise<void> {
    await sql.run("update sign_ins set last_used_hash = $2 where id = $1", [signInId, hash]);
  }

  async removeByToken(sql: Sql, hash: Buffer): Promise<void> {
    await sql.run(
      "delete from sign_ins where id = (select sign_in_id from refresh_tokens where hash = $1)",
      [hash],
    );
  }

  async removeAll(sql: Sql, userId: string, sparedSignInId?: string): Promise<void> {
    await sql.run("delete from sign_ins where user_id = $1 and id is distinct from $2", [
      userId,
      sparedSignInId,
    ]);
  }

  async removeExpired(sql: Sql, now: Date): Promise<void> {
    await sql.run("delete from refresh_tokens where expires_at <= $1", [now]);
    await sql.run(
      "delete from sign_ins s where not exists (select from refresh_tokens where sign_in_id = s.id)",
    );
  }
}
