import bindings from "gtfs-realtime-bindings";
import { expect, test } from "vitest";
import { readTripUpdates } from "./read-realtime";

const { FeedMessage } = bindings.transit_realtime;

const header = { gtfsRealtimeVersion: "2.0", timestamp: 1000 };
const update = (tripId, more) => ({ id: tripId, tripUpdate: { trip: { tripId } }, ...more });
const feedOf = (...entity) => Buffer.from(FeedMessage.encode({ header, entity }).finish());
const tripsIn = ({ reports }) => Array.from(reports, ({ trip }) => trip.tripId);

test("gives its reports any number of times, without deleted entities or other kinds", () => {
  const feed = readTripUpdates(
    feedOf(update("a"), update("gone", { isDeleted: true }), { id: "x", alert: {} }, update("b")),
  );
  expect(feed.madeAtMs).toBe(1_000_000);
  expect(tripsIn(feed)).toEqual(["a", "b"]);
  expect(tripsIn(feed)).toEqual(["a", "b"]);
});

test("takes fields in any order, and skips a publisher's own", () => {
  const headerAlone = feedOf();
  const entity = feedOf(update("a")).subarray(headerAlone.length);
  const field1000 = Buffer.from([0xc2, 0x3e, 2, 0x12, 0x12]);
  const feed = readTripUpdates(Buffer.concat([field1000, entity, headerAlone]));
  expect([feed.madeAtMs, tripsIn(feed)]).toEqual([1_000_000, ["a"]]);
});

test.for([
  ["nothing", Buffer.alloc(0)],
  ["a web page", Buffer.from("<!doctype html><title>Log in</title>")],
  ["JSON", Buffer.from('{"error":"Too many requests"}')],
  ["a feed that breaks off", feedOf(update("a"), update("b")).subarray(0, -1)],
])("refuses %s", ([, bytes]) => {
  expect(() => tripsIn(readTripUpdates(bytes))).toThrow("The feed isn't GTFS-Realtime");
});
