import { distanceM, isRide } from "@orloj/common";
import { describe, expect, test } from "vitest";
import { everyJourney, rulesOf, unbeaten } from "../../../test/support/brute-force-journeys";
import { randomNetwork } from "../../../test/support/random-network";
import { finish } from "../steps";
import { tinyTimetable } from "../../../test/support/tiny-feed";
import { LiveState } from "../live/live-state";
import { Planner } from "./planner";
import { searchRange } from "./range-search";
import { Workspace } from "./workspace";

const NETWORKS = Number(process.env.RANDOM_NETWORKS ?? 300);

function caseFor(seed) {
  const { feed, news, request } = randomNetwork(seed);
  const timetable = tinyTimetable(feed);
  const live = new LiveState(
    news.map(({ trip_id, delays, ...rest }) => ({
      ...rest,
      trip: timetable.findTrips(trip_id)[0],
      arrivalDelays: delays,
      departureDelays: delays,
    })),
  );
  const rules = rulesOf(feed, news, request);
  const best = unbeaten(everyJourney(rules), request);
  return {
    name: `seed ${seed}`,
    planner: new Planner(timetable),
    request: { ...request, live },
    rules,
    best,
  };
}

const cases = Array.from({ length: NETWORKS }, (_, seed) => caseFor(seed));
const listed = (all) =>
  all.map(({ start, end, transfers }) => [start, end, transfers].join()).sort();
const secondsOf = (instant, delaySec = 0) => Date.parse(instant) / 1000 + delaySec;

describe.each([
  { mode: "depart at", arriveBy: false },
  { mode: "arrive by", arriveBy: true },
])("$mode, on small random networks", ({ arriveBy }) => {
  const own = cases.filter(({ request }) => request.arriveBy === arriveBy);

  test("finds exactly the journeys that trying everything finds", () => {
    for (const { name, planner, request, best } of own) {
      const space = planner.searchSpace(request, new Workspace(planner.timetable.stops.length));
      for (const [from, until] of [
        [0, 1800],
        [1801, 3600],
        [3601, 86_400],
      ]) {
        const expected = best.filter(({ start }) => start >= from && start <= until);
        expect(listed(finish(searchRange(space, from, until)).itineraries), name).toEqual(
          listed(expected),
        );
      }
    }
    const withChanges = own.filter(({ best }) => best.some(({ transfers }) => transfers > 0));
    expect(withChanges.length).toBeGreaterThan(own.length / 3);
  });

  test("always offers the one that ends soonest, or the walk that beats it", () => {
    for (const { name, planner, request, best } of own) {
      const walkSec = Math.ceil(distanceM(request.origin, request.destination));
      const ends = finish(planner.plan(request)).map((one) =>
        Math.abs(secondsOf(arriveBy ? one.departAt : one.arriveAt) - request.atMs / 1000),
      );
      const soonest = Math.min(walkSec <= 3000 ? walkSec : Infinity, ...best.map(({ end }) => end));
      expect(Math.min(...ends), name).toBe(soonest);
    }
  });

  test("offers only rides that run, and walks and changes that can be made", () => {
    for (const { name, planner, request, rules } of own) {
      for (const journey of finish(planner.plan(request))) {
        const rides = journey.sections.filter(isRide).map((section) => {
          const departure = secondsOf(section.departAt, section.delaySec);
          const arrival = secondsOf(section.arriveAt, section.arrivalDelaySec);
          const isEntry = (call) =>
            call.stop === section.from.stopId && call.departure === departure;
          const isExit = (call) => call.stop === section.to.stopId && call.arrival === arrival;
          const run = rules.runs.find(
            (one) => one.trip.trip_id === section.tripId && one.calls.some(isEntry),
          );
          const staysAboard = section.connection === "stayAboard";
          // A delay can bring two calls at one stop to the same second.
          const [entries, exits] = [run.calls.filter(isEntry), run.calls.filter(isExit)];
          const entry = entries.find(({ picksUp }) => picksUp) ?? entries[0];
          const exit = exits.find(({ setsDown }) => setsDown) ?? exits[0];
          return { run, staysAboard, entry, exit };
        });
        const canBeMade = rides.every(({ run, entry, exit, staysAboard }, at) => {
          const [before, after] = [rides[at - 1], rides[at + 1]];
          const ready = before
            ? before.exit.arrival +
              rules.changeSec(before.run.trip, before.exit.stop, run.trip, entry.stop)
            : secondsOf(journey.departAt) + rules.fromOrigin(entry.stop);
          const getsOn = staysAboard
            ? rules.continuationOf(before.run) === run
            : entry.picksUp && ready <= entry.departure;
          const endsRight =
            exit.arrival + rules.toDestination(exit.stop) === secondsOf(journey.arriveAt);
          const goesForward = exit.arrival >= entry.departure;
          return (
            getsOn && goesForward && (after?.staysAboard || exit.setsDown) && (after || endsRight)
          );
        });
        expect(canBeMade, name).toBe(true);
        expect(journey.transfers, name).toBe(
          rides.slice(1).filter((one) => !one.staysAboard).length,
        );
      }
    }
  });
});
