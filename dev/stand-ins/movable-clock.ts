import { MINUTE_MS, type Clock } from "@orloj/common";
import type { Sql } from "../../server/src/db/database";
import { KeptMap } from "./kept-map";

export interface MovableClock extends Clock {
  advance(minutes: number): Promise<void>;
  moveTo(instant: Date): Promise<void>;
}

/** Runs at the real pace, at an offset from the real time. */
export async function openMovableClock(sql: Sql): Promise<MovableClock> {
  const kept = await KeptMap.open<number>(sql, "clock");
  const offsetMs = () => kept.get("offsetMs") ?? 0;
  return {
    now: () => new Date(Date.now() + offsetMs()),
    advance: (minutes) => kept.set("offsetMs", offsetMs() + Math.round(minutes * MINUTE_MS)),
    moveTo: (instant) => kept.set("offsetMs", instant.getTime() - Date.now()),
  };
}
