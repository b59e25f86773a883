/**
 * An ISO 8601 instant.
 * @format date-time
 */
export type Instant = string;

/**
 * A day of Prague's calendar, as YYYY-MM-DD.
 * @format date
 */
export type CalendarDate = string;

/**
 * A file, sent as bytes and not as JSON.
 * @format binary
 */
export type FileContent = "file";

export const LOCALES = ["cs", "en"] as const;
export type Locale = (typeof LOCALES)[number];

export interface PageQuery {
  limit?: number;
  /** The id of the last record of the previous page. */
  before?: string;
}

export interface ById {
  id: string;
}

export const API_BASE_PATH = "/api/v1";

/** Carries the server's clock in epoch milliseconds, by which the phone corrects its own. */
export const SERVER_TIME_HEADER = "X-Server-Time";

export const generalErrors = {
  INVALID_INPUT: "Check what you entered and try again.",
  SIGN_IN_REQUIRED: "Sign in to continue.",
  NOT_FOUND: "We couldn't find that.",
  TOO_LARGE: "That is too large to send.",
  TOO_MANY_REQUESTS: "Too many tries. Wait a while and try again.",
  UNAVAILABLE: "Orloj is unavailable right now. Try again shortly.",
  INTERNAL: "Something went wrong on our side. Try again.",
};
