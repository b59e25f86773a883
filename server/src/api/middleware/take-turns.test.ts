import { expect, test, vi } from "vitest";
import { takingTurns } from "./take-turns";

test("work is done in the order asked, and a failure holds nobody up", async () => {
  const inTurn = takingTurns(() => false);
  const done = [];
  const outcomes = await Promise.allSettled([
    inTurn(() => done.push("first")),
    inTurn(() => JSON.parse("{")),
    inTurn(() => done.push("third")),
  ]);
  expect(done).toEqual(["first", "third"]);
  expect(outcomes.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
});

test.for([
  { busyUntil: 0, resumesAt: 10 },
  { busyUntil: 14, resumesAt: 14 },
  { busyUntil: Infinity, resumesAt: 20 },
])(
  "after 10 ms of work, with others busy until $busyUntil, the next starts at $resumesAt",
  async ({ busyUntil, resumesAt }, { onTestFinished }) => {
    let now = 0;
    const clock = vi.spyOn(performance, "now").mockImplementation(() => now);
    onTestFinished(() => clock.mockRestore());
    // Each look at the others takes a millisecond of theirs.
    const inTurn = takingTurns(() => now > 0 && now < busyUntil && Boolean(++now));

    void inTurn(() => (now += 10));
    expect(await inTurn(() => now)).toBe(resumesAt);
  },
);
