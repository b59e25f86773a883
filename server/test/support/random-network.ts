import { addDays, METRES_PER_DEGREE_LAT, metresPerDegreeLon, pragueInstant } from "@orloj/common";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";
import { serviceOn } from "./tiny-feed";

// An ordinary Friday, and the eves of both changes of the clocks.
const DATES = ["2027-01-15", "2027-03-27", "2027-10-30"];

const clockTime = (sec) =>
  [Math.floor(sec / 3600), Math.floor(sec / 60) % 60, sec % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");

export function diceFor(seed) {
  const generator = mersenne(seed);
  const between = (least, most) => uniformInt(generator, least, most);
  return {
    between,
    oneIn: (count) => between(1, count) === 1,
    pick: (choices) => choices[between(0, choices.length - 1)],
    several: (least, most, make) =>
      Array.from({ length: between(least, most) }, (_, at) => make(at)),
  };
}

/** A small feed with every awkward feature, live news of it, and a request. */
export function randomNetwork(seed) {
  const { between, oneIn, pick, several } = diceFor(seed);
  const date = pick(DATES);
  const hour = pick([8, 23, 25]);

  // Clusters of stops 1.5 km apart: some can be walked between, and most can't.
  const clusters = between(3, 6);
  const near = (cluster, metres) => ({
    lat: 50 + (cluster * 1500 + between(-metres, metres)) / METRES_PER_DEGREE_LAT,
    lon: 14.4 + between(-metres, metres) / metresPerDegreeLon(50),
  });
  const stops = several(6, 12, (at) => {
    const { lat, lon } = near(at % clusters, 220);
    return {
      stop_id: `S${at}`,
      stop_lat: lat,
      stop_lon: lon,
      wheelchair_boarding: oneIn(8) ? 2 : 0,
    };
  });

  const course = (first = pick(stops).stop_id) => [
    { stop_id: first },
    ...several(1, 3, () => ({
      stop_id: pick(stops).stop_id,
      ...(oneIn(6) && { [pick(["pickup_type", "drop_off_type"])]: 1 }),
    })),
  ];
  const trips = [];
  const news = [];

  function addTrip(route_id, calls, startSec, more) {
    let sec = startSec;
    let delay = between(-2, 14) * 30;
    const delays = [];
    const trip = {
      trip_id: `T${trips.length}`,
      route_id,
      service_id: pick(["daily", "daily", "daily", "some days"]),
      wheelchair_accessible: oneIn(6) ? 2 : 1,
      // Running times differ from trip to trip, so they overtake one another.
      calls: calls.map((call, at) => {
        const hop = at === 0 ? 0 : between(1, 16) * 30;
        delays.push((delay += Math.max(-hop, between(-4, 2) * 30)));
        const arrival_time = clockTime((sec += hop));
        return { ...call, arrival_time, departure_time: clockTime((sec += oneIn(4) ? 60 : 0)) };
      }),
      ...more,
    };
    trips.push(trip);
    // With no news of its own, a trip would take over the delay of the one that it continues.
    if (oneIn(4) || news.some(({ trip_id }) => trip_id === trip.continues)) {
      const skippedCalls = oneIn(4) ? [between(0, calls.length - 1)] : [];
      news.push({ trip_id: trip.trip_id, date, cancelled: oneIn(6), delays, skippedCalls });
    }
    return { trip_id: trip.trip_id, endSec: sec, lastStop: calls.at(-1).stop_id };
  }

  const routes = several(4, 8, (at) => ({ route_id: `R${at}`, route_type: oneIn(6) ? 1 : 0 }));
  const transfers = several(0, 5, () => {
    const from_stop_id = pick(stops).stop_id;
    return {
      from_stop_id,
      to_stop_id: oneIn(2) ? from_stop_id : pick(stops).stop_id,
      transfer_type: between(1, 3),
      min_transfer_time: between(1, 10) * 60,
      from_route_id: oneIn(2) ? pick(routes).route_id : undefined,
    };
  });

  for (const { route_id } of routes) {
    const calls = course();
    several(2, 5, () => {
      const startSec = hour * 3600 + between(0, 200) * 30;
      // After midnight, a trip may belong to either service day.
      const ownSec = startSec >= 24 * 3600 && oneIn(2) ? startSec - 24 * 3600 : startSec;
      const block_id = oneIn(5) ? `B${trips.length}` : undefined;
      const { trip_id, endSec, lastStop } = addTrip(route_id, calls, ownSec, { block_id });
      const follow = (stop, more) =>
        addTrip(pick(routes).route_id, course(stop), endSec + between(0, 3) * 30, more);

      if (block_id) follow(lastStop, { block_id, continues: trip_id });
      else if (oneIn(4)) {
        const to_stop_id = oneIn(2) ? lastStop : pick(stops).stop_id;
        transfers.push({
          from_stop_id: lastStop,
          to_stop_id,
          from_trip_id: trip_id,
          to_trip_id: follow(to_stop_id).trip_id,
          transfer_type: oneIn(5) ? 3 : 1,
        });
      }
    });
  }

  const firstTripMs = pragueInstant(
    addDays(date, Math.floor(hour / 24)),
    `${hour % 24}:00`,
  ).getTime();
  const arriveBy = oneIn(2);
  return {
    feed: {
      stops,
      routes,
      trips,
      transfers,
      calendar: [serviceOn("daily", "1111111"), serviceOn("some days", "1010101")],
    },
    news,
    request: {
      origin: { name: "Origin", ...near(0, 1000) },
      destination: { name: "Destination", ...near(between(1, clusters - 1), 600) },
      atMs: firstTripMs + (between(-40, 100) + (arriveBy ? 160 : 0)) * 30_000,
      arriveBy,
      stepFree: oneIn(4),
    },
  };
}
