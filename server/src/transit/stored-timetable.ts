import { promisify } from "node:util";
import { DefaultSerializer, Deserializer } from "node:v8";
import { gunzip, gzip } from "node:zlib";
import { OperatorError } from "../error/operator.error";
import type { TimetableData } from "./timetable-data";

/**
 * Format 1 is a gzip of three parts: the contents of all typed arrays, the rest of `TimetableData`
 * in V8's serialisation (which later versions of Node go on reading), and the first part's length.
 * When the type changes, raise this and have `unpackTimetable` convert what was stored before.
 */
const FORMAT = 1;

const WORD_BYTES = 4;
const ARRAY_TYPES = [Uint8Array, Int32Array, Float32Array];
type NumberArray = Uint8Array | Int32Array | Float32Array;

export interface StoredTimetable {
  format: number;
  content: Buffer;
}

class Packer extends DefaultSerializer {
  readonly #arrays: { array: NumberArray; offset: number }[] = [];
  #arrayBytes = 0;

  pack(data: TimetableData): Buffer {
    this.writeHeader();
    this.writeValue(data);
    const rest = this.releaseBuffer();
    const bytes = Buffer.alloc(this.#arrayBytes + rest.length + WORD_BYTES);
    for (const { array, offset } of this.#arrays) {
      bytes.set(new Uint8Array(array.buffer, array.byteOffset, array.byteLength), offset);
    }
    bytes.set(rest, this.#arrayBytes);
    bytes.writeUInt32LE(this.#arrayBytes, bytes.length - WORD_BYTES);
    return bytes;
  }

  /** Node's hook for typed arrays. */
  _writeHostObject(array: NumberArray): void {
    this.writeUint32(ARRAY_TYPES.findIndex((Type) => array instanceof Type));
    this.writeUint32(this.#arrayBytes);
    this.writeUint32(array.length);
    this.#arrays.push({ array, offset: this.#arrayBytes });
    this.#arrayBytes += Math.ceil(array.byteLength / WORD_BYTES) * WORD_BYTES;
  }
}

const lastWordOf = (bytes: Buffer): number => bytes.readUInt32LE(bytes.length - WORD_BYTES);

/** Gives typed arrays back as views of the bytes, so that nothing is held twice. */
class Unpacker extends Deserializer {
  readonly #bytes;

  constructor(bytes: Buffer<ArrayBuffer>) {
    super(bytes.subarray(lastWordOf(bytes)));
    this.#bytes = bytes;
  }

  unpack(): TimetableData {
    this.readHeader();
    return this.readValue() as TimetableData;
  }

  _readHostObject(): NumberArray {
    const Type = ARRAY_TYPES[this.readUint32()]!;
    const offset = this.#bytes.byteOffset + this.readUint32();
    return new Type(this.#bytes.buffer, offset, this.readUint32());
  }
}

export async function packTimetable(data: TimetableData): Promise<StoredTimetable> {
  return { format: FORMAT, content: await promisify(gzip)(new Packer().pack(data), { level: 1 }) };
}

export async function unpackTimetable({
  format,
  content,
}: StoredTimetable): Promise<TimetableData> {
  if (format > FORMAT) {
    throw new OperatorError("A newer release stored the timetable. Upgrade, or import another.");
  }
  // A gzip ends with its unpacked size. One chunk with room for it all saves joining many.
  const bytes = await promisify(gunzip)(content, { chunkSize: lastWordOf(content) + 1 });
  return new Unpacker(bytes).unpack();
}
