import { promisify } from "node:util";
import { brotliCompress, brotliCompressSync, constants, gzip, gzipSync } from "node:zlib";
import type { Request } from "express";
import { JsonText } from "./route";

const SHORTEST_COMPRESSED = 1024;
// Up to here it takes a millisecond or two, and a stream or another thread costs more than it saves.
const LONGEST_COMPRESSED_AT_ONCE = 512 * 1024;

// The better first. At level 1 an answer is about a sixth larger, in under half of the time.
const ENCODINGS = [
  {
    name: "br",
    options: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    atOnce: brotliCompressSync,
    offThread: promisify(brotliCompress),
  },
  { name: "gzip", options: { level: 1 }, atOnce: gzipSync, offThread: promisify(gzip) },
];

export const isCompressible = ({ content, encoding }: JsonText): boolean =>
  !encoding && content.length >= SHORTEST_COMPRESSED;

export async function compressFor(request: Request, json: JsonText): Promise<JsonText> {
  const encoding =
    isCompressible(json) && ENCODINGS.find(({ name }) => request.acceptsEncodings(name));
  if (!encoding) return json;
  const { name, options, atOnce, offThread } = encoding;
  const compress = json.content.length > LONGEST_COMPRESSED_AT_ONCE ? offThread : atOnce;
  return new JsonText(await compress(json.content, options), name);
}
