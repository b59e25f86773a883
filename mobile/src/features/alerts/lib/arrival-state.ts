import type { Circle } from "@/lib/geofences";
import { createStoredState } from "@/lib/stored-state";
import type { ArrivalMemory } from "./arrival-rules";

interface ArrivalState extends ArrivalMemory {
  /** The user wants the reminder, and this phone allows it. */
  armed: boolean;
  /** The outer circle of the set being watched. */
  watched?: Circle;
}

/** All that the reminder knows when a crossing wakes the app with no screen. */
export const useArrival = createStoredState<ArrivalState>(
  "arrival",
  { armed: false, parkedUntil: 0, muted: [] },
  { personal: true },
);
