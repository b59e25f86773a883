import { entryOf } from "./map-entry";
import type { Timetable } from "./timetable";

/** Works a value out once for each timetable, and lets it go with that timetable. */
export function perTimetable<Value>(
  derive: (timetable: Timetable) => Value,
): (timetable: Timetable) => Value {
  const derived = new WeakMap<Timetable, Value>();
  return (timetable) => entryOf(derived, timetable, () => derive(timetable));
}
