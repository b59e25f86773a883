import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, describe, expect, test } from "vitest";
import { tinyFeedFiles, zipOf } from "../../../test/support/tiny-feed";
import { OperatorError } from "../../error/operator.error";
import { readGtfs } from "./read-gtfs";

const folder = mkdtempSync(join(tmpdir(), "orloj-gtfs-"));
afterAll(() => rmSync(folder, { recursive: true }));

const STOPS = "stop_id,stop_name,stop_lat,stop_lon\nA,Anděl,50.07,14.4\nB,Můstek,50.08,14.42\n";
const TRIPS = "route_id,service_id,trip_id\n1,daily,t\n";
const CALLS =
  "trip_id,arrival_time,departure_time,stop_id,stop_sequence\n" +
  "t,08:00:00,08:00:00,A,1\nt,08:10:00,08:10:00,B,2\n";
const CLEAN = {
  ...tinyFeedFiles({ trips: [{ trip_id: "t", calls: "A 08:00, B 08:10" }] }),
  "stops.txt": STOPS,
  "trips.txt": TRIPS,
  "stop_times.txt": CALLS,
};

function readZip(bytes) {
  const path = join(folder, "gtfs.zip");
  writeFileSync(path, bytes);
  return readGtfs(path, () => undefined);
}

const read = (changes = {}) => readZip(zipOf({ ...CLEAN, ...changes }));

const eachFile = (change) =>
  Object.fromEntries(Object.entries(CLEAN).map(([name, text]) => [name, change(text)]));

async function refusal(reading) {
  const error = await reading.catch((thrown) => thrown);
  expect(error).toBeInstanceOf(OperatorError);
  return error.message;
}

describe("reads the same as a clean feed", () => {
  test.each([
    ["byte-order marks and CRLF", (text) => `\uFEFF${text.replaceAll("\n", "\r\n")}`],
    ["mixed line endings", (text) => text.replace("\n", "\r\n")],
    ["every field quoted", (text) => `\uFEFF${text.replace(/[^,\n]+/g, '"$&"')}`],
    ["quotes before CRLF", (text) => text.replace(/([^,\n]+)\n/g, '"$1"\r\n')],
    ["spaces around fields", (text) => text.replaceAll(",", " , ")],
    ["empty rows", (text) => text.replaceAll("\n", "\n\n,,\n")],
    ["no final newline", (text) => text.trimEnd()],
    ["an upper-case header", (text) => text.replace(/.*/, (header) => header.toUpperCase())],
    ["a title above the header", (text) => `Jízdní řád, leden\n\n${text}`],
    ["semicolons and decimal commas", (text) => text.replaceAll(",", ";").replaceAll(".", ",")],
    ["an unknown first column", (text) => text.replace(/^(?=.)/gm, "stop_icons,")],
    ["hours without a leading zero", (text) => text.replaceAll(",08:", ",8:")],
  ])("with %s", async (_name, change) => {
    expect(await read(eachFile(change))).toEqual(await read());
  });

  test("with its calls out of order", async () => {
    const [header, first, second] = CALLS.split("\n");
    const shuffled = `${header}\n${second}\n${first}\n`;
    expect(await read({ "stop_times.txt": shuffled })).toEqual(await read());
  });

  test("when its folder was zipped, or nothing was compressed", async () => {
    const inFolder = Object.entries(CLEAN).map(([name, text]) => [`gtfs/${name}`, text]);
    expect(await readZip(zipOf(Object.fromEntries(inFolder), { level: 0 }))).toEqual(await read());
  });
});

test("keeps accented and quoted names whole across the chunks of a large file", async () => {
  const name = 'Žďár, "U říčky"';
  const rows = Array.from({ length: 9000 }, (_, n) => `S${n},50,14,"Žďár, ""U říčky"""\r\n`);
  const stops = `stop_id,stop_lat,stop_lon,stop_name\nA,50,14,A\nB,50,15,B\n${rows.join("")}`;
  const { groupsOfOtherIds } = await read({ "stops.txt": stops });
  expect([...groupsOfOtherIds.values()].map((group) => group.name)).toEqual(rows.map(() => name));
});

