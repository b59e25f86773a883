import { inPrague, isRide, METRES_PER_DEGREE_LAT, pragueInstant } from "@orloj/common";
import { describe, expect, test } from "vitest";
import { finish } from "../steps";
import { serviceOn, tinyTimetable } from "../../../test/support/tiny-feed";
import { withKnockOnDelays } from "../live/knock-on-delays";
import { Planner } from "./planner";

const FRIDAY = "2027-01-15";
const KILOMETRES = { A: 0, B: 4, C: 8, D: 12 };

const north = (km) => ({ lat: 50 + (km * 1000) / METRES_PER_DEGREE_LAT, lon: 14.4 });
const stop = (stop_id, km, more) => ({ stop_id, stop_lat: north(km).lat, stop_lon: 14.4, ...more });
const trip = (trip_id, calls, more) => ({
  trip_id,
  calls: calls.split(", ").map((call) => call.split(" ")),
  ...more,
});

function plan(feed, { from = 0, to = 8, date = FRIDAY, at = "08:00", news = {}, ...wishes } = {}) {
  const given = feed.stops ?? [];
  const usual = Object.entries(KILOMETRES).filter(
    ([id]) => !given.some((one) => one.stop_id === id),
  );
  const timetable = tinyTimetable({
    ...feed,
    stops: [...given, ...usual.map((one) => stop(...one))],
  });
  const live = withKnockOnDelays(
    timetable,
    Object.entries(news).map(([id, { lateSec, ...rest }]) => {
      const delays = Array(timetable.patternOf(timetable.findTrips(id)[0]).stops.length).fill(
        lateSec,
      );
      const facts = { arrivalDelays: delays, departureDelays: delays, skippedCalls: [], ...rest };
      return { date, trip: timetable.findTrips(id)[0], cancelled: false, ...facts };
    }),
  );
  return finish(
    new Planner(timetable).plan({
      origin: { name: "Here", ...north(from) },
      destination: { name: "There", ...north(to) },
      atMs: pragueInstant(date, at).getTime(),
      live,
      ...wishes,
    }),
  );
}

const clock = (instant) => inPrague(instant).format("HH:mm");
const tripsOf = (journeys) =>
  journeys.map(
    ({ sections }) =>
      sections
        .filter(isRide)
        .map(({ tripId }) => tripId)
        .join(" ") || "walk",
  );
const every = (minutes, firstHour, count) =>
  Array.from({ length: count }, (_, at) => {
    const time = (min) =>
      `${firstHour + Math.floor(min / 60)}:${String(min % 60).padStart(2, "0")}`;
    return trip(time(at * minutes), `A ${time(at * minutes)}, C ${time(at * minutes + 15)}`);
  });

describe("which journeys are listed", () => {
  test("all that leave in the next hour", () => {
    expect(tripsOf(plan({ trips: every(20, 7, 12) }))).toEqual(["8:00", "8:20", "8:40", "9:00"]);
  });

  test("for arrive-by, all that arrive in the hour before", () => {
    const journeys = plan({ trips: every(20, 7, 12) }, { at: "09:00", arriveBy: true });
    expect(tripsOf(journeys)).toEqual(["8:00", "8:20", "8:40"]);
  });

  test("at night, the first three of the morning", () => {
    expect(tripsOf(plan({ trips: every(10, 5, 30) }, { at: "23:30" }))).toEqual([
      "5:00",
      "5:10",
      "5:20",
    ]);
  });

  test("Friday's trip at 24:40 on Saturday night", () => {
    const feed = {
      calendar: [serviceOn("fridays", "0000100")],
      trips: [trip("night", "A 24:40, C 25:00", { service_id: "fridays" })],
    };
    const [journey] = plan(feed, { date: "2027-01-16", at: "00:20" });
    expect(journey.departAt).toBe("2027-01-15T23:40:00.000Z");
  });

  test("06:30 is 06:30 on the day the clocks go forward", () => {
    const [journey] = plan(
      { trips: [trip("T", "A 06:30, C 06:50")] },
      { date: "2027-03-28", at: "01:00" },
    );
    expect(journey.departAt).toBe("2027-03-28T04:30:00.000Z");
  });

  test("a slower ride with no change, unless it is far slower", () => {
    const change = [trip("first", "A 08:10, B 08:20"), trip("second", "B 08:22, C 08:30")];
    const withDirect = (arrival) =>
      plan({ trips: [...change, trip("direct", `A 08:09, C ${arrival}`)] });
    expect(tripsOf(withDirect("08:40"))).toEqual(["direct", "first second"]);
    expect(tripsOf(withDirect("09:10"))).toEqual(["first second"]);
  });

  test("no change that saves only a minute, unless it makes the earliest arrival", () => {
    const pair = (hour) => [
      trip(`direct${hour}`, `A ${hour}:00, C ${hour}:21`),
      trip(`first${hour}`, `A ${hour}:00, B ${hour}:10`),
      trip(`second${hour}`, `B ${hour}:12, C ${hour}:20`),
    ];
    const journeys = plan({ trips: [...pair(8), ...pair(9)] });
    expect(tripsOf(journeys)).toEqual(["first8 second8", "direct8", "direct9"]);
  });

  test("no night on a platform to arrive a little before the first morning ride", () => {
    const trips = [
      trip("last", "A 00:10, C 00:30"),
      trip("halfway", "A 00:40, B 00:50"),
      trip("dawn", "B 05:00, C 05:10"),
      ...every(30, 5, 4),
    ];
    expect(tripsOf(plan({ trips }, { at: "00:00" }))).toEqual(["last", "5:00", "5:30"]);
  });
});

