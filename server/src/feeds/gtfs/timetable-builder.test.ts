import { describe, expect, test } from "vitest";
import { serviceOn, tinyTimetable } from "../../../test/support/tiny-feed";
import { pathBetween } from "../../transit/shape";

const clock = (time) => new Date(time * 1000).toISOString().slice(11, 16);
const stopOf = (timetable, id) => timetable.stops[timetable.findStop(id)];

test("lists lines by mode and in natural order, with basic and extended route types", () => {
  const types = { 10: 0, 2: 900, XC: 0, A: 401, 58: 11, S9: 109, 100: 715, LD: 7, P2: 1200 };
  const { lines } = tinyTimetable({
    routes: Object.entries(types).map(([route_id, route_type]) => ({ route_id, route_type })),
    trips: [{ trip_id: "t", route_id: "A", calls: "A 08:00, B 08:10" }],
  });
  expect(lines.map(({ mode, code }) => `${mode} ${code}`).join(", ")).toBe(
    "metro A, tram 2, tram 10, tram XC, bus 100, trolleybus 58, train S9, ferry P2, funicular LD",
  );
});

test("fills blank times by distance", () => {
  const timetable = tinyTimetable({
    stops: ["A", "B", "unused", "C"].map((stop_id) => ({ stop_id })),
    trips: [{ trip_id: "t", calls: "A 08:00, B, C 08:30" }],
  });
  expect(clock(timetable.departure(0, 1))).toBe("08:10");
});

test("repeats a trip by its frequencies, up to but not at their end", () => {
  const timetable = tinyTimetable({
    trips: [{ trip_id: "t", calls: "A 00:00, B 00:07" }],
    frequencies: [{ trip_id: "t", start_time: "06:00", end_time: "07:00", headway_secs: 1200 }],
  });
  const arrivals = timetable.findTrips("t").map((trip) => clock(timetable.endOf(trip)));
  expect(arrivals).toEqual(["06:07", "06:27", "06:47"]);
});

test("takes validity from feed_info, though some calendars run on", () => {
  const timetable = tinyTimetable({
    feed_info: [{ feed_start_date: "20270111", feed_end_date: "20270124" }],
    trips: [{ trip_id: "t", calls: "A 08:00, B 08:10" }],
  });
  expect(timetable).toMatchObject({ validFrom: "2027-01-11", validUntil: "2027-01-24" });
  expect(timetable.runs(0, timetable.serviceDay("2027-01-24"))).toBe(true);
  expect(timetable.runs(0, timetable.serviceDay("2027-01-25"))).toBe(false);
});

describe("stop groups", () => {
  function groupsOf(stops) {
    const calls = stops.map(({ stop_id }) => [stop_id, "08:00"]);
    const timetable = tinyTimetable({ stops, trips: [{ trip_id: "t", calls }] });
    return timetable.groups.map((group) => group.stops.map((stop) => timetable.stops[stop].id));
  }

  test("need the same junction and the same name", () => {
    expect(
      groupsOf([
        { stop_id: "m1", stop_name: "Můstek", asw_node_id: 1072 },
        { stop_id: "m2", stop_name: "Můstek", asw_node_id: 1072 },
        { stop_id: "v", stop_name: "Václavské náměstí", asw_node_id: 1072 },
        { stop_id: "h1", stop_name: "Háje", asw_node_id: 286 },
        { stop_id: "h2", stop_name: "Háje", asw_node_id: 9658 },
      ]),
    ).toEqual([["m1", "m2"], ["v"], ["h1"], ["h2"]]);
  });

  test("go by name and nearness in a feed without junction numbers", () => {
    const at = (stop_id, stop_lat) => ({ stop_id, stop_name: "Škola", stop_lat });
    expect(groupsOf([at("a", 50), at("b", 50.001), at("c", 50.1)])).toEqual([["a", "b"], ["c"]]);
  });
});

