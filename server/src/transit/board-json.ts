import type { StopBoard } from "@orloj/common";
import type { Board, Heading } from "./departures";
import { instantText } from "./instant-text";
import { entryOf } from "./map-entry";

const escaped = (letter: string) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, "0")}`;

/** An object's JSON, left open for more. One accented letter would double the whole text's size. */
const opened = (value: object): string =>
  JSON.stringify(value)
    .slice(0, -1)
    .replace(/[^ -~]/g, escaped);

/**
 * A busy stop has 4,000 departures a day, over which `JSON.stringify` takes three times as long as
 * this, which writes what they share only once.
 */
export function boardJson({ departures, ...facts }: Board<StopBoard>): string {
  const headings = new Map<Heading, string>();
  let rows = "";
  for (const { heading, tripId, scheduledMs, lowFloor, delaySec, disruption } of departures) {
    if (rows) rows += ",";
    rows += entryOf(headings, heading, () => opened(heading));
    rows += `,"tripId":${JSON.stringify(tripId)},"departAt":"${instantText(scheduledMs)}"`;
    if (delaySec !== undefined) rows += `,"delaySec":${delaySec}`;
    if (disruption) rows += `,"disruption":"${disruption}"`;
    rows += lowFloor ? ',"lowFloor":true}' : ',"lowFloor":false}';
  }
  return `${opened(facts)},"departures":[${rows}]}`;
}
