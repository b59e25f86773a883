import { expect, test } from "vitest";
import { planSessionAlerts } from "./session-plan";

const endAt = "2027-01-11T10:00:00.000Z";
const context = {
  preferences: { notifyExpiry: true, expiryLeadMin: 10 },
  t: (key) => key,
  format: { clockTime: String },
};

const planned = (facts) =>
  planSessionAlerts({ sessions: [], unconfirmed: [], leaveAt: {}, ...facts }, context).map(
    ({ subjectId, content }) => [subjectId, content.body, content.action?.id],
  );

test("alerts offer Extend only short of the max stay", () => {
  const notifications = ["expiry", "ended"].map((kind) => ({ kind, sendAt: endAt }));
  const sessions = ["short", "full"].map((id) => ({ id, state: "active", endAt, notifications }));
  const leaveAt = { short: endAt, full: endAt };

  expect(planned({ sessions, leaveAt, canExtend: ({ id }) => id === "short" })).toEqual([
    ["short", "expiry.body.possible", "extend"],
    ["short", "ended.body", undefined],
    ["short", "leave.body", "extend"],
    ["full", "expiry.body.atMaxStay", undefined],
    ["full", "ended.body", undefined],
    ["full", "leave.body", undefined],
  ]);
});

test("every payment without an answer is provided for, whichever way it went", () => {
  const unconfirmed = ["car", "van"].map((sessionId) => ({ sessionId, tappedAt: 0, endAt }));

  expect(planned({ unconfirmed })).toEqual([
    ["car", "unconfirmed.body", undefined],
    ["car", "expiry.body.unknown", undefined],
    ["van", "unconfirmed.body", undefined],
    ["van", "expiry.body.unknown", undefined],
  ]);
});
