import { HOUR_MS, SECOND_MS, type Instant } from "@orloj/common";

const HOUR_TEXT_LENGTH = "2000-01-01T00:".length;

const secondTexts: string[] = [];
let last = { hour: NaN, text: "" };

/** `toISOString` to the whole second, and far quicker over thousands of instants in order. */
export function instantText(ms: number): Instant {
  const hour = Math.floor(ms / HOUR_MS);
  if (hour !== last.hour) {
    last = { hour, text: new Date(ms).toISOString().slice(0, HOUR_TEXT_LENGTH) };
  }
  const second = Math.floor((ms - hour * HOUR_MS) / SECOND_MS);
  secondTexts[second] ??= new Date(second * SECOND_MS).toISOString().slice(HOUR_TEXT_LENGTH);
  return last.text + secondTexts[second];
}