describe("refuses, naming the file and line", () => {
  test.each([
    ["stop_times.txt", "t,08:20:00,08:20:00,X,3\n", 'line 4: stop_id "X" is not in stops.txt'],
    ["stop_times.txt", "x,08:20:00,08:20:00,A,3\n", 'line 4: trip_id "x" is not in trips.txt'],
    ["stop_times.txt", "t,08:61:00,08:61:00,A,3\n", 'line 4: arrival_time "08:61:00" must be'],
    ["stop_times.txt", "t,00:05:00,00:05:00,A,3\n", "line 4: the trip goes back in time"],
    ["stop_times.txt", "t,08:20:00,08:20:00,A,2\n", "line 4: the trip has stop_sequence 2 twice"],
    ["stop_times.txt", "t,,,A,3\n", "line 4: a trip's first and last stop need a time"],
    ["stop_times.txt", "t,08:20:00", "line 4: stop_sequence is missing"],
    ["stops.txt", "\nC,Florenc,north,14.4\n", 'line 5: stop_lat "north" must be a number'],
    ["stops.txt", "A,Florenc,50.1,14.4\n", 'line 4: stop_id "A" is used twice'],
    ["stops.txt", "C,Kladno, náměstí,50.1,14.1\n", "line 4: it has 5 fields, but the header has 4"],
    ["stops.txt", 'C,"Florenc,50.1,14.4\nD,Háje,50,14\n', "line 4: a quote is left open"],
    ["stops.txt", "x".repeat(1e6), "line 4: a quote is left open, or the line is too long"],
    ["trips.txt", "1,holidays,u\n", 'line 3: service_id "holidays" is not in calendar.txt'],
    ["trips.txt", "1,daily,u\n", 'line 3: stop_times.txt lacks the stops of trip "u"'],
    ["calendar.txt", "x,1,1,1,1,1,1,1,20270230,20271231\n", 'line 3: start_date "20270230" must'],
    ["routes.txt", "\n".repeat(20_000), "line 20001: the limit is 20000 lines"],
  ])("%s, case %#", async (file, added, message) => {
    expect(await refusal(read({ [file]: CLEAN[file] + added }))).toContain(`${file}, ${message}`);
  });

  test("a file that ends in the middle of a line", async () => {
    const cut = "transfer_type,from_stop_id,to_stop_id\n1,A,B\n1,B";
    expect(await refusal(read({ "transfers.txt": cut }))).toBe(
      "transfers.txt, line 3: the file ends in the middle of this line",
    );
  });

  test("a file that a failed export left empty, though the feed could do without it", async () => {
    expect(await refusal(read({ "calendar_dates.txt": "" }))).toBe(
      "calendar_dates.txt, line 1: the file is empty",
    );
  });

  test("lines that end with CR alone", async () => {
    const message = await refusal(read({ "stops.txt": STOPS.replaceAll("\n", "\r") }));
    expect(message).toContain("stops.txt, line 1: lines must end with LF or CRLF");
  });

  test("a header without a needed column", async () => {
    expect(await refusal(read({ "stops.txt": STOPS.replace("stop_lat", "lat") }))).toBe(
      "stops.txt, line 1: the header lacks stop_lat",
    );
  });

  test("names in another encoding", async () => {
    const latin = Buffer.from(STOPS.replace("Anděl", "Háje"), "latin1");
    expect(await refusal(read({ "stops.txt": latin }))).toMatch(/^stops.txt, line 2: .* UTF-8$/);
  });

  test("frequencies that would make millions of runs", async () => {
    const rows = "t,00:00:00,99:00:00,1\n".repeat(3);
    const frequencies = `trip_id,start_time,end_time,headway_secs\n${rows}`;
    expect(await refusal(read({ "frequencies.txt": frequencies }))).toBe(
      "frequencies.txt, line 4: the limit is 1000000 runs",
    );
  });
});

describe("refuses a zip", () => {
  /** Rewrites the unzipped size that the zip's directory states for stops.txt. */
  function statingSize(size) {
    const zip = Buffer.from(zipOf(CLEAN));
    zip.writeUInt32LE(size, zip.lastIndexOf("stops.txt") - 22);
    return zip;
  }

  test("that is cut short, or is a web page", async () => {
    expect(await refusal(readZip(zipOf(CLEAN).slice(0, -40)))).toContain("can't be unzipped");
    expect(await refusal(readZip("<h1>Údržba</h1>"))).toContain("can't be unzipped");
  });

  test("to which its publisher appended a page", async () => {
    const zip = Buffer.concat([zipOf(CLEAN), Buffer.from("<html></html>")]);
    expect(await refusal(readZip(zip))).toMatch(/extra bytes at the end.*zip it afresh/s);
  });

  test("in which a byte has changed", async () => {
    const zip = Buffer.from(zipOf(CLEAN, { level: 0 }));
    zip.write("9", zip.indexOf("50.07") + 4);
    expect(await refusal(readZip(zip))).toContain(
      "stops.txt can't be unzipped: its checksum is wrong",
    );
  });

  test("that lacks a file or its rows", async () => {
    const { "trips.txt": _trips, ...rest } = CLEAN;
    expect(await refusal(readZip(zipOf(rest)))).toBe("The zip has no trips.txt");
    expect(await refusal(read({ "stop_times.txt": CALLS.split("\n")[0] }))).toBe(
      "stop_times.txt has no rows",
    );
  });

  test("that would unzip to gigabytes, or understates its size", async () => {
    expect(await refusal(readZip(statingSize(4e9)))).toMatch(/^stops.txt .* limit of 1500 MB/);
    expect(await refusal(readZip(statingSize(10)))).toMatch(/^stops.txt .* larger than the zip/);
  });
});
