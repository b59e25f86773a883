import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import cors from "cors";
import express, { type RequestHandler } from "express";
import { createApp } from "../server/src/app";
import { readSettings } from "../server/src/config/settings";
import type { Surroundings } from "../server/src/container";
import { Unavailable } from "../server/src/error/app.error";
import { OperatorError } from "../server/src/error/operator.error";
import { close, open, startWork, surroundingsFor } from "../server/src/lifecycle";
import { importCity } from "./city";
import { listen } from "./listen";
import { sourceRelease } from "./release";
import { sampleCityFolder } from "./sample-city";
import { devEnvironment } from "./settings";
import type { Switches } from "./stand-ins/stand-in";
import { startStandIns } from "./stand-ins/start";

interface BackendOptions {
  databaseUrl: string;
  /** The API's port, with the stand-ins on the next. Without it, both take free ports. */
  port?: number;
  lanAddress?: string;
  webUrl?: string;
  /** A folder of city data. Without it, the sample city. */
  cityData?: string;
  now?: Date;
  report?: (line: string) => void;
  environment?: Record<string, string>;
  surroundings?: Partial<Surroundings>;
}

/** The real server with its real clients, handed the stand-ins' addresses and a movable clock. */
export async function startBackend(options: BackendOptions) {
  const { databaseUrl, port, lanAddress, webUrl, cityData, report = () => undefined } = options;
  if (cityData && !existsSync(cityData))
    throw new OperatorError(`CITY_DATA: no folder at ${cityData}`);
  const cityFolder = cityData ? resolve(cityData) : await sampleCityFolder();

  const standIns = await startStandIns({
    databaseUrl,
    cityFolder,
    port: port && port + 1,
    lanAddress,
  });
  if (options.now) await standIns.clock.moveTo(options.now);

  let isReady = false;
  const front = express().use(faults(standIns.switches, () => isReady));
  const api = await listen(front, port, lanAddress);
  const settings = readSettings({
    ...devEnvironment({ databaseUrl, apiUrl: api.url, standInsUrl: standIns.url, webUrl }),
    ...standIns.settings,
    ...options.environment,
  });
  const server = await open({
    ...surroundingsFor(settings, sourceRelease),
    clock: standIns.clock,
    ...options.surroundings,
  });
  await importCity(server, cityFolder, report);
  standIns.transitFeeds.follow(server.cradle);
  await startWork(server);

  front.get("/city.json", cors(), (_request, response) => response.json({ isSample: !cityData }));
  front.get("/basemap.geojson", cors(), (_request, response) => {
    response.sendFile("basemap.geojson", { root: cityFolder });
  });
  front.use(createApp(server));
  isReady = true;

  return {
    url: api.url,
    cityFolder,
    server,
    standIns,
    async stop(): Promise<void> {
      await api.close();
      await close(server);
      await standIns.stop();
    },
  };
}

const faults =
  (switches: Switches, isReady: () => boolean): RequestHandler =>
  async (request, response, next) => {
    // A browser asks leave before most calls; a phone doesn't, so that is never delayed or refused.
    const isPreflight = request.method === "OPTIONS";
    if (switches.apiDelayMs > 0 && !isPreflight) await sleep(switches.apiDelayMs);
    if (isReady() && (!switches.apiDown || isPreflight)) return next();
    response.status(503).setHeader("Access-Control-Allow-Origin", "*").json(new Unavailable().body);
  };
