import {
  addDays,
  isValidEmail,
  normaliseEmail,
  type AreaQuery,
  type ById,
  type PageQuery,
} from "@orloj/common";
import Joi from "joi";

// Lengths are checked before anything else: normalising or matching a huge text can take minutes.
const MAX_PARSED_LENGTH = 1000;

/** A string that `read` converts, or refuses by returning undefined. */
export const parsed = (expectation: string, read: (text: string) => unknown): Joi.StringSchema =>
  Joi.string()
    .max(MAX_PARSED_LENGTH)
    .custom(
      (text: string, helpers) =>
        read(text) ?? helpers.message({ custom: `{#label} must be ${expectation}` }),
    )
    .description(expectation);

export const uuid = Joi.string()
  .lowercase()
  .pattern(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/)
  .message("{#label} must be a UUID");

/** A timetable's own id of a stop, line or trip. */
export const feedId = Joi.string().max(255);

/** One line that a person typed. PostgreSQL can store neither NUL nor half a surrogate pair. */
export const typedText = (maxLength: number): Joi.StringSchema =>
  Joi.string()
    .trim()
    .replace(/[\t\r\n]+/g, " ")
    .max(maxLength)
    .custom((text: string, helpers) =>
      /[\p{Cc}\p{Cs}]/u.test(text)
        ? helpers.message({ custom: "{#label} must hold no control or broken characters" })
        : text.normalize("NFC"),
    );

export const email = parsed("a valid e-mail address", (text) =>
  isValidEmail(text) ? normaliseEmail(text) : undefined,
);

const isCalendarDate = (text: string): boolean =>
  /^2\d{3}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;

export const calendarDate = parsed("a date as YYYY-MM-DD", (text) =>
  isCalendarDate(text) ? text : undefined,
).empty("");

export const instant = parsed("an ISO 8601 time with its offset", (typed) => {
  // An unescaped + in a query string arrives as a space.
  const text = typed.replace(/ (?=\d\d:?\d\d$)/, "+");
  const isComplete = isCalendarDate(text.slice(0, 10)) && /T.+(Z|[+-]\d\d:?\d\d)$/.test(text);
  return isComplete && !Number.isNaN(Date.parse(text)) ? new Date(text).toISOString() : undefined;
}).empty("");

export const latitude = Joi.number().min(-90).max(90).unsafe();
export const longitude = Joi.number().min(-180).max(180).unsafe();

export const bbox = parsed("west,south,east,north in degrees", (text) => {
  const edges = text.split(",").map((edge) => (edge.trim() === "" ? NaN : Number(edge)));
  const [west = NaN, south = NaN, east = NaN, north = NaN] = edges;
  const isBox =
    edges.length === 4 && edges.every(Number.isFinite) && west <= east && south <= north;
  return isBox ? edges : undefined;
}).empty("");

export const areaQuery = Joi.object<AreaQuery>({ bbox });

export const byId = Joi.object<ById, true>({ id: uuid.required() });

export const DEFAULT_PAGE_SIZE = 50;

export const pageKeys: Joi.StrictSchemaMap<PageQuery> = {
  limit: Joi.number().integer().min(1).max(200).empty(""),
  before: uuid.empty("").description("The id of the last record of the previous page"),
};
