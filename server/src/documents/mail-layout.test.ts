import { expect, test } from "vitest";
import { composeMail } from "./mail-layout";

test("every part of a notice stays text in the HTML, and reaches the plain text as it is", () => {
  const typed = `<b>"Ďurďa" & syn</b>`;
  const { text, html } = composeMail({
    locale: "cs",
    subject: typed,
    paragraphs: [typed],
    facts: [[typed, typed]],
    button: { label: typed, url: `https://example.test/?q=${typed}` },
    footnote: typed,
  });
  expect(html).not.toMatch(/<b>|"Ďurďa"/);
  expect(html.match(/Ďurďa/g)).toHaveLength(8);
  expect(text.split(typed)).toHaveLength(7);
});
