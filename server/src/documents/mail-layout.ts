import type { Locale } from "@orloj/common";

/** A short message to a person. All of it is plain text, which the layout escapes. */
export interface Notice {
  locale: Locale;
  subject: string;
  paragraphs: string[];
  facts?: [label: string, value: string][];
  button?: { label: string; url: string };
  footnote?: string;
}

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

// Mail clients drop style sheets, so each element carries its own.
const STYLE = {
  body: "margin:0;padding:32px 16px;background:#f7f8fb;color:#101318;font:16px/1.5 system-ui,-apple-system,'Segoe UI',Roboto,sans-serif",
  card: "max-width:460px;margin:0 auto;padding:28px 24px;background:#fff;border:1px solid #d5dce6;border-radius:16px;overflow-wrap:anywhere",
  brand: "margin:0 0 20px;font-size:18px;font-weight:700",
  mark: "display:inline-block;width:14px;height:14px;margin-right:8px;border:4px solid #5e6ad2;border-left-color:#d5dce6;border-radius:50%;vertical-align:-4px",
  heading: "margin:0 0 12px;font-size:24px;line-height:1.25",
  paragraph: "margin:0 0 12px",
  facts: "width:100%;margin:16px 0;border-collapse:collapse",
  label: "padding:8px 12px 8px 0;border-top:1px solid #d5dce6;color:#4b5563",
  value: "padding:8px 0;border-top:1px solid #d5dce6;font-weight:600;text-align:right",
  button:
    "display:block;margin:24px 0 0;padding:12px 16px;background:#5e6ad2;border-radius:12px;color:#fff;font-weight:600;text-align:center;text-decoration:none",
  footnote: "margin:24px 0 0;color:#4b5563;font-size:13px",
};

// For browsers, and the mail clients that do keep a style sheet.
const DARK_THEME = `@media (prefers-color-scheme:dark){
body{background:#010102!important;color:#f7f8f8!important}
[role=main]{background:#0f1011!important}
[role=main],td{border-color:#34343a!important}
td,p{color:inherit!important}}`;

const element = (tag: string, style: keyof typeof STYLE, text: string): string =>
  `<${tag} style="${STYLE[style]}">${escapeHtml(text)}</${tag}>`;

/** A whole HTML document, which serves as an e-mail's body or as a web page. */
export function noticeHtml(notice: Notice): string {
  const { locale, subject, paragraphs, facts, button, footnote } = notice;
  const rows = facts?.map(
    ([label, value]) => `<tr>${element("td", "label", label)}${element("td", "value", value)}</tr>`,
  );
  return [
    `<!doctype html><html lang="${locale}"><head><meta charset="utf-8">`,
    `<meta name="viewport" content="width=device-width,initial-scale=1">`,
    `<link rel="icon" href="data:,"><title>${escapeHtml(subject)}</title>`,
    `<style>${DARK_THEME}</style></head>`,
    `<body style="${STYLE.body}"><div role="main" style="${STYLE.card}">`,
    `<p style="${STYLE.brand}"><span style="${STYLE.mark}"></span>Orloj</p>`,
    element("h1", "heading", subject),
    ...paragraphs.map((paragraph) => element("p", "paragraph", paragraph)),
    rows && `<table style="${STYLE.facts}">${rows.join("")}</table>`,
    button &&
      `<a href="${escapeHtml(button.url)}" style="${STYLE.button}">${escapeHtml(button.label)}</a>`,
    footnote && element("p", "footnote", footnote),
    "</div></body></html>",
  ]
    .filter(Boolean)
    .join("\n");
}

/** Everything of an e-mail but its recipient. */
export function composeMail(notice: Notice): { subject: string; text: string; html: string } {
  const { subject, paragraphs, facts, button, footnote } = notice;
  const blocks = [
    ...paragraphs,
    facts?.map(([label, value]) => `${label}: ${value}`).join("\n"),
    button && `${button.label}:\n${button.url}`,
    footnote,
    "Orloj",
  ];
  return { subject, text: blocks.filter(Boolean).join("\n\n"), html: noticeHtml(notice) };
}
