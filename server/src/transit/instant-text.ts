import { HOUR_MS, SECOND_MS, type Instant } from "@orloj/common";

const HOUR_TEXT_LENGTH = "2000-01-01T00:".length;
const HOURS_KEPT = 64;

const secondTexts = Array<string | undefined>(HOUR_MS / SECOND_MS);
const hourTexts = Array<{ hour: number; text: string } | undefined>(HOURS_KEPT);

/** `toISOString` to the whole second, and far quicker over many instants of a day or two. */
export function instantText(ms: number): Instant {
  const hour = Math.floor(ms / HOUR_MS);
  let known = hourTexts[hour % HOURS_KEPT];
  if (known?.hour !== hour) {
    known = { hour, text: new Date(ms).toISOString().slice(0, HOUR_TEXT_LENGTH) };
    hourTexts[hour % HOURS_KEPT] = known;
  }
  const second = Math.floor((ms - hour * HOUR_MS) / SECOND_MS);
  secondTexts[second] ??= new Date(second * SECOND_MS).toISOString().slice(HOUR_TEXT_LENGTH);
  return known.text + secondTexts[second];
}
