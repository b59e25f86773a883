import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { API_BASE_PATH } from "@orloj/common";
import { exitWith, OperatorError } from "../server/src/error/operator.error";
import { startBackend } from "./backend";
import { createDatabaseIfMissing, databaseUrl } from "./database";
import { startPhoneApp, startWebApp } from "./expo";
import { seedTestLogin, TEST_LOGIN } from "./test-login";

const { PORT = "3000", WEB_PORT = "8081", CITY_DATA, DEV_NOW } = process.env;

function findLanAddress(): string {
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === "IPv4" && !network.internal);
  if (!lan) throw new OperatorError("Join the network that the phone is on, then try again.");
  return lan.address;
}

async function develop(mode: string | undefined): Promise<void> {
  if (DEV_NOW && Number.isNaN(Date.parse(DEV_NOW))) {
    throw new OperatorError("DEV_NOW must be an instant, such as 2027-01-11T10:00:00+01:00.");
  }
  if (![PORT, WEB_PORT].every((port) => /^\d+$/.test(port) && Number(port) < 65_535)) {
    throw new OperatorError("PORT and WEB_PORT must be port numbers, such as 3000.");
  }
  const webUrl = mode === "web" ? `http://localhost:${WEB_PORT}` : undefined;
  await createDatabaseIfMissing(databaseUrl());
  const backend = await startBackend({
    databaseUrl: databaseUrl(),
    port: Number(PORT),
    lanAddress: mode === "phone" ? findLanAddress() : undefined,
    webUrl,
    cityData: CITY_DATA,
    now: DEV_NOW ? new Date(DEV_NOW) : undefined,
    report: console.log,
  });
  await seedTestLogin(backend.url);

  const startApp = mode === "web" ? startWebApp : startPhoneApp;
  const app = mode === "api" ? undefined : await startApp(Number(WEB_PORT), backend.url);
  console.log(`\nOrloj is running on ${CITY_DATA ?? "the sample city"}.\n`);
  if (webUrl) console.log(`  App         ${webUrl}`);
  console.log(`  API         ${backend.url}${API_BASE_PATH}`);
  console.log(`  API docs    ${backend.url}/api-docs/`);
  console.log(`  Stand-ins   ${backend.standIns.url}  (test cards, mailbox, clock, faults)`);
  console.log(`  Test login  ${TEST_LOGIN.email} / ${TEST_LOGIN.password}\n`);

  await Promise.race([
    once(process, "SIGINT"),
    once(process, "SIGTERM"),
    ...(app ? [once(app, "exit")] : []),
  ]);
  app?.kill();
  await backend.stop();
  process.exit(app?.exitCode ?? 0);
}

await develop(process.argv[2]).catch(exitWith);
