import QuickLRU from "quick-lru";
import { onceEach } from "../../search/once-each";
import { FORWARD, type Direction } from "../direction";
import { entryOf } from "../map-entry";
import type { Timetable } from "../timetable";
import type { Seconds, ServiceTime, StopIndex } from "../timetable-data";
import { buildGraph, findEdge, type Graph } from "./graph";
import type { LiveTables } from "./live-tables";
import { NEVER, type SearchTime } from "./search-time";
import { possibleThroughTrips } from "./through-trips";
import type { Traffic } from "./traffic";

const SPANS_KEPT = 32;

const hourOf = (time: ServiceTime): number => Math.floor(time / 3600);

/**
 * The least time from each stop to the next, hour by hour: night trams would make any daytime
 * journey look quicker than it can be. Edges point against the search.
 */
export class QuickestHops {
  /** Staying aboard from one trip into the next takes no time, and all else `NEVER`. */
  readonly graph: Graph;
  readonly #timetable;
  readonly #direction;
  /** By the hour of the service day in which a vehicle sets out, on any date, and then by edge. */
  readonly #scheduled: Int32Array[];
  readonly #withNews = onceEach((live: LiveTables) => ({
    expected: this.#expected(live),
    spans: new QuickLRU<string, Graph>({ maxSize: SPANS_KEPT }),
  }));

  constructor(timetable: Timetable, direction: Direction) {
    this.#timetable = timetable;
    this.#direction = direction;
    this.graph = this.#connect();
    const hourCount = hourOf(timetable.latestTime) + 1;
    this.#scheduled = Array.from({ length: hourCount }, () => this.graph.secs.slice());

    for (const { stops, arrivals, departures } of timetable.patterns) {
      for (let call = 1; call < stops.length; call++) {
        const edge = this.#edgeOf(stops[call - 1]!, stops[call]!);
        for (let at = call; at < arrivals.length; at += stops.length) {
          const secs = this.#scheduled[hourOf(departures[at - 1]!)]!;
          secs[edge] = Math.min(secs[edge]!, arrivals[at]! - departures[at - 1]!);
        }
      }
    }
  }

  /** The hops at their quickest, for journeys that end by a time. */
  until(end: SearchTime, { days, live }: Traffic): Graph {
    const [from, until] = this.#direction === FORWARD ? [0, end] : [-end, 0];
    const hours = [...this.#scheduled.keys()].filter((hour) =>
      days.some(
        ({ shiftSec }) => hour >= hourOf(from - shiftSec) && hour <= hourOf(until - shiftSec),
      ),
    );
    const { expected, spans } = this.#withNews(live);
    return entryOf(spans, hours.join(), () => {
      const secs = expected.slice();
      for (const hour of hours) {
        const ofHour = this.#scheduled[hour]!;
        for (let edge = 0; edge < secs.length; edge++)
          secs[edge] = Math.min(secs[edge]!, ofHour[edge]!);
      }
      return { firstEdges: this.graph.firstEdges, targets: this.graph.targets, secs };
    });
  }

  #connect(): Graph {
    const timetable = this.#timetable;
    const edgesOf = timetable.stops.map(() => new Map<StopIndex, Seconds>());
    const note = (from: StopIndex, to: StopIndex, sec: Seconds) =>
      this.#direction === FORWARD ? edgesOf[to]!.set(from, sec) : edgesOf[from]!.set(to, sec);
    for (const { stops } of timetable.patterns) {
      for (let call = 1; call < stops.length; call++) note(stops[call - 1]!, stops[call]!, NEVER);
    }
    for (const [trip, next] of possibleThroughTrips(timetable)) {
      note(timetable.patternOf(trip).stops.at(-1)!, timetable.patternOf(next).stops[0]!, 0);
    }
    return buildGraph(edgesOf.length, (add) => {
      edgesOf.forEach((edges, stop) => edges.forEach((sec, other) => add(stop, other, sec)));
    });
  }

  /** A vehicle that is off schedule may be making up time, or running in another hour. */
  #expected(live: LiveTables): Int32Array {
    const secs = this.graph.secs.slice();
    for (const { date, trip } of live.running) {
      const { stops, arrivals, departures, firstTrip } = this.#timetable.patternOf(trip);
      const row = (trip - firstTrip) * stops.length;
      const news = live.rowsOn(date)![trip]!;
      for (let call = 1; call < stops.length; call++) {
        const departure = departures[row + call - 1]! + live.departureDelays[news + call - 1]!;
        const arrival = arrivals[row + call]! + live.arrivalDelays[news + call]!;
        const edge = this.#edgeOf(stops[call - 1]!, stops[call]!);
        secs[edge] = Math.min(secs[edge]!, arrival - departure);
      }
    }
    return secs;
  }

  #edgeOf(from: StopIndex, to: StopIndex): number {
    return this.#direction === FORWARD
      ? findEdge(this.graph, to, from)
      : findEdge(this.graph, from, to);
  }
}
