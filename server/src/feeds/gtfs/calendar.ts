import moment from "moment-timezone";
import { OperatorError } from "../../error/operator.error";
import { entryOf } from "../../transit/map-entry";
import type { DayNumber, Service, TimetableData } from "../../transit/timetable-data";
import type { Table } from "./table";

const WEEKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"];

type Calendar = Pick<TimetableData, "timeZone" | "firstDay" | "lastDay" | "services">;

/** Reads when things run: the time zone, the feed's validity, and its services. */
export function calendarReader() {
  const services: Service[] = [];
  const serviceIndexes = new Map<string, number>();
  const stated: { firstDay?: DayNumber; lastDay?: DayNumber } = {};
  let timeZone = "";

  const serviceOf = (id: string): Service => {
    const add = () => services.push({ weekdays: 0, from: 0, until: 0, added: [], removed: [] }) - 1;
    return services[entryOf(serviceIndexes, id, add)]!;
  };

  const tables: Table[] = [
    {
      file: "agency.txt",
      required: true,
      columns: ["agency_timezone"],
      read(row) {
        const zone = moment.tz.zone(row.required("agency_timezone"));
        if (!zone) throw row.invalid("agency_timezone", "is not a time zone");
        timeZone ||= zone.name;
      },
    },
    {
      file: "feed_info.txt",
      columns: ["feed_publisher_name"],
      read(row) {
        if (row.has("feed_start_date")) stated.firstDay = row.day("feed_start_date");
        if (row.has("feed_end_date")) stated.lastDay = row.day("feed_end_date");
      },
    },
    {
      file: "calendar.txt",
      columns: ["service_id", ...WEEKDAYS, "start_date", "end_date"],
      read(row) {
        const service = serviceOf(row.newId("service_id", serviceIndexes));
        WEEKDAYS.forEach((weekday, bit) => (service.weekdays |= row.integer(weekday, 0, 1) << bit));
        service.from = row.day("start_date");
        service.until = row.day("end_date");
      },
    },
    {
      file: "calendar_dates.txt",
      columns: ["service_id", "date", "exception_type"],
      read(row) {
        const { added, removed } = serviceOf(row.required("service_id"));
        (row.integer("exception_type", 1, 2) === 1 ? added : removed).push(row.day("date"));
      },
    },
  ];

  function build(): Calendar {
    const days = services
      .flatMap(({ weekdays, from, until, added }) => (weekdays ? [from, until, ...added] : added))
      .sort((a, b) => a - b);
    const { firstDay = days[0], lastDay = days.at(-1) } = stated;
    if (days.length === 0 || firstDay! > lastDay!) {
      throw new OperatorError("feed_info.txt and the calendars leave no day with any service");
    }
    return { timeZone, firstDay: firstDay!, lastDay: lastDay!, services };
  }

  return { tables, serviceIndexes, build };
}
