import { beforeEach, expect, test, vi } from "vitest";
import { SpareTimeService } from "./spare-time.service";

// The event loop's time is made up: it passes only while the service sleeps.
const loop = vi.hoisted(() => ({ idle: 0, active: 0, busyUntil: 0 }));
const now = () => loop.idle + loop.active;

vi.mock("node:timers/promises", () => ({
  setTimeout: async (ms) => void (loop[now() < loop.busyUntil ? "active" : "idle"] += ms),
}));

beforeEach(() => {
  const meter = vi
    .spyOn(performance, "eventLoopUtilization")
    .mockImplementation((since = { idle: 0, active: 0 }) => {
      const [idle, active] = [loop.idle - since.idle, loop.active - since.active];
      return { idle, active, utilization: active / (idle + active) };
    });
  return () => meter.mockRestore();
});

/** A service on a server that has run for 100 ms, `active` of them at work. */
function spareTimeAfter({ active, busyUntil = 0 }) {
  Object.assign(loop, { idle: 0, active: 0, busyUntil });
  const spareTime = new SpareTimeService();
  Object.assign(loop, { idle: 100 - active, active });
  return spareTime;
}

test.for([
  { server: "has time to spare", active: 60, busyUntil: 0, startsAt: 100 },
  { server: "is busy for a while", active: 90, busyUntil: 300, startsAt: 350 },
  { server: "stays busy", active: 90, busyUntil: Infinity, startsAt: 600 },
])("on a server that $server, work given at 100 ms starts at $startsAt", async (given) => {
  expect(await spareTimeAfter(given).run(async () => now())).toBe(given.startsAt);
});

test("runs two pieces at a time, and a failure makes room for the next", async () => {
  const spareTime = spareTimeAfter({ active: 0 });
  const underWay = [];
  const begin = () => spareTime.run(() => new Promise((_, reject) => underWay.push(reject)));
  const [first] = [begin(), begin(), begin(), begin()];
  await vi.waitFor(() => expect(underWay).toHaveLength(2));

  underWay[0](new Error("No font"));
  await expect(first).rejects.toThrow("No font");
  await vi.waitFor(() => expect(underWay).toHaveLength(3));
});
