import { HORIZON, type SearchTime } from "./search-time";
import type { Traffic } from "./traffic";
import type { Approach } from "./walking";

/** With more stops around the goal, arrivals come too thick for their gaps to be of use. */
const FEW_STOPS = 16;

/** Lowers a time to beat as far as it can go without ruling out any journey. */
export type Tighten = (limit: SearchTime) => SearchTime;

/**
 * To beat a village's noon bus, a journey must make the morning one, so the hours between needn't
 * be searched. `mirror` is the traffic as seen back from the horizon, whose departures are arrivals.
 */
export function byPossibleEnds(goals: Approach[], mirror: () => Traffic): Tighten {
  if (goals.length > FEW_STOPS) return (limit) => limit;

  const traffic = mirror();
  const isPossible = new Uint8Array(HORIZON);
  for (const { stop, sec } of goals) {
    traffic.forEachDeparture(stop, sec + 1, HORIZON + 1, (_day, _trip, _call, time) => {
      isPossible[HORIZON - time + sec] = 1;
    });
  }
  return (limit) => (limit > 0 ? isPossible.lastIndexOf(1, limit - 1) + 1 : limit);
}
