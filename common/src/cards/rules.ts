export const CARD_LABEL_MAX_LENGTH = 40;
export const COMPANY_NAME_MAX_LENGTH = 150;
export const COMPANY_ADDRESS_MAX_LENGTH = 200;

const withoutSeparators = (typed: string): string => typed.replace(/[\s-]/g, "");

export const normaliseCardNumber = (typed: string): string => withoutSeparators(typed);

export const isValidCardNumber = (typed: string): boolean =>
  /^\d{10,19}$/.test(normaliseCardNumber(typed));

export const isValidFleetPin = (typed: string): boolean => /^\d{4,6}$/.test(typed);

/** An IČO has eight digits, but people leave out its leading zeros. */
export const normaliseIco = (typed: string): string => withoutSeparators(typed).padStart(8, "0");

/** The last digit checks the first seven, which are weighted from 8 down to 2, modulo 11. */
export function isValidIco(typed: string): boolean {
  const ico = normaliseIco(typed);
  if (!/^\d{8}$/.test(ico)) return false;
  let sum = 0;
  for (let place = 0; place < 7; place++) sum += Number(ico[place]) * (8 - place);
  return Number(ico[7]) === (11 - (sum % 11)) % 10;
}

export const normaliseDic = (typed: string): string =>
  withoutSeparators(typed)
    .toUpperCase()
    .replace(/^(?=\d)/, "CZ");

export const isValidDic = (typed: string): boolean => /^CZ\d{8,10}$/.test(normaliseDic(typed));
