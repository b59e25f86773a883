import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

export const CAR_PARK_HEADER =
  "code,type,name,lat,lon,capacity,operator,price_czk,per_minutes,free_minutes,day_cap_czk,max_stay_min";

export const STRIP = [
  [14.43, 50.07],
  [14.431, 50.07],
  [14.431, 50.0701],
  [14.43, 50.0701],
  [14.43, 50.07],
];

export const zoneFeature = (
  properties = {},
  geometry = { type: "Polygon", coordinates: [STRIP] },
) => ({
  type: "Feature",
  properties: {
    code: "P2-0001",
    category: "RES",
    tariftext: "Po-Ne 00:00-23:59 40Kč/hod",
    ...properties,
  },
  geometry,
});

export const zoneLayer = (...features) => JSON.stringify({ type: "FeatureCollection", features });

/** Imports a file's content as the operator's command does, and returns what it reported. */
export async function importContent({ server: { cradle, datasets } }, kind, content) {
  const folder = await mkdtemp(join(tmpdir(), "orloj-test-"));
  const lines = [];
  try {
    const path = join(folder, kind);
    await writeFile(path, content);
    const dataset = datasets.find((candidate) => candidate.kind === kind);
    await cradle.datasetService.importFile({ dataset, path, report: (line) => lines.push(line) });
    await dataset.load();
    return lines;
  } finally {
    await rm(folder, { recursive: true });
  }
}
