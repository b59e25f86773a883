import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import { MINUTE_MS } from "@orloj/common";
import { buildServer } from "../../server/build/build-server";
import { Sql } from "../../server/src/db/database";
import { CACHE_FOLDER } from "../cache";
import { CITY_FILES } from "../city";
import { createThrowawayDatabase, openPool } from "../database";
import { Dice } from "../dice";
import { sampleCityFolder } from "../sample-city";
import { ServerProcess } from "../server-process";
import { devEnvironment } from "../settings";
import type { Switches } from "../stand-ins/stand-in";
import { startStandIns } from "../stand-ins/start";
import { audit, countOutcomes, findUnsettled } from "./audit";
import { startBadNetwork } from "./bad-network";
import { Driver, type Street } from "./driver";

const DRIVERS = 24;
const BEAT_MS = 100;
const SETTLING_LIMIT_MS = MINUTE_MS;

// The servers run on the real clock, so a deadline is brought forward and not waited out.
const PASS_DEADLINE = "update payments set deadline_at = created_at where outcome = 'open'";
const DROP_CONNECTIONS = `select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and application_name = 'orloj'`;

export interface ChaosPlan {
  sessions: number;
  kills: number;
  seed: number;
}

interface ChaosResult {
  tally: Record<string, number>;
  mismatches: string[];
}

interface Onlooker {
  report: (line: string) => void;
  interrupted: AbortSignal;
}

interface Stage extends Onlooker {
  sql: Sql;
  dice: Dice;
  servers: ServerProcess[];
  switches: Switches;
  count: (event: string) => void;
}

const execute = promisify(execFile);

/** Runs two built servers on a throwaway database through every fault, then audits the books. */
export async function runChaos(
  plan: ChaosPlan,
  { report, interrupted }: Onlooker,
): Promise<ChaosResult> {
  const dice = new Dice(plan.seed);
  const faults: Record<string, number> = {};
  const count = (event: string) => void (faults[event] = (faults[event] ?? 0) + 1);
  const closing = new AbortController();
  interrupted.addEventListener("abort", () => closing.abort(interrupted.reason));
  const cleanUps: (() => Promise<unknown>)[] = [];

  try {
    const build = join(CACHE_FOLDER, `chaos-${randomUUID()}`);
    cleanUps.push(() => rm(build, { recursive: true, force: true }));
    await buildServer(build);

    const { url: databaseUrl, drop } = await createThrowawayDatabase();
    const pool = openPool(databaseUrl, { max: 2 });
    const sql = new Sql(pool);
    cleanUps.push(drop, () => pool.end());

    const cityFolder = await sampleCityFolder();
    const standIns = await startStandIns({ databaseUrl, cityFolder });
    const passDeadline = (id: string) =>
      sql.run(`${PASS_DEADLINE} and $1 in (id, session_id)`, [id]);
    const network = await startBadNetwork({ standInsUrl: standIns.url, dice, count, passDeadline });
    cleanUps.push(() => standIns.stop(), network.close);

    const env = {
      ...devEnvironment({ databaseUrl, apiUrl: "http://127.0.0.1", standInsUrl: network.url }),
      SMTP_URL: standIns.settings.SMTP_URL,
      DATABASE_POOL_SIZE: "8",
      PGPASSWORD: process.env.PGPASSWORD,
    };
    for (const kind of ["zones", "car-parks"]) {
      const file = join(cityFolder, String(CITY_FILES[kind]));
      await execute(process.execPath, ["import.js", kind, file], {
        cwd: build,
        env: { DATABASE_URL: databaseUrl, PGPASSWORD: env.PGPASSWORD },
      });
    }
    const servers = [new ServerProcess(build, env), new ServerProcess(build, env)];
    cleanUps.push(() => Promise.all(servers.map((server) => server.kill())));
    await Promise.all(servers.map((server) => server.start()));

    const street: Street = { servers, told: [], wrongAnswers: [], closing: closing.signal };
    const drivers = Array.from(
      { length: DRIVERS },
      () => new Driver(street, new Dice(dice.between(0, 1e9))),
    );
    for (const driver of drivers) await driver.signUp();
    const stage = { sql, dice, servers, switches: standIns.switches, count, report, interrupted };
    await Promise.all([
      wreakHavoc(plan, stage).finally(() => closing.abort()),
      ...drivers.map((driver) => driver.drive()),
    ]);

    report("The drivers have left. The servers now settle on their own.");
    await network.mend();
    await waitUntilSettled(sql);
    return {
      tally: { ...(await countOutcomes(sql)), ...faults },
      mismatches: [
        ...servers.flatMap(({ crashes }) =>
          crashes > 0 ? `a server crashed ${crashes} times` : [],
        ),
        ...street.wrongAnswers,
        ...(await audit(sql, standIns.money.ledger(), street.told)),
      ],
    };
  } finally {
    closing.abort();
    for (const cleanUp of cleanUps.reverse()) await cleanUp();
  }
}

/** Spreads the kills evenly over the sessions, and returns once there have been enough of both. */
async function wreakHavoc(plan: ChaosPlan, stage: Stage): Promise<void> {
  const { sql, dice, servers, switches, count, report, interrupted } = stage;
  let kills = 0;
  let sessions = 0;
  while (sessions < plan.sessions || kills < plan.kills) {
    interrupted.throwIfAborted();
    switches.registryRefuses = dice.percent(8);
    await sleep(BEAT_MS);
    switches.registryRefuses = false;
    sessions = await sql.run("select from parking_sessions where state <> 'pending'");
    if (kills === plan.kills || sessions < (plan.sessions * (kills + 1)) / (plan.kills + 1))
      continue;

    const victim = dice.pick(servers);
    await victim.kill();
    count("servers killed");
    await victim.start();
    await sql.run(DROP_CONNECTIONS);
    count("times all database connections dropped");
    if (++kills % 10 === 0) report(`${sessions} sessions, ${kills} kills`);
  }
}

async function waitUntilSettled(sql: Sql): Promise<void> {
  const limit = AbortSignal.timeout(SETTLING_LIMIT_MS);
  while (!limit.aborted && (await findUnsettled(sql)).length > 0) {
    // Nobody is left to give the bank an answer.
    await sql.run(`${PASS_DEADLINE} and approval_url is not null`);
    await sleep(BEAT_MS);
  }
}
