import { expect, test } from "vitest";
import { pragueDate } from "./prague-time";

test.each([
  ["2027-01-11T23:00Z", "2027-01-11", "2027-01-12"],
  ["2027-07-11T22:00Z", "2027-07-11", "2027-07-12"],
])("the date turns at %s, in whichever order it is asked for", (midnight, before, after) => {
  const around = [-2, -1, 0, 1, -1].map((ms) => Date.parse(midnight) + ms);
  expect(around.map(pragueDate)).toEqual([before, before, after, after, before]);
});
