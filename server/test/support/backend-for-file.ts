import { afterAll, beforeEach } from "vitest";
import { MONDAY_MORNING, startTestBackend } from "./backend";

/** One backend for a test file, with its clock and switches reset before each test. */
export async function backendForFile(options = {}) {
  const backend = await startTestBackend(options);
  beforeEach(async () => {
    backend.setSwitches();
    await backend.clock.moveTo(options.now ?? MONDAY_MORNING);
  });
  afterAll(() => backend.stop());
  return backend;
}
