import { posix } from "node:path";
import { pipeline, Readable } from "node:stream";
import { crc32, createInflateRaw } from "node:zlib";
import yauzl, { type Entry, type ZipFile } from "yauzl";
import { messageOf, OperatorError } from "../../error/operator.error";
import type { TimetableData } from "../../transit/timetable-data";
import { readTable } from "./read-table";
import type { Table } from "./table";
import { timetableBuilder } from "./timetable-builder";

const MAX_UNZIPPED_BYTES = 1500e6;
const MAX_ENTRIES = 1000;
const CHUNK_BYTES = 96 * 1024;
const STORED = 0;

/** Reads a zipped GTFS feed, or refuses it with an `OperatorError` that says where it is broken. */
export async function readGtfs(
  path: string,
  report: (line: string) => void,
): Promise<TimetableData> {
  const zip = await yauzl.openPromise(path, { autoClose: false }).catch(damaged("The timetable"));
  try {
    const { tables, build } = timetableBuilder();
    const entries = await findEntries(zip, tables).catch(damaged("The timetable"));
    for (const table of tables) {
      const entry = entries.get(table);
      if (!entry) continue;
      const rowCount = await readEntry(zip, entry, table).catch(damaged(table.file));
      if (table.required && rowCount === 0) throw new OperatorError(`${table.file} has no rows`);
      report(`Read ${table.file}: ${rowCount.toLocaleString("en")} rows`);
    }
    return build();
  } finally {
    zip.close();
  }
}

const damaged = (subject: string) => (error: unknown) => {
  if (error instanceof OperatorError) throw error;
  const advice = "Download it again, or unpack it and zip it afresh.";
  throw new OperatorError(`${subject} can't be unzipped: ${messageOf(error)}\n${advice}`, {
    cause: error,
  });
};

async function findEntries(zip: ZipFile, tables: Table[]): Promise<Map<Table, Entry>> {
  if (zip.entryCount > MAX_ENTRIES) {
    throw new OperatorError(`The zip is over the limit of ${MAX_ENTRIES} files`);
  }
  const entries = new Map<Table, Entry>();
  let unzippedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    // People often zip the folder rather than its files.
    const name = posix.basename(entry.fileName).toLowerCase();
    const table = tables.find(({ file }) => file === name);
    if (!table) continue;
    if (entries.has(table)) throw new OperatorError(`The zip holds ${name} twice`);
    entries.set(table, entry);
    unzippedBytes += entry.uncompressedSize;
    if (unzippedBytes > MAX_UNZIPPED_BYTES) {
      const limit = `${MAX_UNZIPPED_BYTES / 1e6} MB`;
      throw new OperatorError(`${name} takes the feed over the limit of ${limit} unzipped`);
    }
  }
  const missing = tables.find((table) => table.required && !entries.has(table));
  if (missing) throw new OperatorError(`The zip has no ${missing.file}`);
  return entries;
}

/** Inflates here, since yauzl would yield chunks too small to parse quickly, and checks no sums. */
async function* checkedChunks(zip: ZipFile, entry: Entry): AsyncIterable<Buffer> {
  if (!entry.canDecodeFileData()) throw new Error("it is encrypted, or packed in an unusual way");
  const packed = await zip.openReadStreamPromise(entry, { decodeFileData: false });
  const chunks: AsyncIterable<Buffer> =
    entry.compressionMethod === STORED
      ? packed
      : pipeline(packed, createInflateRaw({ chunkSize: CHUNK_BYTES }), () => undefined);

  let size = 0;
  let checksum = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    if (size > entry.uncompressedSize) throw new Error("it is larger than the zip says");
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new Error("its checksum is wrong");
}

async function readEntry(zip: ZipFile, entry: Entry, table: Table): Promise<number> {
  const bytes = Readable.from(checkedChunks(zip, entry), { objectMode: false });
  try {
    return await readTable(table, bytes);
  } finally {
    bytes.destroy();
  }
}
