import { entryOf } from "../map-entry";
import type { Timetable } from "../timetable";
import type { Seconds, StopIndex, TransferRule, TripIndex } from "../timetable-data";
import { buildGraph, findEdge, type Graph } from "./graph";
import type { Walking } from "./walking";

/** What a change needs beyond the walk. */
const MARGIN_SEC: Seconds = 60;

export interface Change {
  from: StopIndex;
  fromTrip: TripIndex;
  to: StopIndex;
  toTrip: TripIndex;
}

/** Two stops between which the feed has rules for particular trips or lines. */
export interface RuledPair {
  from: StopIndex;
  to: StopIndex;
  /** The most specific first. */
  rules: TransferRule[];
  /** What a change needs when none of the rules is about it. */
  usualSec: Seconds;
  leastSec: Seconds;
  /** Some change needs longer than usual, so being here first doesn't catch everything. */
  isStricter: boolean;
}

// As GTFS ranks them: naming one trip outweighs naming both lines.
const specificity = ({ fromTrip, toTrip, fromLine, toLine }: TransferRule): number =>
  (fromTrip === undefined ? Number(fromLine !== undefined) : 3) +
  (toTrip === undefined ? Number(toLine !== undefined) : 3);

/** How long it takes to get from one vehicle into another. An impossible change takes Infinity. */
export class Changes {
  /** The changes that hold whatever the two trips are. */
  readonly common: Graph;
  readonly #ruledPairs = new Map<number, RuledPair>();
  readonly #timetable;
  readonly #walking;

  constructor(timetable: Timetable, walking: Walking) {
    this.#timetable = timetable;
    this.#walking = walking;

    const rulesFrom = new Map<StopIndex, TransferRule[]>();
    for (const rule of timetable.transfers.toSorted((a, b) => specificity(b) - specificity(a))) {
      entryOf(rulesFrom, rule.from, () => []).push(rule);
    }
    const changesFrom = timetable.stops.map((_, from) => {
      const targets = walking.neighbours(from);
      const secs = targets.map((to) => walking.betweenStopsSec(from, to) + MARGIN_SEC);
      const rules = rulesFrom.get(from) ?? [];
      for (const to of new Set(rules.map((rule) => rule.to))) {
        if (!targets.includes(to)) targets.push(to);
        const index = targets.indexOf(to);
        const ofPair = rules.filter((rule) => rule.to === to);
        secs[index] = this.#applyRules(from, to, ofPair, secs[index] ?? Infinity);
      }
      return { targets, secs };
    });
    this.common = buildGraph(changesFrom.length, (add) => {
      changesFrom.forEach(({ targets, secs }, from) => {
        secs.forEach((sec, index) => sec < Infinity && add(from, targets[index]!, sec));
      });
    });
  }

  get ruledPairs(): Iterable<RuledPair> {
    return this.#ruledPairs.values();
  }

  secFor(change: Change): Seconds {
    const rule = this.ruleFor(change);
    if (rule) return this.#secUnder(rule);
    const edge = findEdge(this.common, change.from, change.to);
    return edge >= 0 ? this.common.secs[edge]! : (this.#pairOf(change)?.usualSec ?? Infinity);
  }

  ruleFor(change: Change): TransferRule | undefined {
    const { fromTrip, toTrip } = change;
    const fromLine = this.#timetable.patternOf(fromTrip).line;
    const toLine = this.#timetable.patternOf(toTrip).line;
    return this.#pairOf(change)?.rules.find(
      (rule) =>
        (rule.fromTrip ?? fromTrip) === fromTrip &&
        (rule.toTrip ?? toTrip) === toTrip &&
        (rule.fromLine ?? fromLine) === fromLine &&
        (rule.toLine ?? toLine) === toLine,
    );
  }

  /** Notes the rules for particular trips, and returns the time that holds for all. */
  #applyRules(from: StopIndex, to: StopIndex, all: TransferRule[], onFootSec: Seconds): Seconds {
    const general = all.find((rule) => specificity(rule) === 0);
    const usualSec = general ? this.#secUnder(general) : onFootSec;
    const rules = all.filter((rule) => specificity(rule) > 0);
    if (rules.length === 0) return usualSec;

    const secs = rules.map((rule) => this.#secUnder(rule));
    const leastSec = secs.reduce((a, b) => Math.min(a, b), usualSec);
    const isStricter = secs.some((sec) => sec > usualSec);
    this.#ruledPairs.set(this.#keyOf(from, to), {
      from,
      to,
      rules,
      usualSec,
      leastSec,
      isStricter,
    });
    return isStricter ? Infinity : usualSec;
  }

  #secUnder({ kind, from, to, minimumSec }: TransferRule): Seconds {
    const walkSec = this.#walking.betweenStopsSec(from, to);
    if (kind === "forbidden" || walkSec === Infinity) return Infinity;
    return kind === "guaranteed" ? 0 : Math.max(minimumSec, walkSec + MARGIN_SEC);
  }

  #pairOf({ from, to }: Change): RuledPair | undefined {
    return this.#ruledPairs.get(this.#keyOf(from, to));
  }

  #keyOf(from: StopIndex, to: StopIndex): number {
    return from * this.#timetable.stops.length + to;
  }
}
