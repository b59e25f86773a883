import { expect, test } from "vitest";
import { runChaos } from "../../../dev/chaos/run";

test("kills, lost replies and repeated requests leave every book in agreement", async ({
  signal,
}) => {
  const { tally, mismatches } = await runChaos(
    { sessions: 200, kills: 3, seed: 1410 },
    { report: () => undefined, interrupted: signal },
  );

  expect(mismatches).toEqual([]);
  expect(tally["servers killed"]).toBe(3);
  expect(tally.sessions).toBeGreaterThanOrEqual(200);
  for (const event of ["refunds", "extensions", "replies lost", "purchases timed out"]) {
    expect(tally[event], event).toBeGreaterThan(0);
  }
}, 240_000);
