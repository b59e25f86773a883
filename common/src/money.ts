import type { Locale } from "./contract";

export const MINOR_PER_CROWN = 100;

const numberFormats = (locale: Locale) => ({
  whole: new Intl.NumberFormat(locale, { maximumFractionDigits: 0 }),
  exact: new Intl.NumberFormat(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 }),
});
const formats = { cs: numberFormats("cs"), en: numberFormats("en") };

/** "60 Kč" or "20,67 Kč". With `exact`, whole crowns show their haléře too, as documents do. */
export function formatMoney(minor: number, locale: Locale, { exact = false } = {}): string {
  const style = exact || minor % MINOR_PER_CROWN !== 0 ? "exact" : "whole";
  return `${formats[locale][style].format(minor / MINOR_PER_CROWN)}\u00a0Kč`;
}
