import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { tinyTimetable } from "../../test/support/tiny-feed";
import { packTimetable, unpackTimetable } from "./stored-timetable";

// Each format has a fixture that holds this timetable. Add one for a new format, and change none.
const { data } = tinyTimetable({
  stops: [
    { stop_id: "S", stop_name: "Anděl", location_type: 1 },
    { stop_id: "A", parent_station: "S", platform_code: "1" },
  ],
  trips: [
    { trip_id: "t", block_id: "b", calls: "A 08:00, B 08:05, C 08:10" },
    { trip_id: "u", block_id: "b", calls: "C 24:15, A 24:25" },
  ],
  transfers: [
    { from_stop_id: "C", to_stop_id: "C", transfer_type: 1 },
    { from_trip_id: "t", to_trip_id: "u", transfer_type: 4 },
  ],
});

test("a timetable comes back from storage as it went in", async () => {
  expect(await unpackTimetable(await packTimetable(data))).toEqual(data);
});

test("a timetable stored in format 1 still opens", async () => {
  const fixture = new URL("../../test/fixtures/timetable-format-1.gz", import.meta.url);
  expect(await unpackTimetable({ format: 1, content: await readFile(fixture) })).toEqual(data);
});

test("a timetable stored by a later release is refused, not misread", async () => {
  const { format, content } = await packTimetable(data);
  await expect(unpackTimetable({ format: format + 1, content })).rejects.toThrow("newer release");
});
