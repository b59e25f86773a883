import { promisify } from "node:util";
import type { Response } from "express";
import { compressFor, isCompressible, type Body } from "./compress";
import { documentHeaders } from "./middleware/security-headers";
import { FileReply, JsonText } from "./route";

/** Sends what a controller returned: nothing, a file or JSON. */
export async function sendAnswer(response: Response, answer: unknown): Promise<void> {
  if (answer === undefined) {
    response.status(response.statusCode === 200 ? 204 : response.statusCode).end();
  } else if (answer instanceof FileReply) {
    const { contentType, content, filename } = answer.file;
    await promisify(documentHeaders)(response.req, response);
    if (filename) response.attachment(filename);
    response.type(contentType);
    response.send(
      contentType.startsWith("text/") ? await encodeFor(response, { content }) : content,
    );
  } else {
    response.setHeader("Content-Type", "application/json; charset=utf-8");
    response.end(await encodeFor(response, JsonText.of(answer)));
  }
}

async function encodeFor(response: Response, plain: Body): Promise<string | Buffer> {
  const body = await compressFor(response.req, plain);
  if (body.encoding) response.setHeader("Content-Encoding", body.encoding);
  if (body.encoding ?? isCompressible(body)) response.vary("Accept-Encoding");
  return body.content;
}
