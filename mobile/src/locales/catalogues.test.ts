import { expect, test } from "vitest";
import { cs } from "./cs";
import { en } from "./en";

const PLURAL_FORM = /_(one|few|many|other)$/;

const flatten = (catalogue, prefix = "") =>
  Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholdersByKey = (catalogue) =>
  Object.fromEntries(
    flatten(catalogue)
      .filter(([key]) => !PLURAL_FORM.test(key) || key.endsWith("_other"))
      .map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );

test("Czech and English have the same texts with the same placeholders", () => {
  expect(placeholdersByKey(cs)).toEqual(placeholdersByKey(en));
});

test("each Czech plural has its forms for 1, for 2 to 4 and for more", () => {
  const keys = flatten(cs).map(([key]) => key);
  const needed = keys
    .filter((key) => PLURAL_FORM.test(key))
    .flatMap((key) => ["_one", "_few", "_other"].map((form) => key.replace(PLURAL_FORM, form)));
  expect(needed.filter((key) => !keys.includes(key))).toEqual([]);
});
