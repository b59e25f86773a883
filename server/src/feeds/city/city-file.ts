import { readFile } from "node:fs/promises";
import { bboxAround, CITY_CENTRE } from "@orloj/common";
import { OperatorError } from "../../error/operator.error";

/** Wide enough for the whole region, and narrow enough to catch swapped or projected coordinates. */
export const AROUND_PRAGUE = bboxAround(CITY_CENTRE, 150_000);

export const MAX_TEXT_LENGTH = 300;

export async function readText(path: string): Promise<string> {
  const bytes = await readFile(path);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new OperatorError('The file is not UTF-8 text. In a spreadsheet, save as "CSV UTF-8".');
  }
}

/** One line with single spaces, whatever was pasted into it. */
export const tidy = (text: string): string =>
  text
    .normalize("NFC")
    .replace(/[\u00ad\u200b\ufeff\p{Cs}]/gu, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();

/** Makes `Price CZK`, `price_czk` and `priceCzk` one name. */
export const fieldKey = (name: string): string => name.toLowerCase().replace(/[^\p{L}\d]/gu, "");
