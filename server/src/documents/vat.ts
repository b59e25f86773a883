/** A whole percentage, or null for a supply that is not subject to VAT. */
export type VatRate = number | null;

/** The VAT contained in a gross amount, to the nearest haléř. A half rounds up. */
export function vatWithin(grossMinor: number, rate: VatRate): number {
  if (rate === null) return 0;
  const divisor = 2 * (100 + rate);
  const dividend = 2 * grossMinor * rate + (100 + rate);
  return (dividend - (dividend % divisor)) / divisor;
}
