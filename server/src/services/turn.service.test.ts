import { beforeEach, expect, test, vi } from "vitest";
import { TurnService } from "./turn.service";

let now;
beforeEach(() => {
  now = 0;
  const clock = vi.spyOn(performance, "now").mockImplementation(() => now);
  return () => clock.mockRestore();
});

/** Spends a millisecond of the made-up clock on each step, and gives the time that it began. */
function* work(ms) {
  const startedAt = now;
  for (let step = 0; step < ms; step++) yield void now++;
  return startedAt;
}

const idleTurns = () => new TurnService({ pool: { idleCount: 0, totalCount: 0 } });

test("short work waits for only a slice of long work", async () => {
  const turns = idleTurns();
  expect(await Promise.all([turns.run(work(500)), turns.run(work(1))])).toEqual([0, 5]);
});

test("a failure holds nobody up", async () => {
  const turns = idleTurns();
  const outcomes = await Promise.allSettled([
    turns.run({ next: () => JSON.parse("{") }),
    turns.run(work(1)),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
});

test.for([
  { busyUntil: 0, resumesAt: 4 },
  { busyUntil: 6, resumesAt: 6 },
  { busyUntil: Infinity, resumesAt: 16 },
])(
  "after 4 ms of work, with others busy until $busyUntil, the next starts at $resumesAt",
  async ({ busyUntil, resumesAt }) => {
    const pool = {
      idleCount: 0,
      // Each look at the others takes a millisecond of theirs.
      get totalCount() {
        return now > 0 && now < Math.min(busyUntil, 16) ? ++now : Number(now < busyUntil);
      },
    };
    const turns = new TurnService({ pool });
    expect(await Promise.all([turns.run(work(4)), turns.run(work(0))])).toEqual([0, resumesAt]);
  },
);

test("refuses at once when hundreds are waiting", async () => {
  const turns = idleTurns();
  const outcomes = await Promise.allSettled(Array.from({ length: 600 }, () => turns.run(work(0))));
  expect(outcomes[400].status).toBe("fulfilled");
  expect(outcomes.at(-1).reason.status).toBe(429);
});

test("the server's own work is neither refused nor kept behind those who wait", async () => {
  const turns = idleTurns();
  const crowd = Promise.allSettled(Array.from({ length: 600 }, () => turns.run(work(1))));
  expect(await turns.runUnqueued(work(20))).toBeLessThan(5);
  await crowd;
});
