import bindings, { type transit_realtime as Wire } from "gtfs-realtime-bindings";
import protobuf from "protobufjs/minimal.js";
import { messageOf, OperatorError } from "../../error/operator.error";

// Decoded whole, Prague's feed would hold up every request, and leave megabytes to be collected.

const { FeedHeader, FeedEntity } = bindings.transit_realtime;

const HEADER_FIELD = 1;
const ENTITY_FIELD = 2;

const notRealtime = (reason: string) =>
  new OperatorError(`The feed isn't GTFS-Realtime: ${reason}`);

function* valuesOf<Value>(
  bytes: Uint8Array,
  field: number,
  type: { decode: (bytes: Uint8Array) => Value },
): Generator<Value> {
  const reader = protobuf.Reader.create(bytes);
  try {
    while (reader.pos < reader.len) {
      const tag = reader.uint32();
      if (tag >>> 3 === field) yield type.decode(reader.bytes());
      else reader.skipType(tag & 7);
    }
  } catch (error) {
    throw notRealtime(messageOf(error));
  }
}

export function headerOf(bytes: Uint8Array): Wire.FeedHeader {
  for (const header of valuesOf(bytes, HEADER_FIELD, FeedHeader)) return header;
  throw notRealtime("it has no header");
}

/** Decodes each as it is reached, so a fault in the feed shows only then. */
export const entitiesOf = (bytes: Uint8Array): Iterable<Wire.FeedEntity> =>
  valuesOf(bytes, ENTITY_FIELD, FeedEntity);
