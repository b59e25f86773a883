const MAX_LENGTH = 254;
const ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+";
const LABEL = "[a-z0-9](?:[a-z0-9-]*[a-z0-9])?";
const EMAIL = new RegExp(`^${ATOM}(?:\\.${ATOM})*@${LABEL}(?:\\.${LABEL})+$`);

export const normaliseEmail = (typed: string): string => typed.trim().toLowerCase();

export function isValidEmail(typed: string): boolean {
  const email = normaliseEmail(typed);
  return email.length <= MAX_LENGTH && EMAIL.test(email);
}
