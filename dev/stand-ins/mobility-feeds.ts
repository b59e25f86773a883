import { existsSync } from "node:fs";
import { readdir, readFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { SECOND_MS } from "@orloj/common";
import { Router } from "express";
import type { StandInContext, StandInSettings } from "./stand-in";

const BASE_PATH = "/mobility";
const OCPI_AUTHORIZATION = "Token stand-in";
const OCPI_PAGE_SIZE = 200;

interface GbfsDocument {
  version?: string;
}

const readJson = async (path: string): Promise<unknown> =>
  JSON.parse(new TextDecoder().decode(await readFile(path)));

/** Writes a GBFS file as if it had just been made. Its times are numbers in 2.3 and text in 3.0. */
const stamped = (document: object, now: Date): string =>
  JSON.stringify(document, (key, value: unknown) => {
    if (key !== "last_updated" && key !== "last_reported") return value;
    return typeof value === "number" ? Math.floor(now.getTime() / SECOND_MS) : now.toISOString();
  });

function discoveryOf(files: Map<string, GbfsDocument>, systemUrl: string) {
  const version = files.get("system_information.json")?.version ?? "2.3";
  const feeds = [...files.keys()].map((file) => ({
    name: basename(file, ".json"),
    url: `${systemUrl}/${file}`,
  }));
  return version.startsWith("2")
    ? { last_updated: 0, ttl: 60, version, data: { cs: { feeds } } }
    : { last_updated: "", ttl: 60, version, data: { feeds } };
}

/** Serves each folder under `gbfs/` as a system, and returns the addresses of their `gbfs.json`. */
async function serveGbfs(router: Router, { cityFolder, url, clock }: StandInContext) {
  const root = join(cityFolder, "gbfs");
  const entries = existsSync(root) ? await readdir(root) : [];
  const systems = entries.filter((name) => existsSync(join(root, name, "system_information.json")));

  return Promise.all(
    systems.map(async (system) => {
      const path = `/gbfs/${encodeURIComponent(system)}`;
      const files = new Map<string, GbfsDocument>();
      for (const file of await readdir(join(root, system)))
        if (file.endsWith(".json"))
          files.set(file, (await readJson(join(root, system, file))) as GbfsDocument);
      files.set("gbfs.json", discoveryOf(files, url + BASE_PATH + path));

      router.get(`${path}/:file`, (request, response) => {
        const document = files.get(request.params.file);
        if (document) response.type("json").send(stamped(document, clock.now()));
        else response.sendStatus(404);
      });
      return `${url}${BASE_PATH}${path}/gbfs.json`;
    }),
  );
}

/** Serves `chargers.json` as an operator's endpoint would: in pages, to those who hold its token. */
async function serveOcpi(router: Router, { cityFolder, url, clock }: StandInContext) {
  const file = join(cityFolder, "chargers.json");
  if (!existsSync(file)) return [];
  const locations = [await readJson(file)].flat();
  const endpoint = `${url}${BASE_PATH}/ocpi/locations`;

  router.get("/ocpi/locations", (request, response) => {
    if (request.get("Authorization") !== OCPI_AUTHORIZATION) return void response.sendStatus(401);
    const offset = Number(request.query.offset ?? 0);
    const end = offset + OCPI_PAGE_SIZE;
    if (end < locations.length) response.links({ next: `${endpoint}?offset=${end}` });
    response.set({ "X-Total-Count": locations.length, "X-Limit": OCPI_PAGE_SIZE });
    response.json({
      data: locations.slice(offset, end),
      status_code: 1000,
      timestamp: clock.now(),
    });
  });
  return [`${endpoint} | Authorization: ${OCPI_AUTHORIZATION}`];
}

/** Stands in for the operators of shared bikes, cars and chargers, from the city's folder. */
export async function startMobilityFeeds(context: StandInContext): Promise<StandInSettings> {
  const router = Router().use((_request, response, next) => {
    if (context.switches.feedsDown) response.sendStatus(503);
    else next();
  });
  context.app.use(BASE_PATH, router);
  return {
    GBFS_FEEDS: (await serveGbfs(router, context)).join(","),
    OCPI_FEEDS: (await serveOcpi(router, context)).join(","),
  };
}