describe("a station", () => {
  const part = (stop_id, location_type, more = {}) => ({
    stop_id,
    location_type,
    parent_station: "S",
    stop_lat: 50,
    ...more,
  });
  const way = (from_stop_id, to_stop_id, pathway_mode, traversal_time, is_bidirectional = 1) => ({
    from_stop_id,
    to_stop_id,
    pathway_mode,
    traversal_time,
    is_bidirectional,
  });
  const timetable = tinyTimetable({
    routes: [{ route_id: "1", route_type: 1 }],
    stops: [
      part("P1", 0, { wheelchair_boarding: 1 }),
      part("P2", 0, { wheelchair_boarding: 0 }),
      part("front", 4, { parent_station: "P1" }),
      part("door", 2, { wheelchair_boarding: 1 }),
      part("hall", 3, { stop_name: "", stop_lat: "", stop_lon: "" }),
      { stop_id: "S", stop_name: "Muzeum", location_type: 1, wheelchair_boarding: 2 },
    ],
    pathways: [
      way("door", "hall", 1, 10),
      way("hall", "front", 2, 80),
      way("front", "hall", 4, 40, 0),
      way("hall", "front", 5, 150),
      way("front", "P2", 2, 30),
    ],
    transfers: [{ from_stop_id: "S", to_stop_id: "far", transfer_type: 3 }],
    trips: [
      { trip_id: "t", calls: "P1 08:00, far 08:05, P2 08:10" },
      { trip_id: "u", route_id: "2", calls: "kerb 08:00, other 08:05" },
    ],
  });

  test("is found by the id of any of its parts", () => {
    for (const id of ["S", "P1", "P2", "front", "door", "hall"]) {
      expect(timetable.findGroup(id)).toMatchObject({ id: "S", name: "Muzeum" });
    }
  });

  test("decides wheelchair access for a platform that doesn't say", () => {
    expect(stopOf(timetable, "P1").wheelchair).toBe("yes");
    expect(stopOf(timetable, "P2").wheelchair).toBe("no");
  });

  test("takes its pathways' time to enter, leave and cross, and longer without steps", () => {
    expect(stopOf(timetable, "P1")).toMatchObject({
      fromStreet: { sec: 90, stepFreeSec: 160 },
      toStreet: { sec: 50, stepFreeSec: 160 },
    });
    const [from, to] = ["P1", "P2"].map((id) => timetable.findStop(id));
    expect(timetable.stationWalks).toContainEqual({ from, to, sec: 30, stepFreeSec: Infinity });
  });

  test("without pathways takes two minutes on the metro, and none on the street", () => {
    expect(stopOf(timetable, "far").fromStreet.sec).toBe(120);
    expect(stopOf(timetable, "kerb").fromStreet.sec).toBe(0);
  });

  test("passes its transfer rules to each platform", () => {
    const rules = timetable.transfers.map(({ kind, from }) => [kind, timetable.stops[from].id]);
    expect(rules.join(" ")).toBe("forbidden,P1 forbidden,P2");
  });
});

describe("staying aboard", () => {
  const feed = {
    calendar: [serviceOn("weekdays", "1111100")],
    trips: [
      { trip_id: "in", block_id: "b", calls: "A 08:00, B 08:10" },
      { trip_id: "on", block_id: "b", service_id: "weekdays", calls: "B 08:11, C 08:20" },
      { trip_id: "later", block_id: "b", calls: "B 08:30, D 08:40" },
      { trip_id: "unrelated", calls: "D 08:45, A 08:55" },
    ],
  };
  function successor(id, date, transfers = []) {
    const timetable = tinyTimetable({ ...feed, transfers });
    const [trip] = timetable.findTrips(id);
    return timetable.trips.ids[timetable.successor(trip, timetable.serviceDay(date))];
  }

  test("leads to the block's next trip of that day, if it starts at the same stop", () => {
    expect(successor("in", "2027-01-11")).toBe("on");
    expect(successor("in", "2027-01-16")).toBe("later");
    expect(successor("on", "2027-01-11")).toBeUndefined();
  });

  test("follows transfers.txt where that allows or forbids it", () => {
    const transfers = [
      { from_trip_id: "in", to_trip_id: "on", transfer_type: 5 },
      { from_trip_id: "later", to_trip_id: "unrelated", transfer_type: 4 },
    ];
    expect(successor("in", "2027-01-11", transfers)).toBeUndefined();
    expect(successor("later", "2027-01-11", transfers)).toBe("unrelated");
  });
});

test("thins a shape, and places a stop that is visited twice on each pass", () => {
  const points = "14.4 49.99, 14.4 50.005, 14.4 50.02, 14.41 50.02, 14.4 50.02, 14.4 49.99";
  const { patterns } = tinyTimetable({
    stops: [
      { stop_id: "A", stop_lat: 50, stop_lon: 14.4001 },
      { stop_id: "B", stop_lat: 50.02, stop_lon: 14.41 },
    ],
    shapes: points.split(", ").map((point, shape_pt_sequence) => {
      const [shape_pt_lon, shape_pt_lat] = point.split(" ");
      return { shape_id: "s", shape_pt_lon, shape_pt_lat, shape_pt_sequence };
    }),
    trips: [{ trip_id: "t", shape_id: "s", calls: "A 08:00, B 08:10, A 08:20" }],
  });
  expect(pathBetween(patterns[0].shape, 0, 1).join(" ")).toBe("14.4,50 14.4,50.02 14.41,50.02");
  expect(pathBetween(patterns[0].shape, 1, 2).join(" ")).toBe("14.41,50.02 14.4,50.02 14.4,50");
});
