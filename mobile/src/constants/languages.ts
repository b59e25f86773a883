import type { Locale } from "@orloj/common";

/** Each in its own language, so that someone who can't read the other still finds theirs. */
export const LANGUAGE_NAMES: Record<Locale, string> = { cs: "Čeština", en: "English" };
