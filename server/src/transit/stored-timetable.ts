import { promisify } from "node:util";
import { Deserializer, Serializer } from "node:v8";
import { gunzip, gzip } from "node:zlib";
import { OperatorError } from "../error/operator.error";
import type { TimetableData } from "./timetable-data";

/**
 * Format 1 is `TimetableData` in V8's serialisation, which later versions of Node go on reading,
 * and gzipped. When the type changes, raise this and have `unpackTimetable` convert the older data.
 */
const FORMAT = 1;

export interface StoredTimetable {
  format: number;
  content: Buffer;
}

export async function packTimetable(data: TimetableData): Promise<StoredTimetable> {
  // With `v8.serialize`, typed arrays would come back as views that keep the whole input alive.
  const serializer = new Serializer();
  serializer.writeHeader();
  serializer.writeValue(data);
  const content = await promisify(gzip)(serializer.releaseBuffer(), { level: 1 });
  return { format: FORMAT, content };
}

export async function unpackTimetable({
  format,
  content,
}: StoredTimetable): Promise<TimetableData> {
  if (format > FORMAT) {
    throw new OperatorError("A newer release stored the timetable. Upgrade, or import another.");
  }
  const deserializer = new Deserializer(await promisify(gunzip)(content, { chunkSize: 1 << 20 }));
  deserializer.readHeader();
  return deserializer.readValue() as TimetableData;
}
