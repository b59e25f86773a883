import { existsSync } from "node:fs";
import { join } from "node:path";
import type { Container } from "../server/src/container";
import type { Report } from "../server/src/services/dataset.service";
import { keepTimetableCurrent } from "./current-timetable";

/** The file in a city's folder for each kind of import. */
export const CITY_FILES: Record<string, string> = {
  zones: "zones.geojson",
  "car-parks": "car-parks.csv",
  timetable: "gtfs.zip",
  places: "places.csv",
};

export async function importCity(server: Container, folder: string, report: Report): Promise<void> {
  for (const dataset of server.datasets) {
    const path = join(folder, CITY_FILES[dataset.kind] ?? dataset.kind);
    if (existsSync(path)) await server.cradle.datasetService.importFile({ dataset, path, report });
    else report(`No ${dataset.kind}: ${path} is missing`);
  }
  await keepTimetableCurrent(server, report);
}
