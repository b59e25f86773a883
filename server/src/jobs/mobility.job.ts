import { setTimeout as sleep } from "node:timers/promises";
import { SECOND_MS } from "@orloj/common";
import type { MobilityService } from "../services/mobility.service";
import type { Ticker } from "./ticker";

const CHECK_EVERY_MS = SECOND_MS / 2;
const FIRST_READ_WAIT_MS = SECOND_MS;

interface Dependencies {
  ticker: Ticker;
  mobilityService: MobilityService;
}

/** Gives each provider a loop of its own, so that a slow one holds up no other. */
export async function mobilityJob({ ticker, mobilityService }: Dependencies): Promise<void> {
  const firstReads = mobilityService.providers().map(
    ({ name, refreshIfDue }) =>
      new Promise<void>((done) => {
        ticker.every(CHECK_EVERY_MS, name, (stopping) => refreshIfDue(stopping).finally(done));
      }),
  );
  // A moment's wait spares the first users after a restart an empty map.
  await Promise.race([Promise.all(firstReads), sleep(FIRST_READ_WAIT_MS)]);
}
