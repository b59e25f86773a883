// Lets a worker thread make documents from the TypeScript source.
import { register } from "tsx/esm/api";

register();
export const { invoicePdf, packCsv, packZip, proofPdf } =
  await import("../../server/src/documents/pdf.worker.ts");
