import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { cp, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { config as readDotenv } from "dotenv";
import express from "express";
import { CACHE_FOLDER } from "./cache";
import { listen, type Listener } from "./listen";

const { resolve } = createRequire(import.meta.url);

const WEB_PROJECT = join(import.meta.dirname, "web");
const WEB_EXPORT = join(CACHE_FOLDER, "web");
// The browser app asks for the API's address at run time, so one bundle serves any port.
const ADDRESS_FILE = "server-address.json";

// Without these, Expo's command line calls home and downloads its debugger.
const OFFLINE = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

function spawnExpo(project: string, args: string[], environment: object = {}): ChildProcess {
  return spawn(process.execPath, [resolve("expo/bin/cli"), ...args], {
    cwd: project,
    env: { ...process.env, ...OFFLINE, ...environment },
    stdio: ["ignore", "inherit", "inherit"],
  });
}

export async function runExpo(
  project: string,
  args: string[],
  environment?: object,
): Promise<void> {
  const [exitCode] = (await once(spawnExpo(project, args, environment), "exit")) as [number | null];
  if (exitCode !== 0) throw new Error(`expo ${args.join(" ")} failed`);
}

/** Metro doesn't emit the map's worker, so it is served as a plain file. */
const copyMapWorker = () =>
  cp(
    resolve("maplibre-gl/dist/maplibre-gl-worker.mjs"),
    join(WEB_PROJECT, "public/maplibre-gl-worker.mjs"),
  );

export async function startWebApp(port: number, serverUrl: string): Promise<ChildProcess> {
  await copyMapWorker();
  await writeFile(join(WEB_PROJECT, "public", ADDRESS_FILE), JSON.stringify(serverUrl));
  return spawnExpo(WEB_PROJECT, ["start", "--web", "--localhost", "--port", String(port)]);
}

export function startPhoneApp(port: number, serverUrl: string): ChildProcess {
  readDotenv({ path: join(import.meta.dirname, "../mobile/.env"), quiet: true });
  const args = ["start", "--dev-client", "--lan", "--port", String(port)];
  return spawnExpo(join(import.meta.dirname, "phone"), args, { EXPO_PUBLIC_API_URL: serverUrl });
}

/** Builds the browser app as it would be released, for browser tests and the benchmark. */
export async function exportWebApp(): Promise<void> {
  await copyMapWorker();
  await runExpo(WEB_PROJECT, ["export", "--platform", "web", "--output-dir", WEB_EXPORT]);
}

export function serveWebExport(serverUrl: () => string): Promise<Listener> {
  return listen(
    express()
      .get(`/${ADDRESS_FILE}`, (_request, response) => response.json(serverUrl()))
      .use(express.static(WEB_EXPORT, { maxAge: "1h", index: false }))
      .use((_request, response) => response.sendFile("index.html", { root: WEB_EXPORT })),
  );
}
