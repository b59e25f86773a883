import { onceEach } from "../search/once-each";

const USUAL_ITEM_BYTES = 300;

/**
 * Puts JSON together from parts that were written before. They are kept as bytes, because encoding
 * Czech text costs as much as writing it.
 */
export class ByteWriter {
  #buffer = Buffer.alloc(0);
  #end = 0;

  get written(): Buffer {
    return this.#buffer.subarray(0, this.#end);
  }

  bytes(bytes: Buffer): void {
    this.#makeRoom(bytes.length);
    this.#buffer.set(bytes, this.#end);
    this.#end += bytes.length;
  }

  ascii(text: string): void {
    this.#makeRoom(text.length);
    const [buffer, start] = [this.#buffer, this.#end];
    for (let at = 0; at < text.length; at++) buffer[start + at] = text.charCodeAt(at);
    this.#end += text.length;
  }

  list<Item>(items: readonly Item[], write: (item: Item) => void): void {
    this.#makeRoom(items.length * USUAL_ITEM_BYTES);
    this.ascii("[");
    items.forEach((item, index) => {
      if (index > 0) this.ascii(",");
      write(item);
    });
    this.ascii("]");
  }

  #makeRoom(length: number): void {
    if (this.#end + length <= this.#buffer.length) return;
    const larger = Buffer.allocUnsafe(2 * this.#end + length);
    larger.set(this.written);
    this.#buffer = larger;
  }
}

/** An object's JSON, left open and followed by the start of one more field. */
export const opened = (value: object, next: string): Buffer =>
  Buffer.from(`${JSON.stringify(value).slice(0, -1)},${next}`);

/** Writes arrays of records that are asked for far more often than they change. */
export function jsonListWriter<Item extends object>(
  view: (item: Item) => unknown = (item) => item,
) {
  const bytesOf = onceEach((item: Item) => Buffer.from(JSON.stringify(view(item))));
  return (items: readonly Item[], json = new ByteWriter()): Buffer => {
    json.list(items, (item) => json.bytes(bytesOf(item)));
    return json.written;
  };
}
