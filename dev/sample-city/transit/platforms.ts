import { METRES_PER_DEGREE_LAT, metresPerDegreeLon } from "@orloj/common";
import { LINES, type SampleLine, type SampleStop } from "./lines";
import { STATIONS_WITHOUT_LIFT } from "./stops";

const KERB_OFFSET_M = 5;
const STREET_PLATFORMS = { tram: "AB", bus: "CD" };

const NAMES = [...new Set(LINES.flatMap((line) => line.stops.map((stop) => stop.name)))];

/** A row of stops.txt. */
export interface StopRow {
  stop_id: string;
  stop_name: string;
  stop_lat: string;
  stop_lon: string;
  location_type: number;
  parent_station: string;
  wheelchair_boarding: number;
  platform_code: string;
  asw_node_id: number;
}

function rowFor({ name, lat, lon }: SampleStop, suffix: string, offsetM = 0): StopRow {
  const node = NAMES.indexOf(name) + 1;
  return {
    stop_id: `U${node}${suffix}`,
    stop_name: name,
    stop_lat: (lat - offsetM / METRES_PER_DEGREE_LAT).toFixed(6),
    stop_lon: (lon + offsetM / metresPerDegreeLon(lat)).toFixed(6),
    location_type: 0,
    parent_station: "",
    wheelchair_boarding: 1,
    platform_code: "",
    asw_node_id: node,
  };
}

/** Where `line` calls at the stop on its way from `before` to `after`, then any parent station. */
export function platformRows(
  line: SampleLine,
  stop: SampleStop,
  before = stop,
  after = stop,
): [platform: StopRow, ...station: StopRow[]] {
  const side = after.lat + after.lon > before.lat + before.lon ? 0 : 1;
  const offsetM = side === 0 ? KERB_OFFSET_M : -KERB_OFFSET_M;

  if (line.mode !== "metro") {
    const letter = STREET_PLATFORMS[line.mode].charAt(side);
    return [{ ...rowFor(stop, `Z${letter}`, offsetM), platform_code: letter }];
  }
  const station = {
    ...rowFor(stop, "S1"),
    location_type: 1,
    wheelchair_boarding: STATIONS_WITHOUT_LIFT.has(stop.name) ? 2 : 1,
  };
  const platform = rowFor(stop, `M${line.code}${side + 1}`, offsetM);
  return [{ ...platform, parent_station: station.stop_id, wheelchair_boarding: 0 }, station];
}
