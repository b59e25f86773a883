import type { StopBoard, StopSummary } from "@orloj/common";
import { ByteWriter, opened } from "../json/byte-writer";
import { onceEach } from "../search/once-each";
import type { Board, Heading } from "./departures";
import { instantText } from "./instant-text";

const PLAIN_ID = /^[\w.:-]*$/;

const boardUpToRows = onceEach((stop: StopSummary) => opened({ stop }, '"departures":'));
const rowUpToTrip = onceEach((heading: Heading) => opened(heading, '"tripId":"'));

/**
 * A busy stop has 4,000 departures a day, over which `JSON.stringify` takes several times as long
 * as this, which encodes what they share only once.
 */
export function boardJson({ stop, departures, ...facts }: Board<StopBoard>): Buffer {
  const json = new ByteWriter();
  json.bytes(boardUpToRows(stop));
  json.list(departures, ({ heading, tripId, scheduledMs, lowFloor, delaySec, disruption }) => {
    json.bytes(rowUpToTrip(heading));
    if (PLAIN_ID.test(tripId)) json.ascii(tripId);
    else json.bytes(Buffer.from(JSON.stringify(tripId).slice(1, -1)));
    json.ascii('","departAt":"');
    json.ascii(instantText(scheduledMs));
    json.ascii(lowFloor ? '","lowFloor":true' : '","lowFloor":false');
    if (delaySec !== undefined) json.ascii(`,"delaySec":${delaySec}`);
    if (disruption) json.ascii(`,"disruption":"${disruption}"`);
    json.ascii("}");
  });
  json.bytes(Buffer.from(`,${JSON.stringify(facts).slice(1)}`));
  return json.written;
}
