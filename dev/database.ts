import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";
import { codeOf, messageOf, OperatorError } from "../server/src/error/operator.error";

const SOCKET_FOLDERS = ["/var/run/postgresql", "/tmp"];
const NO_SUCH_DATABASE = "3D000";

/** `DATABASE_URL`, or what plain `psql` would reach. */
export function databaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const socketFolder = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.5432`));
  const user = encodeURIComponent(userInfo().username);
  return `postgres://${user}@localhost/orloj${socketFolder ? `?host=${socketFolder}` : ""}`;
}

const nameIn = (url: string): string =>
  pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));

const onSameServer = (url: string, name: string): string =>
  Object.assign(new URL(url), { pathname: `/${name}` }).href;

async function runOnce(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await runOnce(url, "select 1").catch(async (error: unknown) => {
      if (codeOf(error) !== NO_SUCH_DATABASE) throw error;
      await runOnce(onSameServer(url, "postgres"), `create database ${nameIn(url)}`);
    });
  } catch (error) {
    throw new OperatorError(adviceFor(error, new URL(url).username || userInfo().username));
  }
}

export async function createThrowawayDatabase(): Promise<{
  url: string;
  drop: () => Promise<void>;
}> {
  const url = onSameServer(databaseUrl(), `orloj_test_${randomBytes(6).toString("hex")}`);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () => runOnce(onSameServer(url, "postgres"), `drop database ${nameIn(url)} with (force)`),
  };
}

function adviceFor(error: unknown, role: string): string {
  const code = codeOf(error);
  if (code === "ECONNREFUSED" || code === "ENOENT" || code === "ENOTFOUND") {
    return "PostgreSQL doesn't answer. Start it, or set DATABASE_URL to where it runs.";
  }
  if (code === "28P01" || messageOf(error).includes("password")) {
    return `PostgreSQL wants a password. Set DATABASE_URL=postgres://${role}:PASSWORD@localhost/orloj`;
  }
  if (code === "28000") {
    return `PostgreSQL has no role "${role}". Run: sudo -u postgres createuser --createdb ${role}`;
  }
  if (code === "42501") {
    return `"${role}" may not create databases. Run: sudo -u postgres psql -c 'alter role "${role}" createdb'`;
  }
  return `Can't use PostgreSQL: ${messageOf(error)}`;
}
