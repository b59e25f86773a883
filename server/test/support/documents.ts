import { unzipSync } from "fflate";
import Papa from "papaparse";
import { extractText } from "unpdf";

/** What a reader would copy out of the PDF, on one line. */
export async function pdfText(pdf) {
  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  return text.replace(/\s+/g, " ");
}

export const csvRows = (csv) =>
  Papa.parse(Buffer.from(csv).toString(), { header: true, delimiter: ";", skipEmptyLines: true })
    .data;

/** A pack's PDFs by name, and the rows of its table. */
export function openPack(zip) {
  const files = Object.entries(unzipSync(zip));
  const [, csv] = files.find(([name]) => name.endsWith(".csv"));
  const pdfs = Object.fromEntries(files.filter(([name]) => name.endsWith(".pdf")));
  return { pdfs, rows: csvRows(csv) };
}

/** The mail that an address has received with a file of this type, oldest first. */
export const mailWith = (backend, type, address) =>
  backend.mail.filter(
    ({ to, attachments }) => to === address && attachments[0]?.filename.endsWith(`.${type}`),
  );
