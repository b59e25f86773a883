import type { Locale, Preferences, User } from "@orloj/common";
import type { Sql } from "../db/database";
import { Unauthenticated } from "../error/app.error";

/** What signing in needs to know of an account. It never leaves the server. */
export interface Login {
  userId: string;
  locale: Locale;
  passwordHash: string | null;
  isProven: boolean;
}

interface NewUser {
  email: string;
  locale: Locale;
  passwordHash: string | null;
  at: Date;
}

type UserRow = Omit<User, "createdAt"> & { createdAt: Date };

const USER = `id, email, created_at as "createdAt", password_hash is not null as "hasPassword",
  email_proven_at is not null as "emailProven", locale,
  notify_expiry as "notifyExpiry", expiry_lead_min as "expiryLeadMin",
  notify_ended as "notifyEnded", notify_arrival as "notifyArrival"`;
const LIVING_USER = `select ${USER} from users where id = $1 and deleted_at is null`;

function toUser(row: UserRow | undefined): User {
  if (!row) throw new Unauthenticated();
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export class UserRepository {
  /** Returns the new id, or nothing if the address is taken. */
  async insert(
    sql: Sql,
    { email, locale, passwordHash, at }: NewUser,
  ): Promise<string | undefined> {
    const row = await sql.first<{ id: string }>(
      `insert into users (email, locale, password_hash, created_at) values ($1, $2, $3, $4)
       on conflict (email) do nothing returning id`,
      [email, locale, passwordHash, at],
    );
    return row?.id;
  }

  /** Gives nothing for a deleted account. */
  async find(sql: Sql, userId: string): Promise<User | undefined> {
    const row = await sql.first<UserRow>(LIVING_USER, [userId]);
    return row && toUser(row);
  }

  /** Refuses a deleted account. */
  async get(sql: Sql, userId: string): Promise<User> {
    return toUser(await sql.first(LIVING_USER, [userId]));
  }

  /**
   * Puts one user's transactions in a queue, and refuses a deleted account. It is taken before any
   * other lock. Rows that only point at the user can still be written meanwhile.
   */
  async lock(tx: Sql, userId: string): Promise<User> {
    return toUser(await tx.first(`${LIVING_USER} for no key update`, [userId]));
  }

  findLogin(sql: Sql, email: string): Promise<Login | undefined> {
    return sql.first(
      `select id as "userId", locale, password_hash as "passwordHash",
              email_proven_at is not null as "isProven"
       from users where email = $1`,
      [email],
    );
  }

  async setPreferences(sql: Sql, userId: string, changes: Partial<Preferences>): Promise<User> {
    const { locale, notifyExpiry, expiryLeadMin, notifyEnded, notifyArrival } = changes;
    return toUser(
      await sql.first(
        `update users set locale = coalesce($2, locale),
                          notify_expiry = coalesce($3, notify_expiry),
                          expiry_lead_min = coalesce($4, expiry_lead_min),
                          notify_ended = coalesce($5, notify_ended),
                          notify_arrival = coalesce($6, notify_arrival)
         where id = $1 and deleted_at is null returning ${USER}`,
        [userId, locale, notifyExpiry, expiryLeadMin, notifyEnded, notifyArrival],
      ),
    );
  }

  async setPasswordHash(sql: Sql, userId: string, passwordHash: string | null): Promise<void> {
    await sql.run("update users set password_hash = $2 where id = $1", [userId, passwordHash]);
  }

  async markProven(sql: Sql, userId: string, at: Date): Promise<void> {
    await sql.run(
      "update users set email_proven_at = $2 where id = $1 and email_proven_at is null",
      [userId, at],
    );
  }

  async erase(sql: Sql, userId: string, at: Date): Promise<void> {
    await sql.run(
      `update users set email = null, email_proven_at = null, password_hash = null, deleted_at = $2
       where id = $1`,
      [userId, at],
    );
  }
}
