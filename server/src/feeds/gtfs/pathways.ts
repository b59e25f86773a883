import { distanceM, WALKING_METRES_PER_SECOND } from "@orloj/common";
import TinyQueue from "tinyqueue";
import { entryOf } from "../../transit/map-entry";
import type { Seconds, StationWalk, StopIndex, WalkTime } from "../../transit/timetable-data";
import type { Location } from "./locations";
import type { Table } from "./table";

const STAIRS = 2;
const ESCALATOR = 4;
const LIFT = 5;
/** For pathways without a time, whose length on the map says nothing of the climb or the wait. */
const LEAST_SEC: Record<number, Seconds> = { [STAIRS]: 20, [ESCALATOR]: 30, [LIFT]: 60 };

interface Passage {
  to: Location;
  mode: number;
  sec?: Seconds;
  lengthM?: number;
}

type Passages = Map<Location, Passage[]>;

function secondsThrough(from: Location, { to, mode, sec, lengthM }: Passage): Seconds {
  const walked = (lengthM ?? (distanceM(from, to) || 0)) / WALKING_METRES_PER_SECOND;
  return sec ?? Math.max(Math.round(walked), LEAST_SEC[mode] ?? 0);
}

function shortestTimes(passages: Passages, starts: Location[], { stepFree = false } = {}) {
  const times = new Map<Location, Seconds>();
  const queue = new TinyQueue(
    starts.map((at) => ({ at, sec: 0 })),
    (a, b) => a.sec - b.sec,
  );
  for (let next = queue.pop(); next; next = queue.pop()) {
    const { at, sec } = next;
    if (times.has(at) || (stepFree && at.kind === "entrance" && at.wheelchair === "no")) continue;
    times.set(at, sec);
    for (const passage of passages.get(at) ?? []) {
      if (stepFree && (passage.mode === STAIRS || passage.mode === ESCALATOR)) continue;
      queue.push({ at: passage.to, sec: sec + secondsThrough(at, passage) });
    }
  }
  return times;
}

const STREET = "street";

/** The quickest walk from any of the starts to each platform and to the street. */
function walksFrom(passages: Passages, starts: Location[]) {
  const stepFree = shortestTimes(passages, starts, { stepFree: true });
  const walks = new Map<Location | typeof STREET | undefined, WalkTime>();
  for (const [at, sec] of shortestTimes(passages, starts)) {
    const place = at.kind === "boardingArea" ? at.parent : at;
    const goal = at.kind === "entrance" ? STREET : place;
    const walk = entryOf(walks, goal, () => ({ sec, stepFreeSec: Infinity }));
    walk.stepFreeSec = Math.min(walk.stepFreeSec, stepFree.get(at) ?? Infinity);
  }
  return walks;
}

export function pathwaysReader(locations: Map<string, Location>) {
  const passages: Passages = new Map();

  const table: Table = {
    file: "pathways.txt",
    columns: ["from_stop_id", "to_stop_id", "pathway_mode", "is_bidirectional"],
    maxLines: 100_000,
    read(row) {
      const from = row.reference("from_stop_id", locations, "stops.txt");
      const to = row.reference("to_stop_id", locations, "stops.txt");
      const passage = {
        mode: row.integer("pathway_mode", 1, 7),
        sec: row.has("traversal_time") ? row.integer("traversal_time") : undefined,
        lengthM: row.has("length") ? row.number("length", 0, 10_000) : undefined,
      };
      entryOf(passages, from, () => []).push({ ...passage, to });
      if (row.option("is_bidirectional", 1)) {
        entryOf(passages, to, () => []).push({ ...passage, to: from });
      }
    },
  };

  /** Walking times for the stops that pathways reach. */
  function build(stopIndexes: Map<Location, StopIndex>) {
    const entrances = [...locations.values()].filter(({ kind }) => kind === "entrance");
    const fromStreet = walksFrom(passages, entrances);
    const toStreet = new Map<Location, WalkTime>();
    const stationWalks: StationWalk[] = [];

    for (const [platform, from] of stopIndexes) {
      const starts = [platform, ...platform.children].filter((start) => passages.has(start));
      for (const [goal, walk] of walksFrom(passages, starts)) {
        if (goal === STREET) toStreet.set(platform, walk);
        else if (goal && goal !== platform && stopIndexes.has(goal)) {
          stationWalks.push({ from, to: stopIndexes.get(goal)!, ...walk });
        }
      }
    }
    return { fromStreet, toStreet, stationWalks };
  }

  return { table, build };
}
