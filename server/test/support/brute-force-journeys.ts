import { distanceM } from "@orloj/common";
import moment from "moment-timezone";

// The rules of a journey, written from the feed's rows with none of the planner's code.

const PATIENCE_SEC = 15 * 60;
const MOST_TRANSFERS = 7;
const DAY_SEC = 24 * 3600;

const secondsOf = (time) => time.split(":").reduce((sum, part) => sum * 60 + Number(part), 0);
const positionOf = (stop) => ({ lat: stop.stop_lat, lon: stop.stop_lon });

/** Every trip on each day around the request, with expected times in epoch seconds. */
function runsOf({ trips, calendar }, news, atSec) {
  return [-3, -2, -1, 0, 1, 2].flatMap((offset) => {
    const noon = moment
      .tz(atSec * 1000, "Europe/Prague")
      .add(offset, "days")
      .hour(12)
      .startOf("hour");
    const date = noon.format("YYYY-MM-DD");
    const weekday = noon.format("dddd").toLowerCase();
    return trips
      .filter((trip) => calendar.find((row) => row.service_id === trip.service_id)[weekday] === "1")
      .map((trip) => {
        const live = news.find((one) => one.trip_id === trip.trip_id && one.date === date);
        const calls = trip.calls.map((call, index) => {
          const zero = noon.unix() - DAY_SEC / 2 + (live?.delays[index] ?? 0);
          const stops = !live?.skippedCalls.includes(index);
          return {
            stop: call.stop_id,
            arrival: zero + secondsOf(call.arrival_time),
            departure: zero + secondsOf(call.departure_time),
            picksUp: stops && call.pickup_type !== 1 && index < trip.calls.length - 1,
            setsDown: stops && call.drop_off_type !== 1,
          };
        });
        return { trip, date, calls, cancelled: live?.cancelled };
      });
  });
}

export function rulesOf(feed, news, { origin, destination, atMs, arriveBy, stepFree }) {
  const stops = Object.fromEntries(feed.stops.map((stop) => [stop.stop_id, stop]));
  const routeOf = (trip) => feed.routes.find((route) => route.route_id === trip.route_id);
  const tripsAt = (id) => feed.trips.filter(({ calls }) => calls.some((one) => one.stop_id === id));
  const served = Object.keys(stops).filter((id) => tripsAt(id).length > 0);
  const depths = Object.fromEntries(
    served.map((id) => {
      if (stepFree && stops[id].wheelchair_boarding === 2) return [id, Infinity];
      return [id, tripsAt(id).some((trip) => routeOf(trip).route_type === 1) ? 120 : 0];
    }),
  );

  function walksFrom(place) {
    const metresTo = (id) => distanceM(place, positionOf(stops[id]));
    const nearest = Math.min(...served.map(metresTo));
    const reach = nearest <= 1000 ? 1000 : nearest + 400;
    return (id) => (metresTo(id) <= reach ? Math.ceil(metresTo(id)) + depths[id] : Infinity);
  }

  const pairFor = (from, to) => ({
    metres: distanceM(positionOf(stops[from]), positionOf(stops[to])),
    rules: feed.transfers.filter((rule) => rule.from_stop_id === from && rule.to_stop_id === to),
  });
  const byStop = (make) => Object.fromEntries(served.map((id) => [id, make(id)]));
  const pairs = byStop((from) => byStop((to) => pairFor(from, to)));

  function changeSec(fromTrip, from, toTrip, to) {
    const { metres, rules } = pairs[from][to];
    if (depths[from] + depths[to] === Infinity) return Infinity;
    const usual = 60 + (from === to ? 0 : depths[from] + Math.ceil(metres) + depths[to]);
    const matching = rules.filter((rule) =>
      rule.from_trip_id
        ? rule.from_trip_id === fromTrip.trip_id && rule.to_trip_id === toTrip.trip_id
        : [undefined, fromTrip.route_id].includes(rule.from_route_id),
    );
    const rule =
      matching.find((one) => one.from_trip_id) ??
      matching.find((one) => one.from_route_id) ??
      matching[0];
    if (!rule) return metres <= 400 ? usual : Infinity;
    return { 1: 0, 2: Math.max(usual, rule.min_transfer_time), 3: Infinity }[rule.transfer_type];
  }

  const firstSec = atMs / 1000 - (arriveBy ? DAY_SEC : 0);
  const all = runsOf(feed, news, atMs / 1000).filter(
    ({ calls }) => calls.at(-1).arrival >= firstSec && calls[0].departure <= firstSec + DAY_SEC,
  );
  const runs = all.filter(
    (run) => !run.cancelled && !(stepFree && run.trip.wheelchair_accessible === 2),
  );
  const continuationOf = (run) =>
    runs.find(
      (next) =>
        next.trip.continues === run.trip.trip_id &&
        next.date === run.date &&
        next.calls[0].departure >= run.calls.at(-1).arrival,
    );
  return {
    runs,
    changeSec,
    continuationOf,
    fromOrigin: walksFrom(origin),
    toDestination: walksFrom(destination),
  };
}

/** Tries every vehicle after every vehicle, and gives each outcome in epoch seconds. */
export function everyJourney({ runs, changeSec, continuationOf, fromOrigin, toDestination }) {
  const exitsFrom = (run, index) => {
    const next = continuationOf(run);
    const own = run.calls.slice(index + 1).filter((call) => call.setsDown);
    return [
      ...own.map((call) => ({ ...call, trip: run.trip })),
      ...(next ? exitsFrom(next, 0) : []),
    ];
  };
  const boardings = runs.flatMap((run) =>
    run.calls.flatMap((call, index) =>
      call.picksUp ? [{ ...call, trip: run.trip, exits: exitsFrom(run, index) }] : [],
    ),
  );
  for (const boarding of boardings) {
    boarding.end = Math.min(
      ...boarding.exits.map((exit) => exit.arrival + toDestination(exit.stop)),
    );
    boarding.onward = boardings.filter((next) =>
      boarding.exits.some(
        (exit) =>
          exit.arrival <= next.departure &&
          exit.arrival + changeSec(exit.trip, exit.stop, next.trip, next.stop) <= next.departure,
      ),
    );
  }

  return boardings.flatMap((first) => {
    const departure = first.departure - fromOrigin(first.stop);
    const outcomes = [];
    let aboard = departure > -Infinity ? [first] : [];
    const seen = new Set(aboard);
    for (let transfers = 0; transfers <= MOST_TRANSFERS && aboard.length > 0; transfers++) {
      outcomes.push({ departure, arrival: Math.min(...aboard.map(({ end }) => end)), transfers });
      aboard = aboard
        .flatMap(({ onward }) => onward)
        .filter((next) => !seen.has(next) && seen.add(next));
    }
    return outcomes;
  });
}

/** Those that nothing beats, timed from the instant asked for: backward for arrive-by. */
export function unbeaten(journeys, { atMs, arriveBy }) {
  const at = atMs / 1000;
  const timed = journeys
    .map(({ departure, arrival, transfers }) =>
      arriveBy
        ? { start: at - arrival, end: at - departure, transfers }
        : { start: departure - at, end: arrival - at, transfers },
    )
    .filter(({ start, end }) => start >= 0 && end < DAY_SEC);
  const distinct = [...new Map(timed.map((one) => [JSON.stringify(one), one])).values()];
  const beats = (a, b) =>
    a !== b &&
    a.start >= b.start &&
    a.end + (a.transfers > b.transfers ? PATIENCE_SEC : 0) <= b.end;
  return distinct.filter((one) => !distinct.some((other) => beats(other, one)));
}
