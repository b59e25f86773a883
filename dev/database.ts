import { createHash, randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { hostname, userInfo } from "node:os";
import pg from "pg";
import { codeOf, messageOf, OperatorError } from "../server/src/error/operator.error";

const SOCKET_FOLDERS = ["/var/run/postgresql", "/tmp"];
const NO_SUCH_DATABASE = "3D000";

function localUrl(): string {
  const socketFolder = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.5432`));
  return `postgres://localhost/orloj${socketFolder ? `?host=${socketFolder}` : ""}`;
}

/** `DATABASE_URL`, or what plain `psql` would reach. */
export function databaseUrl(given = process.env.DATABASE_URL ?? ""): string {
  // PostgreSQL allows a user without a host, and `URL` doesn't.
  const url = URL.parse(given === "" ? localUrl() : given.replace("@/", "@localhost/"));
  if (!url?.protocol.startsWith("postgres")) {
    throw new OperatorError("DATABASE_URL must look like postgres://user:password@localhost/orloj");
  }
  // The driver would take the role from USER, which containers leave unset.
  if (!roleIn(url.href)) url.searchParams.set("user", userInfo().username);
  return url.href;
}

const roleIn = (url: string): string => new pg.Client(url).user ?? "";

const onSameServer = (url: string, name: string): string =>
  Object.assign(new URL(url), { pathname: `/${name}` }).href;

/** Unheard, the loss of an idle connection would end the process, as when a database is dropped. */
export const openPool = (url: string, options?: pg.PoolConfig): pg.Pool =>
  new pg.Pool({ connectionString: url, ...options }).on("error", () => undefined);

async function runOnce<Row>(url: string, statement: string): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query(statement)).rows as Row[];
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const name = pg.escapeIdentifier(String(new pg.Client(url).database));
  const lacking = "select where not has_database_privilege(current_database(), 'create')";
  try {
    const lackingRights = await runOnce(url, lacking).catch((error: unknown) => {
      if (codeOf(error) !== NO_SUCH_DATABASE) throw error;
      return runOnce(onSameServer(url, "postgres"), `create database ${name}`);
    });
    if (lackingRights.length > 0) throw new Error(`the database ${name} belongs to another role`);
  } catch (error) {
    throw new OperatorError(adviceFor(error, roleIn(url)));
  }
}

// A name holds its checkout and its process, so a later run can tell what a crashed one left.
const CHECKOUT = createHash("sha256").update(hostname() + import.meta.url);
const THROWAWAY_PREFIX = `orloj_test_${CHECKOUT.digest("hex").slice(0, 8)}_`;

export async function createThrowawayDatabase(): Promise<{
  url: string;
  drop: () => Promise<void>;
}> {
  const name = `${THROWAWAY_PREFIX}${process.pid}_${randomBytes(4).toString("hex")}`;
  const url = onSameServer(databaseUrl(), name);
  await createDatabaseIfMissing(url);

  const server = onSameServer(url, "postgres");
  const drop = async (database: string) => {
    await runOnce(server, `drop database if exists ${pg.escapeIdentifier(database)} with (force)`);
  };
  const all = await runOnce<{ datname: string }>(server, "select datname from pg_database");
  for (const { datname } of all) if (isAbandoned(datname)) await drop(datname);
  return { url, drop: () => drop(name) };
}

function isAbandoned(database: string): boolean {
  if (!database.startsWith(THROWAWAY_PREFIX)) return false;
  try {
    // Signal 0 only asks whether the process exists.
    return !process.kill(parseInt(database.slice(THROWAWAY_PREFIX.length), 10), 0);
  } catch (error) {
    return codeOf(error) === "ESRCH";
  }
}

function adviceFor(error: unknown, role: string): string {
  const [code, message] = [codeOf(error), messageOf(error)];
  if (code === "ECONNREFUSED" || code === "ENOENT" || code === "ENOTFOUND") {
    return "PostgreSQL doesn't answer. Start it, or set DATABASE_URL to where it runs.";
  }
  if (code === "28P01" || message.includes("password")) {
    return `PostgreSQL wants a password. Set DATABASE_URL=postgres://${role}:PASSWORD@localhost/orloj`;
  }
  // The same code also stands for a role that the server's rules keep out.
  if (code === "28000" && !/pg_hba|peer|ident/i.test(message)) {
    return `PostgreSQL has no role "${role}". Run: sudo -u postgres createuser --createdb ${role}`;
  }
  if (code === "42501") {
    return `"${role}" may not create databases. Run: sudo -u postgres psql -c 'alter role "${role}" createdb'`;
  }
  return `Can't use PostgreSQL: ${message}. Check DATABASE_URL.`;
}
