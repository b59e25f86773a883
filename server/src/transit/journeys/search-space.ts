import type { Changes } from "./changes";
import type { Courses } from "./courses";
import type { LowerBounds } from "./lower-bounds";
import type { OnwardChanges } from "./onward-changes";
import type { Tighten } from "./possible-ends";
import type { QuickestHops } from "./quickest-hops";
import type { Traffic } from "./traffic";
import type { Approach, Walking } from "./walking";
import type { Workspace } from "./workspace";

/** All that is fixed for the length of one search. */
export interface SearchSpace {
  traffic: Traffic;
  walking: Walking;
  changes: Changes;
  courses: Courses;
  onward: OnwardChanges;
  starts: Approach[];
  goals: Approach[];
  hops: QuickestHops;
  lowerBounds: LowerBounds;
  tighten: Tighten;
  workspace: Workspace;
}
