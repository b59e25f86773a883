const PLATE = /^[A-Z0-9]{2,10}$/;
// Ordinary plates (1AB 2345, 1A2 3456, 1AA A234) and electric cars' (EL1 23AB).
const CZECH_PLATE = /^(\d[A-Z][A-Z\d]{2}\d{3}|EL\d{3}[A-Z]{2})$/;

/** Upper case with no spaces, the invisible ones that pasting brings included. */
export const normalisePlate = (typed: string): string =>
  // A plain toUpperCase would turn ß into a valid SS.
  typed.replace(/[\s\p{Cf}]/gu, "").replace(/[a-z]/g, (letter) => letter.toUpperCase());

/** For a form, which shows the result before saving: also drops the dashes and dots on a plate. */
export const tidyPlate = (typed: string): string =>
  normalisePlate(typed.replace(/[\p{Pd}.·•:]/gu, ""));

export const isValidPlate = (plate: string): boolean => PLATE.test(plate);

/** Czech plates have no letter O. Foreign ones may, so this only ever suggests. */
export function suggestPlate(plate: string): string | undefined {
  const withZeros = plate.replaceAll("O", "0");
  return withZeros !== plate && CZECH_PLATE.test(withZeros) ? withZeros : undefined;
}
