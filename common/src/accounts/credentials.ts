export const LINK_LIFETIME_MIN = 15;

const MIN_PASSWORD_LENGTH = 8;
// bcrypt ignores whatever comes after this, so two long passwords would open the same account.
const MAX_PASSWORD_BYTES = 72;

/** Keyboards differ in whether "é" is one code point or two. */
export const normalisePassword = (typed: string): string => typed.normalize("NFC");

export function passwordFault(
  typed: string,
): "PASSWORD_TOO_SHORT" | "PASSWORD_TOO_LONG" | undefined {
  // Normalising a huge text can take minutes, and never shrinks one to less than a quarter.
  if (typed.length > 4 * MAX_PASSWORD_BYTES) return "PASSWORD_TOO_LONG";
  const password = normalisePassword(typed);
  if (password.length < MIN_PASSWORD_LENGTH) return "PASSWORD_TOO_SHORT";
  if (new TextEncoder().encode(password).length > MAX_PASSWORD_BYTES) return "PASSWORD_TOO_LONG";
  return undefined;
}
