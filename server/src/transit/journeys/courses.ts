import { FORWARD, type Direction } from "../direction";
import type { Timetable } from "../timetable";
import { PICKS_UP, SETS_DOWN, type Seconds, type StopIndex } from "../timetable-data";

/** Running times change by the hour, so a trip is like one of the last few or like none. */
const COURSES_COMPARED = 12;

/**
 * Where and when trips can be left. The search mostly waits for memory, and most trips take just as
 * long as others of their pattern, so these share one course, which counts time from their start.
 */
export class Courses {
  /** By trip: where its course begins. Adding a call gives the point that the methods take. */
  readonly firstPoints;
  /** By trip, as is the next. */
  readonly starts;
  readonly lastCalls;
  readonly #points;

  constructor({ patterns, trips }: Timetable, direction: Direction) {
    this.firstPoints = new Int32Array(trips.ids.length);
    this.starts = new Int32Array(trips.ids.length);
    this.lastCalls = new Int32Array(trips.ids.length);
    const letsOff = direction === FORWARD ? SETS_DOWN : PICKS_UP;
    const points: number[] = [];

    for (const { stops, rules, arrivals, departures, firstTrip, tripCount } of patterns) {
      const times = direction === FORWARD ? arrivals : departures;
      const recent: { row: number; firstPoint: number }[] = [];
      for (let trip = firstTrip; trip < firstTrip + tripCount; trip++) {
        const row = (trip - firstTrip) * stops.length;
        let course = recent.find((other) => keepPace(times, row, other.row, stops.length));
        if (!course) {
          course = { row, firstPoint: points.length / 2 };
          if (recent.unshift(course) > COURSES_COMPARED) recent.pop();
          stops.forEach((stop, call) => {
            points.push(
              times[row + call]! - times[row]!,
              2 * stop + (rules[call]! & letsOff ? 1 : 0),
            );
          });
        }
        this.firstPoints[trip] = course.firstPoint;
        this.starts[trip] = times[row]!;
        this.lastCalls[trip] = stops.length - 1;
      }
    }
    this.#points = new Int32Array(points);
  }

  afterSec(point: number): Seconds {
    return this.#points[2 * point]!;
  }

  stop(point: number): StopIndex {
    return this.#points[2 * point + 1]! >> 1;
  }

  letsOff(point: number): boolean {
    return (this.#points[2 * point + 1]! & 1) === 1;
  }
}

function keepPace(times: Int32Array, row: number, otherRow: number, callCount: number): boolean {
  const gapSec = times[row]! - times[otherRow]!;
  for (let call = callCount - 1; call > 0; call--) {
    if (times[row + call]! - times[otherRow + call]! !== gapSec) return false;
  }
  return true;
}
