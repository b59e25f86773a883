import { SECOND_MS, type Clock } from "@orloj/common";
import { createStoredState } from "./stored-state";

// Smaller differences are the network's delay, and following them would make countdowns jitter.
const TOLERANCE_MS = SECOND_MS;

/** Stored, so that countdowns are right after a cold start with no connection. */
export const useClockOffset = createStoredState("clock", { offsetMs: 0 });

/** The phone's clock, corrected by the server's. */
export class ServerClock implements Clock {
  readonly #device;

  constructor(device: Clock) {
    this.#device = device;
  }

  now(): Date {
    return new Date(this.#device.now().getTime() + useClockOffset.getState().offsetMs);
  }

  /** Call it as a request leaves, and call its result with the time that the answer carries. */
  startReading(): (serverMs: number) => void {
    const sentMs = this.#device.now().getTime();
    return (serverMs) => {
      // The server read its clock between sending and now, which bounds the offset on both sides.
      // So an answer that was slow, or was held while the app slept, does no harm.
      const least = serverMs - this.#device.now().getTime();
      const most = serverMs - sentMs;
      const { offsetMs } = useClockOffset.getState();
      if (offsetMs < least || offsetMs > most + TOLERANCE_MS) {
        useClockOffset.setState({ offsetMs: Math.min(most, least + TOLERANCE_MS) });
      }
    };
  }
}
