import { setImmediate as nextTurn } from "node:timers/promises";
import { describe, expect, it } from "vitest";
import { LARGEST_GROUP, RequestGroups } from "./request-groups";

/** Each request arrives in a callback of its own, as from its own socket. */
async function stepsOf(groups, count) {
  const steps = [];
  await Promise.all(
    Array.from({ length: count }, async () => {
      await nextTurn();
      await groups.join();
      steps.push("make");
      await Promise.resolve();
      steps.push("send");
    }),
  );
  return steps;
}

const inStep = (count) => [...Array(count).fill("make"), ...Array(count).fill("send")];

describe("request groups", () => {
  it("takes requests that arrive together through each step together, time after time", async () => {
    const groups = new RequestGroups();
    expect(await stepsOf(groups, 3)).toEqual(inStep(3));
    expect(await stepsOf(groups, 1)).toEqual(inStep(1));
    expect(await stepsOf(groups, 2)).toEqual(inStep(2));
  });

  it("answers a full group before it starts on the next", async () => {
    expect(await stepsOf(new RequestGroups(), LARGEST_GROUP + 2)).toEqual([
      ...inStep(LARGEST_GROUP),
      ...inStep(2),
    ]);
  });
});
