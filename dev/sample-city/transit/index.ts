import { distanceM } from "@orloj/common";
import { strToU8, zipSync } from "fflate";
import Papa from "papaparse";
import type { SampleFiles } from "../sample-files";
import { LINES, runsAtNight, type SampleLine } from "./lines";
import { platformRows } from "./platforms";

const MODES = {
  metro: { routeType: 1, metresPerMin: 620 },
  tram: { routeType: 0, metresPerMin: 300 },
  bus: { routeType: 3, metresPerMin: 400 },
};
const VALIDITY = { start: "20240101", end: "20451231" };
const WORKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday"];
const WEEK = [...WORKDAYS, "saturday", "sunday"];

/** One direction of a line, with the minutes and kilometres to each of its calls. */
function courseOf(line: SampleLine, direction: number) {
  const stops = direction === 0 ? line.stops : line.stops.toReversed();
  let minutes = 0;
  let metres = 0;
  const calls = stops.map((stop, index) => {
    const hopM = distanceM(stops[index - 1] ?? stop, stop);
    if (index > 0) minutes += Math.max(1, Math.round(hopM / MODES[line.mode].metresPerMin));
    metres += hopM;
    const rows = platformRows(line, stop, stops[index - 1], stops[index + 1]);
    return { stop, rows, minutes, km: (metres / 1000).toFixed(3) };
  });
  return { id: `L${line.code}V${direction + 1}`, line, direction, calls };
}

function tripsOf(course: ReturnType<typeof courseOf>) {
  const { line, direction } = course;
  const [from, until] = line.hours;
  // Lines that share a street shouldn't run nose to tail.
  const firstMin = from * 60 + ((LINES.indexOf(line) * 3 + direction) % line.everyMin);
  const count = Math.ceil((until * 60 - firstMin) / line.everyMin);
  return Array.from({ length: count }, (_, number) => ({
    course,
    id: `${line.code}_${direction}_${number + 1}`,
    startMin: firstMin + number * line.everyMin,
    service: line.mode === "bus" && number % 2 === 1 ? "workdays" : "daily",
    isLowFloor: line.mode !== "tram" || number % 3 !== 0,
  }));
}

const clockTime = (minutes: number): string =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}:00`;

const service = (id: string, days: string[]) => ({
  service_id: id,
  ...Object.fromEntries(WEEK.map((day) => [day, Number(days.includes(day))])),
  start_date: VALIDITY.start,
  end_date: VALIDITY.end,
});

function gtfsTables(): Record<string, object[]> {
  const courses = LINES.flatMap((line) => [courseOf(line, 0), courseOf(line, 1)]);
  const trips = courses.flatMap(tripsOf);
  const stopRows = courses.flatMap((course) => course.calls.flatMap((call) => call.rows));
  const publisher = { name: "Orloj sample city", url: "https://example.test" };

  return {
    agency: [
      { agency_name: publisher.name, agency_url: publisher.url, agency_timezone: "Europe/Prague" },
    ],
    feed_info: [
      {
        feed_publisher_name: publisher.name,
        feed_publisher_url: publisher.url,
        feed_lang: "cs",
        feed_start_date: VALIDITY.start,
        feed_end_date: VALIDITY.end,
      },
    ],
    calendar: [service("daily", WEEK), service("workdays", WORKDAYS)],
    stops: [...new Map(stopRows.map((row) => [row.stop_id, row])).values()],
    routes: LINES.map(({ code, mode, colour, stops, hours }) => ({
      route_id: `L${code}`,
      route_short_name: code,
      route_long_name: [stops[0]?.name, stops.at(-1)?.name].join(" - "),
      route_type: MODES[mode].routeType,
      route_color: colour,
      route_text_color: code === "B" ? "000000" : "FFFFFF",
      is_night: Number(runsAtNight({ hours })),
    })),
    shapes: courses.flatMap(({ id, calls }) =>
      calls.map(({ stop, km }, index) => ({
        shape_id: id,
        shape_pt_lat: stop.lat,
        shape_pt_lon: stop.lon,
        shape_pt_sequence: index + 1,
        shape_dist_traveled: km,
      })),
    ),
    trips: trips.map(({ id, course, service, isLowFloor }) => ({
      route_id: `L${course.line.code}`,
      service_id: service,
      trip_id: id,
      trip_headsign: course.calls.at(-1)?.stop.name,
      direction_id: course.direction,
      shape_id: course.id,
      wheelchair_accessible: isLowFloor ? 1 : 2,
    })),
    stop_times: trips.flatMap(({ id, course, startMin }) =>
      course.calls.map(({ rows: [platform], minutes, km }, index) => ({
        trip_id: id,
        arrival_time: clockTime(startMin + minutes),
        departure_time: clockTime(startMin + minutes),
        stop_id: platform.stop_id,
        stop_sequence: index + 1,
        shape_dist_traveled: km,
      })),
    ),
  };
}

export function sampleTransitFiles(): SampleFiles {
  const files = Object.entries(gtfsTables()).map(
    ([name, rows]) => [`${name}.txt`, strToU8(Papa.unparse(rows))] as const,
  );
  // A fixed date keeps the bytes the same, so that an unchanged city isn't imported again.
  return { "gtfs.zip": zipSync(Object.fromEntries(files), { mtime: "2024-01-01T12:00" }) };
}
