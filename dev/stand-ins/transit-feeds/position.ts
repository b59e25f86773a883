import { distanceM, METRES_PER_DEGREE_LAT, metresPerDegreeLon, type LatLon } from "@orloj/common";
import type { transit_realtime as Wire } from "gtfs-realtime-bindings";
import { pathBetween } from "../../../server/src/transit/shape";
import type { Timetable } from "../../../server/src/transit/timetable";
import { delayAt, nextCall, type SimulatedRun } from "./traffic";

function between(from: LatLon, to: LatLon, share: number): Wire.IPosition {
  const north = (to.lat - from.lat) * METRES_PER_DEGREE_LAT;
  const east = (to.lon - from.lon) * metresPerDegreeLon(from.lat);
  return {
    latitude: from.lat + (to.lat - from.lat) * share,
    longitude: from.lon + (to.lon - from.lon) * share,
    bearing: Math.round((Math.atan2(east, north) * 180) / Math.PI + 360) % 360,
  };
}

/** Where a run's vehicle is, moving evenly along the shape from each stop to the next. */
export function positionOf(timetable: Timetable, run: SimulatedRun): Wire.IPosition | undefined {
  const call = Math.max(nextCall(timetable, run), 1);
  const left = timetable.departure(run.trip, call - 1) + delayAt(timetable, run, call - 1);
  const due = timetable.arrival(run.trip, call) + delayAt(timetable, run, call);
  const share = Math.min(Math.max((run.now - left) / Math.max(due - left, 1), 0), 1);

  const { shape } = timetable.patternOf(run.trip);
  const path = pathBetween(shape, call - 1, call).map(([lon, lat]) => ({ lat, lon }));
  let totalM = 0;
  const legs = path.slice(1).map((to, place) => {
    const from = path[place] ?? to;
    return { from, to, startM: totalM, endM: (totalM += distanceM(from, to)) };
  });
  const atM = totalM * share;
  const leg = legs.find(({ startM, endM }) => endM >= atM && endM > startM) ?? legs[0];
  return leg && between(leg.from, leg.to, (atM - leg.startM) / (leg.endM - leg.startM || 1));
}
