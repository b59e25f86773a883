import { expect, test, vi } from "vitest";
import { reconcileAlerts } from "./reconcile";

const MINUTE = 60_000;
const planned = (kind, dueMin) => ({
  subjectId: "s",
  kind,
  content: { title: kind, body: "", dueAt: dueMin * MINUTE },
});
const held = (kind, dueMin) => ({ ...planned(kind, dueMin), sendAt: dueMin * MINUTE });

async function reconcile(pending, plan, { nowMin = 0, offsetMin = 0 } = {}) {
  const push = { pending: async () => pending, schedule: vi.fn(), cancel: vi.fn() };
  await reconcileAlerts(push, plan, { now: nowMin * MINUTE, offsetMs: offsetMin * MINUTE });
  return {
    scheduled: push.schedule.mock.calls.map(([, kind, sendAt]) => [kind, sendAt / MINUTE]),
    cancelled: push.cancel.mock.calls.flat(),
  };
}

const nothing = { scheduled: [], cancelled: [] };

test("leaves alone what is already as planned, and reminders that belong to no session", async () => {
  expect(
    await reconcile([held("expiry", 5), held("paidHours", 90)], [planned("expiry", 5)]),
  ).toEqual(nothing);
});

test("moves an alert after an extension and drops one that is no longer wanted", async () => {
  expect(await reconcile([held("expiry", 5), held("ended", 15)], [planned("expiry", 20)])).toEqual({
    scheduled: [["expiry", 20]],
    cancelled: ["ended s"],
  });
});

test("doesn't repeat an alert that has been shown", async () => {
  expect(await reconcile([], [planned("expiry", 5)], { nowMin: 6 })).toEqual(nothing);
});

test("lets the notice of a session's end show as the session leaves the plan", async () => {
  expect(await reconcile([held("ended", 15)], [], { nowMin: 15 })).toEqual(nothing);
});

test("fires at the server's time on a phone whose clock is slow", async () => {
  const { scheduled } = await reconcile([held("expiry", 30)], [planned("expiry", 30)], {
    offsetMin: 7,
  });
  expect(scheduled).toEqual([["expiry", 23]]);
});
