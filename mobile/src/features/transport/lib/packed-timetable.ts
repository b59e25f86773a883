import { SECOND_MS, type StopTimetable } from "@orloj/common";
import { toRow, type BoardRow } from "./board";

type Service = Omit<BoardRow, "at" | "delaySec" | "disruption">;

/**
 * A day at a stop as the phone keeps it: a tenth of the size, since a few services repeat all day,
 * and without live data, which would be wrong by the time it is read offline.
 */
export interface PackedTimetable extends Omit<StopTimetable, "departures" | "alerts"> {
  services: Service[];
  departures: [service: number, epochSec: number][];
}

export function packTimetable({ departures, alerts, ...day }: StopTimetable): PackedTimetable {
  const services: Service[] = [];
  const indexes = new Map<string, number>();
  const packed = departures
    .map(toRow)
    .map(({ at, delaySec, disruption, ...service }): [number, number] => {
      const key = JSON.stringify(service);
      const index = indexes.get(key) ?? services.push(service) - 1;
      indexes.set(key, index);
      return [index, at / SECOND_MS];
    });
  return { ...day, services, departures: packed };
}

export const scheduledRows = (day: PackedTimetable | undefined): BoardRow[] =>
  day?.departures.flatMap(([index, epochSec]) => {
    const service = day.services[index];
    return service ? { ...service, at: epochSec * SECOND_MS } : [];
  }) ?? [];
