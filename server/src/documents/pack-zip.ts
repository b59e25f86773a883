import { inPrague } from "@orloj/common";
import { zipSync, type Zippable } from "fflate";
import { packCsv, type PackEntry } from "./pack-csv";
import { pdfNameOf } from "./tax-document";

export interface Pack {
  csvName: string;
  entries: (PackEntry & { pdf: Uint8Array })[];
}

// A ZIP's times have no zone, and fflate reads text without one as it stands.
const wallTime = (when: Date): string => inPrague(when).format("YYYY-MM-DDTHH:mm:ss");

export function packZip({ csvName, entries }: Pack): Uint8Array {
  const files: Zippable = { [csvName]: packCsv(entries) };
  for (const entry of entries) {
    // A PDF is compressed already.
    files[pdfNameOf(entry)] = [entry.pdf, { level: 0, mtime: wallTime(entry.issuedAt) }];
  }
  return zipSync(files);
}
