// What a worker thread can be asked to make. `DocumentPress` calls these by name.
export { invoicePdf } from "./invoice-pdf";
export { packCsv } from "./pack-csv";
export { packZip } from "./pack-zip";
export { proofPdf } from "./proof-pdf";