describe("walking", () => {
  const short = {
    stops: [stop("C", 0.6)],
    trips: [trip("T", "A 08:20, C 08:22"), trip("slow", "A 08:30, C 08:45")],
  };

  test("is offered alone when it gets there first, and no ride slower than it is", () => {
    expect(tripsOf(plan(short, { to: 0.6 }))).toEqual(["walk", "T"]);
    expect(tripsOf(plan(short, { to: 0.6, at: "08:19" }))).toEqual(["T"]);
  });

  test("takes a second a metre, and two minutes each way for the metro", () => {
    const feed = {
      routes: [{ route_id: "1", route_type: 1 }],
      trips: [trip("T", "A 08:30, C 08:40")],
    };
    const [{ sections, durationMin }] = plan(feed, { from: -0.2995, to: 8.5995 });
    expect(
      sections.map((one) => `${one.mode} ${clock(one.departAt)} ${clock(one.arriveAt)}`),
    ).toEqual(["walk 08:23 08:30", "metro 08:30 08:40", "walk 08:40 08:52"]);
    expect(durationMin).toBe(29);
  });

  test("goes beyond a kilometre only when no stop is nearer", () => {
    const trips = [trip("T", "A 08:40, C 08:50")];
    expect(tripsOf(plan({ trips }, { from: -1.5 }))).toEqual(["T"]);
    const withNearer = {
      stops: [stop("X", -2)],
      trips: [...trips, trip("away", "X 08:40, D 09:00")],
    };
    expect(plan(withNearer, { from: -1.5 })).toEqual([]);
  });
});

describe("changing", () => {
  const first = trip("first", "A 08:10, B 08:20");
  const across = (km, more) => ({
    stops: [stop("B2", 4 + km)],
    trips: [
      first,
      ...[21, 23, 24, 40].map((min) => trip(`at${min}`, `B2 08:${min}, C 08:${min + 10}`)),
    ],
    ...more,
  });

  test("needs the walk and a minute more, over 400 m at most", () => {
    expect(tripsOf(plan(across(0.17)))).toEqual(["first at24"]);
    expect(plan(across(0.42))).toEqual([]);
  });

  test.each([false, true])(
    "a guaranteed one-minute connection is offered (arrive-by: %s)",
    (arriveBy) => {
      const ends = {
        from_stop_id: "B",
        to_stop_id: "B2",
        from_trip_id: "first",
        to_trip_id: "at21",
      };
      const feed = across(0.17, { transfers: [{ ...ends, transfer_type: 1 }] });
      const [{ sections }] = plan(feed, { arriveBy, at: arriveBy ? "09:00" : "08:00" });
      expect(sections[2]).toMatchObject({ tripId: "at21", connection: "guaranteed" });
      expect(sections[1].arriveAt).toBe(sections[2].departAt);
    },
  );

  test("staying aboard is a section for each trip and no transfer, and carries a delay on", () => {
    const trips = [
      { ...first, block_id: "car" },
      trip("on", "B 08:20, C 08:30", { block_id: "car", route_id: "2" }),
    ];
    const [journey] = plan({ trips }, { news: { first: { lateSec: 180 } } });
    expect(journey.transfers).toBe(0);
    expect(journey.sections).toMatchObject([
      { lineCode: "1", delaySec: 180 },
      { lineCode: "2", delaySec: 180, connection: "stayAboard" },
    ]);
  });

  test("happens on a shared platform rather than after a needless walk", () => {
    const feed = {
      stops: [stop("X", 2), stop("X2", 2.3)],
      trips: [
        trip("first", "A 08:00, X 08:05, B 08:10"),
        trip("second", "X2 08:15, B 08:20, C 08:30"),
      ],
    };
    const [{ sections }] = plan(feed);
    expect(sections.map(({ from }) => from.stopId)).toEqual(["A", "B"]);
  });
});

