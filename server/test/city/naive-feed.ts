import { readFileSync } from "node:fs";
import { strFromU8, unzipSync } from "fflate";
import moment from "moment-timezone";
import Papa from "papaparse";

/** Reads a GTFS zip in the plainest way, sharing no code with the importer, to check it against. */
export function naiveFeed(path) {
  const files = unzipSync(readFileSync(path), { filter: ({ name }) => name !== "shapes.txt" });
  function each(file, visit) {
    if (!files[file]) return;
    const step = ({ data }) => visit(data);
    Papa.parse(strFromU8(files[file]), { header: true, skipEmptyLines: true, step });
  }
  function all(file) {
    const rows = [];
    each(file, (row) => rows.push(row));
    return rows;
  }
  const byId = (file, id) => new Map(all(file).map((row) => [row[id], row]));

  const [{ agency_timezone: timeZone }] = all("agency.txt");
  const routes = byId("routes.txt", "route_id");
  const trips = byId("trips.txt", "trip_id");
  const calendar = byId("calendar.txt", "service_id");
  const exceptions = new Map(
    all("calendar_dates.txt").map((row) => [`${row.service_id} ${row.date}`, row.exception_type]),
  );

  function runs(serviceId, noon) {
    const date = noon.format("YYYYMMDD");
    const exception = exceptions.get(`${serviceId} ${date}`);
    if (exception) return exception === "1";
    const week = calendar.get(serviceId);
    const weekday = noon.format("dddd").toLowerCase();
    return week?.[weekday] === "1" && week.start_date <= date && date <= week.end_date;
  }

  /** Returns a function that lists the departures from some of these stops on a Prague day. */
  function boardsOf(stopIds) {
    const calls = new Map(stopIds.map((id) => [id, []]));
    const lastSequence = new Map();
    each("stop_times.txt", (call) => {
      calls.get(call.stop_id)?.push(call);
      const last = Math.max(lastSequence.get(call.trip_id) ?? 0, call.stop_sequence);
      lastSequence.set(call.trip_id, last);
    });

    return (ids, date) =>
      [-2, -1, 0, 1].flatMap((offset) => {
        const noon = moment.tz(`${date} 12:00`, timeZone).add(offset, "days");
        return ids
          .flatMap((id) => calls.get(id))
          .filter((call) => call.pickup_type !== "1")
          .filter((call) => call.stop_sequence < lastSequence.get(call.trip_id))
          .filter((call) => runs(trips.get(call.trip_id).service_id, noon))
          .flatMap((call) => {
            const at = noon.clone().subtract(12, "hours");
            at.add(moment.duration(call.departure_time).asSeconds(), "seconds");
            if (at.tz("Europe/Prague").format("YYYY-MM-DD") !== date) return [];
            const trip = trips.get(call.trip_id);
            const line = routes.get(trip.route_id).route_short_name;
            const headsign = (call.stop_headsign || trip.trip_headsign).trim();
            return [at.toISOString(), call.trip_id, call.stop_id, line, headsign].join(" ");
          });
      });
  }

  return { stops: all("stops.txt"), boardsOf, each, all, trips, runs };
}
