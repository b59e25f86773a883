import {
  MINUTE_MS,
  SECOND_MS,
  VEHICLE_HIDES_AFTER_MS,
  type LatLon,
  type LineMark,
  type LiveQuery,
  type LiveVehicle,
} from "@orloj/common";
import { inArea } from "../../search/in-area";
import { instantText } from "../instant-text";
import { roundDegrees } from "../shape";
import type { Steps } from "../steps";
import type { Timetable } from "../timetable";
import { TAKES_WHEELCHAIRS } from "../timetable-data";
import { findRun, timeOutsideMs, type Run } from "./find-run";
import type { LiveState } from "./live-state";
import type { LiveFeed, PositionReport } from "./reports";

// A third of Prague's fixes are over a minute apart, so a tighter limit would make trams flicker.
const MAX_FIX_AGE_MS = 3 * MINUTE_MS;

interface Sighting {
  id: string;
  tripId: string;
  line: LineMark;
  run?: Run;
  fix: { lat: number; lon: number; bearing?: number; atMs: number };
  listedAtMs: number;
  view?: { of: LiveState; vehicle: LiveVehicle };
}

interface Moment {
  timetable: Timetable;
  nowMs: number;
}

function sightingOf(report: PositionReport, fixedAtMs: number, { timetable, nowMs }: Moment) {
  const { trip, vehicleId, lat, lon, bearing } = report;
  const run = findRun(timetable, trip, nowMs);
  const [known] = timetable.findTrips(trip.tripId);
  const lineIndex =
    known === undefined ? timetable.findLine(trip.lineId ?? "") : timetable.patternOf(known).line;
  if (lineIndex === undefined) return undefined;

  const line = timetable.lineMarks[lineIndex]!;
  return {
    // Fleet numbers repeat from mode to mode, and the metro and trains have none.
    id: vehicleId ? `${line.mode}/${vehicleId}` : `${trip.tripId}@${trip.startTime ?? ""}`,
    tripId: trip.tripId,
    line,
    run,
    fix: {
      lat: roundDegrees(lat),
      lon: roundDegrees(lon),
      bearing,
      atMs: Math.min(fixedAtMs, nowMs),
    },
    listedAtMs: nowMs,
  };
}

/** What depends on how far along its trip the vehicle is. */
function progressOf({ run, tripId }: Sighting, { timetable, nowMs }: Moment, liveState: LiveState) {
  // An import renumbers the trips, and the next feed finds the run again.
  if (!run || timetable.trips.ids[run.trip] !== tripId) return { headsign: "", lowFloor: false };
  const { trip, day } = run;
  const { headsigns } = timetable.patternOf(trip);
  const delays = liveState.of(day.date, trip)?.departureDelays ?? [];
  const time = (nowMs - day.startMs) / SECOND_MS;

  // Feeds drop the calls that a vehicle has passed.
  let call = Math.max(
    delays.findIndex((delay) => delay !== undefined),
    0,
  );
  while (
    call < headsigns.length - 1 &&
    timetable.departure(trip, call) + (delays[call] ?? 0) < time
  ) {
    call++;
  }
  return {
    headsign: headsigns[call]!,
    lowFloor: (timetable.trips.flags[trip]! & TAKES_WHEELCHAIRS) > 0,
    delaySec: delays[call],
  };
}

/** The same object until a feed brings news, so that its JSON is written only once. */
function viewOf(sighting: Sighting, moment: Moment, liveState: LiveState): LiveVehicle {
  if (sighting.view?.of === liveState) return sighting.view.vehicle;
  const { id, tripId, line, fix, listedAtMs } = sighting;
  const { lat, lon, bearing } = fix;
  const updatedAt = instantText(listedAtMs);
  const progress = progressOf(sighting, moment, liveState);
  const vehicle = { id, tripId, lat, lon, bearing, updatedAt, ...line, ...progress };
  sighting.view = { of: liveState, vehicle };
  return vehicle;
}

const isShown = ({ listedAtMs }: Sighting, nowMs: number): boolean =>
  Math.abs(nowMs - listedAtMs) < VEHICLE_HIDES_AFTER_MS;

/** Where each vehicle was last seen. */
export class Fleet {
  #positions: (LatLon & { sighting: Sighting })[] = [];

  /** Nothing changes until the last step. */
  *take({ reports, madeAtMs }: LiveFeed<PositionReport>, moment: Moment): Steps<void> {
    const { timetable, nowMs } = moment;
    const offDutyMs = ({ run }: Sighting) =>
      run ? timeOutsideMs(timetable, run, nowMs) : Infinity;

    const listed = new Map<string, Sighting>();
    for (const report of reports) {
      yield;
      const fixedAtMs = report.fixedAtMs ?? madeAtMs ?? nowMs;
      if (nowMs - fixedAtMs >= MAX_FIX_AGE_MS) continue;
      const sighting = sightingOf(report, fixedAtMs, moment);
      if (!sighting) continue;
      // A vehicle may also be listed on its previous and its next trip.
      const rival = listed.get(sighting.id);
      const lead =
        rival && (sighting.fix.atMs - rival.fix.atMs || offDutyMs(rival) - offDutyMs(sighting));
      if (lead === undefined || lead > 0) listed.set(sighting.id, sighting);
    }

    for (const { sighting: earlier } of this.#positions) {
      // A sighting from the future means that the clock was set back.
      if (earlier.listedAtMs > nowMs || !isShown(earlier, nowMs)) continue;
      const later = listed.get(earlier.id);
      if (!later) listed.set(earlier.id, earlier);
      else if (later.fix.atMs < earlier.fix.atMs) later.fix = earlier.fix;
    }
    this.#positions = Array.from(listed.values(), (sighting) => {
      const { lat, lon } = sighting.fix;
      return { lat, lon, sighting };
    });
  }

  list({ bbox, lineId }: LiveQuery, moment: Moment, liveState: LiveState): LiveVehicle[] {
    const vehicles: LiveVehicle[] = [];
    for (const { sighting } of inArea(this.#positions, bbox)) {
      if (lineId && sighting.line.lineId !== lineId) continue;
      if (isShown(sighting, moment.nowMs)) vehicles.push(viewOf(sighting, moment, liveState));
    }
    return vehicles;
  }
}
