import { promisify } from "node:util";
import { brotliCompress, brotliCompressSync, constants, gzip, gzipSync } from "node:zlib";
import type { Request } from "express";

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

export interface Body {
  content: string | Buffer;
  /** The Content-Encoding, once it is compressed. */
  encoding?: string;
}

export const isCompressible = ({ content, encoding }: Body): boolean =>
  !encoding && content.length >= SHORTEST_COMPRESSED;

export async function compressFor(request: Request, body: Body): Promise<Body> {
  const encoding =
    isCompressible(body) && ENCODINGS.find(({ name }) => request.acceptsEncodings(name));
  if (!encoding) return body;
  const { name, options, atOnce, offThread } = encoding;
  const compress = body.content.length > LONGEST_COMPRESSED_AT_ONCE ? offThread : atOnce;
  return { content: await compress(body.content, options), encoding: name };
}
