import { strToU8, zipSync } from "fflate";
import Papa from "papaparse";
import { Row } from "../../src/feeds/gtfs/table";
import { timetableBuilder } from "../../src/feeds/gtfs/timetable-builder";
import { Timetable } from "../../src/transit/timetable";

const WEEKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"];

/** A row of calendar.txt for 2027. `days` has a digit for each day from Monday. */
export const serviceOn = (service_id, days) => ({
  service_id,
  ...Object.fromEntries(WEEKDAYS.map((weekday, place) => [weekday, days[place]])),
  start_date: "20270101",
  end_date: "20271231",
});

/** The given rows, and one more for each id that is only referred to. */
function withImplied(rows, key, ids) {
  const implied = [...new Set(ids)].filter((id) => !rows.some((row) => row[key] === id));
  return [...rows, ...implied.map((id) => ({ [key]: id }))];
}

const listOf = (calls) =>
  typeof calls === "string" ? calls.split(", ").map((call) => call.split(" ")) : calls;

/**
 * A feed's rows by file, from the little that a test cares to say. A trip has `calls`, each either
 * `[stop_id, time, other columns?]` or a row of stop_times.txt, or all in short as
 * "A 08:00, B 08:10". Any other key is a file's name. Stops and routes that aren't given are made
 * up: trams, with stops 2 km apart.
 */
function tablesOf({ trips, stops = [], routes = [], calendar = [], ...others }) {
  const tripRows = trips.map(({ calls, ...trip }) => ({
    ...trip,
    route_id: trip.route_id ?? "1",
    service_id: trip.service_id ?? "daily",
  }));
  const stopTimes = trips.flatMap(({ trip_id, calls }) =>
    listOf(calls).map((call, place) => ({
      trip_id,
      stop_sequence: place + 1,
      ...(Array.isArray(call)
        ? { stop_id: call[0], arrival_time: call[1], departure_time: call[1], ...call[2] }
        : call),
    })),
  );
  const stopIds = stopTimes.map((call) => call.stop_id);
  const routeIds = tripRows.map((trip) => trip.route_id);
  const hasDaily = calendar.some((service) => service.service_id === "daily");

  return {
    agency: [{ agency_name: "Tiny", agency_timezone: "Europe/Prague" }],
    calendar: hasDaily ? calendar : [...calendar, serviceOn("daily", "1111111")],
    routes: withImplied(routes, "route_id", routeIds).map((route) => ({
      route_short_name: route.route_id,
      route_type: 0,
      ...route,
    })),
    stops: withImplied(stops, "stop_id", stopIds).map((stop, place) => ({
      stop_name: stop.stop_id,
      stop_lat: (50 + place * 0.018).toFixed(3),
      stop_lon: 14.4,
      ...stop,
    })),
    trips: tripRows,
    stop_times: stopTimes,
    ...others,
  };
}

const columnsOf = (rows) => [...new Set(rows.flatMap((row) => Object.keys(row)))];

/** Goes through the real builder, but through no CSV, zip or database. */
export function tinyTimetable(feed) {
  const given = tablesOf(feed);
  const { tables, build } = timetableBuilder();
  for (const table of tables) {
    const rows = given[table.file.replace(".txt", "")] ?? [];
    const columns = columnsOf(rows);
    const row = new Row(table.file, columns);
    rows.forEach((values, place) => {
      row.line = place + 2;
      row.fields = columns.map((column) => String(values[column] ?? ""));
      table.read(row);
    });
  }
  return new Timetable(build());
}

/** The text of each file, by its name. */
export const tinyFeedFiles = (feed) =>
  Object.fromEntries(
    Object.entries(tablesOf(feed)).map(([name, rows]) => [
      `${name}.txt`,
      `${Papa.unparse(rows, { columns: columnsOf(rows), newline: "\n" })}\n`,
    ]),
  );

export const zipOf = (files, options = {}) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, content]) => [
        name,
        typeof content === "string" ? strToU8(content) : content,
      ]),
    ),
    options,
  );

export const tinyFeedZip = (feed) => zipOf(tinyFeedFiles(feed));
