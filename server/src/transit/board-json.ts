import type { StopBoard } from "@orloj/common";
import { onceEach } from "../search/once-each";
import type { Board, BoardRow, Heading } from "./departures";
import { instantText } from "./instant-text";
import { entryOf } from "./map-entry";

const PLAIN_ID = /^[\w.:-]*$/;
const DEPART_AT = Buffer.from('","departAt":"');
const LOW_FLOOR = Buffer.from('","lowFloor":true');
const HIGH_FLOOR = Buffer.from('","lowFloor":false');
const USUAL_ROW_BYTES = 220;

class ByteWriter {
  #buffer;
  #end = 0;

  constructor(expectedLength: number) {
    this.#buffer = Buffer.allocUnsafe(expectedLength);
  }

  get written(): Buffer {
    return this.#buffer.subarray(0, this.#end);
  }

  bytes(bytes: Buffer): void {
    const start = this.#reserve(bytes.length);
    this.#buffer.set(bytes, start);
  }

  ascii(text: string): void {
    const start = this.#reserve(text.length);
    const buffer = this.#buffer;
    for (let at = 0; at < text.length; at++) buffer[start + at] = text.charCodeAt(at);
  }

  #reserve(length: number): number {
    this.#end += length;
    if (this.#end > this.#buffer.length)
      this.#buffer = Buffer.concat([this.#buffer], 2 * this.#end);
    return this.#end - length;
  }
}

/** An object's JSON, left open and followed by the start of one more field. */
const opened = (value: object, next: string): Buffer =>
  Buffer.from(`${JSON.stringify(value).slice(0, -1)},${next}`);

/**
 * A busy stop has 4,000 departures a day, over which `JSON.stringify` takes several times as long
 * as this, which encodes what they share only once.
 */
const rowsJson = onceEach((departures: BoardRow[]): Buffer => {
  const json = new ByteWriter(departures.length * USUAL_ROW_BYTES);
  const headings = new Map<Heading, Buffer>();
  departures.forEach(({ heading, tripId, scheduledMs, lowFloor, delaySec, disruption }, place) => {
    json.bytes(entryOf(headings, heading, () => opened(heading, '"tripId":"')));
    if (PLAIN_ID.test(tripId)) json.ascii(tripId);
    else json.bytes(Buffer.from(JSON.stringify(tripId).slice(1, -1)));
    json.bytes(DEPART_AT);
    json.ascii(instantText(scheduledMs));
    json.bytes(lowFloor ? LOW_FLOOR : HIGH_FLOOR);
    if (delaySec !== undefined) json.ascii(`,"delaySec":${delaySec}`);
    if (disruption) json.ascii(`,"disruption":"${disruption}"`);
    json.ascii(place < departures.length - 1 ? "}," : "}");
  });
  return json.written;
});

export const boardJson = ({ departures, ...facts }: Board<StopBoard>): Buffer =>
  Buffer.concat([opened(facts, '"departures":['), rowsJson(departures), Buffer.from("]}")]);
