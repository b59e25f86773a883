import { promisify } from "node:util";
import { brotliCompress, brotliCompressSync, constants, gzip, gzipSync } from "node:zlib";
import type { Response } from "express";
import { FileReply, JsonText } from "./route";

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

/** Sends what a controller returned: nothing, a file or JSON. */
export async function sendAnswer(response: Response, answer: unknown): Promise<void> {
  if (answer === undefined) {
    response.status(response.statusCode === 200 ? 204 : response.statusCode).end();
  } else if (answer instanceof FileReply) {
    const { contentType, content, filename } = answer.file;
    if (filename) response.attachment(filename);
    response.type(contentType);
    response.send(contentType.startsWith("text/") ? await encodeFor(response, content) : content);
  } else {
    const json = answer instanceof JsonText ? answer.text : JSON.stringify(answer);
    response.setHeader("Content-Type", "application/json; charset=utf-8");
    response.end(await encodeFor(response, json));
  }
}

async function encodeFor(response: Response, text: string | Buffer): Promise<string | Buffer> {
  if (text.length < SHORTEST_COMPRESSED) return text;
  response.vary("Accept-Encoding");
  const encoding = ENCODINGS.find(({ name }) => response.req.acceptsEncodings(name));
  if (!encoding) return text;

  const compress = text.length > LONGEST_COMPRESSED_AT_ONCE ? encoding.offThread : encoding.atOnce;
  const compressed = await compress(text, encoding.options);
  response.setHeader("Content-Encoding", encoding.name);
  return compressed;
}