describe("live news", () => {
  const trips = [
    trip("one", "A 09:00, B 09:10, C 09:20"),
    trip("two", "A 09:30, B 09:40, C 09:50"),
  ];

  test("a late vehicle can still be caught, and its section keeps the scheduled times", () => {
    const [late, unknown] = plan({ trips }, { at: "09:02", news: { one: { lateSec: 360 } } });
    expect([late.departAt, late.arriveAt, late.sections[0].departAt].map(clock)).toEqual([
      "09:06",
      "09:26",
      "09:00",
    ]);
    expect(late.sections[0].delaySec).toBe(360);
    expect(unknown.sections[0].delaySec).toBeUndefined();
  });

  test("a vehicle that is hours late counts where only slow ones are due by then", () => {
    const feed = {
      trips: [
        trip("express", "A 06:00, B 06:05, C 06:10"),
        ...[10, 20, 30, 40].map((minute) =>
          trip(`slow${minute}`, `A 10:${minute}, C 11:${minute}`),
        ),
        trip("last", "A 11:05, C 12:05"),
      ],
    };
    const journeys = plan(feed, { at: "10:04", news: { express: { lateSec: 5 * 3600 } } });
    expect(tripsOf(journeys)).toContain("express");
  });

  test("no journey uses a cancelled trip, or a stop that its trip skips", () => {
    const withNews = (one) => plan({ trips }, { at: "08:45", news: { one } });
    for (const news of [{ cancelled: true }, { skippedCalls: [0] }, { skippedCalls: [2] }]) {
      expect(tripsOf(withNews(news))).toEqual(["two"]);
    }
    expect(withNews({ skippedCalls: [1] })[0].sections).toMatchObject([
      { tripId: "one", stops: [] },
    ]);
  });

  test("a change that a delay has broken gives way to the next", () => {
    const feed = {
      trips: [
        trip("first", "A 08:10, B 08:20"),
        trip("tight", "B 08:22, C 08:30"),
        trip("next", "B 08:32, C 08:40"),
      ],
    };
    expect(tripsOf(plan(feed, { news: { first: { lateSec: 60 } } }))).toEqual(["first tight"]);
    expect(tripsOf(plan(feed, { news: { first: { lateSec: 61 } } }))).toEqual(["first next"]);
  });
});

describe("step-free", () => {
  test("waits for a vehicle that takes wheelchairs", () => {
    const trips = [
      trip("high", "A 08:10, C 08:20", { wheelchair_accessible: 2 }),
      trip("low", "A 08:20, C 08:30", { wheelchair_accessible: 1 }),
    ];
    expect(tripsOf(plan({ trips }, { stepFree: true }))).toEqual(["low"]);
  });

  test("a platform that says nothing is as inaccessible as its station", () => {
    const feed = {
      stops: [
        stop("station", 8, { location_type: 1, wheelchair_boarding: 2 }),
        stop("C", 8, { parent_station: "station", wheelchair_boarding: 0 }),
      ],
      trips: [trip("T", "A 08:10, C 08:20", { wheelchair_accessible: 1 })],
    };
    expect(tripsOf(plan(feed))).toEqual(["T"]);
    expect(plan(feed, { stepFree: true })).toEqual([]);
  });
});
